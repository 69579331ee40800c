import type { FaceShape } from '../../types/scan';
import { createSkullWarp, eyeLineY } from './faceOutlines';
import { addMirror, closeSymmetrically, mapPath } from './geometry/path';
import { createEllipse } from './geometry/shapes';
import { fillPath, positionLayers, strokePath, type Layer, type Paint } from './layers';
import { palette } from './palette';

/** Frames are drawn with the origin midway between the pupils, which are this far apart. */
export const framePupilDistance = 37.4;

interface FrameStyle {
  /** The right lens. */
  lens: string;
  rimColor: Paint;
  rimWidth: number;
  bridge: string;
  /** The right hinge and the visible part of its arm. */
  hinge: string;
  rimOpacity?: number;
  /** Painted over the rims. */
  details?: Layer[];
}

function drawFrame({
  lens,
  rimColor,
  rimWidth,
  bridge,
  hinge,
  rimOpacity,
  details = [],
}: FrameStyle): Layer[] {
  const lenses = addMirror(lens);
  const shadow = mapPath(lenses, ([x, y]) => [x * 0.99, y + 1.4]);
  return [
    fillPath(lenses, palette.white, 0.09),
    strokePath(shadow, palette.acetate, rimWidth, 0.13),
    strokePath(`${lenses} ${bridge} ${addMirror(hinge)}`, rimColor, rimWidth, rimOpacity),
    ...details,
  ];
}

function drawRivets(x: number, y: number): Layer {
  return fillPath(addMirror(createEllipse([x, y], 1.3, 0.6)), palette.cream);
}

const wireBridge = 'M-4.6 -2.5 C-2.5 -5.2 2.5 -5.2 4.6 -2.5';

function drawNosePads(): Layer {
  return strokePath(addMirror('M4.6 2 L4 5.5'), palette.white, 1.1, 0.6);
}

