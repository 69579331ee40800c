import type { ReactElement } from 'react';

import { AnalysisFailure } from '../components/scan/AnalysisFailure';
import { AnalysisProgress } from '../components/scan/AnalysisProgress';
import { useAnalysis } from '../hooks/useAnalysis';
import { useAppSelector } from '../store/hooks';
import { selectPhotoSelection } from '../store/slices/scanFlowSlice';

export function AnalyzingScreen(): ReactElement | null {
  const failure = useAnalysis();
  const selection = useAppSelector(selectPhotoSelection);

  if (failure) {
    return <AnalysisFailure failure={failure} />;
  }
  return selection.status === 'ready' ? (
    <AnalysisProgress photo={selection.photo} cropRect={selection.cropRect} />
  ) : null;
}
