import type { FaceShape } from '../../types/scan';
import { eyeLineY, getHalfOutline } from './faceOutlines';
import { flattenPath, getElement, type Point, type Warp } from './geometry/path';

interface PolarPoint {
  /** 0 toward the crown and π toward the chin, on both sides of the midline. */
  angle: number;
  radius: number;
}

function convertToPolar([x, y]: Point): PolarPoint {
  return { angle: Math.atan2(Math.abs(x), eyeLineY - y), radius: Math.hypot(x, y - eyeLineY) };
}

function interpolateRadius(outline: PolarPoint[], angle: number): number {
  const nextIndex = outline.findIndex(point => point.angle > angle);
  const index = nextIndex === -1 ? outline.length - 1 : nextIndex;
  const before = getElement(outline, index - 1);
  const after = getElement(outline, index);
  const fraction = (angle - before.angle) / (after.angle - before.angle);
  return before.radius + (after.radius - before.radius) * fraction;
}

/** Maps the oval outline onto the outline of `shape`. The nose and lips barely move. */
export function createFaceWarp(shape: FaceShape): Warp {
  const ovalOutline = flattenPath(getHalfOutline('oval')).map(convertToPolar);
  const shapeOutline = flattenPath(getHalfOutline(shape)).map(convertToPolar);
  return ([x, y]: Point): Point => {
    const { angle, radius } = convertToPolar([x, y]);
    const ovalRadius = interpolateRadius(ovalOutline, angle);
    const weight = Math.min(1, radius / ovalRadius) ** 4;
    const displacement = (interpolateRadius(shapeOutline, angle) - ovalRadius) * weight;
    return [x + Math.sign(x) * Math.sin(angle) * displacement, y - Math.cos(angle) * displacement];
  };
}
