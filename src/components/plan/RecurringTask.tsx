import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import type { HabitTemplate } from '../../types/planContent';
import { formatWeekdays } from '../../utils/habitAgenda';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { AddHabitButton } from './AddHabitButton';

interface RecurringTaskProps {
  template: HabitTemplate;
}

export function RecurringTask({ template }: RecurringTaskProps): ReactElement {
  return (
    <View style={styles.container}>
      <Divider />
      <View accessible>
        <AppText variant="caption">Worth repeating · {formatWeekdays(template.weekdays)}</AppText>
        <AppText variant="label">{template.title}</AppText>
      </View>
      <AddHabitButton template={template} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
