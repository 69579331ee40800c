import { FACE_GUIDE_ASPECT_RATIO } from '../config/photos';
import type { Size } from '../types/photo';
import type { Point } from '../types/scan';

/** The SVG path of a face guide of `height`, around `center`. */
export function buildOvalPath(center: Point, height: number): string {
  const radii = `${(height * FACE_GUIDE_ASPECT_RATIO) / 2} ${height / 2}`;
  return `M${center.x} ${center.y - height / 2}a${radii} 0 0 0 0 ${height}a${radii} 0 0 0 0 ${-height}Z`;
}

export function buildRectanglePath(origin: Point, { width, height }: Size): string {
  return `M${origin.x} ${origin.y}h${width}v${height}h${-width}Z`;
}

/** The SVG path of an L of `armLength` in each corner of a square. */
export function buildCornersPath({ x, y }: Point, side: number, armLength: number): string {
  return [
    `M${x} ${y + armLength}V${y}h${armLength}`,
    `M${x + side - armLength} ${y}h${armLength}v${armLength}`,
    `M${x + side} ${y + side - armLength}v${armLength}h${-armLength}`,
    `M${x + armLength} ${y + side}H${x}v${-armLength}`,
  ].join('');
}
