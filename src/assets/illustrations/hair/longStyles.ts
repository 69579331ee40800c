import { addMirror, blendPaths, closeSymmetrically } from '../geometry/path';
import { createEllipse } from '../geometry/shapes';
import { strokePath, type PathLayer } from '../layers';
import { palette } from '../palette';
import {
  addMirroredPaths,
  drawPart,
  drawStrands,
  fillAboveHairline,
  fillHair,
  fillNape,
  type Hairstyle,
} from './strands';

/** Hair pulled tightly toward the crown, for styles that are tied up. */
export function drawPulledBackHair(): PathLayer[] {
  return [
    fillHair(
      closeSymmetrically(
        'M0 34.6 C24 34.6 40.6 50 40.6 75 C40.6 82 39.4 88 37.5 95 C36.4 85 34.6 78 31.6 72 C26 61 15 56.6 0 56.6',
      ),
    ),
    drawStrands(
      addMirroredPaths([
        'M5 54 C5.6 49 4.6 43 2 38.6',
        'M16 56 C16 49 12 42 6.6 38.6',
        'M27 62 C27 52 20 43 11.6 39',
        'M36.6 78 C39 62 32 48 20 41.4',
      ]),
      0.9,
    ),
  ];
}

export const longStyles = {
  'long-layers': () => ({
    visibleRange: [12, 204],
    coversEars: true,
    back: [fillNape(172)],
    middle: [
      fillHair(
        closeSymmetrically(
          'M0 32 C27 29 45 48 48 78 C50 102 57 124 58 148 C59 168 54 184 42 196 C43.6 191 44 187 43.6 184 C41 188 37 191 32 192 C36 186 37 180 36.6 175 C34 178 30 180 25 180 C29.6 175 31 169 30.6 163 C27 165.6 22 166 18 165 C25 159 27.6 150 26 138 L0 120',
        ),
      ),
    ],
    front: [
      fillAboveHairline(
        'M-38.6 116 C-37 96 -32 76 -22 66 C-15 59 -4 60 4 55 C12 58 20 62 25 69 C33 80 37 98 38.6 116',
      ),
      drawPart('M4 56 C4.6 49 4 42 2.6 34'),
      drawStrands([
        'M0 52 C-20 52 -36 66 -40.6 102',
        'M8 52 C24 54 37 70 40.6 102',
        ...addMirroredPaths([
          'M7 44 C32 44 43 76 44 108 C44.6 132 38 152 25 162',
          'M9 37 C32 36 43 58 45.6 86',
          'M47.6 104 C51 132 45 160 32 176',
          'M52 122 C56 146 53 170 45 187',
          'M46 152 C45.6 165 43 177 38 187',
        ]),
      ]),
    ],
  }),
  'curtain-bangs': () => ({
    visibleRange: [12, 204],
    coversEars: true,
    back: [fillNape(172)],
    middle: [
      fillHair(
        closeSymmetrically(
          'M0 33 C26 27 45 46 48 74 C49 84 50 92 53.6 100 L51 99 C53 120 59 136 58 156 C57.4 172 55 184 48 196 L46 189 C44 193 41 196 37 198 C27 180 27 160 26 138 L0 120',
        ),
      ),
    ],
    front: [
      fillAboveHairline(
        'M-38.6 114 L-37 100 C-31 96 -28 89 -26 81 C-24 80 -22 78.6 -20.6 76 L-19.6 79.6 C-10 76 -3 66 0 54 C3 66 10 76 19.6 79.6 L20.6 76 C22 78.6 24 80 26 81 C28 89 31 96 37 100 L38.6 114',
      ),
      drawPart('M0 56 L0 35'),
      drawStrands(
        addMirroredPaths([
          'M3 50 C7 60 11 69 18 74.6',
          'M4 45 C24 50 22 82 41 98',
          'M5 41 C32 42 29 80 49 97',
          'M8 36.6 C34 35 42 62 46 84',
          'M42 106 C44 134 30 160 38 190',
          'M46.6 106 C51 134 42 158 44 184',
          'M51 118 C56 142 55 166 50 186',
        ]),
      ),
    ],
  }),
  'full-bangs': () => ({
    visibleRange: [12, 204],
    coversEars: true,
    back: [fillNape(172)],
    middle: [
      fillHair(
        closeSymmetrically(
          'M0 31 C29 31 45 50 47 80 C49 116 54 156 54 193 C46 197 36 197 28 195 C27 176 27 156 27 136 L0 120',
        ),
      ),
    ],
    front: [
      fillAboveHairline(
        'M-38.6 122 C-36 108 -34 94 -33 79.6 C-14 77.6 14 77.6 33 79.6 C34 94 36 108 38.6 122',
      ),
      drawStrands(
        addMirroredPaths([
          ...blendPaths('M1.4 42 C3 52 4 63 4 75', 'M11 39 C24 46 28 60 28.6 76', 4),
          'M18 39 C38 48 40 80 41.6 110 C42.6 138 41 164 41.6 191',
          'M42 68 C46 104 49 150 49 188',
          'M35.6 134 C34 152 34 172 34.6 190',
        ]),
        1,
      ),
    ],
  }),
  'side-swept-waves': () => ({
    visibleRange: [12, 204],
    back: [
      fillHair('M30 60 L43 70 C48 96 46 120 42 138 C40 150 42 160 38 170 L-30 170 L-30 100 Z'),
      fillNape(170),
    ],
    middle: [
      fillHair(
        'M21 38 C8 22 -24 25 -39 44 C-48 55 -47 66 -53 78 C-60 92 -54 102 -59 116 C-65 132 -59 142 -63 156 C-67 172 -58 182 -54 188 C-51 193 -51 197 -53 201 C-46 199 -43 195 -42 191 C-38 195 -33 197 -27 196 C-33 190 -22 184 -21 174 C-20 162 -28 154 -25 138 L0 100 Z',
      ),
    ],
    front: [
      fillAboveHairline(
        'M-40 120 C-33 110 -37 102 -33 92 C-29 81 -19 80 -11 72 C-2 63 12 66 20 55.6 C30 62 36 76 37.5 95',
      ),
      fillHair('M-38 84 L-48 84 L-48 116 L-38 116 Z'),
      fillHair('M19 37 C38 41 46 60 43.6 80 L41 88 L37 88 L30 56 Z'),
      drawPart('M20 56.6 C22 50 22 45 20.6 39.6'),
      drawStrands(
        [
          'M16 54 C6 62 -8 58 -17 69 C-25 78 -37 80 -38.6 98',
          'M17 48 C2 50 -16 46 -27 62 C-34 73 -46 80 -44 98 C-43 112 -48 118 -44 132',
          'M16 42 C0 34 -22 38 -33 54 C-40 65 -42 70 -47 79',
          'M8 34 C-8 29 -26 35 -36 47',
          'M-50 84 C-53 98 -48 106 -53 119 C-58 132 -51 142 -56 156 C-60 168 -55 178 -50 185',
          'M-48.6 116 C-52 130 -44 142 -49 156 C-53 168 -44 180 -46 192',
          'M-41 128 C-36 142 -44 152 -41 166 C-39 176 -40 184 -35 191',
          'M-33 138 C-31 150 -35 156 -31 166 C-28 174 -30 180 -32 185',
          'M24.6 53 C33 58 38 70 39.6 84',
          'M25 44 C35 48 40 58 41 70',
        ],
        1.4,
      ),
    ],
  }),
  'sleek-center-part': () => ({
    visibleRange: [12, 204],
    coversEars: true,
    back: [fillNape(172)],
    middle: [
      fillHair(
        closeSymmetrically(
          'M0 34.6 C26 32 42 50 44 80 C46 116 48 156 48.6 194 L27 194 C27 176 27 156 27 136 L0 120',
        ),
      ),
    ],
    front: [
      fillAboveHairline('M-38.6 118 C-37 88 -28 64 0 55.6 C28 64 37 88 38.6 118'),
      drawPart('M0 57 L0 35'),
      drawStrands(
        addMirroredPaths([
          'M4 52 C24 57 35 74 39 98',
          'M4 46 C30 48 40 74 41.6 110 C42.6 138 43 164 43.6 190',
          'M5 39.6 C22 39 34 49 39 65',
          'M39 126 C38 146 38 170 38.4 190',
          'M33 140 C32.4 156 32.4 174 32.6 190',
        ]),
        1,
      ),
    ],
  }),
  'top-knot': () => ({
    visibleRange: [-4, 176],
    back: [
      fillHair(createEllipse([0, 25], 20, 15.6)),
      drawStrands([
        'M-15 29 C-17 18 -4 11 7 13',
        'M-8 32 C-10 22 2 15 14 19',
        'M0 32 C1 26 9 22 16.6 25',
      ]),
    ],
    front: [...drawPulledBackHair(), strokePath('M-11 35.4 Q0 32.6 11 35.4', palette.amber, 2.2)],
  }),
  'high-ponytail': () => ({
    visibleRange: [-4, 176],
    back: [
      fillHair(
        'M-8 37 C-11 23 2 13 19 15 C43 18 56 36 57 62 C58 86 68 102 66 124 C64.6 140 56 150 57 162 C50 156 48 148 48.6 141 C46 145 44 150 44 155 C36 138 48 122 47 104 C46 92 42 84 36 76 L10 44 Z',
      ),
      drawStrands([
        'M-3 30 C-2 18 24 14 40 31',
        'M3 30 C9 21 32 22 43 46 C51 64 49 84 54 102',
        'M46 38 C55 58 52 80 59 102 C63 118 60 132 55 146',
        'M52 104 C55 118 48 130 46 142',
      ]),
    ],
    front: [...drawPulledBackHair(), strokePath('M-6.6 34.4 Q0 32.4 6.6 34.4', palette.amber, 3.4)],
  }),
  'half-up': () => ({
    visibleRange: [4, 186],
    back: [
      fillHair(createEllipse([0, 29], 15, 11)),
      drawStrands(['M-8 30 C-9 22 -1 18 6 20', 'M-2 31 C-2 26 4 23 9 25'], 1),
      fillHair('M-49 150 L49 150 L49 178 L-49 178 Z'),
      fillNape(170),
    ],
    middle: [
      fillHair(
        addMirror(
          'M36 58 C45 72 47 90 49 108 C51 126 56 140 54 156 C53 164 53 169 56 174 C51 174 48 172 46 169 C45 173 42 176 38 177 C39 174 39 172 38 170 C35 173 32 174 28 173 C31 162 27 150 27 136 Z',
        ),
      ),
      drawStrands(
        addMirroredPaths([
          'M45.6 104 C47 126 53 142 49 165',
          'M42 116 C41 134 47 150 42 170',
          'M35 134 C34 146 38 156 34 168',
        ]),
      ),
    ],
    front: drawPulledBackHair(),
  }),
} satisfies Record<string, () => Hairstyle>;
