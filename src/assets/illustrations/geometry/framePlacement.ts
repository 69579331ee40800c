import { framePupilDistance } from '../frames';
import type { Point } from './path';

export interface FramePlacement {
  center: Point;
  scale: number;
  rotationDegrees: number;
}

/** Centers the lenses on the pupils. The frame is upright whichever pupil is passed first. */
export function calculateFramePlacement(firstPupil: Point, secondPupil: Point): FramePlacement {
  const [left, right] =
    firstPupil[0] <= secondPupil[0] ? [firstPupil, secondPupil] : [secondPupil, firstPupil];
  const deltaX = right[0] - left[0];
  const deltaY = right[1] - left[1];
  return {
    center: [left[0] + deltaX / 2, left[1] + deltaY / 2],
    scale: Math.hypot(deltaX, deltaY) / framePupilDistance,
    rotationDegrees: (Math.atan2(deltaY, deltaX) * 180) / Math.PI,
  };
}
