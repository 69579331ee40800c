import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, spacing } from '../config/theme';

export interface OverlayProps {
  isVisible: boolean;
  title: string;
  /** Called by the backdrop, Android's back button and the VoiceOver escape gesture. */
  onDismiss: () => void;
  /** Called once the exit animation ends. iOS cannot present another modal before then. */
  onHidden?: () => void;
}

interface PositionedOverlayProps extends OverlayProps {
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** The modal layer under `Dialog` and `Sheet`. */
export function Overlay({
  isVisible,
  title,
  onDismiss,
  onHidden,
  position,
  children,
}: PositionedOverlayProps): ReactElement {
  const shouldSlide = !useReducedMotion() && position === 'bottom';
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationsMs.transition}
      animationOutTiming={durationsMs.fade}
      backdropTransitionOutTiming={durationsMs.fade}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onAccessibilityEscape={onDismiss}
      onModalHide={() => onHidden?.()}
      style={styles[position]}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  center: { margin: spacing.section, alignItems: 'center' },
  bottom: { margin: 0, justifyContent: 'flex-end' },
});
