import type { FaceShape } from '../../../types/scan';
import { beards, fitBeard } from '../beards';
import { fitFrame, frames } from '../frames';
import { addMirror, mapPath, type Point } from '../geometry/path';
import { createDottedLine, createEllipse, createRectangle } from '../geometry/shapes';
import { drawDropperBottle, drawScissors } from '../guideEmblems';
import { bobStyles } from '../hair/bobStyles';
import { curlyStyles } from '../hair/curlyStyles';
import { longStyles } from '../hair/longStyles';
import { drawLowBun } from '../hair/neutralHair';
import { shortStyles } from '../hair/shortStyles';
import { drawHead } from '../head';
import { drawGlow, fillPath, positionLayers, strokePath, type Layer } from '../layers';
import { gradients, palette } from '../palette';
import { shapeGlyphs } from '../shapeGlyphs';
import {
  drawArchPortrait,
  drawBadge,
  drawChecklistRows,
  drawPhotoCard,
  drawSparkles,
  glyphs,
  heartGlyph,
  strokeGlyph,
} from './parts';

function drawHalo(): Layer {
  return drawGlow([0, 0], [100, 100], palette.violet, 0.3);
}

function drawMeasurements(): Layer[] {
  const landmarks: Point[] = [
    [0, 55],
    [0, 147],
    [32, 73],
    [-32, 73],
    [36.4, 105],
    [-36.4, 105],
    [28, 129.6],
    [-28, 129.6],
  ];
  const markers = landmarks.map(point => createEllipse(point, 2.1)).join(' ');
  const lines = [
    'M-32 73 L32 73',
    'M-36.4 105 L36.4 105',
    'M-28 129.6 L-15 129.6',
    'M15 129.6 L28 129.6',
  ];
  const outline = addMirror(
    'M0 55 C14 55 27 61 32 73 C36 82 38 95 36.4 105 C35 116 31.6 125.6 24.5 134 C17.5 142.5 9 147 0 147',
  );
  return [
    strokePath(lines.map(line => createDottedLine(line, 3.2)).join(' '), palette.blush, 1.1),
    strokePath(outline, palette.white, 1.5),
    { path: markers, fill: palette.blush, stroke: palette.white, strokeWidth: 1.1 },
  ];
}

function drawShapeChip(shape: FaceShape, center: Point, isSelected: boolean = false): Layer {
  const glyph = strokePath(
    mapPath(shapeGlyphs[shape], ([x, y]) => [x, y - 12]),
    isSelected ? palette.ink : palette.skin,
    1.8,
  );
  return drawBadge(
    center,
    isSelected ? 0.84 : 0.56,
    [glyph],
    isSelected ? palette.cream : palette.plumLight,
  );
}

function drawFlush(): Layer[] {
  return [-22, 22].map(x => drawGlow([x, 110], [14, 10], palette.blush, 0.2));
}

function drawBeardedHead(): Layer[] {
  const topLayers = fitBeard(beards['short-boxed-beard'](), 'square');
  return drawHead({ shape: 'square', hairstyle: shortStyles.quiff(), topLayers });
}

function drawHeadWithGlasses(): Layer[] {
  const topLayers = fitFrame(frames['cat-eye-frames'](), 'heart');
  return drawHead({ shape: 'heart', hairstyle: curlyStyles['curly-bob'](), topLayers });
}

export const heroScenes = {
  onboardingShape: () => [
    drawHalo(),
    ...drawArchPortrait(gradients.brand, [
      positionLayers(
        [0, -19],
        1.12,
        drawHead({ shape: 'oval', hairstyle: drawLowBun(), topLayers: drawMeasurements() }),
      ),
    ]),
    drawShapeChip('round', [-78, -54]),
    drawShapeChip('heart', [-85, -20]),
    drawShapeChip('square', [-85, 14]),
    drawShapeChip('triangle', [-85, 48]),
    drawShapeChip('diamond', [78, -54]),
    drawShapeChip('oblong', [85, -20]),
    drawShapeChip('oval', [74, 34], true),
  ],
  onboardingMatches: () => [
    drawHalo(),
    positionLayers([-54, -44], 0.54, drawPhotoCard(gradients.amber, drawBeardedHead()), -11),
    positionLayers([54, -44], 0.54, drawPhotoCard(gradients.orchid, drawHeadWithGlasses()), 11),
    positionLayers(
      [0, 37],
      0.7,
      drawPhotoCard(
        gradients.brand,
        drawHead({ shape: 'oval', hairstyle: bobStyles['wavy-lob']() }),
      ),
    ),
    drawBadge([46, 78], 0.72, [fillPath(heartGlyph, palette.white)], gradients.brand),
    drawSparkles([0, -56, 8], [-70, 40, 7], [-80, 58, 3.6], [72, 32, 5]),
  ],
  onboardingPlan: () => [
    drawHalo(),
    positionLayers(
      [-24, -6],
      0.94,
      drawArchPortrait(gradients.brand, [
        positionLayers(
          [0, 2],
          0.98,
          drawHead({
            shape: 'oval',
            hairstyle: curlyStyles['tapered-afro'](),
            skinLayers: drawFlush(),
          }),
        ),
      ]),
    ),
    positionLayers([70, -22], 0.5, drawDropperBottle(), 8),
    positionLayers(
      [57, 56],
      0.8,
      [
        fillPath(createRectangle([-49, -47], 98, 94, 17), palette.night),
        fillPath(createRectangle([-46, -44], 92, 88, 14), palette.cream),
        positionLayers([-26, -24], 1, drawChecklistRows([40, 30, 36], 2)),
      ],
      4,
    ),
    drawSparkles([52, -72, 8], [88, -62, 4]),
  ],
  paywall: () => [
    drawHalo(),
    positionLayers(
      [0, 0],
      0.96,
      drawArchPortrait(
        gradients.orchid,
        drawHead({
          shape: 'oval',
          hairstyle: longStyles['side-swept-waves'](),
          skinLayers: drawFlush(),
          topLayers: fitFrame(frames['round-frames'](), 'oval'),
        }),
      ),
    ),
    drawBadge(
      [-72, -42],
      0.88,
      [positionLayers([1, 0], 0.24, drawScissors(), 24)],
      palette.plumLight,
    ),
    drawBadge([76, -14], 0.88, strokeGlyph(glyphs.trend), palette.gold),
    drawBadge([-76, 30], 0.72, [fillPath(heartGlyph, palette.white)], gradients.brand),
    drawBadge([70, 52], 0.72, strokeGlyph(glyphs.check)),
    drawSparkles([66, -72, 10], [84, -56, 4], [-58, -82, 5]),
  ],
} satisfies Record<string, () => Layer[]>;
