import { DEFAULT_SETTINGS } from '../../config/defaultSettings';
import type { Settings } from '../../types/settings';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { persist } from './persist';

/** Writes nothing: a new install ID is first stored when onboarding ends. */
export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { repository, device }) => {
    const stored = await repository.settings.get();
    dispatch(settingsChanged(stored ?? { ...DEFAULT_SETTINGS, installId: device.createUuid() }));
  };
}

/** Applies `changes` at once, and reverts them if the write fails. Resolves to whether it saved. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    const previousEntries = Object.entries(selectSettings(getState())).filter(
      ([name]) => name in changes,
    );
    dispatch(settingsChanged(changes));
    const isSaved = await dispatch(
      persist(() => repository.settings.put(selectSettings(getState()))),
    );
    if (!isSaved) {
      dispatch(settingsChanged(Object.fromEntries(previousEntries)));
    }
    return isSaved;
  };
}
