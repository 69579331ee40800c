import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectHasHabits, selectTodayAgenda } from '../../store/selectors/habits';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { AgendaCard } from './AgendaCard';

const MAX_ROW_COUNT = 4;

/** Home's summary of today's habits. */
export function TodayHabitsSection(): ReactElement {
  const navigation = useNavigation();
  const hasHabits = useAppSelector(selectHasHabits);
  const agenda = useAppSelector(selectTodayAgenda);
  const isTruncated = agenda.items.length > MAX_ROW_COUNT;

  function openPlan(): void {
    navigation.navigate('Tabs', { screen: 'Plan' });
  }

  if (!hasHabits) {
    return (
      <Section title="Today’s habits">
        <Card>
          <ListRow
            icon="calendar-check-outline"
            tone="gold"
            title="Start a streak"
            detail="Pick one small habit for today."
            onPress={openPlan}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title="Today’s habits"
      action={
        <Button
          variant="text"
          label={isTruncated ? `See all ${agenda.items.length}` : 'Open plan'}
          onPress={openPlan}
        />
      }
    >
      <AgendaCard
        agenda={{ ...agenda, items: agenda.items.slice(0, MAX_ROW_COUNT) }}
        dayName="today"
      />
    </Section>
  );
}
