import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  colors,
  getMaxFontScale,
  typography,
  type ColorName,
  type TextVariant,
} from '../config/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  detail: 'textMuted',
  caption: 'textMuted',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[styles[variant], { color: colors[color], textAlign }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
