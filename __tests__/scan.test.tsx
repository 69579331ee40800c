import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { SAMPLE_ANALYSIS } from '../dev/sampleData/scans';
import {
  flushUpdates,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
} from '../dev/testing/renderApp';
import { deferNextCall, NO_SCAN_DATA, ONE_SAVED_SCAN, readScanData } from '../dev/testing/scanData';
import { failNextScan, openCrop, runScan } from '../dev/testing/scanFlow';
import { SHAPE_LABELS } from '../src/config/labels';
import type { ApiFailure } from '../src/types/api';

const SHAPE_LABEL = SHAPE_LABELS[SAMPLE_ANALYSIS.faceShape];
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => addBackListener.mockClear());

async function pressAndroidBack(): Promise<void> {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener as () => boolean);
  await act(async () => listeners.reverse().some(listener => listener()));
}

describe('a successful scan', () => {
  it('acceptance 2: the free scan shows its shape and Overall, and blurs the other five', async () => {
    await renderApp({ data: null });
    await pressButton('I understand');

    await runScan('Camera');

    const { confidence, explanation, scores } = SAMPLE_ANALYSIS;
    expect(screen.getByRole('heading', { name: SHAPE_LABEL })).toBeOnTheScreen();
    expect(screen.getByText(`${Math.round(confidence * 100)}%`)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Overall: ${scores.overall} out of 100`)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/: locked$/)).toHaveLength(5);
    await pressButton('Back');
    expect(screen.getByText('0 free scans left')).toBeOnTheScreen();
  });

  it('keeps the scan, its matches and its thumbnail, and no other photo', async () => {
    const services = await renderApp();

    await runScan();

    expect(await readScanData(services)).toEqual(ONE_SAVED_SCAN);
  });

  it('is on Home after a relaunch', async () => {
    const services = await renderApp();
    await runScan();

    await relaunchApp(services);

    expect(screen.getByLabelText(new RegExp(`^Latest result: ${SHAPE_LABEL}`))).toBeOnTheScreen();
  });

  it('leads back to the tabs on Android’s back button', async () => {
    await renderApp();
    await runScan('Camera');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
  });

  it('leads back to the tab that started it', async () => {
    await renderApp();
    await openTab('History');
    await runScan();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'History' })).toBeSelected();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderApp();
    await openCrop();
    const analyzeButton = screen.getByRole('button', { name: 'Analyze' });

    await act(async () => {
      fireEvent.press(analyzeButton);
      fireEvent.press(analyzeButton);
    });

    expect(api.analyzePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('a failed scan', () => {
  it('acceptance 4: offline, the message is shown and the free scan remains', async () => {
    const { network } = await renderApp();
    network.setOnline(false);

    await runScan();

    expect(screen.getByText('You’re offline — connect to analyze')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Close');
    expect(screen.getByText('1 free scan left')).toBeOnTheScreen();
  });

  it('acceptance 5: a photo with no face offers Retry, and saves and uses no scan', async () => {
    const services = await renderApp();
    failNextScan(services, { code: 'NO_FACE' });

    await runScan();

    expect(screen.getByText('No face found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it.each<[string, ApiFailure]>([
    ['You’re offline — connect to analyze', { code: 'OFFLINE' }],
    ['Can’t reach Ovalo', { code: 'UNREACHABLE' }],
    ['That took too long', { code: 'TIMEOUT' }],
    ['Face the camera', { code: 'LOW_IMAGE_QUALITY', reason: 'turned' }],
    ['Move closer', { code: 'LOW_IMAGE_QUALITY', reason: 'too_small' }],
    ['Zoom out a little', { code: 'LOW_IMAGE_QUALITY', reason: 'cut_off' }],
    ['Find more light', { code: 'LOW_IMAGE_QUALITY', reason: 'too_dark' }],
    ['Hold still', { code: 'LOW_IMAGE_QUALITY', reason: 'too_blurred' }],
    ['Couldn’t read this photo', { code: 'INVALID_IMAGE' }],
    ['This photo is too large', { code: 'TOO_LARGE' }],
    ['Too many requests', { code: 'RATE_LIMIT', limit: 'ip' }],
    ['We’re busy right now', { code: 'SERVICE_UNAVAILABLE' }],
    ['Something went wrong', { code: 'INTERNAL' }],
    ['Something went wrong', { code: 'INVALID_REQUEST' }],
    ['Something went wrong', { code: 'INVALID_RESPONSE' }],
  ])('shows "%s" with Retry, and leaves nothing, for %j', async (title, failure) => {
    const services = await renderApp();
    failNextScan(services, failure);

    await runScan();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it('tells a Pro user at the daily cap when it resets, and returns to the tabs', async () => {
    const services = await renderApp({ billing: { isSubscribed: true } });
    failNextScan(services, { code: 'RATE_LIMIT', limit: 'daily', retryAfterSeconds: 14 * 3600 });

    await runScan();

    expect(screen.getByText(/scan again at 12:00 AM, in about 14 hours/)).toBeOnTheScreen();
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
  });

  it('shows a full disk while saving, and leaves nothing', async () => {
    const services = await renderApp();
    services.storage.shouldFailWrite = () => true;

    await runScan();

    expect(screen.getByText('Couldn’t save your result')).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it('shows a full disk while cropping, and leaves nothing', async () => {
    const services = await renderApp();
    services.photos.createUpload.mockRejectedValueOnce(new Error('ENOSPC'));

    await runScan();

    expect(screen.getByText('Couldn’t prepare your photo')).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it('reopens the camera on Retry', async () => {
    const services = await renderApp();
    failNextScan(services, { code: 'NO_FACE' });
    await runScan('Camera');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('reopens the library on Retry, and can then succeed', async () => {
    const services = await renderApp();
    failNextScan(services, { code: 'TIMEOUT' });
    await runScan('Library');

    await pressButton('Retry');
    await pressButton('Analyze');

    expect(services.photos.pickFromLibrary).toHaveBeenCalledTimes(2);
    expect(await readScanData(services)).toEqual(ONE_SAVED_SCAN);
  });

  it('returns to Crop with the same photo when it has several faces', async () => {
    const services = await renderApp();
    failNextScan(services, { code: 'MULTI_FACE' });

    await runScan();

    expect(screen.getByText('Crop to one face')).toBeOnTheScreen();
    await pressButton('Analyze');
    const [firstCall, secondCall] = services.photos.createUpload.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });
});

describe('leaving the flow', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Android’s back button', pressAndroidBack],
  ])('%s aborts the request and returns to Crop', async (_name, leave) => {
    const { api } = await renderApp();
    deferNextCall(api.analyzePhoto);
    await runScan();

    await leave();

    expect(api.analyzePhoto.mock.lastCall?.[0].signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  it('ignores a reply that arrives after Cancel', async () => {
    const services = await renderApp();
    const reply = deferNextCall(services.api.analyzePhoto);
    await runScan();
    await pressButton('Cancel');

    reply();
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
    expect(await readScanData(services)).toMatchObject({ scanCount: 0, freeScansUsed: 0 });
  });

  it.each([
    ['normalizePhoto', 'Back', openCrop],
    ['createUpload', 'Cancel', runScan],
  ] as const)('leaves no photo when %s finishes after the user left', async (step, exit, start) => {
    const services = await renderApp();
    const finishStep = deferNextCall(services.photos[step] as jest.Mock);
    await start();
    await pressButton(exit);
    await pressAndroidBack();

    finishStep();
    await flushUpdates();

    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it('leaves nothing after Android’s back button unwinds the whole flow', async () => {
    const services = await renderApp();
    deferNextCall(services.api.analyzePhoto);
    await runScan('Camera');

    await pressAndroidBack(); // Leaves Analyzing.
    await pressAndroidBack(); // Leaves Crop.
    await pressAndroidBack(); // Leaves Camera.
    await pressAndroidBack(); // Leaves Scan source.

    expect(screen.getByText('1 free scan left')).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });

  it('deletes a photo that the library delivers after the flow was closed', async () => {
    const services = await renderApp();
    const deliverPhoto = deferNextCall(services.photos.pickFromLibrary);
    await openCrop();
    await pressButton('Close');

    deliverPhoto();
    await flushUpdates();

    expect(screen.getByText('1 free scan left')).toBeOnTheScreen();
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  });
});
