import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type TextVariant } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  detail?: string;
  variant?: TextVariant;
}

const CHECKBOX_SIZE = 28;

export function CheckRow({
  label,
  isChecked,
  onToggle,
  detail,
  variant = 'cardTitle',
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={[styles.checkbox, isChecked && styles.checked]}>
        {isChecked && <Icon name="check-bold" size={16} color="textOnAccent" />}
      </View>
      <View style={styles.text}>
        <AppText variant={variant} color={isChecked ? 'textMuted' : 'text'}>
          {label}
        </AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1 },
});
