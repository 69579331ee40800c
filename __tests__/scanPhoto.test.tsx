import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSampleScan } from '../dev/sampleData/scans';
import type { TestServices } from '../dev/testing/createTestServices';
import { flushUpdates, pressButton, renderApp } from '../dev/testing/renderApp';
import { deferNextCall, NO_SCAN_DATA, readScanData } from '../dev/testing/scanData';
import { openCrop } from '../dev/testing/scanFlow';
import type { CropRect } from '../src/types/photo';

async function openScanSource(): Promise<TestServices> {
  const services = await renderApp();
  await pressButton('Start scan');
  return services;
}

async function openCamera(): Promise<TestServices> {
  const services = await openScanSource();
  await pressButton('Camera');
  return services;
}

describe('Scan source', () => {
  it('says where the photo goes and what the free scan includes', async () => {
    await openScanSource();

    expect(screen.getByText(/goes to our server/)).toBeOnTheScreen();
    expect(screen.getByText('Your free scan includes')).toBeOnTheScreen();
  });

  it('acceptance 11: a denied camera is explained, with a settings link and Library', async () => {
    const { camera, device } = await openScanSource();
    camera.isPermitted = false;

    await pressButton('Camera');

    expect(screen.getByText(/uses the camera only to take the selfie/)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
    await pressButton('Library');
    expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  it('offers the camera again once the permission is granted in Settings', async () => {
    const { camera, device } = await openScanSource();
    camera.isPermitted = false;
    await pressButton('Camera');

    camera.isPermitted = true;
    await act(async () => device.enterForeground());

    expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  });

  it('offers only the library without a front camera', async () => {
    const { camera } = await openScanSource();
    camera.isPresent = false;

    await pressButton('Camera');

    expect(screen.getByText('No front camera found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });

  it('stays as it is when the picker is cancelled', async () => {
    const { photos } = await openScanSource();
    photos.pickFromLibrary.mockResolvedValueOnce(null);

    await pressButton('Library');

    expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
  });

  it('shows a picker error', async () => {
    const { photos } = await openScanSource();
    photos.pickFromLibrary.mockRejectedValueOnce(new Error('errorCode=others'));

    await pressButton('Library');

    expect(screen.getByText('Couldn’t get that photo')).toBeOnTheScreen();
  });
});

describe('Camera', () => {
  const addAppStateListener = jest.mocked(AppState.addEventListener);

  beforeEach(() => addAppStateListener.mockClear());

  async function setAppState(state: AppStateStatus): Promise<void> {
    await act(async () => addAppStateListener.mock.calls.forEach(([, notify]) => notify(state)));
  }

  it('stops in the background and resumes in the foreground', async () => {
    const { camera } = await openCamera();

    await setAppState('background');
    expect(camera.isActive).toBe(false);
    await setAppState('active');
    expect(camera.isActive).toBe(true);
  });

  it('stops under Crop and resumes on the way back', async () => {
    const { camera } = await openCamera();

    await pressButton('Take photo');
    expect(camera.isActive).toBe(false);
    await pressButton('Back');
    expect(camera.isActive).toBe(true);
  });

  it('takes one photo for a double tap', async () => {
    const { camera } = await openCamera();
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('gives haptic feedback on the shutter', async () => {
    const { haptics } = await openCamera();

    await pressButton('Take photo');

    expect(haptics.trigger).toHaveBeenLastCalledWith('medium');
  });

  it('shows a capture error and allows another try', async () => {
    const { camera } = await openCamera();
    camera.capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await pressButton('Take photo');

    expect(screen.getByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
    await pressButton('Take photo');
    expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  it('restarts on Retry after it failed to start', async () => {
    const { camera } = await openScanSource();
    camera.startError = new Error('Camera in use');
    await pressButton('Camera');

    camera.startError = null;
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('deletes a photo that arrives after it was closed', async () => {
    const services = await openCamera();
    const finishCapture = deferNextCall(services.camera.capturePhoto);
    await pressButton('Take photo');
    await pressButton('Close');

    finishCapture();
    await flushUpdates();

    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it('stops while the library covers it', async () => {
    const { camera, photos } = await openCamera();
    deferNextCall(photos.pickFromLibrary);

    await pressButton('Choose from library');

    expect(camera.isActive).toBe(false);
  });

  it('has a shortcut to the library', async () => {
    await openCamera();

    await pressButton('Choose from library');

    expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });
});

describe('Crop', () => {
  // The photo is 3000 by 4000 px and the box is 300 pt, so a point starts as 10 px.
  const STAGE_LAYOUT = { width: 340, height: 500 };

  async function openCropStage(): Promise<TestServices> {
    const services = await renderApp();
    await openCrop();
    fireEvent(screen.getByTestId('crop-stage'), 'layout', {
      nativeEvent: { layout: STAGE_LAYOUT },
    });
    await flushUpdates();
    return services;
  }

  async function readUploadedCrop({ photos }: TestServices): Promise<CropRect | undefined> {
    await pressButton('Analyze');
    return photos.createUpload.mock.lastCall?.[1];
  }

  function dragPhoto(translationX: number, translationY: number): void {
    fireGestureHandler(getByGestureTestId('crop-pan'), [
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { translationX, translationY },
    ]);
  }

  it('uploads the region that a drag moved into the box', async () => {
    const services = await openCropStage();

    dragPhoto(0, 25);

    expect(await readUploadedCrop(services)).toEqual({ x: 0, y: 150, side: 3000 });
  });

  it('stops a drag at the photo’s edge', async () => {
    const services = await openCropStage();

    dragPhoto(-900, -900);

    expect(await readUploadedCrop(services)).toEqual({ x: 0, y: 1000, side: 3000 });
  });

  it('uploads the region that a pinch zoomed into', async () => {
    const services = await openCropStage();
    const topRightCorner = { focalX: 320, focalY: 100 };

    fireGestureHandler(getByGestureTestId('crop-pinch'), [
      { state: State.ACTIVE, scale: 1, ...topRightCorner },
      { scale: 2, ...topRightCorner },
    ]);

    expect(await readUploadedCrop(services)).toEqual({ x: 1500, y: 400, side: 1500 });
  });

  it('zooms and moves with buttons', async () => {
    const services = await openCropStage();

    await pressButton('Zoom in');
    await pressButton('Move photo left');

    expect(await readUploadedCrop(services)).toEqual({ x: 492, y: 700, side: 2400 });
  });

  it('deletes an unreadable photo at once, and offers another', async () => {
    const services = await renderApp();
    services.photos.normalizePhoto.mockRejectedValueOnce(new Error('Cannot decode'));

    await openCrop();

    expect(screen.getByText('Couldn’t open this photo')).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
    await pressButton('Try another photo');
    expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  it('opens the paywall instead of uploading when Pro has lapsed', async () => {
    const { api, billing } = await renderApp({
      data: { scans: [createSampleScan()] },
      billing: { isSubscribed: true },
    });
    await openCrop();
    billing.setActivePlan(null);
    await act(async () => billing.emitUpdate());

    await pressButton('Analyze');

    expect(screen.getByRole('button', { name: 'Restore Purchases' })).toBeOnTheScreen();
    expect(api.analyzePhoto).not.toHaveBeenCalled();
  });
});
