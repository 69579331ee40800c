import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { Spinner } from './Spinner';

interface LoadingStateProps {
  label: string;
}

export function LoadingState({ label }: LoadingStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Spinner label={label} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.section },
});
