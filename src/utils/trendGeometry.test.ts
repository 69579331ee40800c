import fc from 'fast-check';

import { calculateTrendGeometry } from './trendGeometry';

it('keeps every point inside the chart', () => {
  const scoreLists = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 2 });

  fc.assert(
    fc.property(scoreLists, scores => {
      const coordinates = calculateTrendGeometry(scores).points.flatMap(({ x, y }) => [x, y]);
      expect(coordinates.every(value => value >= 0 && value <= 1)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('draws a higher score nearer the top', () => {
  expect(calculateTrendGeometry([60, 80]).points.map(({ y }) => y)).toEqual([0.75, 0.25]);
});
