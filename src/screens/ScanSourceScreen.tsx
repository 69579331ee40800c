import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Footnote } from '../components/Footnote';
import { ButtonRow } from '../components/scan/ButtonRow';
import { FreeScanNotice } from '../components/scan/FreeScanNotice';
import { PhotoGuide } from '../components/scan/PhotoGuide';
import { Screen } from '../components/Screen';
import { PHOTO_PROMISE } from '../config/labels';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { useServices } from '../hooks/useServices';

export function ScanSourceScreen(): ReactElement {
  const { crashReporter, device } = useServices();
  const { access, openCamera } = useCameraAccess();
  const { openLibrary, isLibraryOpen } = useScanNavigation();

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
          {(access === null || access === 'granted') && (
            <Button label="Camera" icon="camera-outline" onPress={openCamera} />
          )}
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
          scene="cameraDenied"
          title="No front camera found"
          message="A clear, straight-on photo from your library works just as well."
        />
      )}
      {(access === null || access === 'granted') && (
        <>
          <AppText variant="headline" role="heading">
            One clear selfie
          </AppText>
          <PhotoGuide />
          <FreeScanNotice />
        </>
      )}
      <Footnote icon="shield-lock-outline" text={PHOTO_PROMISE} />
    </Screen>
  );
}
