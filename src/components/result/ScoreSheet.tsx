import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCORE_LABELS } from '../../config/labels';
import { SCORE_DESCRIPTIONS } from '../../config/resultText';
import { spacing } from '../../config/theme';
import type { ScoreName } from '../../types/scan';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { IconDisc } from '../IconDisc';
import type { OverlayProps } from '../Overlay';
import { Sheet } from '../Sheet';
import { ScoreRing } from './ScoreRing';

const RING_SIZE = 104;

interface ScoreSheetProps extends Omit<OverlayProps, 'title'> {
  name: ScoreName;
  /** Undefined when the score is locked. */
  score: number | undefined;
  retakeNoise: number;
  onUnlock: () => void;
}

export function ScoreSheet({
  name,
  score,
  retakeNoise,
  onUnlock,
  ...overlayProps
}: ScoreSheetProps): ReactElement {
  const isLocked = score === undefined;
  return (
    <Sheet
      title={SCORE_LABELS[name]}
      footer={
        isLocked && <Button label="Unlock with Pro" icon="lock-open-outline" onPress={onUnlock} />
      }
      {...overlayProps}
    >
      <View style={styles.ring}>
        {/* Android's blur samples the activity's window, and a sheet has its own. */}
        {isLocked ? (
          <IconDisc name="lock" size={RING_SIZE} />
        ) : (
          <ScoreRing score={score} size={RING_SIZE} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">What it measures</AppText>
        <AppText>{SCORE_DESCRIPTIONS[name]}</AppText>
      </View>
      {!isLocked && (
        <Footnote
          icon="camera-retake-outline"
          text={`A retake alone can move it by up to about ${formatCount(retakeNoise, 'point')}.`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center' },
  text: { gap: spacing.xs },
});
