import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { analyzeCrop } from '../store/thunks/analysisThunks';
import type { ScanFailure } from '../types/photo';
import { useScanNavigation } from './useScanNavigation';
import { useServices } from './useServices';

/**
 * Analyzes the confirmed crop while the screen is mounted, so every way of leaving cancels the
 * request. Returns the failure to show; any other outcome leaves the screen.
 */
export function useAnalysis(): ScanFailure | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { closeCrop, showResult } = useScanNavigation();
  const [failure, setFailure] = useState<ScanFailure | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void dispatch(analyzeCrop(controller.signal)).then(outcome => {
      // A scan that was already stored when the user cancelled counts, so it is shown.
      if (outcome.status === 'saved') {
        haptics.trigger('success');
        showResult(outcome.scanId);
      } else if (controller.signal.aborted) {
        return;
      } else if (outcome.status === 'failed') {
        setFailure(outcome.failure);
        closeCrop();
      } else {
        navigation.goBack();
      }
    });
    return () => controller.abort();
  }, [closeCrop, dispatch, haptics, navigation, showResult]);

  return failure;
}
