import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import type { Checkout } from '../../hooks/useCheckout';
import { calculateYearlySavingPercent } from '../../utils/pricing';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanPickerProps {
  checkout: Checkout;
}

export function PlanPicker({ checkout }: PlanPickerProps): ReactElement {
  const { products, selectedProduct, isPurchasing, selectPlan } = checkout;

  if (!products) {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="detail" isCentered>
          Getting prices from the store…
        </AppText>
      </View>
    );
  }
  if (products.length === 0) {
    return (
      <View role="alert" style={styles.placeholder}>
        <IconDisc name="cloud-off-outline" tone="warning" />
        <View>
          <AppText variant="cardTitle" isCentered>
            Couldn’t load prices
          </AppText>
          <AppText variant="detail" isCentered>
            Check your connection and that you’re signed in to the store.
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.options}>
      {products.map(product => (
        <PlanOption
          key={product.plan}
          product={product}
          savingPercent={product.plan === 'yearly' ? calculateYearlySavingPercent(products) : null}
          isSelected={product === selectedProduct}
          isDisabled={isPurchasing}
          onPress={() => selectPlan(product.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  // As tall as the two options, so that nothing moves when they arrive.
  placeholder: {
    minHeight: 2 * PLAN_OPTION_HEIGHT + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
});
