import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../config/theme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

/** The wrapper carries the label, which `ActivityIndicator` does not pass to the platform. */
export function Spinner({ label, size = 'small' }: SpinnerProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden size={size} color={colors.accent} />
    </View>
  );
}
