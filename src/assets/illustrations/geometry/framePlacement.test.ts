import { framePupilDistance } from '../frames';
import { calculateFramePlacement } from './framePlacement';

describe('calculateFramePlacement', () => {
  it('centers the frame between the pupils', () => {
    expect(calculateFramePlacement([100, 80], [160, 90]).center).toEqual([130, 85]);
  });

  it('scales the frame to the distance between the pupils', () => {
    expect(calculateFramePlacement([0, 0], [60, 80]).scale).toBeCloseTo(100 / framePupilDistance);
  });

  it('rotates the frame with a tilted head', () => {
    expect(calculateFramePlacement([0, 50], [50, 0]).rotationDegrees).toBeCloseTo(-45);
  });

  it('keeps the frame upright when the pupils are swapped', () => {
    expect(calculateFramePlacement([160, 90], [100, 80])).toEqual(
      calculateFramePlacement([100, 80], [160, 90]),
    );
  });
});
