import { addMirror, closeSymmetrically } from './geometry/path';
import { createEllipse, createRectangle } from './geometry/shapes';
import { createTaperedStroke, repeatAlongPath } from './geometry/textures';
import { bobStyles } from './hair/bobStyles';
import { curlyStyles } from './hair/curlyStyles';
import { longStyles } from './hair/longStyles';
import { drawNeutralHair } from './hair/neutralHair';
import { drawStrands, fillHair, type Hairstyle } from './hair/strands';
import { drawFeatures, drawHead, drawOpenEyes, drawTorso } from './head';
import { fillPath, positionLayers, strokePath, type Layer } from './layers';
import { gradients, palette } from './palette';
import { drawTile, frameHead } from './tiles';

function drawSubject(hairstyle: Hairstyle = drawNeutralHair(), topLayers: Layer[] = []): Layer[] {
  return drawHead({ shape: 'oval', hairstyle, topLayers, features: drawFeatures(drawOpenEyes()) });
}

function drawProfile(): Layer[] {
  const face =
    'M-4 40 C18 40 33 54 36 74 C37 80 38.6 84 37.6 89 C37 92 37.4 94 39 97.6 L45.6 109 C47 112.6 42 114.4 38.4 115.6 C38 118 40 120.6 40.4 122 L37.6 125 L39.4 127.6 C38.6 130.6 35.4 131 35.6 134 C37.6 143 32 147.6 24 146.4 C12 144 -4 136 -10 122 L-30 100 L-30 60 Z';
  return [
    ...drawTorso('oval'),
    fillPath(face, palette.skin),
    fillPath('M31 124.6 L39.6 120.6 L40.4 122 L37.6 125 L39.4 127.6 L37.6 130 Z', palette.upperLip),
    fillPath('M22 95.4 L31 92.6 Q32.4 95.4 31 98 Z', palette.cream),
    fillPath(createEllipse([30, 95.3], 1.8, 2.7), palette.hairMidtone),
    drawStrands(['M20.6 95.6 Q27 92 33.6 92', 'M17 86 Q26 80.6 36 84.6'], 2.2, palette.ink),
    fillPath(createTaperedStroke('M35 109 Q33.6 113.6 40.6 112.4', 1), palette.skinLine),
    fillHair(
      'M34 65 C26 63 20 66 17 74 C14 80 9 84 7 100 L2 100 C-4 92 -12 104 -13 116 C-15 124 -18 129 -22 132 C-26 118 -48 106 -48 76 C-47 46 -22 31 4 32 C22 32 42 42 40 56 C39 60 37 63 34 65 Z',
    ),
    drawStrands([
      'M32 58 C12 52 -8 62 -20 84',
      'M33 50 C4 38 -30 58 -32 98',
      'M22 40 C-8 31 -42 52 -42 86',
      'M14 68 Q4 74 0 85',
    ]),
    fillPath(
      'M2 97 C0 87 -12 87 -11.6 98 C-11 106 -6 114 -1 112.6 C2.6 111 3 104 2 97 Z',
      palette.skinShade,
    ),
    fillPath(createTaperedStroke('M-2 97 C-7 90 -10 99 -3 107', 1.1), palette.skinLine),
  ];
}

function drawSunglassesAndMask(): Layer[] {
  const lenses = addMirror('M5 88 C14 85 28 85 36 88 C36 100 32 106 21 106 C10 106 6 99 5 88 Z');
  return [
    strokePath(addMirror('M30 113 L39 100 M24 137 L37.6 111'), palette.white, 1.2),
    fillPath(
      closeSymmetrically('M0 104 C10 105 20 111 32 112 C32 132 18 149 0 149'),
      palette.white,
    ),
    strokePath(
      'M-21 120 Q0 123 21 120 M-18 128 Q0 133 18 128 M-13 137 Q0 141 13 137',
      palette.skinShade,
      1,
    ),
    fillPath(lenses, palette.ink),
    strokePath(`${lenses} M-5 90 Q0 87 5 90`, palette.ink, 2.4),
    strokePath('M13 97 L19 90 M-29 97 L-23 90', palette.hairStrand, 1.6),
  ];
}

function drawSun(): Layer[] {
  return [
    fillPath(createEllipse([-72, -70], 12), palette.cream),
    strokePath(repeatAlongPath(createEllipse([-72, -70], 18), 14, 'M0 0 L6 0'), palette.cream, 3),
  ];
}

/** Averages offset copies of the subject, because blur filters are not available on every phone. */
function drawMotionBlur(): Layer[] {
  const subject = [frameHead(100, 1.15, drawSubject())];
  return [-6, 6, -3, 3, 0].map((offsetX, index) => ({
    ...positionLayers([offsetX, 0], 1, subject),
    opacity: index < 2 ? 0.6 : 0.3,
  }));
}

const photoExamples = {
  facingCamera: () => drawTile(gradients.brand, [frameHead(100, 1.15, drawSubject())]),
  evenLight: () =>
    drawTile(gradients.amber, [
      ...drawSun(),
      frameHead(96, 1.1, drawSubject(curlyStyles['tapered-afro']())),
    ]),
  hairBack: () =>
    drawTile(gradients.coral, [frameHead(90, 1.08, drawSubject(longStyles['top-knot']()))]),
  turnedAway: () => drawTile(gradients.muted, [frameHead(100, 1.15, drawProfile())]),
  faceCovered: () =>
    drawTile(gradients.muted, [
      frameHead(100, 1.15, drawSubject(drawNeutralHair(), drawSunglassesAndMask())),
    ]),
  twoPeople: () =>
    drawTile(gradients.muted, [
      positionLayers([44, -98], 0.88, drawSubject(bobStyles['chin-length-bob']())),
      positionLayers([-44, -78], 0.9, drawSubject()),
    ]),
  tooFar: () => drawTile(gradients.muted, [positionLayers([0, -4], 0.4, drawSubject())]),
  cutOff: () => drawTile(gradients.muted, [positionLayers([88, -150], 1.35, drawSubject())]),
  tooDark: () =>
    drawTile(gradients.muted, [
      frameHead(100, 1.15, drawSubject()),
      fillPath(createRectangle([-100, -100], 200, 200), palette.hairShadow, 0.68),
    ]),
  blurred: () => drawTile(gradients.muted, drawMotionBlur()),
} satisfies Record<string, () => Layer[]>;

export type PhotoExampleName = keyof typeof photoExamples;

export const photoExampleNames = Object.keys(photoExamples) as PhotoExampleName[];

export function drawPhotoExample(name: PhotoExampleName): Layer[] {
  return photoExamples[name]();
}
