import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../config/theme';
import { useAppDispatch } from '../../store/hooks';
import { toggleHabitCheck } from '../../store/thunks/habitThunks';
import type { Habit } from '../../types/plan';
import type { LocalDate } from '../../types/time';
import { describeAgendaItem, type AgendaItem } from '../../utils/habitAgenda';
import { IconButton } from '../IconButton';
import { CheckRow } from './CheckRow';

interface HabitRowProps extends AgendaItem {
  date: LocalDate;
  onEdit?: (habit: Habit) => void;
}

export const HabitRow = memo(function HabitRowView({
  habit,
  isChecked,
  isDue,
  date,
  onEdit,
}: HabitRowProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <CheckRow
          label={habit.title}
          detail={describeAgendaItem(habit, isDue)}
          isChecked={isChecked}
          onToggle={() => dispatch(toggleHabitCheck(habit.id, date))}
        />
      </View>
      {onEdit && !habit.isDeleted && (
        <View style={styles.edit}>
          <IconButton
            icon="dots-horizontal"
            label={`Edit ${habit.title}`}
            color="textMuted"
            backgroundColor="clear"
            onPress={() => onEdit(habit)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  checkbox: { flex: 1 },
  edit: { marginRight: -spacing.sm },
});
