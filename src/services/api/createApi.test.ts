// These tests run axios on React Native's own XMLHttpRequest and FormData, down to the native call.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { FakeCrashReporter } from '../../../dev/FakeCrashReporter';
import { SAMPLE_ANALYSIS } from '../../../dev/sampleData/scans';
import { SAMPLE_INSTALL_ID } from '../../../dev/sampleData/seedRepository';
import { FakeClock } from '../../../dev/testing/FakeClock';
import { FakeNetwork } from '../../../dev/testing/FakeNetwork';
import type { ApiResult } from '../../types/api';
import type { AnalysisResponse } from '../../types/scan';
import type { Api } from '../../types/services/api';
import { createPhotoForm } from './createPhotoForm';

Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
});
// axios looks for XMLHttpRequest when it loads.
const { createApi } = require('./createApi') as typeof import('./createApi');

const PHOTO_URI = 'file:///cache/upload.jpg';
const { sendRequest, abortRequest } = NativeModules.Networking as Record<
  'sendRequest' | 'abortRequest',
  jest.Mock
>;

let api: Api;
let network: FakeNetwork;
let controller: AbortController;
let crashReporter: FakeCrashReporter;
let requestId = 0;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sendRequest.mockImplementation((_query, onRequestId) => onRequestId(++requestId));
  network = new FakeNetwork();
  controller = new AbortController();
  crashReporter = new FakeCrashReporter();
  const clock = new FakeClock('2027-01-11T10:00:00Z', 'America/New_York');
  api = createApi({ baseUrl: 'https://api.test', clock, crashReporter, network, createPhotoForm });
});

afterEach(() => jest.useRealTimers());

function analyzePhoto(): Promise<ApiResult<AnalysisResponse>> {
  const { signal } = controller;
  return api.analyzePhoto({ installId: SAMPLE_INSTALL_ID, photoUri: PHOTO_URI, signal });
}

async function getSentRequest(): Promise<{ headers: Record<string, string>; data: object }> {
  await jest.advanceTimersByTimeAsync(0);
  return sendRequest.mock.lastCall[0];
}

async function respond(status: number, body: unknown, headers = {}): Promise<void> {
  await getSentRequest();
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, '']);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, text]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, '', false]);
  await jest.advanceTimersByTimeAsync(0);
}

async function analyzeWithResponse(
  ...response: Parameters<typeof respond>
): Promise<ApiResult<AnalysisResponse>> {
  const result = analyzePhoto();
  await respond(...response);
  return result;
}

