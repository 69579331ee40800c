import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useReminderSetting } from '../../hooks/useReminderSetting';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SwitchRow } from './SwitchRow';

export function ReminderSetting(): ReactElement {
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
        <ListRow
          icon="clock-outline"
          title="Time"
          trailing={
            <reminders.TimePicker label="Reminder time" time={time} onChange={changeTime} />
          }
        />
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
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
