import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';

export const bubbleStyles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  coachBubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.card,
  },
});
