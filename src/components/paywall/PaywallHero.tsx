import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import type { FaceShape } from '../../types/scan';
import { MatchIllustration } from '../illustrations/MatchIllustration';

const MIN_CARD_SIZE = 72;
const MAX_CARD_SIZE = 176;

/** Back to front. `offset` is the distance from the center, in sizes of the front card. */
const CARDS = [
  { illustrationId: 'cat-eye-frames', offset: -1.16, scale: 0.62, rotation: '-12deg' },
  { illustrationId: 'box-braids', offset: 1.16, scale: 0.62, rotation: '12deg' },
  { illustrationId: 'quiff', offset: -0.7, scale: 0.8, rotation: '-6deg' },
  { illustrationId: 'rounded-afro', offset: 0.7, scale: 0.8, rotation: '6deg' },
  { illustrationId: 'wavy-lob', offset: 0, scale: 1, rotation: '0deg' },
];

interface PaywallHeroProps {
  shape: FaceShape;
}

/** Styles drawn on `shape`. It takes only spare height, so the plans never scroll because of it. */
export function PaywallHero({ shape }: PaywallHeroProps): ReactElement {
  const [spareHeight, setSpareHeight] = useState(0);
  const size = Math.min(Math.floor(spareHeight) - spacing.lg, MAX_CARD_SIZE);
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
    marginHorizontal: -spacing.screen,
    overflow: 'hidden',
  },
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.background,
  },
});
