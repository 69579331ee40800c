import { selectSettings } from '../slices/settingsSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { updateSettings } from './settingsThunks';

/** Makes the system's trigger match the stored time. It never prompts for permission. */
export function syncReminder(): AppThunk {
  return async (_dispatch, getState, { reminders }) => {
    const hasPermission = await reminders.hasPermission();
    // Read after the wait, so that the last of several overlapping calls schedules the last time.
    const { reminderTime } = selectSettings(getState());
    if (reminderTime === null) {
      await reminders.cancel();
    } else if (hasPermission) {
      await reminders.schedule(reminderTime);
    }
  };
}

/** Stores and schedules `time`, given as HH:mm. Null turns the reminder off. */
export function changeReminderTime(time: string | null): AppThunk {
  return async (dispatch, getState, { crashReporter }) => {
    const previousTime = selectSettings(getState()).reminderTime;
    await dispatch(updateSettings({ reminderTime: time }));
    try {
      await dispatch(syncReminder());
    } catch (error) {
      crashReporter.reportError(error);
      await dispatch(updateSettings({ reminderTime: previousTime }));
      dispatch(
        toastShown({ tone: 'error', title: 'Couldn’t change the reminder', message: 'Try again.' }),
      );
    }
  };
}
