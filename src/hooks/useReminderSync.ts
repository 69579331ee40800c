import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../store/hooks';
import { syncReminder } from '../store/thunks/reminderThunks';
import { useServices } from './useServices';

/** Restores the reminder at launch, and opens Plan when it is tapped. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter, reminders } = useServices();

  // Not on each return to the foreground: Hermes keeps the time zone that the process started in,
  // so after travel that would move a correct iOS trigger to the wrong hour.
  useEffect(() => {
    dispatch(syncReminder()).catch(error => crashReporter.reportError(error));
  }, [crashReporter, dispatch]);

  useEffect(
    () =>
      reminders.subscribeToPress(() =>
        navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
      ),
    [navigation, reminders],
  );
}
