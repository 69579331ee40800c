import type { ReactElement } from 'react';

import { useStartScan } from '../../hooks/useStartScan';
import type { Scan } from '../../types/scan';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { TrendCard } from './TrendCard';

interface HistoryHeaderProps {
  /** One or more scans, newest first. */
  scans: Scan[];
}

export function HistoryHeader({ scans }: HistoryHeaderProps): ReactElement {
  const startScan = useStartScan();
  if (scans.length > 1) {
    return <TrendCard scans={scans} />;
  }
  return (
    <Card>
      <ListRow icon="chart-timeline-variant" tone="accent" title="Your trend starts here" />
      <AppText variant="detail">
        Scan again in a week or two, in the same light, to see what has changed.
      </AppText>
      <Button label="Scan again" icon="camera-outline" isCompact onPress={startScan} />
    </Card>
  );
}
