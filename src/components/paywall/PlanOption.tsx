import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_LABELS, PLAN_UNITS } from '../../config/paywall';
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
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText variant="button">{name}</AppText>
          {savingPercent && <Badge tone="success" label={`Save ${savingPercent}%`} />}
          <AppText variant="section" style={styles.price}>
            {product.price.formatted}
          </AppText>
        </View>
        <View style={styles.detailLine}>
          <AppText variant="caption" color="textBody" style={styles.detail}>
            {formatOffer(product) ?? `Billed every ${PLAN_UNITS[product.plan]}`}
          </AppText>
          <AppText variant="caption">{formatBillingPeriod(product)}</AppText>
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
  lines: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { marginLeft: 'auto' },
  detailLine: { flexDirection: 'row', gap: spacing.sm },
  detail: { flex: 1 },
});
