import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { DeleteScanDialog } from '../components/history/DeleteScanDialog';
import { HistoryHeader } from '../components/history/HistoryHeader';
import { ScanRow, SelectableScanRow } from '../components/history/ScanRow';
import { Notice } from '../components/Notice';
import { screenStyles } from '../components/screenStyles';
import { TabScreen } from '../components/TabScreen';
import { useCompareSelection } from '../hooks/useCompareSelection';
import { useStartScan } from '../hooks/useStartScan';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { useAppSelector } from '../store/hooks';
import { selectScans } from '../store/slices/scansSlice';
import type { Scan } from '../types/scan';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const startScan = useStartScan();
  const { contentPadding } = useTabBarLayout();
  const scans = useAppSelector(selectScans);
  const { isSelecting, firstScan, toggleSelecting, toggleScan } = useCompareSelection();
  const [scanToDelete, setScanToDelete] = useState<Scan | null>(null);
  const listRef = useRef<FlatList<Scan>>(null);
  useScrollToTop(listRef);

  const openResult = useCallback(
    (scan: Scan) => navigation.navigate('Result', { scanId: scan.id }),
    [navigation],
  );

  function renderRow({ item }: ListRenderItemInfo<Scan>): ReactElement {
    return isSelecting ? (
      <SelectableScanRow scan={item} isSelected={item.id === firstScan?.id} onToggle={toggleScan} />
    ) : (
      <ScanRow scan={item} onOpen={openResult} onRequestDelete={setScanToDelete} />
    );
  }

  const header = isSelecting ? (
    <Notice
      icon="compare-horizontal"
      tone="accent"
      message={firstScan ? 'Now pick a second scan.' : 'Pick two scans to compare.'}
    />
  ) : (
    <HistoryHeader scans={scans} />
  );
  const deleteHint = (
    <AppText variant="caption" isCentered>
      Swipe a scan left to delete it.
    </AppText>
  );

  return (
    <TabScreen
      title="History"
      isScrollable={false}
      headerAction={
        scans.length > 1 && (
          <Button
            label={isSelecting ? 'Cancel' : 'Compare'}
            variant={isSelecting ? 'secondary' : 'primary'}
            isCompact
            onPress={toggleSelecting}
          />
        )
      }
    >
      <FlatList
        ref={listRef}
        data={scans}
        renderItem={renderRow}
        initialNumToRender={7}
        windowSize={7}
        contentContainerStyle={[screenStyles.content, { paddingBottom: contentPadding }]}
        ListHeaderComponent={scans.length > 0 ? header : null}
        ListFooterComponent={scans.length > 0 && !isSelecting ? deleteHint : null}
        ListEmptyComponent={
          <EmptyState
            scene="emptyHistory"
            title="No history yet"
            message="Your scans will appear here."
          >
            <Button label="Start scan" icon="camera-outline" onPress={startScan} />
          </EmptyState>
        }
      />
      <DeleteScanDialog scan={scanToDelete} onClose={() => setScanToDelete(null)} />
    </TabScreen>
  );
}
