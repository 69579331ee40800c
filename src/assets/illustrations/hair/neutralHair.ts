import { createEllipse } from '../geometry/shapes';
import { addMirroredPaths, drawPart, drawStrands, fillHair, type Hairstyle } from './strands';

/** Short hair brushed off the forehead, which leaves the whole outline visible. */
export function drawNeutralHair(): Hairstyle {
  return {
    front: [
      fillHair(
        'M-37.4 93 C-41 85 -43.5 76 -42 64 C-41 52 -33 41 -21 39 C-14 31 4 29 18 34 C35 40 44 54 42.6 72 C42 80 40 87 37.4 93 C36.6 84 35 76 31 70 C24 60 2 64 -17 54.5 C-27 59 -35 72 -37.4 93 Z',
      ),
      drawStrands([
        'M-16 51 C0 55 24 51 36 71',
        'M-17 47.5 C0 44 28 46 39 67',
        'M-18 44 C-6 35 18 36 31 47',
        'M-21 50 C-30 53 -37 64 -38.6 78',
        'M-22 44.5 C-30 46 -36 53 -38.6 62',
      ]),
    ],
  };
}

/** Hair tied at the nape, which leaves the hairline and temples visible. */
export function drawLowBun(): Hairstyle {
  return {
    back: [
      fillHair(createEllipse([21, 131], 19, 18)),
      drawStrands(['M34 120 C39 130 34 142 23 146', 'M31 126 C32 134 28 140 21 142'], 1),
    ],
    front: [
      fillHair(
        'M-37.5 95 C-41 87 -43.6 78 -42.6 68 C-41 46 -24 32 0 34.6 C24 32 41 46 42.6 68 C43.6 78 41 87 37.5 95 C36.6 84 34.6 76 30 69 C24 60 10 60 0 54.6 C-10 60 -24 60 -30 69 C-34.6 76 -36.6 84 -37.5 95 Z',
      ),
      drawPart('M0 56 L0 36'),
      drawStrands(
        addMirroredPaths([
          'M4 51.6 C16 55 34 56 38.4 82',
          'M4 45.6 C20 44 37 52 40 72',
          'M5 39.6 C16 37.6 27 42 34 51',
        ]),
        1,
      ),
    ],
  };
}
