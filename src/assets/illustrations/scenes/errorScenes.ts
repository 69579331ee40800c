import { getFaceOutline } from '../faceOutlines';
import { addMirror, closeSymmetrically } from '../geometry/path';
import {
  createDottedLine,
  createEllipse,
  createRectangle,
  createViewfinder,
} from '../geometry/shapes';
import { drawCamera } from '../guideEmblems';
import { drawNeutralHair } from '../hair/neutralHair';
import { drawHead } from '../head';
import { clipLayers, fillPath, positionLayers, strokePath, type Layer } from '../layers';
import { drawLogo } from '../logo';
import { gradients, palette } from '../palette';
import { frameHead } from '../tiles';
import { drawBackdrop, drawBadge, drawPhotoCard, drawSparkles, glyphs, strokeGlyph } from './parts';

const bustSilhouette = closeSymmetrically(
  'M0 130 L19 130 C17 166 30 164 62 176 C76 182 80 196 82 210 L0 210',
);
const cloud = 'M-38 36 C-70 36 -72 -8 -42 -11 C-40 -50 16 -58 28 -22 C70 -26 76 36 36 36 Z';

function drawHourglass(): Layer[] {
  return [
    fillPath(
      closeSymmetrically('M0 -54 L35 -54 C37 -22 7 -14 7 0 C7 14 37 22 35 54 L0 54'),
      palette.cream,
    ),
    fillPath(
      closeSymmetrically('M0 -24 L19 -24 C12 -16 3 -11 1.2 -2 L1.2 24 C10 28 27 36 29 51 L0 51'),
      gradients.brand,
    ),
    strokePath('M-40 -57 L40 -57 M-40 57 L40 57', palette.skinShadow, 9),
  ];
}

function drawServer(top: number, indicatorColor: string): Layer[] {
  const centerY = top + 16;
  return [
    fillPath(createRectangle([-56, top], 112, 32, 10), palette.cream),
    fillPath(createEllipse([-38, centerY], 5), indicatorColor),
    strokePath(`M-4 ${centerY} L38 ${centerY}`, palette.skinShade, 5),
  ];
}

function drawPadlock(): Layer[] {
  return [
    strokePath('M-5 -2 L-5 -5 C-5 -12.6 5 -12.6 5 -5 L5 -2', palette.ink, 2.8),
    fillPath(createRectangle([-9, -3], 18, 14, 3), palette.ink),
  ];
}

export const errorScenes = {
  offline: () => [
    drawBackdrop(),
    positionLayers([0, -4], 1.16, [
      fillPath(cloud, palette.cream),
      strokePath('M-25 -4 Q-2 -24 21 -4 M-15 7 Q-2 -4 11 7 M-2 19 L-2 19.1', palette.skinShadow, 6),
    ]),
    drawBadge([52, 38], 1.15, strokeGlyph(glyphs.cross), gradients.brand),
  ],
  timeout: () => [
    drawBackdrop(),
    positionLayers([0, 0], 1, drawHourglass(), 10),
    drawSparkles([64, -22, 7], [-62, 24, 5]),
  ],
  noFace: () => [
    drawBackdrop(),
    clipLayers(createEllipse([0, 0], 86), [
      frameHead(102, 0.86, [
        fillPath(bustSilhouette, palette.plumLight),
        fillPath(getFaceOutline('oval'), palette.plumLight),
        strokePath(createDottedLine(getFaceOutline('oval'), 8), palette.skin, 3.4),
      ]),
    ]),
    strokePath(createViewfinder([0, -8], 48, 56), gradients.brand, 4.4),
    positionLayers([0, -8], 1.8, [strokePath(glyphs.question, palette.cream, 2.8)]),
  ],
  retakePhoto: () => [
    drawBackdrop(),
    positionLayers(
      [-4, -2],
      0.8,
      drawPhotoCard(gradients.brand, drawHead({ shape: 'oval', hairstyle: drawNeutralHair() })),
      -6,
    ),
    drawBadge([52, 52], 1.15, strokeGlyph(glyphs.retry), gradients.brand),
  ],
  dailyLimit: () => [
    drawBackdrop(),
    fillPath(
      'M-2 -60 C-36 -58 -60 -32 -58 2 C-56 36 -28 58 4 57 C28 56 48 42 56 20 C10 42 -32 -16 -2 -60 Z',
      gradients.brand,
    ),
    positionLayers([40, 34], 0.62, [fillPath(cloud, palette.cream)]),
    drawSparkles([28, -24, 12], [54, -46, 6], [56, -8, 4]),
  ],
  serverError: () => [
    drawBackdrop(),
    ...drawServer(-56, palette.violet),
    ...drawServer(-17, palette.pink),
    ...drawServer(22, palette.orange),
    drawBadge([52, 48], 1.15, strokeGlyph(glyphs.alert), gradients.brand),
  ],
  cameraDenied: () => [
    drawBackdrop(),
    positionLayers([0, -4], 1.04, drawCamera(), -6),
    drawBadge([54, 44], 1.15, drawPadlock(), palette.gold),
  ],
  crash: () => [
    drawBackdrop(),
    positionLayers(
      [-4, 0],
      1,
      [
        fillPath(createRectangle([-39, -70], 78, 140, 17), palette.cream),
        fillPath(createRectangle([-35, -66], 70, 132, 13), palette.ink),
        strokePath(addMirror('M0 -58 L8 -58'), palette.plumLight, 4),
        positionLayers([0, 0], 0.36, drawLogo(gradients.brand)),
      ],
      -8,
    ),
    drawBadge([40, -46], 1.1, strokeGlyph(glyphs.alert), gradients.brand),
  ],
} satisfies Record<string, () => Layer[]>;
