import type { LocalDate } from '../../types/time';
import { toLocalDate } from '../../utils/localDate';
import { launchStatusChanged, todayChanged } from '../slices/appSlice';
import type { AppThunk } from '../types';
import { loadEntitlement } from './entitlementThunks';
import { loadPlan } from './planThunks';
import { loadScans, removeOrphanedScanData } from './scanThunks';
import { loadSettings } from './settingsThunks';

/** Copies the clock's date into the store, and returns it. */
export function syncToday(): AppThunk<LocalDate> {
  return (dispatch, _getState, { clock }) => {
    const today = toLocalDate(clock.getNow());
    dispatch(todayChanged(today));
    return today;
  };
}

/** Loads what Home needs. Matches and coach messages are loaded by their screens. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, { crashReporter }) => {
    dispatch(launchStatusChanged('loading'));
    dispatch(syncToday());
    try {
      await Promise.all([
        dispatch(loadSettings()),
        dispatch(loadScans()),
        dispatch(loadEntitlement()),
        dispatch(loadPlan()),
        // It finishes before the first screen, so it cannot delete the files of a new scan.
        dispatch(removeOrphanedScanData()).catch(crashReporter.reportError),
      ]);
      dispatch(launchStatusChanged('ready'));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(launchStatusChanged('failed'));
    }
  };
}
