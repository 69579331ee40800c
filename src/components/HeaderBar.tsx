import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { MaxFontScaleContext } from './AppText';

/** A header does not scroll, so at full scale it would leave no room for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderBarProps {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function HeaderBar({ children, style }: HeaderBarProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View style={[styles.bar, style]}>{children}</View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
