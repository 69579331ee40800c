import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { CameraViewProps } from '../../types/services/camera';

export function FrontCameraView({
  ref,
  isActive,
  onStreamingChange,
  onError,
}: CameraViewProps): ReactElement {
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto(): Promise<string> {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      device="front"
      outputs={[photoOutput]}
      isActive={isActive}
      // The photo then matches the portrait-only preview, however the phone is tilted.
      orientationSource="interface"
      resizeMode="cover"
      onPreviewStarted={() => onStreamingChange(true)}
      onPreviewStopped={() => onStreamingChange(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
