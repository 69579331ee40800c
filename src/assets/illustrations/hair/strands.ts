import { mirrorPath } from '../geometry/path';
import { createTaperedStroke, getNoise } from '../geometry/textures';
import { fillPath, type PathLayer } from '../layers';
import { palette } from '../palette';

/** Hair drawn for the oval outline. `drawHead` fits it to the other six. */
export interface Hairstyle {
  /** Behind the neck and shoulders. */
  back?: PathLayer[];
  /** Over the shoulders, behind the face. */
  middle?: PathLayer[];
  /** Over the face. */
  front: PathLayer[];
  coversEars?: boolean;
}

export function addMirroredPaths(paths: string[]): string[] {
  return [...paths, ...paths.map(mirrorPath)];
}

export function fillHair(path: string): PathLayer {
  return fillPath(path, palette.hair);
}

export function fillHairShadow(path: string): PathLayer {
  return fillPath(path, palette.hairShadow);
}

/** Draws highlights of varying thickness along `paths`. */
export function drawStrands(
  paths: string[],
  width: number = 1.2,
  color: string = palette.hairStrand,
): PathLayer {
  const strokes = paths.map((path, index) =>
    createTaperedStroke(path, width * (0.55 + getNoise(index) * 0.9)),
  );
  return fillPath(strokes.join(' '), color);
}

/** Short hair brushed off the forehead, which leaves the whole outline visible. */
export function drawNeutralHair(): Hairstyle {
  return {
    front: [
      fillHair(
        'M-37.4 93 C-41 85 -43.5 76 -42 64 C-41 52 -33 41 -21 39 C-14 31 4 29 18 34 C35 40 44 54 42.6 72 C42 80 40 87 37.4 93 C36.6 84 35 76 31 70 C24 60 2 64 -17 54.5 C-27 59 -35 72 -37.4 93 Z',
      ),
      drawStrands([
        'M-16 51 C0 55 24 51 36 71',
        'M-17 47.5 C0 44 28 46 39 67',
        'M-18 44 C-6 35 18 36 31 47',
        'M-21 50 C-30 53 -37 64 -38.6 78',
        'M-22 44.5 C-30 46 -36 53 -38.6 62',
      ]),
    ],
  };
}
