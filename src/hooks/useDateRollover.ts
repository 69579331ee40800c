import { useEffect } from 'react';

import { useAppDispatch } from '../store/hooks';
import { syncToday } from '../store/thunks/appThunks';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/**
 * Keeps the store's date current. It checks at the start of each minute, which covers midnight
 * and also a change of the clock.
 */
export function useDateRollover(): void {
  const dispatch = useAppDispatch();
  const { clock, device } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function syncAndSchedule(): void {
      dispatch(syncToday());
      clearTimeout(timer);
      timer = setTimeout(syncAndSchedule, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
    }
    syncAndSchedule();
    const unsubscribe = device.subscribeToForeground(syncAndSchedule);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, device, dispatch]);
}
