import type { FaceShape } from '../../types/scan';
import { createFaceWarp } from './faceWarp';
import { blendPaths, closeSymmetrically, flattenPath, formatPolyline } from './geometry/path';
import { scatterAlongPaths } from './geometry/textures';
import { addMirroredPaths, drawStrands, fillHair } from './hair/strands';
import { fillPath, mapLayers, strokePath, type PathLayer } from './layers';
import { palette } from './palette';

/** Leaves the lips and a little skin below them uncovered. It winds against the beard's outline. */
const mouthOpening = closeSymmetrically(
  'M0 131.6 C2.6 131.6 4 132.4 6.6 131.4 C10.6 129.8 13.4 127 13.4 123.6 C10 121.6 4 121 0 121.6',
);

/** Mirrors a half outline and subdivides it, so that it follows a warped jaw closely. */
function createBeardOutline(halfOutline: string): string {
  return closeSymmetrically(formatPolyline(flattenPath(halfOutline)));
}

const cheekLine =
  'M0 117.6 C6 116.4 11 117.6 15 120 C24 119 34 111 35.2 94 C35.6 88 35 82 33.6 76 L37.4 76 L37.5 95';

function drawStubble(opacity: number): PathLayer[] {
  const outline = createBeardOutline(
    `${cheekLine} C36.8 110 33 124 24.5 134 C17.5 142.5 9 147 0 147`,
  );
  const rows = addMirroredPaths([
    'M35 104 C32 124 20 143 1.5 144.6',
    'M31 113 C27 128 17 140.6 1.5 141',
    'M26 119 C23 129 15 137.6 1.5 137.6',
    'M21 121.6 L16 131',
    'M2 119.4 Q10 118.6 16.6 123.6',
  ]);
  return [
    fillPath(mouthOpening, palette.skinLine, opacity / 2),
    fillPath(`${outline} ${mouthOpening}`, palette.stubble, opacity),
    strokePath(scatterAlongPaths(rows, 2.6, 'M0 0 L0.3 0'), palette.hair, 0.55, 0.6),
  ];
}

function drawMustache(): PathLayer {
  return fillHair(
    closeSymmetrically('M0 117.8 C4 115.8 12 117.4 16.4 124.4 C11 123.6 5 122.4 0 121.4'),
  );
}

function drawThickMustache(): PathLayer[] {
  return [
    fillHair(closeSymmetrically('M0 116.6 C6 114.6 14.6 117 17.6 126.4 C12 125.4 6 124 0 123.2')),
    drawStrands(
      addMirroredPaths(blendPaths('M2 118 Q3 120 3.2 122.4', 'M10.6 119 Q13.4 121 14.6 124.4', 4)),
      0.6,
    ),
  ];
}

function drawSolidBeard(halfOutline: string, halfStrands: string[]): PathLayer[] {
  return [
    fillPath(mouthOpening, palette.skinLine, 0.3),
    fillHair(`${createBeardOutline(halfOutline)} ${mouthOpening}`),
    drawStrands(addMirroredPaths(halfStrands), 0.9),
  ];
}

/** Facial hair drawn for the oval outline. */
export const beards = {
  'light-stubble': () => drawStubble(0.17),
  'heavy-stubble': () => drawStubble(0.52),
  'short-boxed-beard': () =>
    drawSolidBeard(
      'M0 117.2 C6 116 11 117.4 15 120 C22 120 28 116 32 110 C34.6 102 36.4 90 33.6 76 L38 76 L38 95 C38.4 106 36.6 118 32.6 128 C28 137 21 145 14 149.4 C10 151.4 5 152 0 152',
      [
        'M34 112 Q33 121 30 128',
        'M27 122 Q26 131 21 138',
        'M19 133 Q17 140 14 145',
        'M6 139.6 Q6 144 5 148',
      ],
    ),
  'full-beard': () =>
    drawSolidBeard(
      'M0 116.8 C6 115.4 11 116.4 15 118 C24 116 34 109 35 95 C35.6 88 35 82 33.6 76 L38.4 76 L38.6 94 C40.4 108 40 124 35 138 C29.6 153 17 162 0 162',
      [
        'M37 110 C38 122 36 133 31 143',
        'M30 119 C31 132 27 145 20 155',
        'M22 126 C23 138 19 148 13 156',
        'M13 139 Q12 150 7 158',
        'M4 139 Q4 149 2 158',
      ],
    ),
  'ducktail-beard': () =>
    drawSolidBeard(
      `${cheekLine} C38.6 110 36.6 124 31 136 C25 149 14 160 3 166.4 Q1.4 167.2 0 167.2`,
      [
        'M33 115 C31 127 26 137 20 146',
        'M24 125 C22 138 16 148 11 156',
        'M14 138 Q10 152 4.6 161',
        'M4.6 139 Q4 149 1.6 158',
      ],
    ),
  'circle-beard': () =>
    drawSolidBeard(
      'M0 117.4 C7 115.6 15 118 17.6 124 C20 131 19 139 15 144.6 C11 149 6 150 0 150',
      ['M13.6 136 Q13 141 10 145', 'M4.6 139 Q4.6 143 3.6 147'],
    ),
  'van-dyke': () => [
    fillHair(
      closeSymmetrically(
        'M0 118 C5 115.6 10 118.6 13.6 121 C15.6 122.4 17.6 123 19.4 122.8 C16.6 125 13 124.6 10 123.6 C6 122.6 3 122 0 121.2',
      ),
    ),
    fillHair(
      createBeardOutline(
        'M0 132.4 L3.6 132.2 C3 135 2.6 137 3.6 138.4 C6 139.2 9 138.6 11 138.6 C12 145 7 152 1.6 155.4 Q0.8 155.8 0 155.8',
      ),
    ),
    drawStrands(addMirroredPaths(['M6.6 141 Q6 147 2.6 152']), 0.8),
  ],
  'balbo-beard': () => [
    drawMustache(),
    fillHair(
      createBeardOutline(
        'M0 132.4 L4.6 132 C3.6 134 2.4 136.6 4 138.4 C12 139.6 20 136.6 27.6 129.6 C25.6 142 15 153 0 153',
      ),
    ),
    drawStrands(
      addMirroredPaths([
        'M20 136.6 Q18 141 15 144',
        'M11.6 141 Q11 144.6 9 147.4',
        'M3.6 141 Q3.6 145 3 148.6',
      ]),
      0.8,
    ),
  ],
  'chevron-mustache': drawThickMustache,
  beardstache: () => [...drawStubble(0.26), ...drawThickMustache()],
} satisfies Record<string, () => PathLayer[]>;

export const beardsById: Record<string, () => PathLayer[]> = beards;

export function fitBeard(beard: PathLayer[], shape: FaceShape): PathLayer[] {
  return mapLayers(beard, createFaceWarp(shape));
}
