import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectStreak } from '../../store/selectors/habits';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function StreakBadge(): ReactElement {
  const navigation = useNavigation();
  const dayCount = useAppSelector(state => selectStreak(state).current);
  const color = dayCount > 0 ? 'gold' : 'textBody';
  return (
    <Touchable
      aria-label={`Streak: ${formatCount(dayCount, 'day')}`}
      accessibilityHint="Opens your plan"
      onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
      style={styles.target}
    >
      <View style={[styles.badge, dayCount > 0 && styles.activeBadge]}>
        <Icon name="fire" size={20} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {formatCount(dayCount, 'day')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  badge: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeBadge: { borderColor: colors.goldBorder, backgroundColor: colors.goldSurface },
});
