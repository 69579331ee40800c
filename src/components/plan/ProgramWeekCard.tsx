import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import type { Program, ProgramWeek } from '../../types/planContent';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ProgramDayRow } from './ProgramDayRow';

interface ProgramWeekCardProps {
  program: Program;
  week: ProgramWeek;
  weekNumber: number;
}

/** The week of the current day is open until the user chooses otherwise. */
export function ProgramWeekCard({ program, week, weekNumber }: ProgramWeekCardProps): ReactElement {
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const { days, theme } = week;
  const isCurrent = days.some(day => day.dayIndex === program.completedDayCount);
  const isExpanded = isExpandedByUser ?? isCurrent;
  const doneCount = days.filter(day => day.dayIndex < program.completedDayCount).length;
  const caption = `Week ${weekNumber}${doneCount > 0 ? ` · ${doneCount} of ${days.length} done` : ''}`;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Week ${weekNumber}: ${theme}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="caption" color={isCurrent ? 'accent' : 'textMuted'}>
            {caption}
          </AppText>
          <AppText variant="cardTitle">{theme}</AppText>
        </View>
        {days.every(day => day.isLocked) && <Icon name="lock" size={16} color="gold" />}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isExpanded &&
        days.map(day => <ProgramDayRow key={day.dayIndex} program={program} day={day} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
