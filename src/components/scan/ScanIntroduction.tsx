import type { ReactElement } from 'react';

import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { AppText } from '../AppText';
import { PhotoGuide } from './PhotoGuide';
import { ScanTerms } from './ScanTerms';

/** On a small screen the terms come first, so that they are visible without scrolling. */
export function ScanIntroduction(): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <>
      <AppText variant="headline" role="heading">
        Take one clear selfie
      </AppText>
      {isCompact && <ScanTerms />}
      <PhotoGuide />
      {!isCompact && <ScanTerms />}
    </>
  );
}
