import type { Habit, HabitDraft, HabitSource } from '../../types/plan';
import type { HabitTemplate } from '../../types/planContent';
import type { LocalDate } from '../../types/time';
import { shiftDate } from '../../utils/calendar';
import { isHabitChecked } from '../../utils/habitChecks';
import { applyHabitDraft, getDayStatus, markHabitDeleted } from '../../utils/habitSchedule';
import { normalizeTitle, validateHabit } from '../../utils/habitValidation';
import { isTemplateAdded } from '../../utils/planContent';
import { selectHabitLog } from '../selectors/habits';
import { selectToday } from '../slices/appSlice';
import { checkSettled, checkStarted, habitsSaved, selectAllHabits } from '../slices/planSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { persist } from './persist';

function writeHabits(habits: Habit[]): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { repository }) =>
    dispatch(
      persist(async () => {
        await repository.plan.putHabits(habits);
        dispatch(habitsSaved(habits));
      }),
    );
}

/** Returns the habit `id` with `draft` applied. A deleted habit returns with its history. */
function reviseHabit(id: string, source: HabitSource, draft: HabitDraft): AppThunk<Habit> {
  return (_dispatch, getState, { clock }) => {
    const log = selectHabitLog(getState());
    const habit = log.habits.find(stored => stored.id === id) ?? {
      id,
      source,
      createdAt: new Date(clock.getNow()).toISOString(),
      title: '',
      weekdays: [],
      active: false,
      isDeleted: false,
      activePeriods: [],
    };
    const normalizedDraft = { ...draft, title: normalizeTitle(draft.title) };
    const revised = applyHabitDraft(log, habit, normalizedDraft, selectToday(getState()));
    return { ...revised, isDeleted: false };
  };
}

/** Creates or edits the habit `id`. `draft` must have passed `validateHabit`. */
export function saveHabit(id: string, draft: HabitDraft): AppThunk<Promise<boolean>> {
  return dispatch => dispatch(writeHabits([dispatch(reviseHabit(id, 'custom', draft))]));
}

/** Adds those of `templates` that the user does not have yet. */
export function addTemplateHabits(templates: HabitTemplate[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const habits = selectAllHabits(getState());
    const newHabits = templates
      .filter(template => !isTemplateAdded(template, habits))
      .map(({ id, source, title, weekdays }) =>
        dispatch(reviseHabit(id, source, { title, weekdays: [...weekdays], active: true })),
      );
    const errors = newHabits.map(habit => validateHabit(habit.id, habit, habits)).find(Boolean);
    if (errors) {
      dispatch(toastShown({ tone: 'info', title: 'Habit not added', message: errors.title }));
      return false;
    }
    return dispatch(writeHabits(newHabits));
  };
}

export function deleteHabit(habit: Habit): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const state = getState();
    const deleted = markHabitDeleted(selectHabitLog(state), habit, selectToday(state));
    return dispatch(writeHabits([deleted]));
  };
}

/** Shows the change at once, and withdraws it if the write fails. `date` is today or yesterday. */
export function toggleHabitCheck(habitId: string, date: LocalDate): AppThunk {
  return async (dispatch, getState, { haptics, repository }) => {
    const today = selectToday(getState());
    if (date !== today && date !== shiftDate(today, -1)) {
      return;
    }
    const done = !isHabitChecked(selectHabitLog(getState()).checks, habitId, date);
    const check = { habitId, date, done };
    dispatch(checkStarted(check));
    const isDayComplete = done && getDayStatus(selectHabitLog(getState()), date) === 'complete';
    haptics.trigger(isDayComplete ? 'success' : 'light');
    const isSaved = await dispatch(persist(() => repository.plan.putCheck(check)));
    dispatch(checkSettled({ check, isSaved }));
  };
}
