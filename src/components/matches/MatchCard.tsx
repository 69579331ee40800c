import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { colors, gradients, spacing } from '../../config/theme';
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

/** The narrowest text column beside the picture, at the default text size. */
const MIN_TEXT_WIDTH = 130;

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
  const { width, fontScale } = useWindowDimensions();
  const { id, title, reason, shapes, illustrationId } = recommendation;
  const isSaved = useAppSelector(state => selectIsMatchSaved(state, id));
  const isBetweenShapes = isBorderline(scan);
  const pictureSize = Math.round(width * 0.33);

  return (
    <TouchableCard
      aria-label={title}
      accessibilityHint={reason}
      onPress={() => navigation.navigate('MatchDetail', { scanId: scan.id, recommendationId: id })}
      style={[styles.card, isTopMatch && styles.topCard]}
    >
      {isTopMatch && <GradientFill colors={gradients.glow} direction="diagonal" />}
      <View style={[styles.pictureColumn, { width: pictureSize }]}>
        <MatchPicture illustrationId={illustrationId} shape={scan.faceShape} size={pictureSize} />
        {isTopMatch && <Badge label="Top match" icon="star-four-points" tone="accent" />}
        {isBetweenShapes && <Badge label={shapes.map(shape => SHAPE_LABELS[shape]).join(' + ')} />}
        {isSaved && <Badge label="Saved" icon="bookmark" tone="violet" />}
      </View>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="detail">{reason}</AppText>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  topCard: { borderColor: colors.accentBorder },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  pictureColumn: { gap: spacing.sm },
});
