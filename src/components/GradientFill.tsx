import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients } from '../config/theme';
import { useServices } from '../hooks/useServices';
import type { GradientDirection } from '../types/services/views';

interface GradientFillProps {
  colors?: readonly string[];
  direction?: GradientDirection;
}

/** Fills its parent, behind later siblings. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({
  colors = gradients.primary,
  direction = 'horizontal',
}: GradientFillProps): ReactElement {
  const { GradientView } = useServices().views;
  return (
    <View style={styles.layer}>
      <GradientView colors={colors} direction={direction} style={styles.gradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  gradient: { flex: 1 },
});
