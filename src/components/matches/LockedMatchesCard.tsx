import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_ITEM_NOUNS } from '../../config/styleLabels';
import { colors, opacities, radii, spacing } from '../../config/theme';
import { usePaywall } from '../../hooks/usePaywall';
import type { Category } from '../../types/matches';
import type { FaceShape } from '../../types/scan';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { HeadIllustration } from '../illustrations/HeadIllustration';

const MAX_TILE_COUNT = 3;
const TILE_SIZE = 72;

interface LockedMatchesCardProps {
  category: Category;
  lockedCount: number;
  shape: FaceShape;
}

/** Stands for the locked matches of a section. It receives none of their content. */
export function LockedMatchesCard(props: LockedMatchesCardProps): ReactElement {
  const { category, lockedCount, shape } = props;
  const openPaywall = usePaywall();
  const title = formatCount(lockedCount, `more ${SECTION_ITEM_NOUNS[category]}`);
  return (
    <Card style={styles.card}>
      <View style={styles.tiles}>
        {Array.from({ length: Math.min(lockedCount, MAX_TILE_COUNT) }, (_, index) => (
          <View key={index} style={styles.tile}>
            <View style={styles.placeholder}>
              <HeadIllustration shape={shape} size={TILE_SIZE} />
            </View>
            <Icon name="lock" size={24} color="gold" />
          </View>
        ))}
      </View>
      <View>
        <AppText variant="section" isCentered>
          {title}
        </AppText>
        <AppText variant="detail" isCentered>
          Pro opens every match in every section.
        </AppText>
      </View>
      <Button
        label="Unlock"
        accessibilityLabel={`Unlock ${title}`}
        icon="lock-open-variant-outline"
        isCompact
        onPress={() => openPaywall('matches')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.goldBorder },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  placeholder: { position: 'absolute', opacity: opacities.disabled / 2 },
});
