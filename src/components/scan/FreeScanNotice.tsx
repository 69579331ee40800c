import type { ReactElement } from 'react';

import { FREE_MATCHES_PER_SECTION } from '../../config/limits';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/gates';
import { Notice } from '../Notice';

export function FreeScanNotice(): ReactElement | null {
  if (useAppSelector(selectIsPro)) {
    return null;
  }
  return (
    <Notice
      icon="gift-outline"
      tone="accent"
      title="Your free scan includes"
      message={`Your face shape, measurements, Overall score and ${FREE_MATCHES_PER_SECTION} matches in each section. The other five scores come with Pro.`}
    />
  );
}
