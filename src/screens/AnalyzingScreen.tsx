import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function AnalyzingScreen(): ReactElement {
  return <Screen title="Analyzing">{null}</Screen>;
}
