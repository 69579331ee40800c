import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { usePaywall } from '../../hooks/usePaywall';
import { useAppDispatch } from '../../store/hooks';
import { reopenProgramDay } from '../../store/thunks/programThunks';
import type { Program, ProgramDay } from '../../types/planContent';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RecurringTask } from './RecurringTask';

interface ProgramDayRowProps {
  program: Program;
  day: ProgramDay;
}

const MARKER_SIZE = 28;

/** Expands to the day's tasks, or opens the paywall when the day is locked. */
export function ProgramDayRow({ program, day }: ProgramDayRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const [isExpanded, setIsExpanded] = useState(false);
  const { dayIndex, title, isLocked } = day;
  const isDone = dayIndex < program.completedDayCount;
  const isCurrent = dayIndex === program.completedDayCount;
  const labelParts = [`Day ${dayIndex + 1}: ${title}`, isDone && 'done', isLocked && 'locked'];

  function toggleExpanded(): void {
    setIsExpanded(wasExpanded => !wasExpanded);
  }

  return (
    <View>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-expanded={isLocked ? undefined : isExpanded}
        onPress={isLocked ? () => openPaywall('programs', toggleExpanded) : toggleExpanded}
        style={styles.row}
      >
        <View style={[styles.marker, isDone && styles.done, isCurrent && styles.current]}>
          {isDone ? (
            <Icon name="check-bold" size={16} color="textOnAccent" />
          ) : (
            <AppText variant="micro">{dayIndex + 1}</AppText>
          )}
        </View>
        <AppText variant="label" color={isLocked ? 'textMuted' : 'text'} style={styles.title}>
          {title}
        </AppText>
        {isLocked ? (
          <Icon name="lock-outline" size={18} color="textMuted" />
        ) : (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        )}
      </Touchable>
      {isExpanded && !isLocked && (
        <View style={styles.tasks}>
          {day.tasks.map(task => (
            <AppText key={task} variant="detail" color="textBody">
              {task}
            </AppText>
          ))}
          {day.habit && <RecurringTask template={day.habit} />}
          {dayIndex === program.completedDayCount - 1 && (
            <Button
              variant="secondary"
              isCompact
              icon="undo"
              label="Mark as not done"
              onPress={() => dispatch(reopenProgramDay(program.kind, dayIndex))}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
  },
  done: { backgroundColor: colors.accent },
  current: { borderWidth: 2, borderColor: colors.accent },
  title: { flex: 1 },
  tasks: { gap: spacing.sm, paddingLeft: MARKER_SIZE + spacing.md, paddingBottom: spacing.md },
});
