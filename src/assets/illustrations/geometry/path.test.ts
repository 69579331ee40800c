import { blendPaths, closeSymmetrically, getElement, samplePath } from './path';

describe('closeSymmetrically', () => {
  it('returns along the reflection with the control points reversed', () => {
    expect(closeSymmetrically('M0 0 C1 2 3 4 5 6 L0 9')).toBe(
      'M0 0 C1 2 3 4 5 6 L0 9 L0 9 L-5 6 C-3 4 -1 2 0 0 Z',
    );
  });
});

describe('samplePath', () => {
  it('spaces samples evenly across segments of different lengths', () => {
    const actual = samplePath('M0 0 L6 0 L30 0', 10).map(({ point }) => Math.round(point[0]));

    expect(actual).toEqual([0, 10, 20, 30]);
  });
});

describe('blendPaths', () => {
  it('interpolates from the first path to the last', () => {
    expect(blendPaths('M0 0 L0 10', 'M4 0 L8 10', 3)).toEqual([
      'M0 0 L0 10',
      'M2 0 L4 10',
      'M4 0 L8 10',
    ]);
  });
});

describe('getElement', () => {
  it('rejects an index that is out of bounds', () => {
    expect(() => getElement([1, 2], 2)).toThrow('index 2 is out of bounds for length 2');
  });
});
