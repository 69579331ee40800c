import type { ReactElement } from 'react';

import { formatTime } from '../../utils/format';
import { toPickerDate } from '../../utils/reminderTime';
import { Button } from '../Button';

interface TimeButtonProps {
  label: string;
  /** Local time as HH:mm. */
  time: string;
  onPress: () => void;
}

export function TimeButton({ label, time, onPress }: TimeButtonProps): ReactElement {
  const formattedTime = formatTime(toPickerDate(time));
  return (
    <Button
      variant="secondary"
      isCompact
      label={formattedTime}
      accessibilityLabel={`${label}, ${formattedTime}`}
      onPress={onPress}
    />
  );
}
