import { addMirror, blendPaths, closeSymmetrically, mirrorPath } from './geometry/path';
import { createDottedLine, createEllipse, createRectangle, createSparkle } from './geometry/shapes';
import { createTaperedStroke } from './geometry/textures';
import { browPath, drawOpenEye } from './head';
import { fillPath, positionLayers, strokePath, type Layer } from './layers';
import { gradients, palette } from './palette';

export function drawScissors(): Layer[] {
  const blade = 'M-14 24 L-6 -4 C0 -24 12 -50 24 -66 C22 -44 14 -18 5 3 L-9 27 Z';
  const handle = createEllipse([-20, 42], 14, 17);
  return [
    fillPath(mirrorPath(blade), palette.skinShade),
    fillPath(blade, palette.cream),
    strokePath(`${addMirror(handle)} M-33 54 Q-38 62 -45 63`, gradients.brand, 6),
    fillPath(createEllipse([0, -1], 2.8), palette.ink),
  ];
}

export function drawCamera(): Layer[] {
  return [
    fillPath(createRectangle([-46, -37], 17, 10, 3), palette.peach),
    fillPath(
      closeSymmetrically(
        'M0 -44 L13 -44 Q17 -44 19 -40 L24 -30 L47 -30 Q59 -30 59 -18 L59 32 Q59 44 47 44 L0 44',
      ),
      palette.cream,
    ),
    fillPath(createRectangle([-59, -10], 118, 36), gradients.brand),
    fillPath(createEllipse([0, 7], 30), palette.cream),
    fillPath(createEllipse([0, 7], 24), palette.ink),
    fillPath(createEllipse([0, 7], 14), gradients.orchid),
    fillPath(createTaperedStroke('M-18 6 Q-17 -10 -1 -11', 2.6), palette.white, 0.8),
    fillPath(createEllipse([44, -20], 3.6), palette.violet),
  ];
}

export function drawDropperBottle(): Layer[] {
  return [
    fillPath(createRectangle([-7, -64], 14, 34, 7), palette.skinShade),
    fillPath(createRectangle([-13, -38], 26, 20, 3), palette.cream),
    fillPath(
      closeSymmetrically('M0 -19 L11 -19 C12 -12 28 -12 28 4 L28 52 Q28 62 18 62 L0 62'),
      gradients.brand,
    ),
    fillPath(createRectangle([-18, 12], 36, 34, 4), palette.cream),
    strokePath('M-9 24 L9 24 M-5 33 L5 33', palette.skinShadow, 2.4),
  ];
}

function drawGlassesOverRuler(): Layer[] {
  const ticks = blendPaths('M-54 24 L-54 31', 'M54 24 L54 31', 13);
  const longTicks = blendPaths('M-54 24 L-54 36', 'M54 24 L54 36', 4);
  const lenses = addMirror(
    'M14 -36 C26 -39 44 -39 52 -36 Q57 -34 56 -27 L53 -10 Q51 0 40 0 L24 0 Q14 0 12 -10 L9 -27 Q8 -34 14 -36 Z',
  );
  return [
    fillPath(lenses, palette.white, 0.14),
    strokePath(
      `${lenses} M-9 -27 Q0 -32 9 -27 ${addMirror('M56 -32 L62 -32')}`,
      gradients.brand,
      5,
    ),
    strokePath(addMirror(createDottedLine('M62 -22 L62 16', 6)), palette.skinShade, 1.8),
    fillPath(createRectangle([-64, 23], 128, 22, 4), palette.cream),
    strokePath([...ticks, ...longTicks].join(' '), palette.ink, 1.5),
  ];
}

function drawShirtCollar(): Layer[] {
  return [
    fillPath(
      closeSymmetrically('M0 -40 L27 -40 L54 -25 Q62 -20 62 -10 L62 14 C52 42 28 60 0 60'),
      gradients.brand,
    ),
    fillPath(closeSymmetrically('M0 -49 Q16 -49 25 -52 L27 -38 L0 -4'), palette.skinShadow),
    fillPath(addMirror('M25 -52 C23 -32 12 -17 0 -6 L22 14 C34 -4 38 -22 35 -38 Z'), palette.cream),
    strokePath('M-6 2 L-6 59 M6 2 L6 59', palette.cream, 1, 0.6),
    fillPath([12, 29, 46].map(y => createEllipse([0, y], 2.6)).join(' '), palette.cream),
  ];
}

