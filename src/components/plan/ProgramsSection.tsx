import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectUnlockedProgramDayCount } from '../../store/selectors/gates';
import { selectPrograms } from '../../store/selectors/plan';
import type { Program } from '../../types/planContent';
import { describeProgress } from '../../utils/program';
import { AppText } from '../AppText';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { ProgressBar } from '../ProgressBar';
import { Section } from '../Section';
import { PROGRAM_APPEARANCE } from './programAppearance';

function ProgramCard({ program }: { program: Program }): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { kind, title, completedDayCount, dayCount, currentDay } = program;
  const { icon, tone } = PROGRAM_APPEARANCE[kind];
  const detail = completedDayCount === 0 ? program.summary : describeProgress(program);
  return (
    <TouchableCard
      aria-label={`${title} program, ${completedDayCount} of ${dayCount} days done`}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('Program', { kind })}
    >
      <View style={styles.row}>
        {!isLargeText && <IconDisc name={icon} tone={tone} size={44} />}
        <View style={styles.grow}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="detail">{detail}</AppText>
        </View>
        {currentDay?.isLocked ? (
          <Icon name="lock" size={20} color="gold" />
        ) : (
          <Icon name="chevron-right" color="textMuted" />
        )}
      </View>
      <View aria-hidden style={styles.row}>
        <View style={styles.grow}>
          <ProgressBar fraction={completedDayCount / dayCount} label={`${title} progress`} />
        </View>
        <AppText variant="caption">
          {completedDayCount} of {dayCount} days
        </AppText>
      </View>
    </TouchableCard>
  );
}

export function ProgramsSection(): ReactElement {
  const programs = useAppSelector(selectPrograms);
  const unlockedDayCount = useAppSelector(selectUnlockedProgramDayCount);
  const subtitle = Number.isFinite(unlockedDayCount)
    ? `The first ${unlockedDayCount} days of each are free`
    : 'A few minutes a day, at your own pace';
  return (
    <Section title="Programs" subtitle={subtitle}>
      {programs.map(program => (
        <ProgramCard key={program.kind} program={program} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
});
