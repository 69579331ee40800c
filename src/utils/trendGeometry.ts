import type { Point } from '../types/scan';

const AXIS_STEP = 10;
/** A narrower axis would make retake noise look like a trend. */
const MIN_AXIS_MARGIN = 5;

export interface TrendGeometry {
  axisMinimum: number;
  axisMaximum: number;
  /** From 0 to 1, with y pointing down. */
  points: Point[];
}

/** Positions two or more scores, oldest first, at equal spacing. */
export function calculateTrendGeometry(scores: number[]): TrendGeometry {
  const lowest = Math.min(...scores) - MIN_AXIS_MARGIN;
  const highest = Math.max(...scores) + MIN_AXIS_MARGIN;
  const axisMinimum = Math.max(0, Math.floor(lowest / AXIS_STEP) * AXIS_STEP);
  const axisMaximum = Math.min(100, Math.ceil(highest / AXIS_STEP) * AXIS_STEP);
  const points = scores.map((score, index) => ({
    x: index / (scores.length - 1),
    y: (axisMaximum - score) / (axisMaximum - axisMinimum),
  }));
  return { axisMinimum, axisMaximum, points };
}
