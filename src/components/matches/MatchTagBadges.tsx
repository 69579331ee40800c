import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import {
  HAIR_LENGTH_LABELS,
  HAIR_TEXTURE_LABELS,
  SKIN_TYPE_LABELS,
} from '../../config/styleLabels';
import type { Recommendation } from '../../types/matches';
import { Badge } from '../Badge';

interface MatchTagBadgesProps {
  recommendation: Recommendation;
}

export function MatchTagBadges({ recommendation }: MatchTagBadgesProps): ReactElement {
  const { shapes, tags } = recommendation;
  const labels = [
    ...tags.hairLengths.map(length => HAIR_LENGTH_LABELS[length]),
    ...tags.hairTextures.map(texture => HAIR_TEXTURE_LABELS[texture]),
    ...tags.skinTypes.map(skinType => `${SKIN_TYPE_LABELS[skinType]} skin`),
  ];
  return (
    <View style={styles.badges}>
      <Badge
        tone="accent"
        label={`Suits ${shapes.map(shape => SHAPE_LABELS[shape]).join(' + ')}`}
      />
      {labels.map(label => (
        <Badge key={label} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
