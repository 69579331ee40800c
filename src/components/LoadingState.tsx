import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../config/theme';

interface LoadingStateProps {
  label: string;
}

export function LoadingState({ label }: LoadingStateProps): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.section },
});
