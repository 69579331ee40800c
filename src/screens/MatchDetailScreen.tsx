import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function MatchDetailScreen(): ReactElement {
  return <Screen title="MatchDetail">{null}</Screen>;
}
