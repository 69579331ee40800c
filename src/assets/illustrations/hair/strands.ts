import { closeSymmetrically, mirrorPath } from '../geometry/path';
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
  /** The range of y that a picture of this style shows. The default suits short hair. */
  visibleRange?: readonly [top: number, bottom: number];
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

/** Clipped hair on the scalp, fading to `sideburnOpacity` at the ears. */
export function drawClippedSides(sideburnOpacity: number): PathLayer {
  const cap = closeSymmetrically(
    'M0 36.6 C21 36.6 35 48 38 69 C38.8 77 38.4 87 37.7 97 L35.2 99 C35 91 34.4 83 31 76 C30.4 71 30.4 66 28.6 61.6 C20 59 10 58.6 0 58.6',
  );
  return fillPath(cap, {
    kind: 'linear',
    from: palette.hair,
    to: palette.hair,
    toOpacity: sideburnOpacity,
    start: [0, 0.38],
    end: [0, 0.95],
  });
}

/** Covers the skull above `hairline`, which runs from the left edge of the face to the right. */
export function fillAboveHairline(hairline: string): PathLayer {
  return fillHair(`${hairline} L39.4 92 C42 54 27 36 0 36 C-27 36 -42 54 -39.4 92 Z`);
}

/** Fills the gap between hanging hair and the neck, down to `bottomY`. */
export function fillNape(bottomY: number): PathLayer {
  return fillHairShadow(
    closeSymmetrically(
      `M0 100 L37 100 C39 ${bottomY - 14} 34 ${bottomY} 22 ${bottomY} L0 ${bottomY}`,
    ),
  );
}

/** Marks the scalp showing along a part. */
export function drawPart(path: string): PathLayer {
  return fillPath(createTaperedStroke(path, 1), palette.skinShadow);
}
