import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TimeButton } from '../../components/plan/TimeButton';
import { colors } from '../../config/theme';
import type { TimePickerProps } from '../../types/services/reminders';
import { toPickerDate, toTimeOfDay } from '../../utils/reminderTime';

/** iOS has an inline control with its own popover. Android has only a dialog. */
export function TimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time' as const,
    value: toPickerDate(time),
    onValueChange: (_event: unknown, date: Date) => onChange(toTimeOfDay(date)),
  };
  if (Platform.OS === 'android') {
    return (
      <TimeButton
        label={label}
        time={time}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
    />
  );
}
