import { SCORE_NAMES, type Scan } from '../../src/types/scan';
import { createSampleScan, SAMPLE_ANALYSIS } from './scans';

const NEWEST_SCAN_TIME_MS = Date.parse('2027-01-11T09:30:00Z');
const DAY_MS = 86_400_000;
const SCORE_OFFSETS = [0, -2, -1, -6, -9, -7];

/** `scanCount` scans, one a day and newest first, with the IDs `scan-0`, `scan-1` and so on. */
export function createSampleHistory(scanCount: number): Scan[] {
  return Array.from({ length: scanCount }, (_, index) => {
    const scores = { ...SAMPLE_ANALYSIS.scores };
    SCORE_NAMES.forEach(name => {
      scores[name] += SCORE_OFFSETS[index % SCORE_OFFSETS.length] ?? 0;
    });
    return createSampleScan({
      id: `scan-${index}`,
      createdAt: new Date(NEWEST_SCAN_TIME_MS - index * DAY_MS).toISOString(),
      faceShape: index % 5 === 3 ? SAMPLE_ANALYSIS.secondShape : SAMPLE_ANALYSIS.faceShape,
      scores,
    });
  });
}
