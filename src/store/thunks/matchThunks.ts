import type { Recommendation } from '../../types/matches';
import { formatMatchShareText } from '../../utils/matchShareText';
import {
  matchesLoaded,
  matchesLoadFailed,
  matchSaved,
  matchUnsaved,
  savedMatchesLoaded,
  selectIsMatchSaved,
} from '../slices/matchesSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { persist } from './persist';

export function loadMatches(scanId: string): AppThunk {
  return async (dispatch, _getState, { repository, crashReporter }) => {
    try {
      const [matches, savedMatches] = await Promise.all([
        repository.matches.get(scanId),
        repository.savedMatches.list(),
      ]);
      dispatch(savedMatchesLoaded(savedMatches));
      dispatch(matches ? matchesLoaded(matches) : matchesLoadFailed(scanId));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(matchesLoadFailed(scanId));
    }
  };
}

export function toggleSavedMatch(recommendation: Recommendation): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { repository, haptics }) =>
    dispatch(
      persist(async () => {
        haptics.trigger('light');
        if (selectIsMatchSaved(getState(), recommendation.id)) {
          await repository.savedMatches.remove(recommendation.id);
          dispatch(matchUnsaved(recommendation.id));
        } else {
          await repository.savedMatches.put(recommendation);
          dispatch(matchSaved(recommendation));
        }
      }),
    );
}

export function shareMatch(recommendation: Recommendation): AppThunk {
  return async (dispatch, _getState, { device }) => {
    try {
      await device.shareText(formatMatchShareText(recommendation));
    } catch {
      dispatch(
        toastShown({ tone: 'error', title: 'Couldn’t share', message: 'Please try again.' }),
      );
    }
  };
}
