import { SHAPE_LABELS } from '../config/labels';
import type { FaceShape, Scan } from '../types/scan';

const MIN_SCAN_COUNT = 3;

export interface FrequentShape {
  shape: FaceShape;
  /** "Oval in 4 of 5 scans". */
  description: string;
}

/** The most frequent shape, or null with too few scans. The newest scan breaks a tie. */
export function findFrequentShape(scansNewestFirst: Scan[]): FrequentShape | null {
  if (scansNewestFirst.length < MIN_SCAN_COUNT) {
    return null;
  }
  const countByShape = new Map<FaceShape, number>();
  for (const { faceShape } of scansNewestFirst) {
    countByShape.set(faceShape, (countByShape.get(faceShape) ?? 0) + 1);
  }
  const [shape, count] = [...countByShape].reduce((best, entry) =>
    entry[1] > best[1] ? entry : best,
  );
  return {
    shape,
    description: `${SHAPE_LABELS[shape]} in ${count} of ${scansNewestFirst.length} scans`,
  };
}
