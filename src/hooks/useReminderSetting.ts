import { useEffect, useState } from 'react';

import { DEFAULT_REMINDER_TIME } from '../config/plan/limits';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/slices/settingsSlice';
import { changeReminderTime } from '../store/thunks/reminderThunks';
import { useServices } from './useServices';

export interface ReminderControls {
  /** HH:mm, or null when the reminder is off. */
  time: string | null;
  /** The user wants a reminder, and the system does not allow it. */
  isBlocked: boolean;
  toggle: () => Promise<void>;
  changeTime: (time: string) => void;
}

export function useReminderSetting(): ReminderControls {
  const dispatch = useAppDispatch();
  const { crashReporter, device, reminders } = useServices();
  const time = useAppSelector(state => selectSettings(state).reminderTime);
  const [hasPermission, setHasPermission] = useState(true);
  const [isAwaitingPermission, setIsAwaitingPermission] = useState(false);

  // The user can change the permission in system settings while the app is in the background.
  useEffect(() => {
    async function readPermission(): Promise<void> {
      const isGranted = await reminders.hasPermission();
      setHasPermission(isGranted);
      if (isGranted && isAwaitingPermission) {
        setIsAwaitingPermission(false);
        await dispatch(changeReminderTime(DEFAULT_REMINDER_TIME));
      }
    }
    function refreshPermission(): void {
      readPermission().catch(error => crashReporter.reportError(error));
    }
    refreshPermission();
    return device.subscribeToForeground(refreshPermission);
  }, [crashReporter, device, dispatch, isAwaitingPermission, reminders]);

  async function toggle(): Promise<void> {
    if (time !== null) {
      await dispatch(changeReminderTime(null));
      return;
    }
    const isGranted = await reminders.requestPermission().catch(error => {
      crashReporter.reportError(error);
      return false;
    });
    setHasPermission(isGranted);
    setIsAwaitingPermission(!isGranted);
    if (isGranted) {
      await dispatch(changeReminderTime(DEFAULT_REMINDER_TIME));
    }
  }

  return {
    time,
    isBlocked: !hasPermission && (time !== null || isAwaitingPermission),
    toggle,
    changeTime: newTime => dispatch(changeReminderTime(newTime)),
  };
}