describe('the upload', () => {
  it('hands the file to the native layer as a {uri} part', async () => {
    void analyzePhoto();

    expect(await getSentRequest()).toMatchObject({
      method: 'POST',
      url: 'https://api.test/analyze',
      data: {
        formData: [
          {
            uri: PHOTO_URI,
            headers: {
              'content-disposition': 'form-data; name="photo"; filename="photo.jpg"',
              'content-type': 'image/jpeg',
            },
          },
        ],
      },
    });
  });

  it('sets no content type, which would replace the multipart one on Android', async () => {
    void analyzePhoto();

    expect((await getSentRequest()).headers).not.toHaveProperty('content-type');
  });

  it('sends the install ID and the minutes east of UTC', async () => {
    void analyzePhoto();

    expect((await getSentRequest()).headers).toMatchObject({
      'x-install-id': SAMPLE_INSTALL_ID,
      'x-utc-offset-minutes': '-300',
    });
  });

  it('sends nothing while offline', async () => {
    network.setOnline(false);

    expect(await analyzePhoto()).toEqual({ ok: false, failure: { code: 'OFFLINE' } });
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('is aborted after 20 seconds, and no sooner', async () => {
    const result = analyzePhoto();

    await jest.advanceTimersByTimeAsync(19_999);
    expect(abortRequest).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(abortRequest).toHaveBeenCalledWith(requestId);
    expect(await result).toEqual({ ok: false, failure: { code: 'TIMEOUT' } });
  });

  it('is aborted by its signal', async () => {
    const result = analyzePhoto();
    await getSentRequest();

    controller.abort();

    expect(abortRequest).toHaveBeenCalledWith(requestId);
    expect(await result).toEqual({ ok: false, failure: { code: 'CANCELLED' } });
  });

  it('is never sent when its signal is already aborted', async () => {
    controller.abort();

    expect(await analyzePhoto()).toEqual({ ok: false, failure: { code: 'CANCELLED' } });
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('reports a dropped connection as UNREACHABLE', async () => {
    const result = analyzePhoto();
    await getSentRequest();

    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'Connection lost', false]);

    expect(await result).toEqual({ ok: false, failure: { code: 'UNREACHABLE' } });
  });
});

describe('a successful response', () => {
  it('is returned whole', async () => {
    expect(await analyzeWithResponse(200, SAMPLE_ANALYSIS)).toMatchObject({
      ok: true,
      value: { ...SAMPLE_ANALYSIS, photoWarnings: expect.any(Array) },
    });
  });

  it('has its scores clamped to whole numbers from 0 to 100', async () => {
    const scores = { ...SAMPLE_ANALYSIS.scores, overall: 104, jawline: -4, symmetry: 71.6 };

    expect(await analyzeWithResponse(200, { ...SAMPLE_ANALYSIS, scores })).toMatchObject({
      value: { scores: { overall: 100, jawline: 0, symmetry: 72 } },
    });
  });

  it('loses a photo warning that this version does not know', async () => {
    const photoWarnings = ['wearing_hat', 'dim_light'];

    expect(await analyzeWithResponse(200, { ...SAMPLE_ANALYSIS, photoWarnings })).toMatchObject({
      value: { photoWarnings: ['dim_light'] },
    });
  });

  it.each([
    ['an unknown shape', { ...SAMPLE_ANALYSIS, faceShape: 'pear' }],
    ['a missing field', { ...SAMPLE_ANALYSIS, measurements: undefined }],
    ['a captive portal’s page', '<html>Sign in to Wi-Fi</html>'],
  ])('is refused with %s', async (_description, body) => {
    expect(await analyzeWithResponse(200, body)).toEqual({
      ok: false,
      failure: { code: 'INVALID_RESPONSE' },
    });
  });
});

describe('an error response', () => {
  it('keeps its code and reason', async () => {
    const body = { code: 'LOW_IMAGE_QUALITY', reason: 'too_dark', message: 'For developers' };

    expect(await analyzeWithResponse(422, body)).toEqual({
      ok: false,
      failure: { code: 'LOW_IMAGE_QUALITY', reason: 'too_dark' },
    });
  });

  it('keeps its limit and Retry-After', async () => {
    const body = { code: 'RATE_LIMIT', limit: 'daily' };

    expect(await analyzeWithResponse(429, body, { 'Retry-After': '3600' })).toEqual({
      ok: false,
      failure: { code: 'RATE_LIMIT', limit: 'daily', retryAfterSeconds: 3600 },
    });
  });

  it('from a proxy is a server failure', async () => {
    expect(await analyzeWithResponse(502, 'Bad Gateway')).toEqual({
      ok: false,
      failure: { code: 'INVALID_RESPONSE' },
    });
  });

  it('leaves a breadcrumb with only the path and the code', async () => {
    await analyzeWithResponse(422, { code: 'NO_FACE' });

    expect(crashReporter.failedCalls).toEqual([{ operation: 'POST /analyze', code: 'NO_FACE' }]);
  });
});

it('sends a coach message as JSON', async () => {
  const request = { installId: SAMPLE_INSTALL_ID, message: 'Bangs?', history: [] };
  void api.askCoach(request);

  expect(await getSentRequest()).toMatchObject({
    url: 'https://api.test/coach',
    headers: { 'content-type': 'application/json' },
    data: { string: JSON.stringify(request) },
  });
});
