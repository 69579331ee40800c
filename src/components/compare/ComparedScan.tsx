import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { spacing } from '../../config/theme';
import type { Scan } from '../../types/scan';
import { formatDateTime } from '../../utils/format';
import { AppText } from '../AppText';
import { ScanThumbnail } from '../ScanThumbnail';

interface ComparedScanProps {
  scan: Scan;
  size: number;
}

export function ComparedScan({ scan, size }: ComparedScanProps): ReactElement {
  return (
    <View accessible style={[styles.column, { width: size }]}>
      <ScanThumbnail scan={scan} size={size} hasOutline />
      <View>
        <AppText variant="title" isCentered>
          {SHAPE_LABELS[scan.faceShape]}
        </AppText>
        <AppText variant="caption" isCentered>
          {formatDateTime(scan.createdAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
