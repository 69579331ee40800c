import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, radii, spacing } from '../../config/theme';
import type { Scan } from '../../types/scan';
import { AppText } from '../AppText';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { describeScan, ScanRowContent } from './ScanRowContent';

const DELETE_ACTION_WIDTH = 88;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete scan' }];

interface ScanRowProps {
  scan: Scan;
  onOpen: (scan: Scan) => void;
  onRequestDelete: (scan: Scan) => void;
}

function renderDeleteAction(): ReactElement {
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash-can-outline" color="textOnAccent" />
      <AppText variant="micro" color="textOnAccent">
        Delete
      </AppText>
    </View>
  );
}

/** A swipe, a long press or the screen reader's action asks to delete the scan. */
export const ScanRow = memo(function ScanRowView(props: ScanRowProps): ReactElement {
  const { scan, onOpen, onRequestDelete } = props;
  const swipeable = useRef<SwipeableMethods>(null);
  const requestDelete = (): void => onRequestDelete(scan);

  return (
    <Swipeable
      ref={swipeable}
      testID={`swipe-${scan.id}`}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={requestDelete}
      onSwipeableOpen={() => swipeable.current?.close()}
    >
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
    </Swipeable>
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
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
