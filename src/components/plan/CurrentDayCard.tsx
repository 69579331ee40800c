import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_PROGRAM_DAY_COUNT } from '../../config/limits';
import { colors, gradients, spacing } from '../../config/theme';
import { useAppDispatch } from '../../store/hooks';
import { toggleProgramTask } from '../../store/thunks/programThunks';
import type { Program, ProgramDay } from '../../types/planContent';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { GradientFill } from '../GradientFill';
import { CheckRow } from './CheckRow';
import { RecurringTask } from './RecurringTask';

interface CurrentDayCardProps {
  program: Program;
  day: ProgramDay;
  /** The user has finished a day today, and has not chosen to go on. */
  isResting: boolean;
}

export function CurrentDayCard({ program, day, isResting }: CurrentDayCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const dayNumber = day.dayIndex + 1;
  const title = (
    <AppText variant="headline" role="heading">
      {day.title}
    </AppText>
  );

  if (day.isLocked) {
    return (
      <Card style={styles.locked}>
        <Badge icon="lock" tone="gold" label={`Day ${dayNumber} · Pro`} />
        {title}
        <AppText>
          The first {FREE_PROGRAM_DAY_COUNT} days are free. Pro opens all {program.dayCount}. Your
          progress is saved, and a locked day never affects your streak.
        </AppText>
      </Card>
    );
  }
  if (isResting) {
    return (
      <Card>
        <Badge icon="check" tone="success" label={`Day ${day.dayIndex} done`} />
        <AppText variant="headline" role="heading">
          That’s it for today
        </AppText>
        <AppText>Tomorrow: {day.title}.</AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.open}>
      <GradientFill colors={gradients.glow} direction="diagonal" />
      <View style={styles.titles}>
        <AppText variant="label" color="accent">
          Today · Day {dayNumber}
        </AppText>
        {title}
      </View>
      <View>
        {day.tasks.map((task, taskIndex) => (
          <CheckRow
            key={task}
            variant="body"
            label={task}
            isChecked={program.checkedTaskIndexes.includes(taskIndex)}
            onToggle={() => dispatch(toggleProgramTask(program.kind, taskIndex))}
          />
        ))}
      </View>
      {day.habit && <RecurringTask template={day.habit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  open: { gap: spacing.sm, borderColor: colors.accentBorder },
  locked: { borderColor: colors.goldBorder },
  titles: { gap: spacing.xxs },
});
