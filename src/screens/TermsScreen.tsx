import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function TermsScreen(): ReactElement {
  return <Screen title="Terms">{null}</Screen>;
}
