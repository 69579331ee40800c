import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';

/** The same for every locked score, so that the blurred ring reveals nothing. */
const PLACEHOLDER_PERCENT = 75;
/** Leaves room for the blur to fade before the edge clips it. */
const PLACEHOLDER_SCALE = 0.8;

interface ScoreRingProps {
  /** Undefined when the score is locked. */
  score: number | undefined;
  size: number;
}

export function ScoreRing({ score, size }: ScoreRingProps): ReactElement {
  const { BlurView } = useServices().views;
  if (score !== undefined) {
    return <ProgressRing percent={score} size={size} />;
  }
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <BlurView style={[StyleSheet.absoluteFill, styles.centered, styles.blur]}>
        <ProgressRing percent={PLACEHOLDER_PERCENT} size={size * PLACEHOLDER_SCALE} text="" />
      </BlurView>
      <Icon name="lock" size={Math.round(size * 0.28)} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  blur: { borderRadius: radii.capsule, backgroundColor: colors.imagePlaceholder },
});