export const frames = {
  'rectangle-frames': () =>
    drawFrame({
      lens: 'M8 -6.8 C15 -7.6 26 -7.6 33 -6.8 Q35.6 -6.4 35.4 -3.6 L34.6 5.4 Q34.2 9 30.6 9.3 C24 9.9 16 9.9 10 9.3 Q6.6 9 6 5.4 L4.8 -3.6 Q4.6 -6.4 8 -6.8 Z',
      rimColor: palette.acetate,
      rimWidth: 2.3,
      bridge: 'M-4.6 -3 Q0 -5 4.6 -3',
      hinge: 'M35.4 -4.4 L39.4 -4.2',
    }),
  'square-frames': () =>
    drawFrame({
      lens: 'M9 -9.6 L31 -10 Q35.4 -10 35.2 -5.6 L34.4 10 Q34.2 15 29 15 L11.6 15 Q6.6 15 6 10 L4.6 -5 Q4.4 -9.5 9 -9.6 Z',
      rimColor: palette.acetate,
      rimWidth: 3.1,
      bridge: 'M-4.4 -4 Q0 -5.6 4.4 -4',
      hinge: 'M35.4 -6.4 L39 -6.2',
      details: [drawRivets(37.6, -6.3)],
    }),
  'round-frames': () =>
    drawFrame({
      lens: createEllipse([18.8, 2], 13.8, 13.2),
      rimColor: palette.brass,
      rimWidth: 1.4,
      bridge: 'M-5.6 -2 C-3 -5.6 3 -5.6 5.6 -2',
      hinge: 'M32.4 -1.4 L39.4 -2.2',
      details: [drawNosePads()],
    }),
  'oval-frames': () =>
    drawFrame({
      lens: createEllipse([19.6, 1.4], 15.2, 9.8),
      rimColor: palette.tortoise,
      rimWidth: 1.8,
      bridge: 'M-4.8 -1 C-2.5 -3.8 2.5 -3.8 4.8 -1',
      hinge: 'M34.6 -1 L39.4 -1.8',
    }),
  'cat-eye-frames': () =>
    drawFrame({
      lens: 'M5 -1.6 C6 -7 22 -9 34.6 -8.4 C36 2 30 12 19 12 C10 12 4.4 5 5 -1.6 Z',
      rimColor: palette.wine,
      rimWidth: 2,
      bridge: 'M-5 -1.6 Q0 -4.4 5 -1.6',
      hinge: 'M35 -7 L38.6 -7.6',
      details: [
        fillPath(
          addMirror(
            'M4 -2 C6 -9 20 -10.4 30 -11.6 C35 -12.2 39 -13.4 42.4 -15.4 C41.6 -8 38 -2 34 4 C34.6 -1 34 -5 31 -6.4 C24 -8 9 -6.6 4 -2 Z',
          ),
          palette.wine,
        ),
        drawRivets(37, -9.6),
      ],
    }),
  'aviator-frames': () =>
    drawFrame({
      lens: 'M4.4 -2.6 C4.6 -8 12 -9 20 -9 C30 -9 35.6 -7 35.8 1 C36 10 32 17 24.6 17 C15 17 4.2 6 4.4 -2.6 Z',
      rimColor: palette.brass,
      rimWidth: 1.3,
      bridge: 'M-4.4 -2 Q0 -5 4.4 -2 M-14 -8.9 Q0 -9.8 14 -8.9',
      hinge: 'M35.6 -2.6 L39.6 -3',
      details: [drawNosePads()],
    }),
  'browline-frames': () =>
    drawFrame({
      lens: 'M5 -3 C6 -8 32 -9 34.4 -4 C35 5 31 13 20 13 C10 13 5.4 6 5 -3 Z',
      rimColor: palette.brass,
      rimWidth: 1,
      bridge: wireBridge,
      hinge: 'M35 -5 L39 -5',
      details: [
        fillPath(
          addMirror(
            'M3.8 -0.6 C3.4 -6 6 -8.8 12 -9.6 C21 -10.6 32 -10.4 40 -8.8 L40 -4.2 C37.4 -3.8 36 -2 35.4 1.4 L33.4 1.4 C33.4 -4 31 -5.8 22 -5.8 C12 -5.8 6.4 -5.6 6.2 -0.6 Z',
          ),
          palette.acetate,
        ),
        drawRivets(37, -6.6),
      ],
    }),
  'trapezoid-frames': () =>
    drawFrame({
      lens: 'M9 -6.6 C16 -8.2 27 -8.6 32.6 -7.4 Q35.6 -6.6 35 -3 L32 8 Q30.6 12.4 25.6 12.6 L14.6 12.6 Q9.6 12.4 8 8 L5.2 -2 Q4.6 -5.6 9 -6.6 Z',
      rimColor: palette.tortoise,
      rimWidth: 2.8,
      bridge: 'M-5 -2.6 Q0 -4.4 5 -2.6',
      hinge: 'M35 -5 L39 -5.6',
      details: [
        fillPath(
          closeSymmetrically(
            'M0 -6.8 C8 -7.4 14 -10.4 26 -10.6 C32 -10.7 37 -10.2 41 -9.4 L40.6 -4.4 L35 -1 L33 -6 C24 -7.4 12 -6 6 -3.6 L0 -3.6',
          ),
          palette.tortoise,
        ),
        drawRivets(37.8, -7),
      ],
    }),
  'geometric-frames': () =>
    drawFrame({
      lens: 'M11.6 -10 L27 -10 L34.6 0.6 L27 14 L12 14 L4.6 0.6 Z',
      rimColor: palette.acetate,
      rimWidth: 1.2,
      bridge: 'M-6.4 -2.2 C-3 -5 3 -5 6.4 -2.2',
      hinge: 'M33 -1.8 L39.4 -2.4',
      details: [drawNosePads()],
    }),
  'rimless-frames': () =>
    drawFrame({
      lens: 'M11 -7 C17 -7.8 24 -7.8 29 -7 Q34.6 -6 34 -0.6 L33.4 4 Q32.6 10.4 26 10.6 L14 10.6 Q7.6 10.4 6.4 4 L5.6 -1 Q5 -6.2 11 -7 Z',
      rimColor: palette.steel,
      rimWidth: 0.5,
      rimOpacity: 0.55,
      bridge: '',
      hinge: '',
      details: [
        strokePath(
          `M-8 -2.4 L-4.6 -2.4 C-2.5 -5 2.5 -5 4.6 -2.4 L8 -2.4 ${addMirror('M31 -3 L39.4 -3.4')}`,
          palette.steel,
          1.3,
        ),
      ],
    }),
  'oversized-frames': () =>
    drawFrame({
      lens: 'M11 -11.4 C18 -13 27 -13.6 33 -13 Q39.4 -12.2 39 -5 L38 8 Q37 19.6 26 19.4 L18 19 Q8.6 18.4 6.8 9 L4.6 -3.6 Q3.8 -9.8 11 -11.4 Z',
      rimColor: palette.rose,
      rimWidth: 3.2,
      rimOpacity: 0.8,
      bridge: 'M-4.4 -3.6 Q0 -5.8 4.4 -3.6',
      hinge: 'M39 -6.6 L41.4 -6.6',
    }),
} satisfies Record<string, () => Layer[]>;

export const framesById: Record<string, () => Layer[]> = frames;

/** Draws a frame on the head, sized to the width of the face. */
export function fitFrame(frame: Layer[], shape: FaceShape): Layer[] {
  const [widthScale] = createSkullWarp(shape)([1, eyeLineY]);
  return [positionLayers([0, eyeLineY + 0.6], widthScale * 0.98, frame)];
}
