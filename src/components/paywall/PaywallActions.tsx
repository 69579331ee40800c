import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../config/theme';
import type { Checkout } from '../../hooks/useCheckout';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { formatRenewalTerms } from '../../utils/pricing';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface PaywallActionsProps {
  checkout: Checkout;
}

/** The renewal terms of the selected plan, directly above the button that accepts them. */
export function PaywallActions({ checkout }: PaywallActionsProps): ReactElement {
  const navigation = useNavigation();
  const { isRestoring, restore } = useRestorePurchases();
  const { products, selectedProduct, purchaseStatus, loadProducts, purchase } = checkout;
  const isPurchasing = purchaseStatus === 'purchasing';
  return (
    <>
      <AppText variant="caption" color="textBody" isCentered style={styles.terms}>
        {selectedProduct
          ? formatRenewalTerms(selectedProduct)
          : 'Pro is optional. You’ll see the price before you confirm anything.'}
      </AppText>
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
          label="Restore Purchases"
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
  terms: { minHeight: 2 * typography.caption.lineHeight },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -spacing.sm,
    paddingTop: spacing.xs,
  },
});
