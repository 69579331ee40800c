import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../../types/services/camera';
import { FrontCameraView } from './FrontCameraView';

function hasPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export function createCamera(): Camera {
  return {
    hasFrontCamera: async () => (await getDefaultCameraDevice('front')) !== undefined,
    hasPermission,
    requestPermission: async () => hasPermission() || VisionCamera.requestCameraPermission(),
    CameraView: FrontCameraView,
  };
}
