import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAllHabits } from '../store/slices/planSlice';
import { deleteHabit, saveHabit } from '../store/thunks/habitThunks';
import { WEEKDAYS, type Habit, type HabitDraft } from '../types/plan';
import { formatWeekdays } from '../utils/habitAgenda';
import { validateHabit, type HabitErrors } from '../utils/habitValidation';

export type HabitQuestion = 'discard' | 'delete';

export interface HabitForm {
  /** Undefined for a new habit. */
  habit: Habit | undefined;
  draft: HabitDraft;
  /** Empty until the user first tries to save. */
  errors: HabitErrors;
  question: HabitQuestion | null;
  writeStatus: 'idle' | 'writing' | 'failed';
  changeDraft: (changes: Partial<HabitDraft>) => void;
  ask: (question: HabitQuestion | null) => void;
  save: () => Promise<void>;
  confirm: () => Promise<void>;
  /** Closes the form, or first asks if that would lose a change. */
  dismiss: () => void;
}

const EMPTY_DRAFT: HabitDraft = { title: '', weekdays: [...WEEKDAYS], active: true };

/** Edits the habit `habitId`, or creates it. The ID is fixed, so a double tap saves one habit. */
export function useHabitForm(habitId: string, onClose: () => void): HabitForm {
  const dispatch = useAppDispatch();
  const habits = useAppSelector(selectAllHabits);
  // A snapshot, so the sheet does not change while it closes after a save.
  const [habit] = useState(() => habits.find(stored => stored.id === habitId));
  const { title, weekdays, active } = habit ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState<HabitDraft>({ title, weekdays, active });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [question, setQuestion] = useState<HabitQuestion | null>(null);
  const [writeStatus, setWriteStatus] = useState<HabitForm['writeStatus']>('idle');

  const errors = validateHabit(habitId, draft, habits);
  const hasChanges =
    draft.title.trim() !== title ||
    draft.active !== active ||
    formatWeekdays(draft.weekdays) !== formatWeekdays(weekdays);

  async function closeAfter(write: Promise<boolean>): Promise<void> {
    setWriteStatus('writing');
    if (await write) {
      onClose();
    } else {
      setWriteStatus('failed');
      setQuestion(null);
    }
  }

  function ask(nextQuestion: HabitQuestion | null): void {
    Keyboard.dismiss();
    setQuestion(nextQuestion);
  }

  return {
    habit,
    draft,
    errors: (isSubmitted && errors) || {},
    question,
    writeStatus,
    ask,
    changeDraft: changes => setDraft(current => ({ ...current, ...changes })),
    async save(): Promise<void> {
      setIsSubmitted(true);
      if (!errors) {
        await closeAfter(dispatch(saveHabit(habitId, draft)));
      }
    },
    async confirm(): Promise<void> {
      if (question === 'delete' && habit) {
        await closeAfter(dispatch(deleteHabit(habit)));
      } else {
        onClose();
      }
    },
    dismiss(): void {
      if (question) {
        ask(null);
      } else if (hasChanges) {
        ask('discard');
      } else {
        onClose();
      }
    },
  };
}
