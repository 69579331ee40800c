import type { ReactElement } from 'react';

import { useStartScan } from '../../hooks/useStartScan';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function MatchesUnavailable(): ReactElement {
  const startScan = useStartScan();
  return (
    <Screen title="Your matches" footer={<Button label="Start scan" onPress={startScan} />}>
      <EmptyState
        scene="emptyMatches"
        title="Couldn’t open these matches"
        message="They can’t be read from this phone. A new scan brings a fresh set."
      />
    </Screen>
  );
}
