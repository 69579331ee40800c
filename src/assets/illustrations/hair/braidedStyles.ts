import { blendPaths, closeSymmetrically } from '../geometry/path';
import { repeatAlongPath } from '../geometry/textures';
import { fillPath, strokePath, type PathLayer } from '../layers';
import { palette } from '../palette';
import {
  addMirroredPaths,
  drawClippedSides,
  drawPart,
  fillAboveHairline,
  fillHair,
  fillNape,
  type Hairstyle,
} from './strands';

interface RopeTexture {
  width: number;
  motif: string;
  spacing: number;
}

const twistTexture: RopeTexture = {
  width: 5.4,
  motif: 'M-1.9 -1.2 Q0.6 -0.6 1.9 1.2',
  spacing: 3.4,
};
const braidTexture: RopeTexture = { width: 4, motif: 'M-1.3 -0.8 L0 0.8 L1.3 -0.8', spacing: 4 };
const cornrowTexture: RopeTexture = { width: 5, motif: 'M-1.8 -1 L0 1 L1.8 -1', spacing: 3.4 };
const locTexture: RopeTexture = { width: 6.6, motif: 'M-1.9 0 Q-0.6 0.9 0.9 0.5', spacing: 6 };

/** Draws one braid, twist or loc along each of `paths`. */
function drawRopes(paths: string[], { width, motif, spacing }: RopeTexture): PathLayer[] {
  const centerlines = paths.join(' ');
  return [
    strokePath(centerlines, palette.hairShadow, width + 1),
    strokePath(centerlines, palette.hairMidtone, width - 1),
    strokePath(
      paths.map(path => repeatAlongPath(path, spacing, motif)).join(' '),
      palette.hairStrand,
      0.7,
    ),
  ];
}

export const braidedStyles = {
  'short-twists': () => ({
    front: [
      drawClippedSides(0.15),
      fillHair(closeSymmetrically('M0 29 C22 29 37 42 37.6 63 L0 60')),
      ...drawRopes(
        addMirroredPaths([
          'M28 49 Q37 52 39 62',
          'M23 42 Q33 41 38 49',
          'M16 37 Q24 32 32 38',
          'M9 35 Q13 28 21 29',
          'M2.6 35 Q3 29 8 26.6',
        ]),
        twistTexture,
      ),
      ...drawRopes(
        [
          'M-26 52 Q-32 58 -32 67',
          'M-19 53 Q-25 60 -24 70',
          'M-12 53 Q-17 59 -16 67',
          'M-5 54 Q-9 63 -7 73',
          'M2 54 Q0 61 1.6 69',
          'M9 53 Q12 62 10 72',
          'M16 53 Q21 59 19.6 68',
          'M23 52 Q30 58 29 69',
        ],
        twistTexture,
      ),
      ...drawRopes(
        [
          'M-17 41 Q-26 44 -28 53',
          'M-10 39 Q-18 45 -19 55',
          'M-4 38 Q-10 44 -10 52',
          'M1 39 Q-2 47 -1 57',
          'M6 38 Q10 44 8.6 52',
          'M12 39 Q18 45 17.6 56',
          'M19 42 Q26 45 27 53',
        ],
        twistTexture,
      ),
    ],
  }),
  cornrows: () => ({
    back: drawRopes(
      addMirroredPaths(['M21 120 C22 140 24 152 30 168', 'M25 116 C26 136 29 152 37 170']),
      braidTexture,
    ),
    front: [
      fillPath(
        closeSymmetrically('M0 37 C21 37 35.6 49 38 70 L37.6 92 C34 70 24 58 0 58'),
        palette.skinLine,
      ),
      ...drawRopes(
        addMirroredPaths([
          'M37.4 85 C39.6 74 39 66 36.6 59',
          'M32.6 71 C34.6 63 33.6 56 30 50',
          'M26 63 C27.6 55 25.6 48 22 43.6',
          'M19 59 C20 52 18.6 45 15.6 40.6',
          'M11.6 56.6 C12.2 50 11.4 43 9.4 38.6',
          'M3.9 55.6 C4.1 49 3.9 42 3.1 37.6',
        ]),
        cornrowTexture,
      ),
    ],
  }),
  'box-braids': () => ({
    visibleRange: [12, 204],
    coversEars: true,
    back: [fillNape(172)],
    middle: [
      fillHair(closeSymmetrically('M0 34 C32 31 48 56 51 88 L57 170 L28 170 L26 130 L0 120')),
      ...drawRopes(
        addMirroredPaths(['M31 110 C30 140 29 164 29.6 186', 'M36 104 C35 140 34 166 35 193']),
        braidTexture,
      ),
    ],
    front: [
      fillAboveHairline('M-38.6 104 C-36 80 -26 62 0 56 C26 62 36 80 38.6 104'),
      ...drawRopes(
        addMirroredPaths(
          blendPaths(
            'M2.6 54 C24 58 38 76 40 108 C41 136 40 164 40.6 190',
            'M2.6 34.6 C34 30 50 62 52.6 104 C54 134 58 160 58 186',
            4,
          ),
        ),
        braidTexture,
      ),
      drawPart('M0 57 L0 34'),
      strokePath('M-40.4 150 L-40.4 152 M49.4 132 L49.5 134 M46 168 L46 170', palette.amber, 3.6),
    ],
  }),
  'shoulder-length-locs': () => ({
    visibleRange: [10, 184],
    coversEars: true,
    back: [fillNape(164)],
    middle: [
      fillHair(
        closeSymmetrically('M0 33 C32 30 48 54 52 88 L56 150 L40 164 L28 160 L26 130 L0 120'),
      ),
      ...drawRopes(
        addMirroredPaths(['M30 110 C31 132 27 150 29 167', 'M36 104 C38 130 34 150 37 171']),
        locTexture,
      ),
    ],
    front: [
      fillAboveHairline('M-38.6 104 C-36 78 -18 64 11 55 C28 62 36 80 38.6 104'),
      ...drawRopes(
        [
          'M8 34 C-26 20 -50 52 -54 96 C-56 120 -60 138 -58 156',
          'M8 40 C-22 32 -45 58 -47.6 100 C-49 126 -53 146 -51 165',
          'M8 46.6 C-18 44 -39 62 -41.6 102 C-43 128 -45 148 -44 169',
          'M8 53 C-10 56 -28 64 -34 88',
          'M15 35 C40 32 52 64 54 98 C55 120 60 138 58 158',
          'M15 43 C34 44 46 68 47.6 102 C48.6 126 53 146 51 166',
          'M15 52 C30 56 39 76 41 104 C42.6 128 45 148 44 168',
        ],
        locTexture,
      ),
    ],
  }),
} satisfies Record<string, () => Hairstyle>;
