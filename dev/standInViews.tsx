import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { BlurViewProps, GradientViewProps, NativeViews } from '../src/types/services/views';

function GradientView({ colors, direction, style }: GradientViewProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={style}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'vertical' ? 0 : 1}
            y2={direction === 'horizontal' ? 0 : 1}
          >
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function BlurView({ style, children }: BlurViewProps): ReactElement {
  return (
    <View style={[styles.clip, style]}>
      <View style={styles.blur}>{children}</View>
    </View>
  );
}

/** Draws the native views without native code, for the preview and for Jest. */
export const standInViews: NativeViews = { GradientView, BlurView };

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  blur: { filter: 'blur(6px)' },
});
