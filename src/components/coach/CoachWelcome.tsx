import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useAppSelector } from '../../store/hooks';
import { selectLatestScan } from '../../store/slices/scansSlice';
import { AppText } from '../AppText';
import { SceneIllustration } from '../illustrations/SceneIllustration';
import { screenStyles } from '../screenStyles';

interface CoachWelcomeProps {
  /** The starter questions. */
  children: ReactNode;
}

export function CoachWelcome({ children }: CoachWelcomeProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const scan = useAppSelector(selectLatestScan);
  const message = scan
    ? `Answers are tuned to your ${SHAPE_LABELS[scan.faceShape]} face.`
    : 'Ask now, or scan first for answers tuned to your face.';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.content, styles.content]}
    >
      <View style={[styles.intro, isCompact && styles.compactIntro]}>
        <SceneIllustration name="emptyCoach" size={isCompact ? 76 : 180} />
        <View style={styles.text}>
          <AppText variant={isCompact ? 'section' : 'title'} role="heading" isCentered={!isCompact}>
            What’s on your mind?
          </AppText>
          <AppText variant="detail" isCentered={!isCompact}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.sm },
  intro: { alignItems: 'center', gap: spacing.md },
  compactIntro: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: spacing.xs },
});
