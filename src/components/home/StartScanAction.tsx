import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useStartScan } from '../../hooks/useStartScan';
import { useAppSelector } from '../../store/hooks';
import { selectFreeScansLeft, selectIsPro } from '../../store/selectors/gates';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function StartScanAction(): ReactElement {
  const startScan = useStartScan();
  const isPro = useAppSelector(selectIsPro);
  const freeScansLeft = useAppSelector(selectFreeScansLeft);
  return (
    <View style={styles.container}>
      <Button label="Start scan" icon="camera-outline" onPress={startScan} />
      <AppText variant="caption" isCentered>
        {isPro ? 'Unlimited scans with Pro' : `${formatCount(freeScansLeft, 'free scan')} left`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
