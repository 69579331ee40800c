import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type GradientDirection = 'horizontal' | 'vertical' | 'diagonal';

export interface GradientViewProps {
  colors: readonly string[];
  direction: GradientDirection;
  style?: StyleProp<ViewStyle>;
}

export interface BlurViewProps {
  style?: StyleProp<ViewStyle>;
  /** The content to blur. It must be a placeholder, never a locked value. */
  children: ReactNode;
}

/** Views with native code. */
export interface NativeViews {
  GradientView: ComponentType<GradientViewProps>;
  BlurView: ComponentType<BlurViewProps>;
}
