import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../src/components/Chip';
import { TimeButton } from '../src/components/plan/TimeButton';
import { Sheet } from '../src/components/Sheet';
import { spacing } from '../src/config/theme';
import type { Unsubscribe } from '../src/types/services/device';
import type { Reminders, TimePickerProps } from '../src/types/services/reminders';
import { formatTime } from '../src/utils/format';
import { toPickerDate } from '../src/utils/reminderTime';

export interface FakeRemindersOptions {
  isPermissionDenied?: boolean;
  /** The user launched the app by tapping the notification. */
  isLaunchedByPress?: boolean;
}

const WHOLE_HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

function HourPicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function pickTime(pickedTime: string): void {
    setIsOpen(false);
    onChange(pickedTime);
  }

  return (
    <>
      <TimeButton label={label} time={time} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isVisible={isOpen} onDismiss={() => setIsOpen(false)}>
        <View role="radiogroup" style={styles.hours}>
          {WHOLE_HOURS.map(hour => (
            <Chip
              key={hour}
              label={formatTime(toPickerDate(hour))}
              isSelected={hour === time}
              onPress={() => pickTime(hour)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

/** Records the reminder and shows no notification. */
export class FakeReminders implements Reminders {
  readonly TimePicker = HourPicker;
  isPermissionDenied: boolean;
  permissionRequestCount = 0;
  /** HH:mm, or null when no reminder is scheduled. */
  scheduledTime: string | null = null;
  shouldFailScheduling = false;
  private hasPendingPress: boolean;
  private readonly pressListeners = new Set<() => void>();

  constructor(options: FakeRemindersOptions = {}) {
    this.isPermissionDenied = options.isPermissionDenied ?? false;
    this.hasPendingPress = options.isLaunchedByPress ?? false;
  }

  requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.hasPermission();
  }

  async hasPermission(): Promise<boolean> {
    return !this.isPermissionDenied;
  }

  async schedule(time: string): Promise<void> {
    if (this.shouldFailScheduling) {
      throw new Error('Scheduling failure requested by shouldFailScheduling');
    }
    this.scheduledTime = time;
  }

  async cancel(): Promise<void> {
    this.scheduledTime = null;
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    this.pressListeners.add(listener);
    if (this.hasPendingPress) {
      this.hasPendingPress = false;
      listener();
    }
    return () => this.pressListeners.delete(listener);
  }

  pressNotification(): void {
    this.pressListeners.forEach(listener => listener());
  }
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
