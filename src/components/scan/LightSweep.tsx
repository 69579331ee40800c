import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../config/theme';

const BAND_HEIGHT = 120;
const SWEEP_DURATION_MS = 1500;
const REPEAT_FOREVER = -1;

interface LightSweepProps {
  side: number;
}

/** A band of light that crosses a square. Under reduced motion it ends at once, out of view. */
export function LightSweep({ side }: LightSweepProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const sweep = withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) });
    progress.set(withRepeat(sweep, REPEAT_FOREVER));
    return () => cancelAnimation(progress);
  }, [progress]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (side + BAND_HEIGHT) - BAND_HEIGHT }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.band, positionStyle]}>
      <Svg width={side} height={BAND_HEIGHT}>
        <Defs>
          <LinearGradient id="lightSweep" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.orange} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        <Rect width={side} height={BAND_HEIGHT} fill="url(#lightSweep)" />
      </Svg>
      <View style={styles.edge} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0 },
  edge: { height: 2, marginTop: -2, backgroundColor: colors.text },
});
