import { memo, type ReactElement } from 'react';

import { drawPlainHead } from '../../assets/illustrations/matches';
import type { FaceShape } from '../../types/scan';
import { Artwork } from './Artwork';

interface HeadIllustrationProps {
  shape: FaceShape;
  size: number;
}

/** The plain head with the outline of `shape`, on an opaque square. */
export const HeadIllustration = memo(function HeadIllustrationView({
  shape,
  size,
}: HeadIllustrationProps): ReactElement {
  return <Artwork layers={drawPlainHead(shape)} size={size} />;
});
