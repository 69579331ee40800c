import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ButtonRow } from '../components/scan/ButtonRow';
import { ScanIntroduction } from '../components/scan/ScanIntroduction';
import { Screen } from '../components/Screen';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { useServices } from '../hooks/useServices';

export function ScanSourceScreen(): ReactElement {
  const { crashReporter, device } = useServices();
  const { access, openCamera } = useCameraAccess();
  const { openLibrary, isLibraryOpen } = useScanNavigation();
  const canOfferCamera = access === null || access === 'granted';

  return (
    <Screen
      title="New scan"
      dismissal="close"
      footer={
        <ButtonRow>
          <Button
            label="Library"
            icon="image-outline"
            variant={access === 'unavailable' ? 'primary' : 'secondary'}
            isLoading={isLibraryOpen}
            onPress={openLibrary}
          />
          {access === 'denied' && (
            <Button
              label="Open Settings"
              onPress={() => device.openSystemSettings().catch(crashReporter.reportError)}
            />
          )}
          {canOfferCamera && <Button label="Camera" icon="camera-outline" onPress={openCamera} />}
        </ButtonRow>
      }
    >
      {access === 'denied' && (
        <EmptyState
          scene="cameraDenied"
          title="Camera access is off"
          message="Ovalo uses the camera only to take the selfie it measures. Allow it in Settings, or pick a photo from your library."
        />
      )}
      {access === 'unavailable' && (
        <EmptyState
          scene="retakePhoto"
          title="No front camera found"
          message="A clear, straight-on photo from your library works just as well."
        />
      )}
      {canOfferCamera && <ScanIntroduction />}
    </Screen>
  );
}
