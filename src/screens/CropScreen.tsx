import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function CropScreen(): ReactElement {
  return <Screen title="Crop">{null}</Screen>;
}
