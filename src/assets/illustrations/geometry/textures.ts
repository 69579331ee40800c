import {
  formatPoint,
  formatSpline,
  getElement,
  mapPath,
  offsetSample,
  samplePath,
  type Point,
} from './path';

/** Returns a deterministic pseudorandom value in [0, 1), so that a drawing never changes. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898 + 4.1) * 43758.5453;
  return value - Math.floor(value);
}

/** Outlines a brush stroke along `path` that is `width` thick in the middle and pointed at both ends. */
export function createTaperedStroke(path: string, width: number): string {
  const samples = samplePath(path, 4, 6);
  const offsetSide = (sign: number): Point[] =>
    samples.map((sample, index) =>
      offsetSample(sample, (sign * width * Math.sin((Math.PI * index) / (samples.length - 1))) / 2),
    );
  const outbound = offsetSide(1);
  const inbound = offsetSide(-1).reverse();
  return `M${formatPoint(getElement(outbound, 0))} ${formatSpline(outbound)} ${formatSpline(inbound)} Z`;
}

/** Replaces one clockwise subpath with outward arcs of about `arcLength` each. */
export function createScallops(path: string, arcLength: number, depth: number = 0.4): string {
  const samples = samplePath(path, arcLength);
  const points = samples.map((sample, index) =>
    offsetSample(
      sample,
      (getNoise(index) - 0.5) * arcLength * 0.34,
      (getNoise(index + 50) - 0.5) * arcLength * 0.55,
    ),
  );
  const arcs = points.slice(1).map((end, index) => {
    const start = getElement(points, index);
    const bulgeX = (end[1] - start[1]) * depth;
    const bulgeY = (start[0] - end[0]) * depth;
    const chordX = (end[0] - start[0]) * 0.12;
    const chordY = (end[1] - start[1]) * 0.12;
    const controls: Point[] = [
      [start[0] + bulgeX + chordX, start[1] + bulgeY + chordY],
      [end[0] + bulgeX - chordX, end[1] + bulgeY - chordY],
      end,
    ];
    return `C${controls.map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(getElement(points, 0))} ${arcs.join(' ')} Z`;
}

/** Returns a wave that follows `path`. */
export function createWave(path: string, wavelength: number, amplitude: number): string {
  const points = samplePath(path, wavelength / 2, 3).map((sample, index, samples) => {
    const isEnd = index === 0 || index === samples.length - 1;
    return isEnd ? sample.point : offsetSample(sample, (index % 2 === 0 ? 2 : -2) * amplitude);
  });
  return `M${formatPoint(getElement(points, 0))} ${formatSpline(points)}`;
}

/** Repeats `motif` along `path`, with the motif's y axis in the direction of travel. */
export function repeatAlongPath(path: string, spacing: number, motif: string): string {
  return samplePath(path, spacing)
    .map(sample => mapPath(motif, ([x, y]) => offsetSample(sample, x, y)))
    .join(' ');
}

/** Repeats `motif` along each of `paths` with irregular position, rotation and scale. */
export function scatterAlongPaths(paths: string[], spacing: number, motif: string): string {
  return paths
    .flatMap(path => samplePath(path, spacing))
    .map((sample, index) => {
      const [centerX, centerY] = offsetSample(
        sample,
        (getNoise(index) - 0.5) * spacing * 0.35,
        (getNoise(index + 100) - 0.5) * spacing * 0.45,
      );
      const angle = getNoise(index + 200) * 2 * Math.PI;
      const scale = 0.75 + getNoise(index + 300) * 0.45;
      const cosine = Math.cos(angle) * scale;
      const sine = Math.sin(angle) * scale;
      return mapPath(motif, ([x, y]) => [
        centerX + x * cosine - y * sine,
        centerY + x * sine + y * cosine,
      ]);
    })
    .join(' ');
}
