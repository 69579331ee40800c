import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function StyleProfileScreen(): ReactElement {
  return <Screen title="StyleProfile">{null}</Screen>;
}
