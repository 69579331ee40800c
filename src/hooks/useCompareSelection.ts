import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { selectCanCompare } from '../store/selectors/gates';
import type { Scan } from '../types/scan';
import { usePaywall } from './usePaywall';

export interface CompareSelection {
  isSelecting: boolean;
  firstScan: Scan | null;
  toggleSelecting: () => void;
  /** The second scan opens Compare, through the paywall for a free user. */
  toggleScan: (scan: Scan) => void;
}

export function useCompareSelection(): CompareSelection {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const canCompare = useAppSelector(selectCanCompare);
  const [isSelecting, setIsSelecting] = useState(false);
  const [firstScan, setFirstScan] = useState<Scan | null>(null);

  const toggleSelecting = useCallback(() => {
    setIsSelecting(wasSelecting => !wasSelecting);
    setFirstScan(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isSelecting) {
          toggleSelecting();
        }
        return isSelecting;
      });
      return () => subscription.remove();
    }, [isSelecting, toggleSelecting]),
  );

  function toggleScan(scan: Scan): void {
    if (!firstScan || firstScan.id === scan.id) {
      setFirstScan(firstScan ? null : scan);
      return;
    }
    const [older, newer] =
      firstScan.createdAt < scan.createdAt ? [firstScan, scan] : [scan, firstScan];
    const openCompare = (): void =>
      navigation.navigate('Compare', { olderScanId: older.id, newerScanId: newer.id });
    toggleSelecting();
    if (canCompare) {
      openCompare();
    } else {
      openPaywall('compare', openCompare);
    }
  }

  return { isSelecting, firstScan, toggleSelecting, toggleScan };
}
