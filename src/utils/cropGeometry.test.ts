import fc from 'fast-check';

import type { CropRect, Size } from '../types/photo';
import {
  createInitialCrop,
  getCoverSize,
  getCropTransform,
  panCrop,
  roundCrop,
  zoomCrop,
} from './cropGeometry';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const PHOTO: Size = { width: 3000, height: 4000 };
const BOX_CENTER = { x: 0.5, y: 0.5 };

const length = fc.integer({ min: 1, max: 4096 });
const fraction = fc.double({ min: -2, max: 2, noNaN: true });
const gesture = fc.record({
  factor: fc.double({ min: 0.05, max: 20, noNaN: true }),
  point: fc.record({ x: fraction, y: fraction }),
});

/** Any photo, and its crop after any series of pinches and drags. */
const editedPhoto = fc
  .record({ photo: fc.record({ width: length, height: length }), gestures: fc.array(gesture) })
  .map(({ photo, gestures }) => ({
    photo,
    crop: gestures.reduce<CropRect>(
      (crop, { factor, point }) => panCrop(zoomCrop(crop, factor, point, photo), point, photo),
      createInitialCrop(photo),
    ),
  }));

it('starts with the largest square, centered in a wide photo', () => {
  expect(createInitialCrop({ width: 4000, height: 3000 })).toEqual({ x: 500, y: 0, side: 3000 });
});

it('moves the crop against the drag', () => {
  const actual = panCrop({ x: 500, y: 500, side: 1000 }, { x: 0.1, y: -0.2 }, PHOTO);

  expect(actual).toEqual({ x: 400, y: 700, side: 1000 });
});

it('keeps the pixel under the pinch where it is', () => {
  const actual = zoomCrop({ x: 0, y: 0, side: 2000 }, 2, { x: 0.25, y: 1 }, PHOTO);

  expect(actual).toEqual({ x: 250, y: 1000, side: 1000 });
});

it('stops zooming in at eight times', () => {
  expect(zoomCrop(createInitialCrop(PHOTO), 100, BOX_CENTER, PHOTO).side).toBe(375);
});

it('does not zoom a photo that is already too small', () => {
  const photo = { width: 100, height: 120 };

  expect(zoomCrop(createInitialCrop(photo), 2, BOX_CENTER, photo).side).toBe(100);
});

it('always yields whole pixels inside the photo', () => {
  fc.assert(
    fc.property(editedPhoto, ({ photo, crop }) => {
      const { x, y, side } = roundCrop(crop, photo);

      expect([x, y, side].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, side - 1)).toBeGreaterThanOrEqual(0);
      expect(x + side).toBeLessThanOrEqual(photo.width);
      expect(y + side).toBeLessThanOrEqual(photo.height);
    }),
    PROPERTY_OPTIONS,
  );
});

it('always draws the corners of the crop on the corners of the box', () => {
  const boxSide = 350;
  fc.assert(
    fc.property(editedPhoto, ({ photo, crop }) => {
      const view = getCoverSize(photo, boxSide);
      const [{ translateX }, { translateY }, { scale }] = getCropTransform(crop, photo, boxSide);
      const toBoxX = (x: number): number =>
        (x / photo.width - 0.5) * view.width * scale + view.width / 2 + translateX;
      const toBoxY = (y: number): number =>
        (y / photo.height - 0.5) * view.height * scale + view.height / 2 + translateY;

      expect(toBoxX(crop.x)).toBeCloseTo(0);
      expect(toBoxY(crop.y)).toBeCloseTo(0);
      expect(toBoxX(crop.x + crop.side)).toBeCloseTo(boxSide);
      expect(toBoxY(crop.y + crop.side)).toBeCloseTo(boxSide);
    }),
    PROPERTY_OPTIONS,
  );
});
