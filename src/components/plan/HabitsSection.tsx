import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import {
  selectInterruptedStreak,
  selectTodayAgenda,
  selectYesterdayAgenda,
} from '../../store/selectors/habits';
import type { Habit } from '../../types/plan';
import type { LocalDate } from '../../types/time';
import { formatLocalDate } from '../../utils/calendar';
import { formatCount } from '../../utils/format';
import { describeHabit } from '../../utils/habitAgenda';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { AgendaCard } from './AgendaCard';

interface HabitsSectionProps {
  onEdit: (habit: Habit) => void;
}

export function HabitsSection({ onEdit }: HabitsSectionProps): ReactElement {
  const todayAgenda = useAppSelector(selectTodayAgenda);
  const yesterdayAgenda = useAppSelector(selectYesterdayAgenda);
  const interruptedStreak = useAppSelector(selectInterruptedStreak);
  // A date rather than a flag, so the list returns to today after midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const isYesterday = selectedDate === yesterdayAgenda.date;
  const agenda = isYesterday ? yesterdayAgenda : todayAgenda;

  return (
    <Section
      title={isYesterday ? 'Yesterday' : 'Today'}
      subtitle={formatLocalDate(agenda.date, 'EEE, MMM d')}
      action={
        (isYesterday || yesterdayAgenda.dueCount > 0) && (
          <Button
            variant="text"
            label={isYesterday ? 'Back to today' : 'Edit yesterday'}
            onPress={() => setSelectedDate(isYesterday ? null : yesterdayAgenda.date)}
            style={styles.action}
          />
        )
      }
    >
      {!isYesterday && interruptedStreak > 0 && (
        <Notice
          icon="fire"
          tone="gold"
          message={`Forgot to check something off? Edit yesterday to keep your streak of ${formatCount(interruptedStreak, 'day')}.`}
        />
      )}
      <AgendaCard agenda={agenda} dayName={isYesterday ? 'yesterday' : 'today'} onEdit={onEdit} />
      {!isYesterday && agenda.otherHabits.length > 0 && (
        <Card>
          <AppText variant="label" color="textMuted" role="heading">
            Not due today
          </AppText>
          {agenda.otherHabits.map(habit => (
            <ListRow
              key={habit.id}
              icon={habit.active ? 'repeat' : 'pause'}
              title={habit.title}
              detail={describeHabit(habit)}
              onPress={() => onEdit(habit)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '56%', marginRight: -spacing.sm },
});
