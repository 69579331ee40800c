import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, durationsMs, radii, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const ACTION_WIDTH = 88;
const MAX_OFFSET = ACTION_WIDTH + spacing.sm;
/** The movement that tells a swipe from a scroll. */
const DIRECTION_THRESHOLD = 12;

interface SwipeToDeleteProps {
  children: ReactNode;
  onSwipe: () => void;
  testID: string;
}

/** Calls `onSwipe` after a swipe to the left. The row always slides back. */
export function SwipeToDelete({ children, onSwipe, testID }: SwipeToDeleteProps): ReactElement {
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-DIRECTION_THRESHOLD)
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate(event => offset.set(Math.max(-MAX_OFFSET, Math.min(0, event.translationX))))
    .onEnd((event, isCompleted) => {
      offset.set(withTiming(0, { duration: durationsMs.transition }));
      if (isCompleted && event.translationX < -ACTION_WIDTH / 2) {
        scheduleOnRN(onSwipe);
      }
    });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: -offset.get() / MAX_OFFSET }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.action, actionStyle]}>
          <Icon name="trash-can-outline" color="textOnAccent" />
          <AppText variant="micro" color="textOnAccent">
            Delete
          </AppText>
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
