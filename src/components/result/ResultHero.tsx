import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { SHAPE_LABELS } from '../../config/labels';
import type { LineName } from '../../config/resultText';
import { colors, gradients, spacing } from '../../config/theme';
import type { Scan } from '../../types/scan';
import { formatConfidence } from '../../utils/confidence';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GradientFill } from '../GradientFill';
import { ShapeIcon } from '../illustrations/ShapeIcon';
import { ProgressBar } from '../ProgressBar';
import { ScanThumbnail } from '../ScanThumbnail';
import { LandmarkLine } from './LandmarkLine';

// The thumbnail has 256 px, so it would look soft at the card's full width.
const MAX_WIDTH_FRACTION = 0.64;
const MAX_HEIGHT_FRACTION = 0.32;
const LINE_NAMES: LineName[] = ['faceLength', 'foreheadWidth', 'cheekboneWidth', 'jawWidth'];

interface ResultHeroProps {
  scan: Scan;
}

export function ResultHero({ scan }: ResultHeroProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const photoSide = Math.round(Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION));
  return (
    <Card style={styles.card}>
      <GradientFill colors={gradients.glow} direction="vertical" />
      <View style={styles.centered}>
        <ScanThumbnail scan={scan} size={photoSide} hasOutline>
          <Svg width={photoSide} height={photoSide}>
            {LINE_NAMES.map(name => (
              <LandmarkLine
                key={name}
                points={scan.landmarks[name]}
                photoSide={photoSide}
                color="text"
                strokeWidth={1}
                isDashed
              />
            ))}
          </Svg>
        </ScanThumbnail>
      </View>
      <View style={styles.centered}>
        <AppText variant="caption">Your face shape</AppText>
        <View style={styles.shape}>
          <ShapeIcon shape={scan.faceShape} size={36} color={colors.accent} />
          <AppText variant="display" role="heading">
            {SHAPE_LABELS[scan.faceShape]}
          </AppText>
        </View>
      </View>
      <View style={styles.confidence}>
        <View style={styles.confidenceLabels}>
          <AppText variant="label" color="textMuted">
            Confidence
          </AppText>
          <AppText variant="label">{formatConfidence(scan.confidence)}</AppText>
        </View>
        <ProgressBar fraction={scan.confidence} label="Confidence" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.screen, gap: 14, borderColor: colors.accentBorder },
  centered: { alignItems: 'center' },
  shape: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  confidence: { gap: 6 },
  confidenceLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
