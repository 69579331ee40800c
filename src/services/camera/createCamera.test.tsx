import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraHandle, CameraViewProps } from '../../types/services/camera';
import { createCamera } from './createCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: '/app/tmp/photo.jpeg' }),
  })),
}));

const camera = createCamera();

beforeEach(() => jest.clearAllMocks());

function renderView(props: Partial<CameraViewProps>): Parameters<typeof Camera>[0] | undefined {
  const defaults = { ref: null, isActive: true, onStreamingChange: jest.fn(), onError: jest.fn() };
  render(<camera.CameraView {...defaults} {...props} />);
  return jest.mocked(Camera).mock.lastCall?.[0];
}

it('has no front camera when the library finds no device', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

  expect(await camera.hasFrontCamera()).toBe(false);
});

it('does not ask again for a permission that it has', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'authorized' });

  expect(await camera.requestPermission()).toBe(true);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('reports a refused permission', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'not-determined' });
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe(false);
});

it('asks for JPEG instead of the platform’s container', () => {
  renderView({});

  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
});

it('turns the captured path into a file URI', async () => {
  const ref = createRef<CameraHandle>();
  renderView({ ref });

  expect(await ref.current?.capturePhoto()).toBe('file:///app/tmp/photo.jpeg');
});

it('stops the front camera while inactive', () => {
  expect(renderView({ isActive: false })).toMatchObject({ device: 'front', isActive: false });
});

it('reports when frames start and stop', () => {
  const onStreamingChange = jest.fn();
  const props = renderView({ onStreamingChange });

  props?.onPreviewStarted?.();
  props?.onPreviewStopped?.();

  expect(onStreamingChange.mock.calls).toEqual([[true], [false]]);
});
