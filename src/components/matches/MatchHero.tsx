import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import type { Recommendation } from '../../types/matches';
import type { Scan } from '../../types/scan';
import { Chip } from '../Chip';
import { GlassesOverlay } from '../illustrations/GlassesOverlay';
import { ScanThumbnail } from '../ScanThumbnail';
import { MatchPicture } from './MatchPicture';

interface MatchHeroProps {
  recommendation: Recommendation;
  scan: Scan;
}

/** The large picture of a match. Glasses start on the user's own photo. */
export function MatchHero({ recommendation, scan }: MatchHeroProps): ReactElement {
  const { illustrationId, category } = recommendation;
  const { width, height } = useWindowDimensions();
  const [isTryingOn, setIsTryingOn] = useState(category === 'glasses');
  const heightFraction = category === 'guide' ? 0.22 : 0.42;
  const size = Math.round(Math.min(width - 2 * spacing.screen, height * heightFraction));

  return (
    <View style={styles.hero}>
      {isTryingOn ? (
        <ScanThumbnail scan={scan} size={size}>
          <GlassesOverlay
            illustrationId={illustrationId}
            leftPupil={scan.landmarks.leftPupil}
            rightPupil={scan.landmarks.rightPupil}
            size={size}
          />
        </ScanThumbnail>
      ) : (
        <MatchPicture illustrationId={illustrationId} shape={scan.faceShape} size={size} />
      )}
      {category === 'glasses' && (
        <View role="radiogroup" aria-label="Picture" style={styles.chips}>
          <Chip label="On you" isSelected={isTryingOn} onPress={() => setIsTryingOn(true)} />
          <Chip label="Drawing" isSelected={!isTryingOn} onPress={() => setIsTryingOn(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
