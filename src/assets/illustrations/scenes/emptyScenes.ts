import { addMirror, blendPaths, type Point } from '../geometry/path';
import { createEllipse, createRectangle, createViewfinder } from '../geometry/shapes';
import { drawScissors } from '../guideEmblems';
import { bobStyles } from '../hair/bobStyles';
import { curlyStyles } from '../hair/curlyStyles';
import { drawNeutralHair } from '../hair/neutralHair';
import type { Hairstyle } from '../hair/strands';
import { drawHead } from '../head';
import {
  clipLayers,
  fillPath,
  positionLayers,
  strokePath,
  type Layer,
  type Paint,
} from '../layers';
import { gradients, palette } from '../palette';
import { frameHead } from '../tiles';
import {
  drawArchPortrait,
  drawBackdrop,
  drawBadge,
  drawChecklistRows,
  drawPhotoCard,
  drawSparkles,
  glyphs,
  heartGlyph,
  strokeGlyph,
} from './parts';

function drawOvalHead(hairstyle: Hairstyle = drawNeutralHair()): Layer[] {
  return drawHead({ shape: 'oval', hairstyle });
}

function drawRoundPortrait(background: Paint, head: Layer[]): Layer[] {
  const disc = createEllipse([0, 0], 72);
  return [fillPath(disc, background), clipLayers(disc, [frameHead(98, 0.82, head)])];
}

function drawCalendar(): Layer[] {
  const days = [-4, 18, 40].flatMap(y => [-36, -12, 12, 36].map((x): Point => [x, y]));
  return [
    fillPath(createRectangle([-58, -54], 116, 114, 14), palette.cream),
    fillPath(
      'M-58 -24 L-58 -40 Q-58 -55 -43 -55 L43 -55 Q58 -55 58 -40 L58 -24 Z',
      gradients.brand,
    ),
    strokePath(addMirror('M28 -63 L28 -47'), palette.skin, 7),
    fillPath(days.map(day => createEllipse(day, 6)).join(' '), palette.skin),
    fillPath(createEllipse([-36, -4], 8.6), gradients.brand),
  ];
}

export const emptyScenes = {
  noScans: () => [
    ...drawArchPortrait(gradients.brand, drawOvalHead()),
    strokePath(createViewfinder([0, -3], 53, 59), palette.white, 2.8),
    drawSparkles([74, -66, 9], [87, -46, 4], [-82, 30, 5]),
  ],
  emptyHistory: () => [
    drawBackdrop(),
    positionLayers(
      [-36, -18],
      0.58,
      drawPhotoCard(gradients.orchid, drawOvalHead(bobStyles['french-bob']())),
      -10,
    ),
    positionLayers([30, -20], 0.64, drawPhotoCard(gradients.brand, drawOvalHead()), 7),
    fillPath(createRectangle([-61, 27], 122, 54, 15), palette.night),
    fillPath(createRectangle([-58, 30], 116, 48, 12), palette.cream),
    strokePath('M-42 65 L-14 55 L12 60 L42 43', gradients.brand, 3),
    strokePath(
      'M-42 65 L-42 65.1 M-14 55 L-14 55.1 M12 60 L12 60.1 M42 43 L42 43.1',
      palette.ink,
      7,
    ),
  ],
  emptyPlan: () => [
    drawBackdrop(),
    positionLayers([0, 0], 1, drawCalendar(), -5),
    drawSparkles([72, -54, 9], [84, -34, 4], [-76, 52, 5]),
  ],
  noHabits: () => [
    drawBackdrop(),
    positionLayers(
      [-4, 0],
      1,
      [
        fillPath(createRectangle([-50, -60], 100, 126, 14), palette.cream),
        fillPath(createRectangle([-22, -68], 44, 17, 8), gradients.brand),
        positionLayers([-27, -24], 1.1, drawChecklistRows([36, 26, 32], 0)),
      ],
      -5,
    ),
    drawBadge([48, 50], 1.1, strokeGlyph(glyphs.plus), gradients.brand),
    drawSparkles([68, -48, 8]),
  ],
  allDone: () => [
    ...drawRoundPortrait(gradients.amber, drawOvalHead(curlyStyles['curly-pixie']())),
    strokePath(createEllipse([0, 0], 81), gradients.brand, 6),
    drawBadge([58, 58], 1.1, strokeGlyph(glyphs.check), palette.gold),
    drawSparkles([80, -72, 10], [92, -50, 4], [-82, -66, 6], [-82, 70, 7]),
  ],
  emptyCoach: () => [
    drawBackdrop(),
    positionLayers([-32, 6], 0.78, drawArchPortrait(gradients.brand, drawOvalHead())),
    fillPath(
      'M34 -72 L76 -72 Q92 -72 92 -56 L92 -44 Q92 -28 76 -28 L36 -28 Q28 -20 16 -19 Q20 -26 18 -40 L18 -56 Q18 -72 34 -72 Z',
      palette.cream,
    ),
    strokePath('M34 -57 L76 -57 M34 -44 L60 -44', palette.skinShade, 5),
    fillPath(
      'M48 -8 L74 -8 Q90 -8 90 8 Q89 22 94 30 Q84 29 78 24 L48 24 C27 24 27 -8 48 -8 Z',
      gradients.orchid,
    ),
    strokePath(blendPaths('M48 8 L48 8.1', 'M74 8 L74 8.1', 3).join(' '), palette.white, 6.4),
  ],
  emptyMatches: () => [
    drawBackdrop(),
    positionLayers(
      [38, -6],
      0.62,
      [
        fillPath(createRectangle([-66, -84], 132, 168, 17), palette.plumLight),
        positionLayers([14, -8], 0.8, drawScissors()),
      ],
      12,
    ),
    positionLayers(
      [-26, 0],
      0.74,
      drawPhotoCard(gradients.brand, drawOvalHead(bobStyles['chin-length-bob']())),
      -7,
    ),
    drawBadge([28, 56], 0.95, [fillPath(heartGlyph, palette.white)], gradients.brand),
    drawSparkles([34, -78, 7]),
  ],
} satisfies Record<string, () => Layer[]>;
