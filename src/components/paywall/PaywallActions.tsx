import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RENEWAL_TERMS } from '../../config/paywall';
import { spacing } from '../../config/theme';
import type { Checkout } from '../../hooks/useCheckout';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../store/hooks';
import { restorePurchases } from '../../store/thunks/billingThunks';
import { formatCharges } from '../../utils/pricing';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface PaywallActionsProps {
  checkout: Checkout;
}

/** The renewal terms of the selected plan, directly above the button that accepts them. */
export function PaywallActions({ checkout }: PaywallActionsProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [restore, isRestoring] = useExclusiveTask(() => dispatch(restorePurchases()));
  const { products, selectedProduct, isPurchasing, loadProducts, purchase } = checkout;
  return (
    <>
      <View style={styles.terms}>
        <AppText variant="caption" color="text" isCentered>
          {selectedProduct ? formatCharges(selectedProduct) : 'Pro is optional'}
        </AppText>
        <AppText variant="caption" isCentered>
          {selectedProduct ? RENEWAL_TERMS : 'You’ll see the price before you confirm'}
        </AppText>
      </View>
      {products?.length === 0 ? (
        <Button label="Try again" onPress={loadProducts} />
      ) : (
        <Button
          label={isPurchasing ? 'Waiting for the store…' : 'Continue'}
          isLoading={isPurchasing}
          isDisabled={!selectedProduct || isRestoring}
          onPress={purchase}
        />
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          label={isRestoring ? 'Restoring…' : 'Restore Purchases'}
          isLoading={isRestoring}
          isDisabled={isPurchasing}
          onPress={restore}
        />
        <Button variant="text" label="Terms" onPress={() => navigation.navigate('Terms')} />
        <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { paddingBottom: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -spacing.sm,
    paddingTop: spacing.xs,
  },
});
