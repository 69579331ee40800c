import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import type { FaceShape } from '../../types/scan';
import { MatchIllustration } from '../illustrations/MatchIllustration';

const MIN_CARD_SIZE = 72;
/** The front card's share of the screen width at which the side cards reach the margins. */
const MAX_CARD_WIDTH_FRACTION = 0.41;

/** Back to front. `offset` is the distance from the center, in sizes of the front card. */
const CARDS = [
  { illustrationId: 'cat-eye-frames', offset: -0.72, scale: 0.72, rotation: '-8deg' },
  { illustrationId: 'short-boxed-beard', offset: 0.72, scale: 0.72, rotation: '8deg' },
  { illustrationId: 'curly-bob', offset: 0, scale: 1, rotation: '0deg' },
];

interface PaywallHeroProps {
  shape: FaceShape;
}

/** Styles drawn on `shape`. It takes only spare height, so the plans never scroll because of it. */
export function PaywallHero({ shape }: PaywallHeroProps): ReactElement {
  const [spareHeight, setSpareHeight] = useState(0);
  const maxSize = useWindowDimensions().width * MAX_CARD_WIDTH_FRACTION;
  const size = Math.min(spareHeight - spacing.section, maxSize);
  return (
    <View style={styles.hero} onLayout={event => setSpareHeight(event.nativeEvent.layout.height)}>
      {size >= MIN_CARD_SIZE &&
        CARDS.map(({ illustrationId, offset, scale, rotation }) => (
          <View
            key={illustrationId}
            style={[
              styles.card,
              { transform: [{ translateX: offset * size }, { rotate: rotation }] },
            ]}
          >
            <MatchIllustration
              illustrationId={illustrationId}
              shape={shape}
              size={Math.round(size * scale)}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
});
