import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  type InitialNotification,
  type NotificationSettings,
  type TimestampTrigger,
  type TriggerNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { FakeClock } from '../../../dev/testing/FakeClock';
import type { Reminders } from '../../types/services/reminders';
import { createReminders } from './createReminders';

const DAY_MS = 86_400_000;
const mockNotifee = jest.mocked(notifee);
const triggers = new Map<string, TriggerNotification & { trigger: TimestampTrigger }>();
let clock: FakeClock;
let reminders: Reminders;

// The behavior of Notifee 9.1.8: an ID replaces its trigger, and a past timestamp is an error.
beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  triggers.clear();
  mockNotifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
    const timestampTrigger = trigger as TimestampTrigger;
    if (timestampTrigger.timestamp <= clock.getNow().getTime()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    triggers.set(notification.id!, { notification, trigger: timestampTrigger });
    return notification.id!;
  });
  mockNotifee.cancelNotification.mockImplementation(async id => {
    triggers.delete(id);
  });
  mockNotifee.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  clock = new FakeClock('2027-01-11T15:00:00Z', 'Europe/London');
  reminders = createReminders(clock);
});

function listTriggerTimes(): string[] {
  return [...triggers.values()].map(({ trigger }) => new Date(trigger.timestamp).toISOString());
}

function emitBackgroundEvent(type: EventType, id = 'daily-reminder'): Promise<void> {
  const [handleEvent] = mockNotifee.onBackgroundEvent.mock.calls[0]!;
  const notification = triggers.get(id)?.notification ?? { id, data: { time: '09:00' } };
  return handleEvent({ type, detail: { notification } });
}

/** Shows the notification at `isoTime` as Android does: it repeats in steps of 24 hours. */
async function deliverOnAndroid(isoTime: string): Promise<void> {
  clock.isoTime = isoTime;
  for (const { trigger } of triggers.values()) {
    while (trigger.timestamp <= Date.parse(isoTime)) {
      trigger.timestamp += DAY_MS;
    }
  }
  await emitBackgroundEvent(EventType.DELIVERED);
}

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

describe('scheduling at 15:00', () => {
  it.each([
    ['a later time today', '16:30', '2027-01-11T16:30:00.000Z'],
    ['an earlier time tomorrow', '14:00', '2027-01-12T14:00:00.000Z'],
    ['the current minute tomorrow', '15:00', '2027-01-12T15:00:00.000Z'],
  ])('sets %s', async (_name, time, expected) => {
    await reminders.schedule(time);

    expect(listTriggerTimes()).toEqual([expected]);
  });

  it('leaves one trigger, at the last time, after two changes', async () => {
    await Promise.all(['14:00', '18:00', '07:15'].map(time => reminders.schedule(time)));

    expect(listTriggerTimes()).toEqual(['2027-01-12T07:15:00.000Z']);
  });

  it('leaves no trigger when it is canceled while scheduling', async () => {
    await Promise.all([reminders.schedule('18:00'), reminders.cancel()]);

    expect(listTriggerTimes()).toEqual([]);
  });

  it('repeats daily without an exact alarm', async () => {
    await reminders.schedule('18:00');

    expect(triggers.get('daily-reminder')?.trigger).toMatchObject({
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('passes a notification and a trigger that Notifee’s validators accept', async () => {
    const validators = '@notifee/react-native/dist/validators';
    clock.isoTime = new Date().toISOString();
    await reminders.schedule('18:00');
    const { notification, trigger } = triggers.get('daily-reminder')!;

    const validateNotification = jest.requireActual(`${validators}/validateNotification`).default;
    const validateTrigger = jest.requireActual(`${validators}/validateTrigger`).default;

    expect(validateNotification(notification).android.smallIcon).toBe('ic_notification');
    expect(validateTrigger(trigger)).toEqual(trigger);
  });
});

describe('a 09:00 reminder in London while the app stays closed', () => {
  beforeEach(async () => {
    clock.isoTime = '2027-10-29T12:00:00+01:00';
    await reminders.schedule('09:00');
  });

  it('stays at 09:00 when daylight saving ends', async () => {
    await deliverOnAndroid('2027-10-30T09:00:00+01:00');

    expect(listTriggerTimes()).toEqual(['2027-10-31T09:00:00.000Z']);
  });

  it('stays at 09:00 after the phone was off at the trigger time', async () => {
    await deliverOnAndroid('2027-11-01T19:00:00Z');

    expect(listTriggerTimes()).toEqual(['2027-11-02T09:00:00.000Z']);
  });

  it('moves to 09:00 in a new time zone after the next delivery', async () => {
    clock.timeZone = 'Asia/Tokyo';

    await deliverOnAndroid('2027-10-30T09:00:00+01:00');

    expect(listTriggerTimes()).toEqual(['2027-10-31T00:00:00.000Z']);
  });

  it('is not restored by a delivery event that arrives after it was canceled', async () => {
    await reminders.cancel();

    await emitBackgroundEvent(EventType.DELIVERED);

    expect(listTriggerTimes()).toEqual([]);
  });

  it('is left to the system on iOS, which repeats at a time of day', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await emitBackgroundEvent(EventType.DELIVERED);

    expect(mockNotifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

it('does not start on a day on which daylight saving skips the time', async () => {
  clock.isoTime = '2027-03-27T12:00:00Z';

  await reminders.schedule('01:30');

  expect(listTriggerTimes()).toEqual(['2027-03-29T00:30:00.000Z']);
});

describe('permission', () => {
  it.each([
    ['authorized', AuthorizationStatus.AUTHORIZED, true],
    ['provisional', AuthorizationStatus.PROVISIONAL, true],
    ['denied', AuthorizationStatus.DENIED, false],
    ['not determined', AuthorizationStatus.NOT_DETERMINED, false],
  ])('is read from the status %s', async (_name, authorizationStatus, expected) => {
    const settings = { authorizationStatus } as NotificationSettings;
    mockNotifee.requestPermission.mockResolvedValueOnce(settings);

    expect(await reminders.requestPermission()).toBe(expected);
  });

  it('is missing when the user has blocked the channel', async () => {
    mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await reminders.hasPermission()).toBe(false);
  });
});

describe('a tap on the notification', () => {
  it('reaches the listener', async () => {
    const listener = jest.fn();
    reminders.subscribeToPress(listener);

    await emitBackgroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('waits for the first listener, and is delivered once', async () => {
    const listener = jest.fn();
    await emitBackgroundEvent(EventType.PRESS);

    reminders.subscribeToPress(listener)();
    reminders.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is delivered once when it launched the Android app', async () => {
    const listener = jest.fn();
    const initial = { notification: { id: 'daily-reminder' } } as InitialNotification;
    mockNotifee.getInitialNotification.mockResolvedValue(initial);

    const unsubscribe = reminders.subscribeToPress(listener);
    await flushPromises();
    unsubscribe();
    reminders.subscribeToPress(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
