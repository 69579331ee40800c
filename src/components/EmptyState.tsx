import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen';
import { AppText } from './AppText';
import { SceneIllustration, type SceneName } from './illustrations/SceneIllustration';

interface EmptyStateProps {
  /** A scene's name, or another picture. */
  scene: SceneName | ReactElement;
  title: string;
  message: string;
  /** The next step. Omit it when the screen pins its action in the footer. */
  children?: ReactNode;
}

/** An empty or error state, centered in the space that its parent gives it. */
export function EmptyState({ scene, title, message, children }: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.container}>
      {typeof scene === 'string' ? (
        <SceneIllustration name={scene} size={isCompact ? 140 : 220} />
      ) : (
        scene
      )}
      <View style={styles.text}>
        <AppText variant={isCompact ? 'title' : 'headline'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  text: { maxWidth: 330, gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
});
