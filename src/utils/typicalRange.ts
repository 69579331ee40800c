import type { RangePosition } from '../config/resultText';
import type { ApiSchemas } from '../types/api';

type Range = ApiSchemas['Range'];

/** The share of the scale that the typical range takes, in its middle. */
export const TYPICAL_BAND_FRACTION = 0.4;

export function getRangePosition(value: number, { low, high }: Range): RangePosition {
  if (value < low) {
    return 'below';
  }
  return value > high ? 'above' : 'within';
}

/** Where `value` sits on the scale, from 0 to 1. A value beyond the scale stays at its end. */
export function getMarkerFraction(value: number, { low, high }: Range): number {
  const offset = (value - (low + high) / 2) / Math.max(high - low, Number.EPSILON);
  return Math.min(1, Math.max(0, 0.5 + offset * TYPICAL_BAND_FRACTION));
}
