import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_LABELS, WEEKDAY_LABELS } from '../../config/plan/labels';
import { DAYS_PER_WEEK } from '../../config/plan/limits';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectHabitLog } from '../../store/selectors/habits';
import { selectToday } from '../../store/slices/appSlice';
import { WEEKDAYS } from '../../types/plan';
import {
  formatLocalDate,
  getDayOfMonth,
  getLocalMonth,
  getWeekday,
  shiftMonth,
} from '../../utils/calendar';
import { formatCount } from '../../utils/format';
import { listMonthStatuses, type DatedStatus } from '../../utils/streak';
import { AppText } from '../AppText';
import { Footnote } from '../Footnote';
import { IconButton } from '../IconButton';

/** Every month gets the rows of the longest, so the arrows stay in place. */
const WEEK_COUNT = 6;
const DAY_SIZE = 34;

function CalendarDay({ date, status }: DatedStatus): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLocalDate(date, 'MMMM d')}: ${DAY_STATUS_LABELS[status]}`}
      style={[styles.day, statusStyles[status]]}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.2}
        color={status === 'complete' ? 'textOnAccent' : 'textBody'}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

export function StreakCalendar(): ReactElement {
  const log = useAppSelector(selectHabitLog);
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(getLocalMonth(today));
  const days = listMonthStatuses(log, month);
  const firstCellIndex = WEEKDAYS.indexOf(getWeekday(`${month}-01`));
  const completeCount = days.filter(day => day.status === 'complete').length;

  function renderCell(weekIndex: number, columnIndex: number): ReactElement {
    const day = days[weekIndex * DAYS_PER_WEEK + columnIndex - firstCellIndex];
    const isUpcoming = day && day.date > today && day.status !== 'complete';
    return (
      <View key={columnIndex} style={styles.cell}>
        {day && <CalendarDay date={day.date} status={isUpcoming ? 'neutral' : day.status} />}
      </View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <View style={styles.title}>
          <AppText variant="cardTitle" role="heading" isCentered>
            {formatLocalDate(month, 'MMMM yyyy')}
          </AppText>
          <AppText variant="caption" isCentered>
            {formatCount(completeCount, 'day')} done
          </AppText>
        </View>
        <View style={styles.nextButton}>
          {month < getLocalMonth(today) && (
            <IconButton
              icon="chevron-right"
              label="Next month"
              onPress={() => setMonth(shiftMonth(month, 1))}
            />
          )}
        </View>
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {WEEKDAYS.map(weekday => (
            <AppText
              key={weekday}
              variant="micro"
              color="textMuted"
              isCentered
              style={styles.title}
            >
              {WEEKDAY_LABELS[weekday].slice(0, 2)}
            </AppText>
          ))}
        </View>
        {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {WEEKDAYS.map((_weekday, columnIndex) => renderCell(weekIndex, columnIndex))}
          </View>
        ))}
      </View>
      <Footnote
        icon="information-outline"
        text="A filled day had every habit checked, and an outlined day didn’t. Days with nothing due don’t break your streak."
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  nextButton: { width: sizes.touchTarget },
  grid: { gap: spacing.sm },
  cell: { flex: 1, height: DAY_SIZE, alignItems: 'center' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});

const statusStyles = StyleSheet.create({
  complete: { backgroundColor: colors.gold },
  incomplete: { borderWidth: 1, borderColor: colors.borderStrong },
  neutral: {},
});
