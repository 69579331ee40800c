import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_LABELS } from '../../config/paywall';
import { colors, radii, spacing } from '../../config/theme';
import type { Product } from '../../types/billing';
import { formatBillingPeriod, formatCharges, formatOffer } from '../../utils/pricing';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const PLAN_OPTION_HEIGHT = 64;

interface PlanOptionProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const name = PLAN_LABELS[product.plan];
  const offer = formatOffer(product);
  const billingPeriod = formatBillingPeriod(product);
  const saving = savingPercent ? `, ${savingPercent}% less than paying weekly` : '';
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${formatCharges(product)}${saving}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.columns}>
        <View style={styles.description}>
          <View style={styles.nameRow}>
            <AppText variant="button">{name}</AppText>
            {savingPercent && <Badge tone="success" label={`Save ${savingPercent}%`} />}
          </View>
          {offer && (
            <AppText variant="caption" color="textBody">
              {offer}
            </AppText>
          )}
        </View>
        <View style={styles.price}>
          <AppText variant="section">{product.price.formatted}</AppText>
          <AppText variant="caption">{offer ? `${billingPeriod} after` : billingPeriod}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { maxWidth: '100%', alignItems: 'flex-end' },
});
