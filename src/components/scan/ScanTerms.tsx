import type { ReactElement } from 'react';

import { PHOTO_PROMISE } from '../../config/labels';
import { FREE_MATCHES_PER_SECTION } from '../../config/limits';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/gates';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';

/** What the user must know before an upload: what the free scan includes, and where the photo goes. */
export function ScanTerms(): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  return (
    <>
      {!isPro && (
        <Notice
          icon="gift-outline"
          tone="accent"
          title="Your free scan includes"
          message={`Your face shape, measurements, Overall score and ${FREE_MATCHES_PER_SECTION} matches in each section. The other five scores come with Pro.`}
        />
      )}
      <Footnote icon="shield-lock-outline" text={PHOTO_PROMISE} />
    </>
  );
}
