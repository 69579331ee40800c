import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../store/hooks';
import { selectCanStartScan } from '../store/selectors/gates';
import { usePaywall } from './usePaywall';

/** Returns a function that opens Scan source, through the paywall when no scan is left. */
export function useStartScan(): () => void {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const canStartScan = useAppSelector(selectCanStartScan);

  function openScanSource(): void {
    navigation.navigate('ScanSource');
  }

  return canStartScan ? openScanSource : () => openPaywall('scans', openScanSource);
}
