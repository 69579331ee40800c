import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Program } from '../../types/planContent';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { GradientFill } from '../GradientFill';
import { IconDisc } from '../IconDisc';
import { ProgressBar } from '../ProgressBar';
import { PROGRAM_APPEARANCE } from './programAppearance';

interface ProgramHeaderProps {
  program: Program;
}

export function ProgramHeader({ program }: ProgramHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { kind, summary, completedDayCount, dayCount, weeks } = program;
  const { icon, tone } = PROGRAM_APPEARANCE[kind];
  if (!program.currentDay) {
    return (
      <Card>
        <GradientFill colors={gradients.glow} direction="diagonal" />
        <EmptyState
          scene="allDone"
          title={`All ${dayCount} days done`}
          message="The habits you added stay in your plan. Reread any day below."
        />
      </Card>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {!isLargeText && <IconDisc name={icon} tone={tone} size={48} />}
        <View style={styles.text}>
          <AppText variant="cardTitle">{summary}</AppText>
          <AppText variant="detail">
            {completedDayCount === 0
              ? `${weeks.length} weeks, a few minutes a day`
              : `${completedDayCount} of ${dayCount} days done`}
          </AppText>
        </View>
      </View>
      <ProgressBar fraction={completedDayCount / dayCount} label="Program progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
