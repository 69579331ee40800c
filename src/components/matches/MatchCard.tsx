import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { colors, gradients, spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectIsMatchSaved } from '../../store/slices/matchesSlice';
import type { Recommendation } from '../../types/matches';
import type { Scan } from '../../types/scan';
import { isBorderline } from '../../utils/confidence';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { TouchableCard } from '../Card';
import { GradientFill } from '../GradientFill';
import { MatchPicture } from './MatchPicture';

/** At large text sizes the picture is above the text instead of beside it. */
const LARGE_TEXT_PICTURE_SIZE = 200;

interface MatchCardProps {
  recommendation: Recommendation;
  scan: Scan;
  isTopMatch: boolean;
}

export const MatchCard = memo(function MatchCardContent({
  recommendation,
  scan,
  isTopMatch,
}: MatchCardProps): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const { id, title, reason, shapes, illustrationId } = recommendation;
  const isSaved = useAppSelector(state => selectIsMatchSaved(state, id));
  const isBetweenShapes = isBorderline(scan);
  const pictureSize = isLargeText
    ? LARGE_TEXT_PICTURE_SIZE
    : Math.round(width * (isCompact ? 0.29 : 0.33));

  return (
    <TouchableCard
      aria-label={title}
      accessibilityHint={reason}
      onPress={() => navigation.navigate('MatchDetail', { scanId: scan.id, recommendationId: id })}
      style={[styles.card, !isLargeText && styles.row, isTopMatch && styles.topCard]}
    >
      {isTopMatch && <GradientFill colors={gradients.glow} direction="diagonal" />}
      <View style={[styles.pictureColumn, { width: pictureSize }]}>
        <MatchPicture illustrationId={illustrationId} shape={scan.faceShape} size={pictureSize} />
        {isTopMatch && <Badge label="Top match" tone="accent" />}
        {isBetweenShapes && <Badge label={shapes.map(shape => SHAPE_LABELS[shape]).join(' + ')} />}
        {isSaved && <Badge label="Saved" icon="bookmark" tone="violet" />}
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="detail">{reason}</AppText>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row' },
  topCard: { borderColor: colors.accentBorder },
  text: { flexShrink: 1, gap: spacing.xs },
  pictureColumn: { gap: spacing.sm },
});
