import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../config/theme';

interface ChipRowProps {
  children: ReactNode;
  /** The horizontal padding of the parent, which the row scrolls across. */
  parentPadding?: number;
  /** The parent has no padding, so the row only pads its own content. */
  isFullWidth?: boolean;
}

export function ChipRow({
  children,
  parentPadding = spacing.screen,
  isFullWidth = false,
}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, !isFullWidth && { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
});
