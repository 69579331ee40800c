import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_LABELS } from '../../config/plan/labels';
import { colors, radii, spacing } from '../../config/theme';
import type { DayStatus } from '../../types/plan';
import { formatLocalDate } from '../../utils/calendar';
import type { DatedStatus } from '../../utils/streak';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface WeekStripProps {
  /** Oldest first, ending today. */
  days: DatedStatus[];
}

const STATUS_ICONS: Record<DayStatus, IconName> = {
  complete: 'check-bold',
  incomplete: 'circle-outline',
  neutral: 'minus',
};

export function WeekStrip({ days }: WeekStripProps): ReactElement {
  return (
    <View style={styles.strip}>
      {days.map(({ date, status }, index) => {
        const isToday = index === days.length - 1;
        const isComplete = status === 'complete';
        const openColor = isToday ? 'gold' : 'textMuted';
        const color = isComplete ? 'textOnAccent' : openColor;
        const dayName = isToday ? 'Today' : formatLocalDate(date, 'EEEE');
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${dayName}: ${DAY_STATUS_LABELS[status]}`}
            style={[styles.day, isComplete && styles.complete, isToday && styles.today]}
          >
            <AppText variant="micro" color={color}>
              {formatLocalDate(date, 'EEEEEE')}
            </AppText>
            <Icon name={STATUS_ICONS[status]} size={16} color={color} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: {
    flex: 1,
    maxWidth: 40,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
  },
  complete: { backgroundColor: colors.gold },
  today: { borderWidth: 2, borderColor: colors.gold },
});
