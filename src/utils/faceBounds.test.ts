import { getFaceBounds } from './faceBounds';

it('centers a square with a margin on the face', () => {
  const actual = getFaceBounds([
    { x: 0.3, y: 0.25 },
    { x: 0.7, y: 0.75 },
  ]);

  expect(actual).toEqual({ x: expect.closeTo(0.21), y: expect.closeTo(0.21), side: 0.58 });
});

it('stays inside the photo for a small face in a corner', () => {
  const actual = getFaceBounds([
    { x: 0.9, y: 0 },
    { x: 1, y: 0.1 },
  ]);

  expect(actual).toEqual({ x: 0.75, y: 0, side: 0.25 });
});

it('is the whole photo for a face that fills it', () => {
  expect(
    getFaceBounds([
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ]),
  ).toEqual({ x: 0, y: 0, side: 1 });
});
