import { closeSymmetrically, type Point } from '../geometry/path';
import { createCheckMark, createEllipse, createRectangle, createSparkle } from '../geometry/shapes';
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

export const heartGlyph = 'M0 8 C-14 -1 -8 -12 0 -4.6 C8 -12 14 -1 0 8 Z';

export function drawBackdrop(): Layer {
  return fillPath(createEllipse([0, 0], 86), palette.violet, 0.14);
}

export function drawSparkles(...sparkles: [x: number, y: number, radius: number][]): Layer {
  const paths = sparkles.map(([x, y, radius]) => createSparkle([x, y], radius));
  return fillPath(paths.join(' '), palette.gold);
}

/** A portrait in an arch 136 wide and 184 high, centered on the origin. */
export function drawArchPortrait(background: Paint, head: Layer[]): Layer[] {
  const arch = closeSymmetrically('M0 -92 C37.6 -92 68 -61.6 68 -24 L68 80 Q68 92 56 92 L0 92');
  return [fillPath(arch, background), clipLayers(arch, [frameHead(98, 1, head)])];
}

/** A portrait in a photo print 132 wide and 168 high, centered on the origin. */
export function drawPhotoCard(background: Paint, head: Layer[]): Layer[] {
  const photo = createRectangle([-62, -80], 124, 160, 13);
  return [
    fillPath(createRectangle([-66, -84], 132, 168, 17), palette.cream),
    fillPath(photo, background),
    clipLayers(photo, [frameHead(98, 0.94, head)]),
  ];
}

/** A disc of radius 20, before `scale`, that carries `glyph`. */
export function drawBadge(
  center: Point,
  scale: number,
  glyph: Layer[],
  background: Paint = palette.cream,
): Layer {
  return positionLayers(center, scale, [
    fillPath(createEllipse([0, 0], 23), palette.night),
    fillPath(createEllipse([0, 0], 20), background),
    ...glyph,
  ]);
}

export function strokeGlyph(path: string): Layer[] {
  return [strokePath(path, palette.ink, 3.4)];
}

export const glyphs = {
  check: createCheckMark([0, 0], 8.6),
  trend: 'M-10 6 L-3 -1 L2 3.6 L10 -6 M3.6 -7 L10.4 -6.6 L10.4 0',
  cross: 'M-6.6 -6.6 L6.6 6.6 M6.6 -6.6 L-6.6 6.6',
  plus: 'M-8 0 L8 0 M0 -8 L0 8',
  alert: 'M0 -9 L0 2 M0 8.6 L0 8.8',
  question: 'M-6 -5 C-6 -12.6 6.4 -12.6 6.4 -5 C6.4 -1 0 -1 0 3.6 M0 10 L0 10.2',
  retry: 'M9 3 C6 13 -9.6 11 -9.6 0 C-9.6 -10 3 -13 8.4 -4.6 M9.4 -10.6 L9 -3.8 L2.4 -4.2',
} as const;

/** Checklist rows 24 apart, starting at the origin. The first `checkedCount` are checked. */
export function drawChecklistRows(lineLengths: number[], checkedCount: number): Layer[] {
  return lineLengths.flatMap((lineLength, index) => {
    const y = index * 24;
    const checkbox = createEllipse([0, y], 8);
    const line = strokePath(`M17 ${y} L${17 + lineLength} ${y}`, palette.skinShade, 5);
    if (index >= checkedCount) {
      return [strokePath(createEllipse([0, y], 7), palette.pink, 2), line];
    }
    return [
      fillPath(checkbox, gradients.brand),
      strokePath(createCheckMark([0, y], 3.8), palette.white, 2),
      line,
    ];
  });
}
