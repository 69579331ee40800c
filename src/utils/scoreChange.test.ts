import { createSampleScan, SAMPLE_ANALYSIS } from '../../dev/sampleData/scans';
import type { Scan } from '../types/scan';
import { calculateScoreChange, formatDelta } from './scoreChange';

function createScan(jawline: number, noise: number): Scan {
  return createSampleScan({
    scores: { ...SAMPLE_ANALYSIS.scores, jawline },
    retakeNoise: { ...SAMPLE_ANALYSIS.retakeNoise, jawline: noise },
  });
}

it('subtracts the older score from the newer', () => {
  expect(calculateScoreChange(createScan(70, 4), createScan(61, 4), 'jawline').delta).toBe(-9);
});

it.each([
  ['equal to the noise', 74, false],
  ['above the noise', 75, true],
  ['below the negative noise', 65, true],
])('decides whether a delta %s is clear', (_name, newerScore, expected) => {
  const change = calculateScoreChange(createScan(70, 4), createScan(newerScore, 4), 'jawline');

  expect(change.isClear).toBe(expected);
});

it('uses the larger retake noise of the two scans', () => {
  expect(calculateScoreChange(createScan(70, 8), createScan(76, 4), 'jawline').isClear).toBe(false);
});

it.each([
  [4, '+4'],
  [-3, '−3'],
  [0, '0'],
])('formats the delta %d as %s', (delta, expected) => {
  expect(formatDelta(delta)).toBe(expected);
});
