import { createEllipse, createRectangle } from './geometry/shapes';
import { fillPath, positionLayers, type Layer, type Paint } from './layers';
import { palette } from './palette';

/** Positions layers drawn in head coordinates so that `centerY` on the midline is the tile's center. */
export function frameHead(centerY: number, scale: number, layers: Layer[]): Layer {
  return positionLayers([0, -centerY * scale], scale, layers);
}

/** Fills the whole 200-unit square with `background` and a faint disc, behind `subject`. */
export function drawTile(background: Paint, subject: Layer[]): Layer[] {
  return [
    fillPath(createRectangle([-100, -100], 200, 200), background),
    fillPath(createEllipse([0, -4], 84), palette.cream, 0.11),
    ...subject,
  ];
}
