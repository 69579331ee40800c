import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../config/theme';
import type { Scan } from '../../types/scan';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { describeScan, ScanRowContent } from './ScanRowContent';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete scan' }];

interface ScanRowProps {
  scan: Scan;
  onOpen: (scan: Scan) => void;
  onRequestDelete: (scan: Scan) => void;
}

/** A swipe, a long press or the screen reader's action asks to delete the scan. */
export const ScanRow = memo(function ScanRowView(props: ScanRowProps): ReactElement {
  const { scan, onOpen, onRequestDelete } = props;
  const requestDelete = (): void => onRequestDelete(scan);

  return (
    <SwipeToDelete testID={`swipe-${scan.id}`} onSwipe={requestDelete}>
      <TouchableCard
        aria-label={describeScan(scan)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDelete}
        onLongPress={requestDelete}
        onPress={() => onOpen(scan)}
        style={styles.row}
      >
        <ScanRowContent scan={scan} />
      </TouchableCard>
    </SwipeToDelete>
  );
});

export const SelectableScanRow = memo(function SelectableScanRowView(props: {
  scan: Scan;
  isSelected: boolean;
  onToggle: (scan: Scan) => void;
}): ReactElement {
  const { scan, isSelected, onToggle } = props;
  return (
    <TouchableCard
      role="checkbox"
      aria-label={describeScan(scan)}
      aria-checked={isSelected}
      onPress={() => onToggle(scan)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <ScanRowContent scan={scan} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  selectedRow: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
});
