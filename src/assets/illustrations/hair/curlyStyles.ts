import { blendPaths, mapPath, mirrorPath, type Point } from '../geometry/path';
import { createEllipse } from '../geometry/shapes';
import {
  createScallops,
  createWave,
  repeatAlongPath,
  scatterAlongPaths,
} from '../geometry/textures';
import { fillPath, strokePath, type PathLayer } from '../layers';
import { palette } from '../palette';
import { drawPulledBackHair } from './longStyles';
import {
  addMirroredPaths,
  drawClippedSides,
  drawStrands,
  fillHair,
  fillNape,
  type Hairstyle,
} from './strands';

const curlCrescent = 'M-3 1.4 C-4.4 -4 3.8 -4.8 3.4 0.8 C2.4 -3.2 -2.8 -2.8 -3 1.4 Z';
const ringletTurns =
  'M1.6 -7.6 C-5.6 -7.4 -5.6 0.6 0.6 0.4 C-4.2 -0.6 -4.2 -6.4 1.6 -7.6 Z M0.4 -1.6 C6 -0.4 5 6.6 -1.4 6.6 C3.6 5.4 4.6 0.2 0.4 -1.6 Z';
const looseCurl = 'M-2 -4 C5 -1 5 5 1 5 C-2 5 -1 1.6 2 3.6 C5.6 6 4.6 12 0 12.6';
const coilArc = 'M-1.2 0.5 C-1.4 -1.4 1.4 -1.4 1.2 0.5';

/** `outline` must run clockwise. */
function fillCurls(outline: string, curlSize: number): PathLayer {
  return fillHair(createScallops(outline, curlSize));
}

function drawCurlHighlights(paths: string[]): PathLayer {
  return fillPath(scatterAlongPaths(paths, 10, curlCrescent), palette.hairStrand);
}

function drawCoilHighlights(paths: string[]): PathLayer {
  return strokePath(scatterAlongPaths(paths, 7, coilArc), palette.hairStrand, 0.65);
}

/** Corkscrew curls that hang along `paths`. */
function drawRinglets(paths: string[]): PathLayer {
  const turns = paths.map((path, index) =>
    repeatAlongPath(
      path,
      17 + (index % 3) * 2,
      index % 2 === 0 ? ringletTurns : mirrorPath(ringletTurns),
    ),
  );
  return fillPath(turns.join(' '), palette.hairStrand);
}

function drawZigzags(paths: string[]): PathLayer {
  const waves = paths.map(path => createWave(path, 6, 1.3));
  return strokePath(waves.join(' '), palette.hairStrand, 0.7);
}

/** Single curls that fall onto the forehead, each starting at one of `roots`. */
function drawLooseCurls(roots: Point[]): PathLayer {
  const curls = roots.map(([rootX, rootY]) =>
    mapPath(looseCurl, ([x, y]) => [rootX + x * Math.sign(rootX), rootY + y]),
  );
  return drawStrands(curls, 2, palette.hair);
}

