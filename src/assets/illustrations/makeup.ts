import {
  addMirror,
  closeSymmetrically,
  flattenPath,
  formatPolyline,
  mapPath,
  type Point,
  type Warp,
} from './geometry/path';
import { createEllipse, createSparkle } from './geometry/shapes';
import { createTaperedStroke } from './geometry/textures';
import { drawBrows, drawEyes, drawLips, drawNose, type HeadOptions } from './head';
import { drawGlow, fillPath, type Layer } from './layers';
import { palette } from './palette';

type Makeup = Pick<HeadOptions, 'skinLayers' | 'features' | 'topLayers'>;

function drawGlowPair(
  [x, y]: Point,
  radii: Point,
  color: string,
  opacity: number,
  rotationDegrees: number = 0,
): Layer[] {
  return [1, -1].map(side =>
    drawGlow([side * x, y], radii, color, opacity, side * rotationDegrees),
  );
}

function warpCurve(path: string, warp: Warp): string {
  return mapPath(formatPolyline(flattenPath(path)), warp);
}

/** A blended band: nested translucent strokes, because filters are not available on every phone. */
function drawBlendedBand(path: string, width: number, color: string): Layer[] {
  return [1, 0.87, 0.74, 0.61, 0.48, 0.35, 0.22].map(widthFraction =>
    fillPath(addMirror(createTaperedStroke(path, width * widthFraction)), color, 0.09),
  );
}

/** `markers` show where the right brow starts, peaks and ends. */
function emphasizeBrows(brow: string, markers: Point[]): Makeup {
  return {
    features: [...drawNose(), ...drawEyes(), ...drawBrows(brow), ...drawLips()],
    skinLayers: drawGlowPair([19, 82], [19, 9], palette.white, 0.75),
    topLayers: [
      fillPath(addMirror(markers.map(point => createEllipse(point, 1.1)).join(' ')), palette.blush),
    ],
  };
}

/** `warp` fits a point drawn for the oval outline to the face being drawn. */
export const makeupLooksById: Record<string, (warp: Warp) => Makeup> = {
  'lifted-blush': warp => ({
    skinLayers: [...drawGlowPair(warp([26.6, 106]), [18, 7.6], palette.blush, 0.72, -38)],
  }),
  'apple-blush': warp => ({
    skinLayers: [...drawGlowPair(warp([20.6, 111]), [14, 11.6], palette.blush, 0.62)],
  }),
  'horizontal-blush': warp => ({
    skinLayers: [
      drawGlow([0, 105.6], [24, 6.6], palette.blush, 0.45),
      ...drawGlowPair(warp([21, 107.6]), [19, 8.6], palette.blush, 0.6),
    ],
  }),
  'cheekbone-contour': warp => ({
    skinLayers: [...drawBlendedBand(warpCurve('M42 99 Q32 114 15 121', warp), 12, palette.bronze)],
  }),
  'jawline-contour': warp => ({
    skinLayers: [
      ...drawBlendedBand(warpCurve('M38 102 C35 122 26 138 6 148', warp), 19, palette.bronze),
    ],
  }),
  'hairline-bronzer': warp => ({
    skinLayers: [
      ...drawBlendedBand(warpCurve('M-14 55 C18 56 35 66 37 100', warp), 19, palette.bronze),
    ],
  }),
  'center-highlight': warp => {
    const [, chinY] = warp([0, 139]);
    const sparkles = [
      createSparkle([0, 71], 5),
      createSparkle([-0.6, 102], 3.6),
      createSparkle([0, chinY], 3.6),
    ];
    return {
      skinLayers: [
        drawGlow([0, 100], [60, 80], palette.skinShadow, 0.35),
        drawGlow([0, 71], [18, 11], palette.champagne, 1),
        drawGlow([-0.6, 101], [5.6, 16], palette.champagne, 1),
        drawGlow([0, chinY], [11, 6.6], palette.champagne, 1),
      ],
      topLayers: [fillPath(sparkles.join(' '), palette.white)],
    };
  },
  'arched-brows': () =>
    emphasizeBrows(
      'M6.8 86.4 C6.6 84 7.4 82.6 9.4 81.8 C14 80 19 77.6 23 77.8 C27 78.6 30 82.4 31.6 86.8 C28.6 84 26 81.8 22.8 81.6 C18 82 12.6 85 6.8 86.4 Z',
      [
        [7, 79],
        [23, 74.4],
        [32, 81],
      ],
    ),
  'straight-brows': () =>
    emphasizeBrows(
      'M6.6 86 C6.4 83.6 7 82 9 81.6 C14 81.2 20 81 25 81.2 C28 82 30.4 83.6 32 85.8 C29 85.4 27 85.2 24.6 85.2 C18 85.2 12.6 85.8 6.6 86 Z',
      [
        [7.6, 78],
        [19, 78],
        [30.4, 78],
      ],
    ),
  'winged-liner': () => ({
    skinLayers: drawGlowPair([21, 92.6], [13, 6], palette.violet, 0.5, -10),
    topLayers: [
      fillPath(
        addMirror(
          'M8.6 95.2 C14 98 21 97.4 26 93.8 C28.6 92.6 31.4 91 33.8 88.8 C31.6 94 26 99.6 19 100 C14.6 100.2 11 98.4 8.6 95.2 Z',
        ),
        palette.ink,
      ),
    ],
  }),
  'statement-lip': () => ({
    topLayers: [
      fillPath(closeSymmetrically('M0 124 L13.2 124 C10 129.6 6 132.2 0 132.2'), palette.lipstick),
      fillPath(
        closeSymmetrically(
          'M0 121.6 C1.2 121.2 2 120 3.6 120.2 C7 120.8 9 123 13.2 124 C7 126 3.5 125 0 125.9',
        ),
        palette.lipstickShade,
      ),
      fillPath(createTaperedStroke('M-6 128 Q-2 129.8 2 129', 1.1), palette.white, 0.6),
    ],
  }),
};
