import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleConversation } from '../dev/sampleData/coach';
import { createSampleScan } from '../dev/sampleData/scans';
import type { TestOptions, TestServices } from '../dev/testing/createTestServices';
import { FakeClock } from '../dev/testing/FakeClock';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../dev/testing/renderApp';
import type { ApiResult } from '../src/types/api';
import type { CoachResponse } from '../src/types/coach';

const AT_FREE_LIMIT = { data: { settings: { coachCountDate: '2027-01-11', coachCountToday: 3 } } };
const SERVER_FAILURE: ApiResult<CoachResponse> = { ok: false, failure: { code: 'INTERNAL' } };
const DISTRESS_REPLY: ApiResult<CoachResponse> = {
  ok: true,
  value: { reply: 'I’m glad you told me.', replyKind: 'distress', followUpQuestions: [] },
};

async function openCoach(options?: TestOptions): Promise<TestServices> {
  const services = await renderApp(options);
  await openTab('Coach');
  return services;
}

async function sendMessage(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

it('acceptance 9: the fourth message opens the paywall, and the next day has three again', async () => {
  const { clock, device } = await openCoach();
  for (const text of ['one', 'two', 'three', 'four']) {
    await sendMessage(text);
  }
  expect(screen.getByRole('button', { name: 'Restore Purchases' })).toBeOnTheScreen();
  await pressButton('Close');

  clock.isoTime = '2027-01-12T00:00:00Z';
  await act(async () => device.enterForeground());

  expect(screen.getByText('3 messages left today')).toBeOnTheScreen();
});

it('gives a Pro user 50 messages', async () => {
  await openCoach({ billing: { isSubscribed: true } });

  expect(screen.getByText('50 messages left today')).toBeOnTheScreen();
});

it('shows a Pro user at the limit no paywall', async () => {
  const settings = { coachCountDate: '2027-01-11', coachCountToday: 50 };
  await openCoach({ data: { settings }, billing: { isSubscribed: true } });

  await sendMessage('one more');

  expect(screen.getByText('Your messages reset at midnight')).toBeOnTheScreen();
});

it('grants no extra messages after flying west', async () => {
  const clock = new FakeClock('2027-01-11T05:30:00Z', 'America/New_York');
  const { device } = await openCoach({ ...AT_FREE_LIMIT, clock });

  clock.timeZone = 'America/Los_Angeles';
  await act(async () => device.enterForeground());

  expect(screen.getByText('0 messages left today')).toBeOnTheScreen();
});

it('keeps the typed text when the paywall is closed', async () => {
  await openCoach(AT_FREE_LIMIT);
  await sendMessage('and sunglasses?');

  await pressButton('Close');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('and sunglasses?');
});

it('sends the waiting message after a purchase', async () => {
  await openCoach(AT_FREE_LIMIT);
  await sendMessage('and sunglasses?');

  await pressButton('Continue');

  expect(await screen.findByText('Answer to: and sunglasses?')).toBeOnTheScreen();
});

it('opens no paywall over another tab when the answer at the limit is slow', async () => {
  const { api } = await openCoach(AT_FREE_LIMIT);
  let respond = (_result: ApiResult<CoachResponse>): void => {};
  api.askCoach.mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  await sendMessage('one more');
  await openTab('Home');

  await act(async () => respond(SERVER_FAILURE));

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

it('does not count a distress reply', async () => {
  const { api } = await openCoach();
  api.askCoach.mockResolvedValueOnce(DISTRESS_REPLY);

  await sendMessage('i can’t do this anymore');

  expect(screen.getByText('3 messages left today')).toBeOnTheScreen();
});

it('shows a distress reply instead of the paywall at the limit', async () => {
  const { api } = await openCoach(AT_FREE_LIMIT);
  api.askCoach.mockResolvedValueOnce(DISTRESS_REPLY);

  await sendMessage('i can’t do this anymore');

  expect(screen.getByText('I’m glad you told me.')).toBeOnTheScreen();
});

it('opens support resources offline and at the limit', async () => {
  const { network } = await openCoach(AT_FREE_LIMIT);
  act(() => network.setOnline(false));

  await pressButton('Support');

  expect(screen.getByText('Call or text 988')).toBeOnTheScreen();
});

describe('after a failed send', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await openCoach();
    services.api.askCoach.mockResolvedValueOnce(SERVER_FAILURE);
    await sendMessage('hello');
  });

  it('marks the message', () => {
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('does not count the message', () => {
    expect(screen.getByText('3 messages left today')).toBeOnTheScreen();
  });

  it('stores the message once after a retry', async () => {
    await pressButton('Retry');

    const stored = await services.repository.coachMessages.list();
    expect(stored.map(({ text }) => text)).toEqual(['hello', 'Answer to: hello']);
  });
});

it('marks a message as failed when the app was terminated while sending it', async () => {
  const services = await openCoach();
  services.api.askCoach.mockReturnValueOnce(new Promise(() => {}));
  await sendMessage('hello');

  await relaunchApp(services);
  await openTab('Coach');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

it('keeps the typed text when the message cannot be stored', async () => {
  const { storage } = await openCoach();
  storage.shouldFailWrite = () => true;

  await sendMessage('hello');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('hello');
});

it('shows the conversation after a relaunch', async () => {
  const services = await openCoach();
  await sendMessage('hello');

  await relaunchApp(services);
  await openTab('Coach');

  expect(screen.getByText('Answer to: hello')).toBeOnTheScreen();
});

it('sends only a free user’s visible score', async () => {
  const scan = createSampleScan();
  const { api } = await openCoach({ data: { scans: [scan] } });

  await sendMessage('hello');

  expect(api.askCoach.mock.lastCall?.[0].resultSummary?.scores).toEqual({
    overall: scan.scores.overall,
  });
});

it('sends earlier messages as history, oldest first', async () => {
  const coachMessages = createSampleConversation(['which glasses?', 'Try round frames.']);
  const { api } = await openCoach({ data: { coachMessages } });

  await sendMessage('and sunglasses?');

  expect(api.askCoach.mock.lastCall?.[0].history).toEqual([
    { role: 'user', text: 'which glasses?' },
    { role: 'coach', text: 'Try round frames.' },
  ]);
});

it('sends a starter question with its topic', async () => {
  const { api } = await openCoach();
  await pressControl('checkbox', 'Jawline');

  await pressButton('Does mewing work?');

  expect(api.askCoach.mock.lastCall?.[0]).toMatchObject({
    topic: 'jawline',
    message: 'Does mewing work?',
  });
});

it('reads only the newest page of a long conversation', async () => {
  const coachMessages = createSampleConversation(Array(5000).fill('text'));

  const { storage } = await openCoach({ data: { coachMessages } });

  expect(storage.readKeys.filter(key => key.startsWith('coachMessages/'))).toHaveLength(40);
});
