import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { Comparison } from '../components/compare/Comparison';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { usePaywall } from '../hooks/usePaywall';
import { useAppSelector } from '../store/hooks';
import { selectCanCompare } from '../store/selectors/gates';
import { selectScanById } from '../store/slices/scansSlice';
import type { RootScreenProps } from '../types/navigation';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  const openPaywall = usePaywall();
  const canCompare = useAppSelector(selectCanCompare);
  const older = useAppSelector(state => selectScanById(state, route.params.olderScanId));
  const newer = useAppSelector(state => selectScanById(state, route.params.newerScanId));

  // Pro can lapse while this screen is open.
  if (!canCompare) {
    return (
      <Screen
        title="Compare"
        footer={<Button label="Unlock" onPress={() => openPaywall('compare')} />}
      >
        <EmptyState
          scene="paywall"
          title="Compare is part of Pro"
          message="Put two scans side by side and see which scores really changed."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Compare">{older && newer && <Comparison older={older} newer={newer} />}</Screen>
  );
}
