import type { ReactElement } from 'react';

import { TabScreen } from '../components/TabScreen';

export function PlanScreen(): ReactElement {
  return <TabScreen title="Plan">{null}</TabScreen>;
}
