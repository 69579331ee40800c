import { createContext, useContext, type ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

import {
  colors,
  getMaxFontScale,
  typography,
  type ColorName,
  type TextVariant,
} from '../config/theme';

interface AppTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  detail: 'textMuted',
  caption: 'textMuted',
};

/** Limits the text scale of a subtree below each variant's own limit. */
export const MaxFontScaleContext = createContext(Infinity);

/** Android applies `maxFontSizeMultiplier` to the font size but not to the line height. */
function limitLineHeight(variant: TextVariant, maxFontScale: number): TextStyle | null {
  const excessScale = PixelRatio.getFontScale() / maxFontScale;
  return Platform.OS === 'android' && excessScale > 1
    ? { lineHeight: typography[variant].lineHeight / excessScale }
    : null;
}

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered = false,
  maxFontSizeMultiplier = getMaxFontScale(typography[variant].fontSize),
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), maxFontSizeMultiplier);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        limitLineHeight(variant, maxFontScale),
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
