import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function ResultScreen(): ReactElement {
  return <Screen title="Result">{null}</Screen>;
}
