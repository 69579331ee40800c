import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** An inline note, warning or error. */
export function Notice({
  icon,
  message,
  title,
  tone = 'neutral',
  children,
}: NoticeProps): ReactElement {
  const { foreground, surface } = TONE_COLORS[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[surface] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.body}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText variant="detail" color="textBody">
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.lg },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
  body: { flex: 1, gap: spacing.xs },
});
