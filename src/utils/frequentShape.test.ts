import { createSampleScan } from '../../dev/sampleData/scans';
import type { FaceShape } from '../types/scan';
import { findFrequentShape } from './frequentShape';

function describeShapes(...shapes: FaceShape[]): string | undefined {
  return findFrequentShape(shapes.map(faceShape => createSampleScan({ faceShape })))?.description;
}

it('finds nothing with fewer than three scans', () => {
  expect(describeShapes('oval', 'oval')).toBeUndefined();
});

it('counts the most frequent shape', () => {
  expect(describeShapes('heart', 'oval', 'oval', 'oval', 'oval')).toBe('Oval in 4 of 5 scans');
});

it('breaks a tie with the newest scan', () => {
  expect(describeShapes('round', 'oval', 'oval', 'round')).toBe('Round in 2 of 4 scans');
});
