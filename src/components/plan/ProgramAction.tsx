import { useState, type ReactElement } from 'react';

import { usePaywall } from '../../hooks/usePaywall';
import { useAppDispatch } from '../../store/hooks';
import { finishProgramDay, restartProgram } from '../../store/thunks/programThunks';
import type { Program } from '../../types/planContent';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface ProgramActionProps {
  program: Program;
  isResting: boolean;
  onStartEarly: () => void;
}

function RestartAction({ program }: Pick<ProgramActionProps, 'program'>): ReactElement {
  const dispatch = useAppDispatch();
  const [answer, setAnswer] = useState<'asking' | 'confirmed' | null>(null);
  return (
    <>
      <Button variant="secondary" label="Start again" onPress={() => setAnswer('asking')} />
      <Dialog
        isVisible={answer === 'asking'}
        title="Start again?"
        message={`${program.title} goes back to day 1. Your habits and streak stay.`}
        confirmLabel="Restart"
        onConfirm={() => setAnswer('confirmed')}
        onDismiss={() => setAnswer(null)}
        // Restarting unmounts the dialog, so it waits for the exit animation.
        onHidden={() => answer === 'confirmed' && dispatch(restartProgram(program.kind))}
      />
    </>
  );
}

/** The pinned action of the Program screen. */
export function ProgramAction({
  program,
  isResting,
  onStartEarly,
}: ProgramActionProps): ReactElement {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const { kind, currentDay, dayCount } = program;

  if (!currentDay) {
    return <RestartAction program={program} />;
  }
  if (currentDay.isLocked) {
    return (
      <Button
        icon="lock-open-variant-outline"
        label={`Unlock all ${dayCount} days`}
        onPress={() => openPaywall('programs', onStartEarly)}
      />
    );
  }
  const dayNumber = currentDay.dayIndex + 1;
  if (isResting) {
    return (
      <Button variant="secondary" label={`Start day ${dayNumber} early`} onPress={onStartEarly} />
    );
  }
  return (
    <Button
      label={`Finish day ${dayNumber}`}
      onPress={() => dispatch(finishProgramDay(kind, currentDay.dayIndex))}
    />
  );
}
