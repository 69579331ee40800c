import { BlurView as NativeBlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import { colors } from '../../config/theme';
import type { BlurViewProps, GradientViewProps, NativeViews } from '../../types/services/views';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_ENDS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

function GradientView({ colors: stops, direction, style }: GradientViewProps): ReactElement {
  return (
    <LinearGradient
      colors={[...stops]}
      start={GRADIENT_START}
      end={GRADIENT_ENDS[direction]}
      style={style}
    />
  );
}

/** The native view blurs what lies behind it, so it covers `children` instead of wrapping them. */
function BlurView({ style, children }: BlurViewProps): ReactElement {
  return (
    // On Android the blur covers the whole screen unless its parent clips it.
    <View style={[styles.clip, style]}>
      {children}
      <NativeBlurView
        blurType="dark"
        blurAmount={6}
        overlayColor={colors.clear}
        reducedTransparencyFallbackColor={colors.imagePlaceholder}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export const nativeViews: NativeViews = { GradientView, BlurView };

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
