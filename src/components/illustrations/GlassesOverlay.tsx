import type { ReactElement } from 'react';

import { framesById } from '../../assets/illustrations/frames';
import { calculateFramePlacement } from '../../assets/illustrations/geometry/framePlacement';
import { positionLayers } from '../../assets/illustrations/layers';
import type { Point } from '../../types/scan';
import { Artwork } from './Artwork';

interface GlassesOverlayProps {
  illustrationId: string;
  /** Positions on the photo, from 0 to 1 on each axis. */
  leftPupil: Point;
  rightPupil: Point;
  size: number;
}

/** A transparent square to lay over a photo of the same size. It is empty for an unknown id. */
export function GlassesOverlay({
  illustrationId,
  leftPupil,
  rightPupil,
  size,
}: GlassesOverlayProps): ReactElement {
  const { center, scale, rotationDegrees } = calculateFramePlacement(
    [leftPupil.x * size, leftPupil.y * size],
    [rightPupil.x * size, rightPupil.y * size],
  );
  const frame = framesById[illustrationId]?.() ?? [];
  return (
    <Artwork
      layers={[positionLayers(center, scale, frame, rotationDegrees)]}
      size={size}
      viewBox={`0 0 ${size} ${size}`}
    />
  );
}
