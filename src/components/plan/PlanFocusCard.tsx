import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { PROGRAMS } from '../../config/plan/programs';
import { colors, radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PlanInputs } from '../../types/planContent';
import { choosePlanFocus } from '../../utils/planContent';
import { AppText } from '../AppText';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { HeadIllustration } from '../illustrations/HeadIllustration';

interface PlanFocusCardProps {
  inputs: PlanInputs;
}

export function PlanFocusCard({ inputs }: PlanFocusCardProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { programOrder, reason } = choosePlanFocus(inputs);
  const [kind = 'skincare'] = programOrder;
  const title = `Start with ${PROGRAMS[kind].title}`;
  return (
    <TouchableCard
      aria-label={title}
      accessibilityHint={reason}
      onPress={() => navigation.navigate('Program', { kind })}
      style={styles.card}
    >
      <View style={styles.header}>
        {!isLargeText && (
          <View style={styles.portrait}>
            <HeadIllustration shape={inputs.faceShape} size={48} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="caption" color="accent">
            Built for your {SHAPE_LABELS[inputs.faceShape]} result
          </AppText>
          <AppText variant="cardTitle">{title}</AppText>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <AppText variant="detail" color="textBody">
        {reason}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderColor: colors.accentBorder },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portrait: { borderRadius: radii.md, overflow: 'hidden' },
  text: { flex: 1 },
});
