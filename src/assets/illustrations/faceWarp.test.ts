import { FACE_SHAPES } from '../../types/scan';
import { getHalfOutline } from './faceOutlines';
import { createFaceWarp } from './faceWarp';
import { flattenPath, samplePath, type Point } from './geometry/path';

function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

describe.each(FACE_SHAPES)('createFaceWarp(%s)', shape => {
  it("maps the oval outline onto the shape's outline", () => {
    const outline = samplePath(getHalfOutline(shape), 0.2);

    const distances = flattenPath(getHalfOutline('oval'))
      .map(createFaceWarp(shape))
      .map(point => Math.min(...outline.map(sample => calculateDistance(sample.point, point))));

    expect(Math.max(...distances)).toBeLessThan(0.3);
  });

  it('keeps a mustache on the upper lip', () => {
    const upperLip: Point = [6, 121];

    expect(calculateDistance(createFaceWarp(shape)(upperLip), upperLip)).toBeLessThan(0.6);
  });
});
