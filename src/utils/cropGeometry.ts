// The gesture handlers call the worklets on the UI thread. A worklet is not hoisted, so each is
// declared before its callers.
import { MAX_CROP_ZOOM, MIN_CROP_SIDE_PX } from '../config/photos';
import type { CropRect, Size } from '../types/photo';
import type { Point } from '../types/scan';

/** The share of a tall photo's excess height above the initial crop. Faces sit above the center. */
const INITIAL_TOP_FRACTION = 0.4;

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

function clampSide(side: number, photo: Size): number {
  'worklet';
  const maxSide = Math.min(photo.width, photo.height);
  return clamp(side, Math.max(MIN_CROP_SIDE_PX, maxSide / MAX_CROP_ZOOM), maxSide);
}

function clampPosition({ x, y, side }: CropRect, photo: Size): CropRect {
  'worklet';
  return { x: clamp(x, 0, photo.width - side), y: clamp(y, 0, photo.height - side), side };
}

/** The largest square that fits `photo`. */
export function createInitialCrop({ width, height }: Size): CropRect {
  const side = Math.min(width, height);
  return { x: (width - side) / 2, y: (height - side) * INITIAL_TOP_FRACTION, side };
}

/** The crop after the photo moves by `offset`, in fractions of the crop box's side. */
export function panCrop({ x, y, side }: CropRect, offset: Point, photo: Size): CropRect {
  'worklet';
  return clampPosition({ x: x - offset.x * side, y: y - offset.y * side, side }, photo);
}

/** The crop after the photo grows by `factor` around `focus`, in fractions of the crop box. */
export function zoomCrop(crop: CropRect, factor: number, focus: Point, photo: Size): CropRect {
  'worklet';
  const side = clampSide(crop.side / factor, photo);
  const sideChange = crop.side - side;
  return clampPosition(
    { x: crop.x + focus.x * sideChange, y: crop.y + focus.y * sideChange, side },
    photo,
  );
}

/** The nearest crop of whole pixels inside `photo`, which the native croppers require. */
export function roundCrop({ x, y, side }: CropRect, photo: Size): CropRect {
  return clampPosition({ x: Math.round(x), y: Math.round(y), side: Math.round(side) }, photo);
}

/** The size at which `photo` just covers a box of `boxSide` points. */
export function getCoverSize({ width, height }: Size, boxSide: number): Size {
  'worklet';
  const pointsPerPixel = boxSide / Math.min(width, height);
  return { width: width * pointsPerPixel, height: height * pointsPerPixel };
}

export type CropTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/**
 * The view transform that shows exactly `crop` in the box, for a photo laid out at its cover size
 * from the box's top left corner. A view scales around its center.
 */
export function getCropTransform(crop: CropRect, photo: Size, boxSide: number): CropTransform {
  'worklet';
  const coverSize = getCoverSize(photo, boxSide);
  const scale = Math.min(photo.width, photo.height) / crop.side;
  const pointsPerPixel = boxSide / crop.side;
  return [
    { translateX: (coverSize.width * (scale - 1)) / 2 - crop.x * pointsPerPixel },
    { translateY: (coverSize.height * (scale - 1)) / 2 - crop.y * pointsPerPixel },
    { scale },
  ];
}