function drawHat(): Layer[] {
  const hat = [
    fillPath(createEllipse([0, 21], 72, 20), palette.creamShade),
    fillPath(createEllipse([0, 18], 72, 18), palette.cream),
    fillPath(
      closeSymmetrically('M0 -37 C10 -37 14 -45 24 -42 C34 -38 38 -10 40 14 C28 24 12 25 0 25'),
      palette.cream,
    ),
    fillPath(
      closeSymmetrically('M0 8 C14 8 28 6 38.4 -2 L40.4 14 C28 24 12 25 0 25'),
      gradients.brand,
    ),
    fillPath(addMirror(createTaperedStroke('M20 -34 Q16 -22 22 -8', 3)), palette.creamShade),
  ];
  return [positionLayers([0, 0], 1, hat, -8)];
}

function drawEarrings(): Layer[] {
  const earring = [
    strokePath('M-13 -38 C-16 -62 6 -64 3 -46 L0 -34 L0 -18', palette.amber, 2.4),
    fillPath(createEllipse([0, -26], 6), palette.cream),
    fillPath(closeSymmetrically('M0 -17 C6 -2 20 14 20 30 C20 43 11 51 0 51'), gradients.brand),
    fillPath(closeSymmetrically('M0 2 L10 28 L0 42'), palette.white, 0.3),
  ];
  return [
    positionLayers([-27, 0], 1, earring),
    positionLayers([29, 12], 1, earring),
    fillPath(createSparkle([48, -36], 8), palette.gold),
  ];
}

function drawBrowMap(): Layer[] {
  const markers = [
    createEllipse([7.6, 77.6], 0.9),
    createEllipse([24, 77], 0.9),
    createEllipse([33.4, 81.6], 0.9),
  ];
  const eye = [
    fillPath(createEllipse([19, 91], 19), palette.skin),
    fillPath(browPath, palette.ink),
    ...drawOpenEye(),
    strokePath('M7.6 77.6 L7.6 108 L24 77 M7.6 108 L33.4 81.6', palette.blush, 0.45),
    fillPath(markers.join(' '), palette.blush),
  ];
  return [positionLayers([-72, -348], 3.8, eye)];
}

function drawComb(): Layer[] {
  const teeth = blendPaths('M-51 -8 L-51 21', 'M51 -8 L51 21', 15);
  const comb = [
    strokePath(teeth.join(' '), palette.cream, 3.4),
    fillPath(
      closeSymmetrically(
        'M0 -25 C20 -25 42 -24 54 -22 Q65 -20 65 -8 L63 20 Q60 25 57 20 L56 -5 L0 -5',
      ),
      gradients.brand,
    ),
  ];
  return [positionLayers([0, -2], 1.02, comb, -32)];
}

function drawHairDryer(): Layer[] {
  const airflow = ['M-52 -38 Q-61 -38 -70 -44', 'M-52 -24 L-76 -24', 'M-52 -10 Q-61 -10 -70 -4'];
  return [
    strokePath('M36 48 C38 66 14 70 4 58', palette.skinShade, 2.4),
    fillPath('M14 -4 L38 -4 L44 42 Q45 51 36 51 Q28 51 26 43 Z', palette.cream),
    fillPath('M-46 -41 L-28 -36 L-28 -12 L-46 -7 Z', palette.cream),
    fillPath(
      'M-30 -39 C-10 -44 12 -51 30 -51 C46 -51 57 -39 57 -24 C57 -9 46 3 30 3 C12 3 -10 -4 -30 -9 Z',
      gradients.brand,
    ),
    fillPath(createEllipse([30, -24], 15), palette.cream),
    strokePath(
      'M23 -30 L37 -30 M21 -24 L39 -24 M23 -18 L37 -18 M29.6 14 L31 23',
      palette.skinShadow,
      2.4,
    ),
    fillPath(airflow.map(path => createTaperedStroke(path, 3)).join(' '), palette.skinShade),
  ];
}

export const guideEmblemsById: Record<string, () => Layer[]> = {
  'guide-haircut-consultation': () => [positionLayers([2, -2], 1, drawScissors(), 24)],
  'guide-frame-fit': drawGlassesOverRuler,
  'guide-photo-angles': () => [positionLayers([0, -4], 1, drawCamera(), -8)],
  'guide-necklines': drawShirtCollar,
  'guide-hats': drawHat,
  'guide-earrings': drawEarrings,
  'guide-brow-mapping': drawBrowMap,
  'guide-hair-part': drawComb,
  'guide-root-volume': () => [positionLayers([4, -2], 1, drawHairDryer())],
  'guide-skin-routine': () => [
    positionLayers([-14, -3], 1, drawDropperBottle()),
    fillPath('M40 -26 C44 -16 53 -8 53 2 C53 19 27 19 27 2 C27 -8 36 -16 40 -26 Z', palette.skin),
  ],
};
