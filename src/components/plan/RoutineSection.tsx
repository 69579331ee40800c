import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTINE_HABITS } from '../../config/plan/habits';
import { colors, radii, spacing } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import type { PlanInputs, RoutineTime } from '../../types/planContent';
import { buildRoutine } from '../../utils/planContent';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { AddHabitButton } from './AddHabitButton';

interface RoutineSectionProps {
  inputs: PlanInputs;
}

/** From this hour the section opens on the evening routine. */
const EVENING_START_HOUR = 15;

export function RoutineSection({ inputs }: RoutineSectionProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [selectedTime, setSelectedTime] = useState<RoutineTime | null>(null);
  const time =
    selectedTime ?? (clock.getNow().getHours() < EVENING_START_HOUR ? 'morning' : 'evening');

  return (
    <Section
      title="Skincare routine"
      subtitle={inputs.skinType ? `For ${inputs.skinType} skin` : 'For most skin types'}
      action={
        <Button
          variant="text"
          label={inputs.skinType ? 'Edit profile' : 'Set skin type'}
          onPress={() => navigation.navigate('StyleProfile')}
          style={styles.action}
        />
      }
    >
      <Card>
        <View role="radiogroup" aria-label="Time of day" style={styles.chips}>
          <Chip
            icon="weather-sunny"
            label="Morning"
            isSelected={time === 'morning'}
            onPress={() => setSelectedTime('morning')}
          />
          <Chip
            icon="weather-night"
            label="Evening"
            isSelected={time === 'evening'}
            onPress={() => setSelectedTime('evening')}
          />
        </View>
        {buildRoutine(time, inputs).map((step, index) => (
          <View key={step.title} accessible style={styles.step}>
            <View style={styles.number}>
              <AppText variant="micro" color="info">
                {index + 1}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="cardTitle">{step.title}</AppText>
              <AppText variant="detail">{step.detail}</AppText>
            </View>
          </View>
        ))}
        <AddHabitButton template={ROUTINE_HABITS[time]} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '50%', marginRight: -spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.infoSurface,
  },
  text: { flex: 1 },
});
