import { describeMeasurement } from './typicalRange';

const RANGE = { low: 130, high: 140 };

it.each([
  [129, 'More angular'],
  [130, 'Typical'],
  [140, 'Typical'],
  [141, 'Softer'],
])('a jaw angle of %d is "%s"', (value, expected) => {
  expect(describeMeasurement('jawAngleDeg', value, RANGE).positionText).toBe(expected);
});

it('counts a value that rounds to the end of the range as inside it', () => {
  expect(describeMeasurement('jawAngleDeg', 137.1, { low: 134, high: 136.9 })).toMatchObject({
    valueText: '137°',
    highText: '137°',
    positionText: 'Typical',
  });
});

it.each([
  [90, 0],
  [130, 0.3],
  [135, 0.5],
  [140, 0.7],
  [180, 1],
])('the marker of %d is at %d', (value, expected) => {
  expect(describeMeasurement('jawAngleDeg', value, RANGE).markerFraction).toBeCloseTo(expected);
});

it('centers the marker of a value on an empty range', () => {
  expect(describeMeasurement('foreheadToJaw', 1, { low: 1, high: 1 }).markerFraction).toBe(0.5);
});
