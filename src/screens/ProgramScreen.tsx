import { useState, type ReactElement } from 'react';

import { Footnote } from '../components/Footnote';
import { CurrentDayCard } from '../components/plan/CurrentDayCard';
import { ProgramAction } from '../components/plan/ProgramAction';
import { ProgramHeader } from '../components/plan/ProgramHeader';
import { ProgramWeekCard } from '../components/plan/ProgramWeekCard';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useAppSelector } from '../store/hooks';
import { selectPrograms } from '../store/selectors/plan';
import type { RootScreenProps } from '../types/navigation';

export function ProgramScreen({ route }: RootScreenProps<'Program'>): ReactElement | null {
  const program = useAppSelector(selectPrograms).find(({ kind }) => kind === route.params.kind);
  const [earlyDayIndex, setEarlyDayIndex] = useState<number | null>(null);
  if (!program) {
    return null;
  }
  const { currentDay, completedDayCount } = program;
  const isResting =
    program.hasFinishedDayToday &&
    earlyDayIndex !== completedDayCount &&
    program.checkedTaskIndexes.length === 0;

  return (
    <Screen
      title={program.title}
      footer={
        <ProgramAction
          program={program}
          isResting={isResting}
          onStartEarly={() => setEarlyDayIndex(completedDayCount)}
        />
      }
    >
      <ProgramHeader program={program} />
      {currentDay && <CurrentDayCard program={program} day={currentDay} isResting={isResting} />}
      <Footnote icon="information-outline" text={program.expectation} />
      <Section title="Week by week">
        {program.weeks.map((week, index) => (
          <ProgramWeekCard key={week.theme} program={program} week={week} weekNumber={index + 1} />
        ))}
      </Section>
    </Screen>
  );
}
