/** Path data here uses only the absolute commands M, L, Q, C and Z, so every number pair is a point. */

export type Point = readonly [x: number, y: number];

export type Warp = (point: Point) => Point;

export interface PathSample {
  point: Point;
  /** Unit tangent in the direction of travel. */
  tangent: Point;
}

const coordinatePairPattern = /(-?[\d.]+) (-?[\d.]+)/g;
const commandPattern = /([MLQC])([^MLQCZ]+)/g;
const stepsPerCurve = 12;

export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${elements.length}`);
  }
  return element;
}

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function parsePoints(text: string): Point[] {
  return [...text.matchAll(coordinatePairPattern)].map(([, x, y]) => [Number(x), Number(y)]);
}

function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length === 1) {
    return getElement(controlPoints, 0);
  }
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(getElement(controlPoints, index), point, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

export function mapPath(path: string, mapPoint: Warp): string {
  return path.replace(coordinatePairPattern, (_match: string, x: string, y: string) =>
    formatPoint(mapPoint([Number(x), Number(y)])),
  );
}

/** Reflects `path` across x = 0. */
export function mirrorPath(path: string): string {
  return mapPath(path, ([x, y]) => [-x, y]);
}

/** Returns `path` together with its reflection across x = 0. */
export function addMirror(path: string): string {
  return `${path} ${mirrorPath(path)}`;
}

/** Closes one open subpath with its own reflection, producing a single symmetric contour. */
export function closeSymmetrically(halfPath: string): string {
  const commands = [...halfPath.matchAll(commandPattern)];
  const points = parsePoints(mirrorPath(halfPath)).map(formatPoint).reverse();
  const lastPoint = points.shift();
  const reversedSegments = commands
    .slice(1)
    .reverse()
    .map(
      ([, command, text = '']) => command + points.splice(0, parsePoints(text).length).join(' '),
    );
  return `${halfPath} L${lastPoint} ${reversedSegments.join(' ')} Z`;
}

/** Approximates one subpath by a polyline. */
export function flattenPath(path: string): Point[] {
  const points: Point[] = [];
  for (const [, command, text = ''] of path.matchAll(commandPattern)) {
    if (command === 'M') {
      points.push(...parsePoints(text));
      continue;
    }
    const controlPoints = [getElement(points, points.length - 1), ...parsePoints(text)];
    for (let step = 1; step <= stepsPerCurve; step += 1) {
      points.push(evaluateBezier(controlPoints, step / stepsPerCurve));
    }
  }
  return points;
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

/** Returns quadratic segments from the first point to the last, using the others as controls. */
export function formatSpline(points: Point[]): string {
  const segments = points.slice(1, -1).map((control, index) => {
    const next = getElement(points, index + 2);
    const end = index === points.length - 3 ? next : interpolatePoint(control, next, 0.5);
    return `Q${formatPoint(control)} ${formatPoint(end)}`;
  });
  return segments.join(' ');
}

/** Samples one subpath at equal arc lengths of about `spacing`, both ends included. */
export function samplePath(path: string, spacing: number, minIntervals: number = 1): PathSample[] {
  const points = flattenPath(path);
  const edges = points
    .slice(1)
    .map((end, index) => {
      const start = getElement(points, index);
      return { start, end, length: Math.hypot(end[0] - start[0], end[1] - start[1]) };
    })
    .filter(edge => edge.length > 0);
  const totalLength = edges.reduce((sum, edge) => sum + edge.length, 0);
  const intervalCount = Math.max(minIntervals, Math.round(totalLength / spacing));

  let edgeIndex = 0;
  let edgeOffset = 0;
  return Array.from({ length: intervalCount + 1 }, (_value, index) => {
    const distance = (totalLength * index) / intervalCount;
    while (
      edgeIndex < edges.length - 1 &&
      edgeOffset + getElement(edges, edgeIndex).length < distance
    ) {
      edgeOffset += getElement(edges, edgeIndex).length;
      edgeIndex += 1;
    }
    const { start, end, length } = getElement(edges, edgeIndex);
    return {
      point: interpolatePoint(start, end, (distance - edgeOffset) / length),
      tangent: [(end[0] - start[0]) / length, (end[1] - start[1]) / length],
    };
  });
}

/** Moves a sample to the left of its direction of travel (outward on a clockwise contour). */
export function offsetSample(sample: PathSample, sideways: number, forward: number = 0): Point {
  const [x, y] = sample.point;
  const [tangentX, tangentY] = sample.tangent;
  return [
    x + tangentY * sideways + tangentX * forward,
    y - tangentX * sideways + tangentY * forward,
  ];
}

/** Returns `count` paths from `first` to `last`, which must have the same commands. */
export function blendPaths(first: string, last: string, count: number): string[] {
  const lastPoints = parsePoints(last);
  return Array.from({ length: count }, (_value, pathIndex) => {
    let pointIndex = 0;
    return mapPath(first, point =>
      interpolatePoint(point, getElement(lastPoints, pointIndex++), pathIndex / (count - 1)),
    );
  });
}
