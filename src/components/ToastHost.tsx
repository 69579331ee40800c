import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, sizes, spacing } from '../config/theme';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectToast, toastDismissed } from '../store/slices/toastSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const TOAST_ICONS = {
  success: 'check-circle',
  info: 'information',
  error: 'alert-circle',
} as const;
const VISIBLE_DURATIONS_MS = { success: 3000, info: 4000, error: 6000 } as const;

export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  // Below the header, so that Back and Close stay reachable.
  const top = useSafeAreaInsets().top + sizes.headerHeight;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ''}`);
    const timer = setTimeout(() => dispatch(toastDismissed()), VISIBLE_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.fade)}
      exiting={FadeOut.duration(durationsMs.fade)}
      style={[styles.toast, { top, backgroundColor: colors[toast.tone] }]}
    >
      <Icon name={TOAST_ICONS[toast.tone]} size={24} color="textOnAccent" />
      <View style={styles.text}>
        <AppText variant="button" color="textOnAccent">
          {toast.title}
        </AppText>
        {toast.message && (
          <AppText variant="detail" color="textOnAccent">
            {toast.message}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label="Dismiss message"
        color="textOnAccent"
        backgroundColor="clear"
        onPress={() => dispatch(toastDismissed())}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    boxShadow: `0 8px 16px ${colors.shadow}`,
  },
  text: { flex: 1 },
});
