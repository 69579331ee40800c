import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useReminderSetting } from '../../hooks/useReminderSetting';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconDisc } from '../IconDisc';
import { Notice } from '../Notice';
import { SwitchRow } from './SwitchRow';

export function ReminderSetting(): ReactElement {
  const isLargeText = useIsLargeText();
  const { device, reminders } = useServices();
  const { time, isBlocked, toggle, changeTime } = useReminderSetting();
  return (
    <View style={styles.container}>
      <SwitchRow
        icon="bell-outline"
        title="Daily reminder"
        detail="A nudge for your habits"
        isOn={time !== null}
        onToggle={toggle}
      />
      {time !== null && (
        <View style={styles.timeRow}>
          {!isLargeText && <IconDisc name="clock-outline" tone="neutral" />}
          <AppText variant="cardTitle" style={styles.timeLabel}>
            Time
          </AppText>
          <reminders.TimePicker label="Reminder time" time={time} onChange={changeTime} />
        </View>
      )}
      {isBlocked && (
        <Notice
          icon="bell-off-outline"
          tone="warning"
          title="Notifications are off"
          message="Allow notifications for Ovalo in your phone’s settings to get the reminder."
        >
          <Button
            variant="secondary"
            isCompact
            label="Open settings"
            onPress={device.openSystemSettings}
            style={styles.action}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  // With large text the picker moves to its own line.
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  timeLabel: { flexGrow: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
