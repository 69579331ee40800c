import { memo, type ReactElement } from 'react';

import { drawMatch } from '../../assets/illustrations/matches';
import type { FaceShape } from '../../types/scan';
import { Artwork } from './Artwork';

interface MatchIllustrationProps {
  illustrationId: string;
  shape: FaceShape;
  size: number;
}

/** A catalog item drawn on `shape`, on an opaque square. An unknown id shows the plain head. */
export const MatchIllustration = memo(function MatchIllustrationView({
  illustrationId,
  shape,
  size,
}: MatchIllustrationProps): ReactElement {
  return <Artwork layers={drawMatch(illustrationId, shape)} size={size} />;
});
