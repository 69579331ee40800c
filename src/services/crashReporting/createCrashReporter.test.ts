// Runs the real Sentry SDK. Only its native half is replaced, to see what would be stored and sent.
import type { ErrorEvent } from '@sentry/react-native';
import { NativeModules } from 'react-native';

import type { CrashReporter } from '../../types/services/crashReporter';

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_VALUES = {
  installId: '7b0c5a52-3f0e-4d0b-9a53-6f1f6c1d2e44',
  coachText: 'my sister says my chin looks odd',
  filePath: 'file:///var/mobile/Containers/Data/tmp/selfie-1234.jpg',
  photo: 'data:image/jpeg;base64,9j4AAQSkZJRgABAQAAAQABAAD',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(' ');
const PRIVATE_PATTERN = /7b0c5a52|sister|selfie-1234|var\/mobile|9j4AAQ/;

const nativeSdk = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64: string) => true),
  addBreadcrumb: jest.fn(),
  clearBreadcrumbs: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'app.ovalo',
  fetchNativeRelease: async () => ({ id: 'app.ovalo', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { os: { name: 'iOS' }, custom: PRIVATE_VALUES },
    user: { id: PRIVATE_VALUES.installId },
    breadcrumbs: [{ category: 'touch', message: PRIVATE_VALUES.coachText, timestamp: 1 }],
  }),
};
NativeModules.RNSentry = nativeSdk;
// The SDK starts as in a release build, and so does not look for Metro.
Object.assign(globalThis, { __DEV__: false });

// The SDK looks up its native module when it is loaded, so it is loaded after the assignment.
const Sentry: typeof import('@sentry/react-native') = require('@sentry/react-native');
const {
  createCrashReporter,
}: typeof import('./createCrashReporter') = require('./createCrashReporter');

async function readEnvelope(): Promise<string> {
  await Sentry.flush();
  expect(nativeSdk.captureEnvelope).toHaveBeenCalledTimes(1);
  return Buffer.from(nativeSdk.captureEnvelope.mock.calls[0]?.[0] ?? '', 'base64').toString();
}

async function readEvent(): Promise<ErrorEvent> {
  const [_envelopeHeader, _itemHeader, event = ''] = (await readEnvelope()).split('\n');
  return JSON.parse(event);
}

it('does not start without a DSN', async () => {
  createCrashReporter(undefined).reportError(new Error('Failed'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let crashReporter: CrashReporter;

  beforeAll(() => {
    jest.spyOn(console, 'info').mockImplementation(() => {});
    // Sentry passes a fatal error on to this handler, which would rethrow it.
    ErrorUtils.setGlobalHandler(() => {});
    crashReporter = createCrashReporter(DSN);
  });

  beforeEach(() => {
    Sentry.getIsolationScope().clearBreadcrumbs();
    nativeSdk.captureEnvelope.mockClear();
    nativeSdk.addBreadcrumb.mockClear();
  });

  it('hands the type, code, stack and release of an error to the native queue', async () => {
    crashReporter.reportError(Object.assign(new RangeError('Failed'), { code: 'ENOENT' }));

    const event = await readEvent();
    expect(event).toMatchObject({
      release: 'app.ovalo@1.0.0+1',
      tags: { errorCode: 'ENOENT' },
      contexts: { os: { name: 'iOS' } },
      exception: { values: [{ type: 'RangeError' }] },
    });
    expect(event.exception?.values?.[0]?.stacktrace?.frames?.length).toBeGreaterThan(0);
  });

  it('keeps a message that cannot hold user data', async () => {
    const value = "Cannot read property 'scores' of undefined";
    crashReporter.reportError(new TypeError(value));

    expect((await readEvent()).exception?.values).toMatchObject([{ value }]);
  });

  it('attaches failed calls as the only breadcrumbs', async () => {
    crashReporter.recordFailedCall('POST /analyze', 'TIMEOUT');
    crashReporter.reportError(new Error('After a failed call'));

    expect((await readEvent()).breadcrumbs).toMatchObject([
      { category: 'failed-call', message: 'POST /analyze', data: { code: 'TIMEOUT' } },
    ]);
  });

  it.each<[string, unknown]>([
    ['a message', new Error(PRIVATE_TEXT)],
    [
      'a message that looks like a stack',
      new Error(`Failed\n at ${PRIVATE_TEXT}\n${PRIVATE_VALUES.filePath}`),
    ],
    ['a cause', new Error('Outer', { cause: new Error(PRIVATE_TEXT) })],
    ['a property', Object.assign(new Error('Request'), { config: PRIVATE_VALUES })],
    ['a code', Object.assign(new Error('Coded'), { code: PRIVATE_TEXT })],
    ['a thrown object', { ...PRIVATE_VALUES, [PRIVATE_VALUES.coachText]: true }],
    ['a thrown string', `Thrown: ${PRIVATE_TEXT}`],
  ])('sends no photo, file path, coach text or install ID from %s', async (_name, error) => {
    crashReporter.reportError(error);

    expect(await readEnvelope()).not.toMatch(PRIVATE_PATTERN);
  });

  it('sanitizes an unhandled error', async () => {
    ErrorUtils.getGlobalHandler()(new Error(`Unhandled: ${PRIVATE_TEXT}`), true);
    await new Promise(setImmediate);

    const event = await readEvent();
    expect(event.exception?.values).toMatchObject([{ mechanism: { handled: false } }]);
    expect(JSON.stringify(event)).not.toMatch(PRIVATE_PATTERN);
  });

  it('keeps console, request and touch breadcrumbs from events and native crash reports', async () => {
    // eslint-disable-next-line no-console
    console.info(PRIVATE_TEXT);
    Sentry.addBreadcrumb({ category: 'xhr', type: 'http', data: { url: PRIVATE_VALUES.filePath } });
    Sentry.addBreadcrumb({ category: 'touch', message: PRIVATE_VALUES.coachText });
    crashReporter.reportError(new Error('After other breadcrumbs'));

    expect(await readEnvelope()).not.toMatch(PRIVATE_PATTERN);
    expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
  });

  it('starts the native SDK without screenshots, sessions or its own breadcrumbs', () => {
    expect(nativeSdk.initNativeSdk.mock.calls[0]?.[0]).toMatchObject({
      attachScreenshot: false,
      attachViewHierarchy: false,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
    });
  });

  it.each(['MobileReplay', 'Screenshot', 'ViewHierarchy'])('installs no %s integration', name => {
    const installedNames = Sentry.getClient()
      ?.getOptions()
      .integrations.map(each => each.name);

    expect(installedNames).toContain('DeviceContext');
    expect(installedNames).not.toContain(name);
  });
});
