import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCORE_LABELS } from '../../config/labels';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePaywall } from '../../hooks/usePaywall';
import { useAppSelector } from '../../store/hooks';
import { selectCanSeeAllScores, selectVisibleScores } from '../../store/selectors/gates';
import { SCORE_NAMES, type Scan, type ScoreName } from '../../types/scan';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { ScoreRing } from './ScoreRing';
import { ScoreSheet } from './ScoreSheet';

const RING_WIDTH_FRACTION = 0.2;

interface ScoresSectionProps {
  scan: Scan;
}

export function ScoresSection({ scan }: ScoresSectionProps): ReactElement {
  const openPaywall = usePaywall();
  const ringSize = Math.round(useWindowDimensions().width * RING_WIDTH_FRACTION);
  const isLargeText = useIsLargeText();
  const scores = useAppSelector(state => selectVisibleScores(state, scan));
  const canSeeAll = useAppSelector(selectCanSeeAllScores);
  // The name outlives `isVisible`, so the sheet keeps its content while it slides out.
  const [sheet, setSheet] = useState<{ name: ScoreName; isVisible: boolean }>({
    name: 'overall',
    isVisible: false,
  });
  const shouldOpenPaywall = useRef(false);

  function closeSheet(isUnlocking: boolean): void {
    shouldOpenPaywall.current = isUnlocking;
    setSheet({ ...sheet, isVisible: false });
  }

  return (
    <Section title="Scores" subtitle="Tap one to see what it measures.">
      <Card style={styles.card}>
        <View style={styles.grid}>
          {SCORE_NAMES.map(name => (
            <Touchable
              key={name}
              aria-label={`${SCORE_LABELS[name]}: ${name in scores ? `${scores[name]} out of 100` : 'locked'}`}
              accessibilityHint="Shows what this score measures"
              onPress={() => setSheet({ name, isVisible: true })}
              style={[styles.cell, isLargeText && styles.wideCell]}
            >
              <ScoreRing score={scores[name]} size={ringSize} />
              <AppText variant="caption" color="textBody" isCentered>
                {SCORE_LABELS[name]}
              </AppText>
            </Touchable>
          ))}
        </View>
        {!canSeeAll && (
          <Button
            label="Unlock"
            icon="lock-open-outline"
            variant="secondary"
            isCompact
            onPress={() => openPaywall('scores')}
          />
        )}
      </Card>
      <ScoreSheet
        {...sheet}
        score={scores[sheet.name]}
        retakeNoise={scan.retakeNoise[sheet.name]}
        onDismiss={() => closeSheet(false)}
        onUnlock={() => closeSheet(true)}
        onHidden={() => shouldOpenPaywall.current && openPaywall('scores')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.screen, marginBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  // A label wider than its column wraps the cell onto the next row.
  cell: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: spacing.sm },
  wideCell: { minWidth: '100%', flexDirection: 'row', gap: spacing.md },
});
