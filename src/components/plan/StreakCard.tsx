import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectRecentDays, selectStreak } from '../../store/selectors/habits';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GradientFill } from '../GradientFill';
import { IconButton } from '../IconButton';
import { IconDisc } from '../IconDisc';
import { Sheet } from '../Sheet';
import { StreakCalendar } from './StreakCalendar';
import { WeekStrip } from './WeekStrip';

export function StreakCard(): ReactElement {
  const isLargeText = useIsLargeText();
  const { current, best } = useAppSelector(selectStreak);
  const recentDays = useAppSelector(selectRecentDays);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  return (
    <Card style={styles.card}>
      <GradientFill colors={gradients.glow} direction="diagonal" />
      <View style={styles.header}>
        {!isLargeText && <IconDisc name="fire" tone={current > 0 ? 'gold' : 'neutral'} size={56} />}
        <View style={styles.text}>
          <View accessible role="heading" aria-label={`${current} day streak`} style={styles.count}>
            <AppText variant="display">{current}</AppText>
            <AppText variant="cardTitle">day streak</AppText>
          </View>
          <AppText variant="detail">
            {best > 0 ? `Best: ${formatCount(best, 'day')}` : 'Start one today'}
          </AppText>
        </View>
        <IconButton
          icon="calendar-month-outline"
          label="Streak calendar"
          onPress={() => setIsCalendarVisible(true)}
        />
      </View>
      <WeekStrip days={recentDays} />
      <Sheet
        title="Streak calendar"
        isVisible={isCalendarVisible}
        onDismiss={() => setIsCalendarVisible(false)}
      >
        <StreakCalendar />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
