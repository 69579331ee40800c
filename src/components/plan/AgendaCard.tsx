import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import type { Habit } from '../../types/plan';
import type { Agenda } from '../../utils/habitAgenda';
import { Card } from '../Card';
import { AgendaProgress } from './AgendaProgress';
import { HabitRow } from './HabitRow';

interface AgendaCardProps {
  agenda: Agenda;
  dayName: 'today' | 'yesterday';
  /** Adds an edit button to each row. */
  onEdit?: (habit: Habit) => void;
}

export function AgendaCard({ agenda, dayName, onEdit }: AgendaCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <AgendaProgress agenda={agenda} dayName={dayName} />
      </View>
      {agenda.items.map(item => (
        <HabitRow key={item.habit.id} {...item} date={agenda.date} onEdit={onEdit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  progress: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
