import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectScanMatches } from '../store/slices/matchesSlice';
import { loadMatches } from '../store/thunks/matchThunks';
import type { ScanMatches } from '../types/matches';

/** The matches of a scan, loaded from storage on first use. */
export function useScanMatches(scanId: string): ScanMatches | 'loading' | 'unavailable' {
  const dispatch = useAppDispatch();
  const matches = useAppSelector(state => selectScanMatches(state, scanId));
  useEffect(() => {
    if (!matches) {
      void dispatch(loadMatches(scanId));
    }
  }, [dispatch, matches, scanId]);
  return matches ?? 'loading';
}
