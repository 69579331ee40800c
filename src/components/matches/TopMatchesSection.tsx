import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useScanMatches } from '../../hooks/useScanMatches';
import { useAppSelector } from '../../store/hooks';
import { selectGroomingPreference, selectStyleProfile } from '../../store/slices/settingsSlice';
import type { Scan } from '../../types/scan';
import { filterMatches, listCategories } from '../../utils/matchFilter';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ChipRow } from '../ChipRow';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { MatchPicture } from './MatchPicture';

const TILE_SIZE = 124;
const HAIRSTYLE_COUNT = 2;

interface TopMatchesSectionProps {
  scan: Scan;
}

/** Home's row of the best matches, all of them within the free allowance. */
export function TopMatchesSection({ scan }: TopMatchesSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const matches = useScanMatches(scan.id);
  const profile = useAppSelector(selectStyleProfile);
  const groomingPreference = useAppSelector(selectGroomingPreference);
  if (matches === 'loading' || matches === 'unavailable') {
    return null;
  }

  const topMatches = listCategories(groomingPreference).flatMap(category =>
    filterMatches(matches.recommendations, category, profile).slice(
      0,
      category === 'hair' ? HAIRSTYLE_COUNT : 1,
    ),
  );

  return (
    <Section
      title="Top matches"
      action={
        <Button
          variant="text"
          label="See all"
          accessibilityLabel="See all matches"
          onPress={() => navigation.navigate('Matches', { scanId: scan.id })}
        />
      }
    >
      <ChipRow>
        {topMatches.map(({ id, title, illustrationId }) => (
          <Touchable
            key={id}
            aria-label={title}
            onPress={() =>
              navigation.navigate('MatchDetail', { scanId: scan.id, recommendationId: id })
            }
            style={styles.tile}
          >
            <MatchPicture illustrationId={illustrationId} shape={scan.faceShape} size={TILE_SIZE} />
            <AppText variant="label">{title}</AppText>
          </Touchable>
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, gap: spacing.sm },
});
