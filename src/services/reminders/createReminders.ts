import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../../config/theme';
import type { Clock, Unsubscribe } from '../../types/services/device';
import type { Reminders } from '../../types/services/reminders';
import { getNextOccurrence } from '../../utils/reminderTime';
import { createSerialQueue } from '../../utils/serialQueue';
import { TimePicker } from './TimePicker';

/** A trigger replaces the one with the same ID, so there is never more than one. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

async function isPermitted({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function createTrigger(clock: Clock, time: string): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name: 'Daily reminder', sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID,
      title: 'A few minutes for you',
      body: 'Open your plan to see what’s on for today.',
      data: { time },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: colors.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(clock.getNow(), time).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      // An exact alarm needs a special permission. Without `alarmManager`, Notifee uses periodic
      // work, which moves for good when the phone is off at the trigger time.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Call it once, while the entry point loads: Android runs the background handler without
 * rendering the app.
 */
export function createReminders(clock: Clock): Reminders {
  // Scheduling takes two native calls, and a later cancellation must not run between them.
  const enqueue = createSerialQueue();
  let pressListener: (() => void) | null = null;
  let hasPendingPress = false;
  let hasReadInitialNotification = false;

  function handlePress(): void {
    hasPendingPress = pressListener === null;
    pressListener?.();
  }

  /**
   * iOS repeats at a time of day, but Android repeats every 24 hours, which is an hour off after
   * a daylight-saving change. Each delivery therefore sets the next one from the local clock.
   */
  async function realignTrigger(time: string): Promise<void> {
    if ((await notifee.getTriggerNotificationIds()).includes(NOTIFICATION_ID)) {
      await createTrigger(clock, time);
    }
  }

  async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
    if (notification?.id !== NOTIFICATION_ID) {
      return;
    }
    if (type === EventType.PRESS) {
      handlePress();
    } else if (type === EventType.DELIVERED && Platform.OS === 'android') {
      await enqueue(() => realignTrigger(String(notification.data?.time)));
    }
  }

  /** iOS reports the launching tap as an event. Android returns it on every call, so read once. */
  async function readInitialNotification(): Promise<void> {
    if (Platform.OS !== 'android' || hasReadInitialNotification) {
      return;
    }
    hasReadInitialNotification = true;
    if ((await notifee.getInitialNotification())?.notification.id === NOTIFICATION_ID) {
      handlePress();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    TimePicker,
    requestPermission: async () =>
      isPermitted(await notifee.requestPermission({ badge: false, carPlay: false })),
    hasPermission: async () => isPermitted(await notifee.getNotificationSettings()),
    schedule: time => enqueue(() => createTrigger(clock, time)),
    cancel: () => enqueue(() => notifee.cancelNotification(NOTIFICATION_ID)),
    subscribeToPress(listener: () => void): Unsubscribe {
      pressListener = listener;
      if (hasPendingPress) {
        handlePress();
      }
      void readInitialNotification();
      return () => {
        pressListener = null;
      };
    },
  };
}
