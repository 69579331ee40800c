import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function ScanSourceScreen(): ReactElement {
  return <Screen title="ScanSource">{null}</Screen>;
}
