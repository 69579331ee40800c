import { useEffect, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { CropEditor } from '../components/scan/CropEditor';
import { Screen } from '../components/Screen';
import { usePaywall } from '../hooks/usePaywall';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCanStartScan } from '../store/selectors/gates';
import { cropConfirmed, selectPhotoSelection } from '../store/slices/scanFlowSlice';
import { discardPhoto } from '../store/thunks/photoThunks';
import type { RootScreenProps } from '../types/navigation';
import type { CropRect } from '../types/photo';

export function CropScreen({ navigation }: RootScreenProps<'Crop'>): ReactElement {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const { reopenSource } = useScanNavigation();
  const selection = useAppSelector(selectPhotoSelection);
  const canStartScan = useAppSelector(selectCanStartScan);

  // The photo exists only while this route does, however the user leaves it.
  useEffect(() => {
    return () => {
      void dispatch(discardPhoto());
    };
  }, [dispatch]);

  function startAnalysis(cropRect: CropRect): void {
    dispatch(cropConfirmed(cropRect));
    const openAnalyzing = (): void => navigation.navigate('Analyzing');
    // Pro can lapse while the flow is open.
    if (canStartScan) {
      openAnalyzing();
    } else {
      openPaywall('scans', openAnalyzing);
    }
  }

  if (selection.status === 'unreadable') {
    return (
      <Screen footer={<Button label="Try another photo" onPress={reopenSource} />}>
        <EmptyState
          scene="retakePhoto"
          title="Couldn’t open this photo"
          message="It may be damaged or in an unusual format, or your phone may be out of space."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Crop photo" isScrollable={false}>
      {selection.status === 'ready' ? (
        <CropEditor
          photo={selection.photo}
          initialCrop={selection.cropRect}
          hasMultipleFaces={selection.hasMultipleFaces}
          onConfirm={startAnalysis}
        />
      ) : (
        <LoadingState label="Opening your photo" />
      )}
    </Screen>
  );
}
