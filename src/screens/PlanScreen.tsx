import type { ReactElement } from 'react';

import { Footnote } from '../components/Footnote';
import { IconButton } from '../components/IconButton';
import { BuildPlanCard } from '../components/plan/BuildPlanCard';
import { HabitEditor } from '../components/plan/HabitEditor';
import { HabitsSection } from '../components/plan/HabitsSection';
import { NoHabitsCard } from '../components/plan/NoHabitsCard';
import { PlanFocusCard } from '../components/plan/PlanFocusCard';
import { PlanUpdateNotice } from '../components/plan/PlanUpdateNotice';
import { ProgramsSection } from '../components/plan/ProgramsSection';
import { RoutineSection } from '../components/plan/RoutineSection';
import { StreakCard } from '../components/plan/StreakCard';
import { SuggestionsSection } from '../components/plan/SuggestionsSection';
import { TabScreen } from '../components/TabScreen';
import { PLAN_DISCLAIMER } from '../config/plan/labels';
import { useHabitEditor } from '../hooks/useHabitEditor';
import { useAppSelector } from '../store/hooks';
import { selectHasHabits } from '../store/selectors/habits';
import { selectPlanInputs, selectPrograms } from '../store/selectors/plan';
import { selectAllHabits } from '../store/slices/planSlice';

export function PlanScreen(): ReactElement {
  const inputs = useAppSelector(selectPlanInputs);
  const hasHabits = useAppSelector(selectHasHabits);
  const hasHistory = useAppSelector(state => selectAllHabits(state).length > 0);
  const hasStartedProgram = useAppSelector(state =>
    selectPrograms(state).some(program => program.completedDayCount > 0),
  );
  const { editor, openEditor, closeEditor } = useHabitEditor();

  return (
    <TabScreen
      title="Plan"
      headerAction={<IconButton icon="plus" label="New habit" onPress={() => openEditor()} />}
    >
      {inputs && <PlanUpdateNotice />}
      {hasHistory && <StreakCard />}
      {!hasHistory && !inputs && <BuildPlanCard />}
      {hasHabits ? (
        <HabitsSection onEdit={openEditor} />
      ) : (
        <NoHabitsCard onAdd={() => openEditor()} />
      )}
      {inputs && <PlanFocusCard inputs={inputs} />}
      {/* A started program is opened daily, so it moves above the reference sections. */}
      {inputs && hasStartedProgram && <ProgramsSection />}
      {inputs && <RoutineSection inputs={inputs} />}
      {hasHistory && !inputs && <BuildPlanCard />}
      <SuggestionsSection />
      {inputs && !hasStartedProgram && <ProgramsSection />}
      <Footnote icon="information-outline" text={PLAN_DISCLAIMER} />
      {editor && (
        <HabitEditor
          key={editor.key}
          habitId={editor.habitId}
          isVisible={editor.isVisible}
          onClose={closeEditor}
        />
      )}
    </TabScreen>
  );
}
