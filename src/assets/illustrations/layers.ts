import { mapPath, type Point, type Warp } from './geometry/path';

/** `start` and `end` are fractions of the painted path's bounding box. */
export interface LinearGradientPaint {
  kind: 'linear';
  from: string;
  to: string;
  start: Point;
  end: Point;
  toOpacity?: number;
}

/** Fades from `color` at the center of the painted path's bounding box to transparent. */
export interface RadialGradientPaint {
  kind: 'radial';
  color: string;
}

export type GradientPaint = LinearGradientPaint | RadialGradientPaint;
export type Paint = string | GradientPaint;

export interface PathLayer {
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
}

export interface GroupLayer {
  children: Layer[];
  transform?: string;
  clipPath?: string;
  opacity?: number;
}

/** A drawing is a list of layers, painted first to last. */
export type Layer = PathLayer | GroupLayer;

export function fillPath(path: string, fill: Paint, opacity?: number): PathLayer {
  return { path, fill, opacity };
}

export function strokePath(
  path: string,
  stroke: Paint,
  strokeWidth: number,
  opacity?: number,
): PathLayer {
  return { path, stroke, strokeWidth, opacity };
}

export function clipLayers(clipPath: string, children: Layer[]): GroupLayer {
  return { children, clipPath };
}

/** Scales and rotates `children` about the origin, then moves the origin to `[x, y]`. */
export function positionLayers(
  [x, y]: Point,
  scale: number,
  children: Layer[],
  rotationDegrees: number = 0,
): GroupLayer {
  return {
    children,
    transform: `translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`,
  };
}

export function mapLayers(layers: PathLayer[], mapPoint: Warp): PathLayer[] {
  return layers.map(layer => ({ ...layer, path: mapPath(layer.path, mapPoint) }));
}

/** Fills an ellipse that fades to transparent at its edge. */
export function drawGlow(
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  color: string,
  opacity: number,
  rotationDegrees: number = 0,
): GroupLayer {
  return {
    children: [fillPath('M-50 -50 L50 -50 L50 50 L-50 50 Z', { kind: 'radial', color }, opacity)],
    transform: `translate(${x} ${y}) rotate(${rotationDegrees}) scale(${radiusX / 50} ${radiusY / 50})`,
  };
}
