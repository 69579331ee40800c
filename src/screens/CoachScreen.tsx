import type { ReactElement } from 'react';

import { TabScreen } from '../components/TabScreen';

export function CoachScreen(): ReactElement {
  return <TabScreen title="Coach">{null}</TabScreen>;
}
