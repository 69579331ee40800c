import { addMirror } from './geometry/path';
import { fillPath, type Layer, type Paint } from './layers';

const outerContour =
  'M0 -84 C40 -84 65 -53 65 -10 C65 40 36 84 0 84 C-36 84 -65 40 -65 -10 C-65 -53 -40 -84 0 -84 Z';
const innerContour =
  'M21 -56 C6 -34 -24 -22 -56 -16 C-57 34 -32 78 0 78 C32 78 57 34 56 -16 C42 -24 29 -38 21 -56 Z';
const eye = 'M11 6 C20 12 33 12 43 4 C36 20 18 20 11 6 Z';
const lips =
  'M-16 47 C-10 46.5 -7 43.5 -3.5 44 L0 45 L3.5 44 C7 43.5 10 46.5 16 47 C10 57 -10 57 -16 47 Z';

/** The mark: a calligraphic O that is also a face. It spans y = -84 to 84. */
export const logoPath = `${outerContour} ${innerContour} ${addMirror(eye)} ${lips}`;

export function drawLogo(paint: Paint): Layer[] {
  return [fillPath(logoPath, paint)];
}
