import type { FaceShape } from '../../types/scan';
import { createSkullWarp, getFaceOutline } from './faceOutlines';
import { addMirror, closeSymmetrically, mapPath } from './geometry/path';
import { createTaperedStroke } from './geometry/textures';
import type { Hairstyle } from './hair/strands';
import { clipLayers, fillPath, mapLayers, strokePath, type Layer, type PathLayer } from './layers';
import { palette } from './palette';

export interface HeadOptions {
  shape: FaceShape;
  hairstyle: Hairstyle;
  /** Painted on the skin, under the features. */
  skinLayers?: Layer[];
  /** Replaces the default eyes, brows, nose and lips. */
  features?: Layer[];
  /** Painted over everything else. */
  topLayers?: Layer[];
}

export const browPath =
  'M7.6 85.2 C7.6 84 8.4 83.3 10 82.9 C14 81.9 18 81.4 21.5 81.8 C25 82.3 27.8 84 29.8 86.4 C27 84.9 24.4 84.1 21.4 84 C17 83.9 12.5 84.6 7.6 85.2 Z';
const eyePath = 'M8.8 95.4 C13 99.6 21.5 100.2 27.6 94.4';

export function drawBrows(path: string = browPath): Layer[] {
  return [fillPath(addMirror(path), palette.ink)];
}

export function drawEyes(): Layer[] {
  const eyelid = 'M8.8 95.4 C11 89.4 23 87.8 27.6 94.4 C21.5 100.2 13 99.6 8.8 95.4 Z';
  return [
    fillPath(addMirror(eyelid), palette.skinShade, 0.6),
    fillPath(addMirror(createTaperedStroke(eyePath, 1.8)), palette.ink),
  ];
}

/** Draws the eye on the right of the picture. */
export function drawOpenEye(): PathLayer[] {
  const upperLid = 'M9.4 96.4 C12.6 90.6 22 89.6 27.4 95.2';
  const eyeball = `${upperLid} C22.6 99.2 14 99.4 9.4 96.4 Z`;
  const iris =
    'M14 92.9 Q17.4 91.2 21 92.1 C22.4 95.4 20.6 98.4 17.5 98.4 C14.6 98.4 12.9 95.6 14 92.9 Z';
  return [
    fillPath(`${upperLid} C23 86.6 12 87.4 9.4 96.4 Z`, palette.skinShade),
    fillPath(eyeball, palette.cream),
    fillPath(iris, palette.hairMidtone),
    fillPath(createTaperedStroke(upperLid, 1.8), palette.ink),
    fillPath(createTaperedStroke('M9.4 96.4 C14 99.4 22.6 99.2 27.4 95.2', 0.6), palette.skinLine),
  ];
}

export function drawOpenEyes(): Layer[] {
  return drawOpenEye().map(layer => ({ ...layer, path: addMirror(layer.path) }));
}

export function drawNose(): Layer[] {
  return [
    fillPath(
      'M7 87.5 C3.6 91 3.4 98 4.6 104 C5.2 107 7.4 109.5 7 112 C6.4 114.4 3 115.6 0 115.6 C2.6 113.6 3 111.5 2.6 108 C1.8 100 1.4 91.5 7 87.5 Z',
      palette.skinShade,
    ),
    fillPath(
      createTaperedStroke(
        'M-6 112.2 C-3.6 112.6 -2.4 114.8 0 114.8 C2.4 114.8 3.6 112.6 6 112.2',
        1.3,
      ),
      palette.skinLine,
    ),
  ];
}

export function drawLips(
  upperColor: string = palette.upperLip,
  lowerColor: string = palette.lip,
): Layer[] {
  const lipLine = 'M-13 123.6 C-7 125.8 -3.5 125 0 125.7 C3.5 125 7 125.8 13 123.6';
  return [
    fillPath(closeSymmetrically('M0 124 L11.4 124.3 C8.6 128.2 5 130.2 0 130.2'), lowerColor),
    fillPath(
      closeSymmetrically(
        'M0 122.7 C1.2 122.4 2 121.7 3.2 121.9 C6 122.4 8 123.7 11.6 124.1 C7 125.8 3.5 125 0 125.8',
      ),
      upperColor,
    ),
    fillPath(createTaperedStroke(lipLine, 1), palette.ink, 0.6),
  ];
}

export function drawFeatures(eyes: Layer[] = drawEyes()): Layer[] {
  return [...drawNose(), ...eyes, ...drawBrows(), ...drawLips()];
}

export function drawTorso(shape: FaceShape): Layer[] {
  const neck = closeSymmetrically(
    'M0 110 L21 110 C19.5 128 18.4 143 20 152 C21.4 159 27 163 36 167 L36 200 L0 200',
  );
  const neckShadow = mapPath(
    'M-30 120 L30 120 L30 154 C16 164 -8 160 -24 134 Z',
    createSkullWarp(shape),
  );
  const garment = closeSymmetrically(
    'M0 177 C13 177 23 171 26.4 160.6 C39 167.5 58 171 68 179 C80 188 84 214 86 260 L0 260',
  );
  return [
    fillPath(neck, palette.skinShade),
    clipLayers(neck, [fillPath(neckShadow, palette.skinShadow)]),
    fillPath(garment, palette.cream),
    strokePath(
      addMirror('M0 181.4 C15 181.4 26 175 30.2 163.4 M58 212 L60 260'),
      palette.creamShade,
      0.9,
    ),
  ];
}

function drawEars(shape: FaceShape): Layer[] {
  const ear =
    'M34 94 C37 88 42.8 88 42.8 95 C42.8 100 41 104 39.6 108 C38.2 111.6 34 112.6 30 110 Z';
  const fold = createTaperedStroke('M38.4 94.6 C41 91.4 41.2 98 38 104', 0.9);
  return mapLayers(
    [fillPath(addMirror(ear), palette.skinShade), fillPath(addMirror(fold), palette.skinLine, 0.7)],
    createSkullWarp(shape),
  );
}

function drawFace(shape: FaceShape, skinLayers: Layer[]): Layer[] {
  const outline = getFaceOutline(shape);
  const litArea = mapPath(outline, ([x, y]) => [x * 0.96 - 3.4, y - 0.6]);
  return [
    fillPath(outline, palette.skinShade),
    clipLayers(outline, [fillPath(litArea, palette.skin), ...skinLayers]),
    strokePath(outline, palette.skinLine, 0.7, 0.55),
  ];
}

/** Draws the head and shoulders, with `hairstyle` fitted to `shape`. */
export function drawHead({
  shape,
  hairstyle,
  skinLayers = [],
  features = drawFeatures(),
  topLayers = [],
}: HeadOptions): Layer[] {
  const warpHair = createSkullWarp(shape);
  return [
    ...mapLayers(hairstyle.back ?? [], warpHair),
    ...drawTorso(shape),
    ...mapLayers(hairstyle.middle ?? [], warpHair),
    ...(hairstyle.coversEars ? [] : drawEars(shape)),
    ...drawFace(shape, skinLayers),
    ...features,
    ...mapLayers(hairstyle.front, warpHair),
    ...topLayers,
  ];
}
