import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Scan } from '../../types/scan';
import { formatDateTime } from '../../utils/format';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';
import { ScanThumbnail } from '../ScanThumbnail';

interface ScanRowContentProps {
  scan: Scan;
}

export function describeScan(scan: Scan): string {
  const time = formatDateTime(scan.createdAt);
  return `${SHAPE_LABELS[scan.faceShape]}, Overall ${scan.scores.overall}, ${time}`;
}

export function ScanRowContent({ scan }: ScanRowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && <ScanThumbnail scan={scan} size={56} />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{SHAPE_LABELS[scan.faceShape]}</AppText>
        <AppText variant="caption">{formatDateTime(scan.createdAt)}</AppText>
      </View>
      <ProgressRing percent={scan.scores.overall} size={48} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
