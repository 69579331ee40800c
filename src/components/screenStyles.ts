import { StyleSheet } from 'react-native';

import { colors, spacing } from '../config/theme';

export const screenStyles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  /** The content container of a screen's scroll view or list. */
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
});
