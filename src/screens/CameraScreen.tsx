import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ButtonRow } from '../components/scan/ButtonRow';
import { CameraControls } from '../components/scan/CameraControls';
import { CameraGuide } from '../components/scan/CameraGuide';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { screenStyles } from '../components/screenStyles';
import { useCameraCapture } from '../hooks/useCameraCapture';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { useServices } from '../hooks/useServices';

export function CameraScreen(): ReactElement {
  const { CameraView } = useServices().camera;
  const insets = useSafeAreaInsets();
  const { cropPhoto, openLibrary, isLibraryOpen } = useScanNavigation();
  const { status, viewProps, capturePhoto, restartCamera } = useCameraCapture(uri =>
    cropPhoto('camera', uri),
  );

  if (status === 'failed') {
    return (
      <Screen
        dismissal="close"
        footer={
          <ButtonRow>
            <Button
              label="Library"
              icon="image-outline"
              variant="secondary"
              onPress={openLibrary}
            />
            <Button label="Retry" icon="refresh" onPress={restartCamera} />
          </ButtonRow>
        }
      >
        <EmptyState
          scene="cameraDenied"
          title="The camera isn’t available"
          message="Another app may be using it. Try again, or pick a photo from your library."
        />
      </Screen>
    );
  }
  return (
    <View style={screenStyles.root}>
      <CameraView {...viewProps} isActive={viewProps.isActive && !isLibraryOpen} />
      <CameraGuide />
      <View style={[styles.controls, { paddingTop: insets.top }]}>
        <ScreenHeader title="Take a selfie" dismissal="close" />
        <CameraControls status={status} onCapture={capturePhoto} onOpenLibrary={openLibrary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'space-between' },
});
