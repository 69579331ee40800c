import type { CropRect } from '../types/photo';
import type { Point } from '../types/scan';

const MARGIN_FACTOR = 1.16;
/** Bounds the enlargement of a small face. */
const MIN_SIDE = 0.25;

function getExtent(values: number[]): { center: number; length: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, length: maximum - minimum };
}

function getSpanStart(center: number, side: number): number {
  return Math.min(1 - side, Math.max(0, center - side / 2));
}

/** The square around `outline` with a margin, inside the photo. All values are from 0 to 1. */
export function getFaceBounds(outline: Point[]): CropRect {
  const horizontal = getExtent(outline.map(point => point.x));
  const vertical = getExtent(outline.map(point => point.y));
  const faceSide = Math.max(horizontal.length, vertical.length);
  const side = Math.min(1, Math.max(MIN_SIDE, faceSide * MARGIN_FACTOR));
  return { x: getSpanStart(horizontal.center, side), y: getSpanStart(vertical.center, side), side };
}
