import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCORE_LABELS } from '../../config/labels';
import { spacing } from '../../config/theme';
import { usePaywall } from '../../hooks/usePaywall';
import { useAppSelector } from '../../store/hooks';
import { selectCanSeeAllScores } from '../../store/selectors/gates';
import { SCORE_NAMES, type Scan, type ScoreName } from '../../types/scan';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FrequentShapeRow } from '../FrequentShapeRow';
import { TrendChart } from './TrendChart';

const MAX_CHARTED_SCAN_COUNT = 30;

interface TrendCardProps {
  /** Two or more scans, newest first. */
  scans: Scan[];
}

export function TrendCard({ scans }: TrendCardProps): ReactElement {
  const openPaywall = usePaywall();
  const canSeeAllScores = useAppSelector(selectCanSeeAllScores);
  const [chosenName, setChosenName] = useState<ScoreName>('overall');
  const scoreName = canSeeAllScores ? chosenName : 'overall';
  const chartedScans = scans.slice(0, MAX_CHARTED_SCAN_COUNT).reverse();
  const scores = chartedScans.map(scan => scan.scores[scoreName]);
  const endScans = [...chartedScans.slice(0, 1), ...chartedScans.slice(-1)];

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="display">{scores.at(-1)}</AppText>
        <View style={styles.titles}>
          <AppText variant="label">{SCORE_LABELS[scoreName]}</AppText>
          <AppText variant="caption">Your last {scores.length} scans</AppText>
        </View>
      </View>
      <View>
        <TrendChart scores={scores} label={`${SCORE_LABELS[scoreName]}, oldest to newest`} />
        <View style={styles.dates}>
          {endScans.map(scan => (
            <AppText key={scan.id} variant="micro" color="textMuted">
              {formatDate(scan.createdAt)}
            </AppText>
          ))}
        </View>
      </View>
      <ChipRow parentPadding={spacing.lg}>
        {SCORE_NAMES.map(name => {
          const isLocked = !canSeeAllScores && name !== 'overall';
          const chooseScore = (): void => setChosenName(name);
          return (
            <Chip
              key={name}
              label={SCORE_LABELS[name]}
              accessibilityLabel={isLocked ? `${SCORE_LABELS[name]}, locked` : undefined}
              icon={isLocked ? 'lock' : undefined}
              isSelected={name === scoreName}
              onPress={isLocked ? () => openPaywall('scores', chooseScore) : chooseScore}
            />
          );
        })}
      </ChipRow>
      <FrequentShapeRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: spacing.section },
});
