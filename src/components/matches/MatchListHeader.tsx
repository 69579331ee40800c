import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { SECTION_LABELS } from '../../config/styleLabels';
import { sizes, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectStyleProfile } from '../../store/slices/settingsSlice';
import type { Category } from '../../types/matches';
import type { Scan } from '../../types/scan';
import { describeStyleProfile } from '../../utils/styleProfile';
import { isBorderline } from '../../utils/confidence';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface MatchListHeaderProps {
  scan: Scan;
  category: Category;
}

export function MatchListHeader({ scan, category }: MatchListHeaderProps): ReactElement {
  const navigation = useNavigation();
  const profileDescription = describeStyleProfile(useAppSelector(selectStyleProfile));
  const profileLabel = profileDescription ?? 'Tune for your hair and skin';
  const isBetweenShapes = isBorderline(scan);
  const shapes = isBetweenShapes ? [scan.faceShape, scan.secondShape] : [scan.faceShape];

  return (
    <View style={styles.header}>
      <AppText variant="headline" role="heading">
        {SECTION_LABELS[category]} for {shapes.map(shape => SHAPE_LABELS[shape]).join(' and ')}
      </AppText>
      {isBetweenShapes && (
        <AppText variant="detail">You’re between two shapes, so these draw on both.</AppText>
      )}
      <Touchable
        aria-label={`Style profile: ${profileLabel}`}
        onPress={() => navigation.navigate('StyleProfile')}
        style={styles.profile}
      >
        <Icon name="tune-variant" size={18} color="accent" />
        <AppText variant="label" color="accent" style={styles.profileLabel}>
          {profileLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  profile: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  profileLabel: { flex: 1 },
});
