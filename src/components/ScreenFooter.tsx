import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/theme';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Pins the main action above the bottom inset. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