export const curlyStyles = {
  'curly-top-fade': () => ({
    front: [
      drawClippedSides(0.05),
      fillCurls(
        'M-35 62 C-44 42 -28 24 0 23 C28 22 44 42 35 62 C26 64 16 70 4 68 C-10 70 -24 64 -35 62',
        9.5,
      ),
      drawCurlHighlights([
        'M-31 54 C-32 22 32 22 31 54',
        'M-21 54 C-18 36 18 36 21 54',
        'M-15 62 L16 63',
        'M-7 51 L7 52',
      ]),
    ],
  }),
  'high-top-fade': () => ({
    front: [
      drawClippedSides(0.05),
      fillHair(
        createScallops(
          'M-37.4 68 L-36 31 Q-35.6 22 -27 21 Q0 18.6 27 21 Q35.6 22 36 31 L37.4 68 L30 58 L-30 58 L-37.4 68',
          3.6,
          0.16,
        ),
      ),
      drawCoilHighlights(blendPaths('M-29 28 L29 28', 'M-30 52 L30 52', 4)),
    ],
  }),
  'tapered-afro': () => ({
    visibleRange: [2, 176],
    front: [
      drawClippedSides(0.3),
      fillCurls(
        'M-38 84 C-42 72 -48 58 -45 45 C-41 27 -22 18 0 18 C22 18 41 27 45 45 C48 58 42 72 38 84 C35 74 32 66 25 61.6 C12 56 -12 56 -25 61.6 C-32 66 -35 74 -38 84',
        5,
      ),
      drawCoilHighlights(
        blendPaths('M-38 63 C-52 12 52 12 38 63', 'M-22 53 C-12 48 12 48 22 53', 4),
      ),
    ],
  }),
  'curly-pixie': () => ({
    front: [
      fillCurls(
        'M-41 90 C-54 62 -40 28 0 28 C40 28 54 62 41 90 C35 86 34 76 28 69 C20 62 10 62 2 65 C-8 70 -20 66 -28 72 C-33 78 -35 86 -41 90',
        9,
      ),
      drawCurlHighlights([
        'M-41 80 C-48 20 48 20 41 80',
        'M-32 66 C-28 36 28 34 32 63',
        'M-19 61 L12 55',
      ]),
      drawLooseCurls([
        [-9, 67],
        [17, 65],
      ]),
    ],
  }),
  'curly-bob': () => ({
    coversEars: true,
    back: [
      fillCurls(
        'M0 29 C30 28 45 48 51 74 C56 94 66 112 62 130 C58 146 40 148 20 146 L-20 146 C-40 148 -58 146 -62 130 C-66 112 -57 94 -52 72 C-46 46 -30 29 0 29',
        11,
      ),
      fillNape(144),
    ],
    front: [
      fillCurls(
        'M-41 112 C-50 60 -30 34 0 34 C30 34 50 60 41 112 C38 92 32 68 15 55 C4 66 -20 66 -30 80 C-36 90 -38 102 -41 112',
        10,
      ),
      drawRinglets([
        'M8 49 C-12 54 -32 62 -40 88',
        'M6 38 C-22 36 -40 54 -46 80',
        'M20 47 C34 58 40 74 43 94',
        'M22 38 C36 44 44 60 47 76',
        ...addMirroredPaths(['M52 94 C55 104 59 114 56 131', 'M45 110 C47 118 47 126 44 137']),
      ]),
    ],
  }),
  'curly-shag': () => ({
    visibleRange: [6, 182],
    coversEars: true,
    back: [
      fillCurls(
        'M0 25 C32 24 54 44 59 74 C62 94 56 108 57 126 C58 144 54 160 42 168 L-42 168 C-54 160 -58 144 -57 126 C-56 108 -62 94 -59 74 C-54 44 -32 24 0 25',
        11,
      ),
      fillNape(166),
    ],
    front: [
      fillCurls(
        'M-41 110 C-50 60 -30 34 0 34 C30 34 50 60 41 110 C38 98 37 84 31 75 C16 70 -16 70 -31 75 C-37 84 -38 98 -41 110',
        9,
      ),
      drawLooseCurls([
        [-17, 68],
        [3, 69],
      ]),
      drawRinglets(
        addMirroredPaths([
          'M6 38 L8 60',
          'M19 40 Q24 50 25 63',
          'M34 60 L38 76',
          'M35 43 C46 54 52 68 53 88',
          'M43 90 C45 100 45 110 44 122',
          'M53 106 C51 120 54 138 50 154',
          'M42 140 L39 157',
        ]),
      ),
    ],
  }),
  'rounded-afro': () => ({
    visibleRange: [-8, 174],
    back: [fillCurls(createEllipse([0, 68], 66, 60), 7)],
    front: [
      fillCurls(
        'M-39 90 C-48 54 -28 33 0 33 C28 33 48 54 39 90 C35 72 26 57 0 57 C-26 57 -35 72 -39 90',
        5,
      ),
      drawCoilHighlights([
        'M-50 102 C-76 60 -44 15 0 15 C44 15 76 60 50 102',
        'M-48 84 C-58 50 -32 26 0 26 C32 26 58 50 48 84',
        'M-41 72 C-40 48 -22 37 0 37 C22 37 40 48 41 72',
        'M-27 57 C-14 45 14 45 27 57',
      ]),
    ],
  }),
  'twist-out': () => ({
    visibleRange: [2, 176],
    coversEars: true,
    back: [
      fillCurls(
        'M17 30 C40 28 54 50 57 76 C60 100 58 126 40 136 L-40 138 C-62 134 -72 108 -69 80 C-66 44 -42 18 -10 19 C2 19 11 23 17 30',
        6.5,
      ),
      fillNape(136),
    ],
    front: [
      fillCurls(
        'M-41 112 C-50 60 -30 34 0 34 C30 34 50 60 41 112 C38 92 34 68 16 55 C2 62 -20 64 -30 79 C-36 90 -38 102 -41 112',
        6,
      ),
      drawZigzags([
        ...blendPaths('M10 52 C-12 56 -34 62 -41 94', 'M8 30 C-20 16 -52 38 -60 70', 4),
        ...blendPaths('M-44 96 C-45 108 -45 120 -41 132', 'M-61 74 C-66 90 -64 106 -58 120', 3),
        ...blendPaths('M21 51 C36 62 44 92 43 128', 'M23 36 C46 38 56 76 52 112', 3),
      ]),
    ],
  }),
  'long-layered-curls': () => ({
    visibleRange: [12, 204],
    coversEars: true,
    back: [fillNape(172)],
    middle: [
      fillCurls(
        'M0 29 C30 26 48 48 53 76 C58 98 68 118 67 144 C66 168 58 186 42 192 C28 186 28 160 28 130 L-28 130 C-28 160 -28 186 -42 192 C-58 186 -66 168 -67 144 C-68 118 -58 98 -53 76 C-48 48 -30 26 0 29',
        12,
      ),
    ],
    front: [
      fillCurls(
        'M-41 112 C-50 60 -30 34 0 34 C30 34 50 60 41 112 C38 88 28 62 0 54 C-28 62 -38 88 -41 112',
        11,
      ),
      drawRinglets(
        addMirroredPaths([
          'M9 47 C26 52 38 70 43 98',
          'M14 36 C32 38 45 58 49 84',
          'M53 98 C56 108 62 128 60 152',
          'M47 112 C49 124 52 136 51 152',
          'M39 132 C38 146 39 162 41 180',
          'M55 167 L51 180',
        ]),
      ),
    ],
  }),
  'high-puff': () => ({
    visibleRange: [-14, 174],
    back: [
      fillCurls(createEllipse([0, 25], 37, 24), 6),
      drawCoilHighlights([
        'M-29 34 C-35 0 35 0 29 34',
        'M-17 28 C-16 12 16 12 17 28',
        'M-5 26 L5 26',
      ]),
    ],
    front: [
      ...drawPulledBackHair(),
      strokePath('M-22 40.6 C-10 33.6 10 33.6 22 40.6', palette.amber, 2.8),
    ],
  }),
} satisfies Record<string, () => Hairstyle>;
