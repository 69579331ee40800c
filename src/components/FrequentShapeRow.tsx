import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../config/theme';
import { useAppSelector } from '../store/hooks';
import { selectFrequentShape } from '../store/selectors/scans';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { ShapeIcon } from './illustrations/ShapeIcon';

/** The last row of a card, shown once there are enough scans. */
export function FrequentShapeRow(): ReactElement | null {
  const frequentShape = useAppSelector(selectFrequentShape);
  if (!frequentShape) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <ShapeIcon shape={frequentShape.shape} size={22} color={colors.accent} />
        <AppText variant="label" style={styles.text}>
          {frequentShape.description}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
