import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSuggestions } from '../../store/selectors/plan';
import { toastShown } from '../../store/slices/toastSlice';
import { addTemplateHabits } from '../../store/thunks/habitThunks';
import type { HabitTemplate } from '../../types/planContent';
import { formatWeekdays } from '../../utils/habitAgenda';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Section } from '../Section';

export function SuggestionsSection(): ReactElement | null {
  const dispatch = useAppDispatch();
  const suggestions = useAppSelector(selectSuggestions);
  if (suggestions.length === 0) {
    return null;
  }

  async function addHabit(template: HabitTemplate): Promise<void> {
    if (await dispatch(addTemplateHabits([template]))) {
      dispatch(toastShown({ tone: 'success', title: 'Habit added' }));
    }
  }

  return (
    <Section title="Suggested habits">
      <Card>
        {suggestions.map(({ habit, reason }, index) => (
          <Fragment key={habit.id}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <View accessible style={styles.text}>
                <AppText variant="cardTitle">{habit.title}</AppText>
                <AppText variant="detail">{reason}</AppText>
                <AppText variant="caption" color="textBody">
                  {formatWeekdays(habit.weekdays)}
                </AppText>
              </View>
              <IconButton
                icon="plus"
                label={`Add ${habit.title}`}
                onPress={() => addHabit(habit)}
              />
            </View>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
