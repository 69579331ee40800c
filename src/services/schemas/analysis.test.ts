import { SAMPLE_ANALYSIS } from '../../../dev/sampleData/scans';
import { measuredFaceSchema } from './analysis';

const point = { x: 0.5, y: 0.5 };

it.each([
  ['no outline', { outline: undefined }],
  ['an outline of one point', { outline: [point] }],
  ['a null point', { outline: [point, null] }],
  ['a coordinate that is not a number', { leftPupil: { x: '0.5', y: 0.5 } }],
])('rejects landmarks with %s', (_name, changes) => {
  const landmarks = { ...SAMPLE_ANALYSIS.landmarks, ...changes };

  expect(measuredFaceSchema.safeParse({ ...SAMPLE_ANALYSIS, landmarks }).success).toBe(false);
});
