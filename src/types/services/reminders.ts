import type { ComponentType } from 'react';

import type { Unsubscribe } from './device';

export interface TimePickerProps {
  label: string;
  /** Local time as HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

export interface Reminders {
  /** Shows the system prompt if the user has not answered it. Resolves to `hasPermission`. */
  requestPermission(): Promise<boolean>;
  /** False when the user has turned the notification off in system settings. */
  hasPermission(): Promise<boolean>;
  /** Replaces the daily reminder with one at the local `time`, given as HH:mm. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` when the notification is tapped, including the tap that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
  /** A compact control that shows a time and opens the system's picker. */
  TimePicker: ComponentType<TimePickerProps>;
}
