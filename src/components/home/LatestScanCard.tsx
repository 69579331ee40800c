import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCORE_LABELS, SHAPE_LABELS } from '../../config/labels';
import { colors, gradients, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Scan } from '../../types/scan';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FrequentShapeRow } from '../FrequentShapeRow';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { ScanThumbnail } from '../ScanThumbnail';
import { Touchable } from '../Touchable';

const NARROW_SCREEN_WIDTH = 360;

interface LatestScanCardProps {
  scan: Scan;
  onPress: () => void;
}

export function LatestScanCard({ scan, onPress }: LatestScanCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_SCREEN_WIDTH;
  const isLargeText = useIsLargeText();
  const shapeLabel = SHAPE_LABELS[scan.faceShape];
  return (
    <Card style={styles.card}>
      <GradientFill colors={gradients.glow} direction="diagonal" />
      <Touchable
        aria-label={`Latest result: ${shapeLabel}, Overall ${scan.scores.overall}`}
        onPress={onPress}
        style={[styles.content, !isLargeText && styles.row]}
      >
        <ScanThumbnail scan={scan} size={Math.round(width * (isNarrow ? 0.34 : 0.37))} hasOutline />
        <View style={styles.summary}>
          <View>
            <AppText variant="caption">{formatDate(scan.createdAt)}</AppText>
            <AppText
              variant={isNarrow ? 'headline' : 'display'}
              // The longest name only just fits beside the photo.
              maxFontSizeMultiplier={isLargeText ? undefined : 1}
            >
              {shapeLabel}
            </AppText>
          </View>
          <View style={styles.score}>
            <ProgressRing percent={scan.scores.overall} size={isNarrow ? 46 : 56} />
            <AppText variant="label" color="textBody" style={styles.scoreLabel}>
              {SCORE_LABELS.overall}
            </AppText>
            {!isNarrow && <Icon name="chevron-right" color="textMuted" />}
          </View>
        </View>
      </Touchable>
      <FrequentShapeRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.accentBorder },
  content: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  scoreLabel: { flexGrow: 1 },
});
