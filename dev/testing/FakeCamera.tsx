import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraViewProps } from '../../src/types/services/camera';
import type { FakePhotos } from './FakePhotos';

export class FakeCamera implements Camera {
  isPresent = true;
  isPermitted = true;
  /** Whether a mounted view is running the camera. */
  isActive = false;
  /** While set, a view reports this error instead of streaming. */
  startError: Error | null = null;

  constructor(private readonly photos: FakePhotos) {}

  readonly capturePhoto = jest.fn(async () => this.photos.createFile('captured'));

  async hasFrontCamera(): Promise<boolean> {
    return this.isPresent;
  }

  hasPermission(): boolean {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  readonly CameraView = createCameraView(this);
}

function createCameraView(camera: FakeCamera): Camera['CameraView'] {
  return function FakeCameraView({ ref, isActive, onStreamingChange, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    useEffect(() => {
      if (camera.startError) {
        onError(camera.startError);
        return undefined;
      }
      camera.isActive = isActive;
      onStreamingChange(isActive);
      return () => {
        camera.isActive = false;
      };
    }, [isActive, onError, onStreamingChange]);
    return null;
  };
}
