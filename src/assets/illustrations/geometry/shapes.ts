import { formatPoint, mapPath, type Point } from './path';
import { repeatAlongPath } from './textures';

/** Control point distance at which a cubic curve approximates a unit quarter circle. */
const circleKappa = 0.5523;

export function createEllipse([x, y]: Point, radiusX: number, radiusY: number = radiusX): string {
  const k = circleKappa;
  const unitCircle = `M0 -1 C${k} -1 1 ${-k} 1 0 C1 ${k} ${k} 1 0 1 C${-k} 1 -1 ${k} -1 0 C-1 ${-k} ${-k} -1 0 -1 Z`;
  return mapPath(unitCircle, ([unitX, unitY]) => [x + unitX * radiusX, y + unitY * radiusY]);
}

export function createRectangle(
  [left, top]: Point,
  width: number,
  height: number,
  radius: number = 0,
): string {
  const right = left + width;
  const bottom = top + height;
  const inset = radius * (1 - circleKappa);
  const formatCorner = (start: Point, ...points: Point[]): string =>
    `${formatPoint(start)} C${points.map(formatPoint).join(' ')}`;
  // prettier-ignore
  const corners = [
    formatCorner([right - radius, top], [right - inset, top], [right, top + inset], [right, top + radius]),
    formatCorner([right, bottom - radius], [right, bottom - inset], [right - inset, bottom], [right - radius, bottom]),
    formatCorner([left + radius, bottom], [left + inset, bottom], [left, bottom - inset], [left, bottom - radius]),
    formatCorner([left, top + radius], [left, top + inset], [left + inset, top], [left + radius, top]),
  ];
  return `M${corners.join(' L')} Z`;
}

/** Returns a four-pointed star. */
export function createSparkle([x, y]: Point, radius: number): string {
  const unitSparkle = 'M0 -1 Q0.12 -0.12 1 0 Q0.12 0.12 0 1 Q-0.12 0.12 -1 0 Q-0.12 -0.12 0 -1 Z';
  return mapPath(unitSparkle, ([unitX, unitY]) => [x + unitX * radius, y + unitY * radius]);
}

/** Returns dots about `spacing` apart along one subpath. Stroke the result with round caps. */
export function createDottedLine(path: string, spacing: number): string {
  return repeatAlongPath(path, spacing, 'M0 0 L0 0.1');
}

export function createCheckMark([x, y]: Point, radius: number): string {
  return mapPath('M-1 0.05 L-0.3 0.72 L1 -0.68', ([unitX, unitY]) => [
    x + unitX * radius,
    y + unitY * radius,
  ]);
}

/** Returns the four corner brackets of a viewfinder. */
export function createViewfinder([x, y]: Point, halfWidth: number, halfHeight: number): string {
  const signs: Point[] = [
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ];
  return signs
    .map(([signX, signY]) =>
      mapPath('M-18 0 L-9 0 Q0 0 0 -9 L0 -18', ([cornerX, cornerY]) => [
        x + signX * (halfWidth + cornerX),
        y + signY * (halfHeight + cornerY),
      ]),
    )
    .join(' ');
}
