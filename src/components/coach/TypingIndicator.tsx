import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, opacities, radii, spacing } from '../../config/theme';
import { bubbleStyles } from './bubbleStyles';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const pulse = withTiming(opacities.disabled, { duration: PULSE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(pulse, -1, true)));
  }, [delayMs, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Coach is typing"
      style={[bubbleStyles.bubble, bubbleStyles.coachBubble, styles.dots]}
    >
      {DOT_DELAYS_MS.map(delayMs => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6, paddingVertical: spacing.screen },
  dot: { width: 7, height: 7, borderRadius: radii.capsule, backgroundColor: colors.accent },
});
