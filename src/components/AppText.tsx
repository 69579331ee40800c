import { createContext, useContext, type ReactElement } from 'react';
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

/** Limits the text scale of a subtree below each variant's own limit. */
export const MaxFontScaleContext = createContext(Infinity);

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    getMaxFontScale(typography[variant].fontSize),
  );
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[styles[variant], { color: colors[color], textAlign }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
