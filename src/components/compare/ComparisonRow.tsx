import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { formatDelta, type ScoreChange } from '../../utils/scoreChange';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TONE_COLORS, type Tone } from '../tones';

interface ComparisonRowProps {
  label: string;
  olderValue: string;
  newerValue: string;
  change?: ScoreChange;
}

function describeChange({ delta, isClear }: ScoreChange): { text: string; tone: Tone } {
  if (!isClear) {
    return { text: 'No clear change', tone: 'neutral' };
  }
  return delta > 0 ? { text: 'Higher', tone: 'success' } : { text: 'Lower', tone: 'warning' };
}

export function ComparisonRow(props: ComparisonRowProps): ReactElement {
  const { label, olderValue, newerValue, change } = props;
  const verdict = change && { ...describeChange(change), delta: formatDelta(change.delta) };
  const spokenVerdict = verdict ? `, ${verdict.delta}, ${verdict.text}` : '';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${olderValue} to ${newerValue}${spokenVerdict}`}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {verdict && <AppText variant="caption">{verdict.text}</AppText>}
      </View>
      <View style={styles.values}>
        <AppText variant="cardTitle" color="textMuted">
          {olderValue}
        </AppText>
        <Icon name="arrow-right" size={14} color="textMuted" />
        <AppText variant="button">{newerValue}</AppText>
        {verdict && (
          <View
            style={[styles.delta, { backgroundColor: colors[TONE_COLORS[verdict.tone].surface] }]}
          >
            <AppText variant="label" color={TONE_COLORS[verdict.tone].foreground}>
              {verdict.delta}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  labels: { flexGrow: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  delta: {
    minWidth: 44,
    alignItems: 'center',
    marginLeft: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
});
