import type { ReactElement } from 'react';

import { TabScreen } from '../components/TabScreen';

export function HistoryScreen(): ReactElement {
  return <TabScreen title="History">{null}</TabScreen>;
}
