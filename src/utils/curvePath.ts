import { curveCatmullRomClosed, line } from 'd3-shape';

import type { Point } from '../types/scan';

/** An SVG path through `points` (0 to 1), smoothed and scaled to a square of side `size`. */
export function buildClosedCurvePath(points: Point[], size: number): string {
  const buildPath = line<Point>(
    point => point.x * size,
    point => point.y * size,
  ).curve(curveCatmullRomClosed);
  return `${buildPath(points)}Z`;
}
