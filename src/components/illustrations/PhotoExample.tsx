import { memo, type ReactElement } from 'react';

import { drawPhotoExample, type PhotoExampleName } from '../../assets/illustrations/photoExamples';
import { Artwork } from './Artwork';

export type { PhotoExampleName };

interface PhotoExampleProps {
  name: PhotoExampleName;
  size: number;
}

/** An example of a good or bad selfie, on an opaque square. */
export const PhotoExample = memo(function PhotoExampleView({
  name,
  size,
}: PhotoExampleProps): ReactElement {
  return <Artwork layers={drawPhotoExample(name)} size={size} />;
});
