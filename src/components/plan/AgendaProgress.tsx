import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import type { Agenda } from '../../utils/habitAgenda';
import { AppText } from '../AppText';
import { SceneIllustration } from '../illustrations/SceneIllustration';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

interface AgendaProgressProps {
  agenda: Agenda;
  dayName: 'today' | 'yesterday';
}

/** The first row of a card of habits. */
export function AgendaProgress({ agenda, dayName }: AgendaProgressProps): ReactElement {
  const { doneCount, dueCount } = agenda;
  const countText = `${doneCount} of ${dueCount} done`;
  if (dueCount === 0) {
    return (
      <ListRow
        icon="weather-sunset"
        title={`Nothing due ${dayName}`}
        detail="A day off doesn’t break your streak."
      />
    );
  }
  if (doneCount === dueCount) {
    return (
      <View style={styles.row}>
        <SceneIllustration name="allDone" size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle">All done for {dayName}</AppText>
          <AppText variant="detail">{countText}</AppText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <AppText variant="cardTitle" style={styles.text}>
          {countText}
        </AppText>
        <AppText variant="detail">{dueCount - doneCount} to go</AppText>
      </View>
      <ProgressBar fraction={doneCount / dueCount} label={`Habits done ${dayName}`} />
    </View>
  );
}

// Both states have the same height, so the rows below do not move under the user's finger.
const styles = StyleSheet.create({
  progress: { minHeight: 56, justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
