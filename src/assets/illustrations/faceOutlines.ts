import type { FaceShape } from '../../types/scan';
import { closeSymmetrically, mapPath, type Point, type Warp } from './geometry/path';

/** All head drawings share these coordinates: x = 0 is the midline and this is the eye line. */
export const eyeLineY = 95;

interface FaceProportions {
  /** Widths relative to the oval's. */
  foreheadScale: number;
  cheekScale: number;
  crownY: number;
  chinY: number;
  /** Curves from the right cheek at the eye line to the chin. */
  jaw: string;
}

const proportions: Record<FaceShape, FaceProportions> = {
  oval: {
    foreheadScale: 1,
    cheekScale: 1,
    crownY: 39,
    chinY: 147,
    jaw: 'C36.8 110 33 124 24.5 134 C17.5 142.5 9 147 0 147',
  },
  round: {
    foreheadScale: 1.06,
    cheekScale: 1.13,
    crownY: 43,
    chinY: 143.5,
    jaw: 'C42.4 111 37 124 27.5 133 C20 140 10.5 143.5 0 143.5',
  },
  square: {
    foreheadScale: 1.1,
    cheekScale: 1.05,
    crownY: 41,
    chinY: 145,
    jaw: 'C39.2 104 39 112 38 120 C37.3 126 35.6 129 31.6 132.6 C26 137.6 20 142.6 13.6 144.2 C10 145 5 145 0 145',
  },
  heart: {
    foreheadScale: 1.15,
    cheekScale: 1.05,
    crownY: 40,
    chinY: 148.5,
    jaw: 'C37.4 110 29.5 125 19 137 C12.5 144.4 7 148.5 0 148.5',
  },
  diamond: {
    foreheadScale: 0.89,
    cheekScale: 1.06,
    crownY: 38,
    chinY: 149,
    jaw: 'C40.8 101 39.6 106 37 111.5 C33 120 27 129.5 20 137.5 C13.5 145 7.5 149 0 149',
  },
  oblong: {
    foreheadScale: 0.95,
    cheekScale: 0.94,
    crownY: 32.6,
    chinY: 152,
    jaw: 'C35.2 104 35 112 34 120 C32.6 130.4 28.5 137.6 22 143.4 C15.5 149.2 9 152 0 152',
  },
  triangle: {
    foreheadScale: 0.89,
    cheekScale: 0.97,
    crownY: 39,
    chinY: 146.5,
    jaw: 'C37 103 37.8 112 38 120 C38.1 125 36.6 128 33 131 C26 137 18 143.4 11 145.5 C7.5 146.5 4 146.5 0 146.5',
  },
};

const ovalSkull = 'M0 39 C20 39 33.5 50 36.6 70 C37.8 78 37.9 87 37.5 95';
const foreheadY = 60;
const shoulderY = 172;

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Stretches the oval's skull to the skull of `shape`. Below the eye line, hair hangs straight. */
export function createSkullWarp(shape: FaceShape): Warp {
  const { foreheadScale, cheekScale, crownY, chinY } = proportions[shape];
  const { oval } = proportions;
  return ([x, y]: Point): Point => {
    const cheekWeight = clampToUnit((y - foreheadY) / (eyeLineY - foreheadY));
    const crownWeight = clampToUnit((eyeLineY - y) / (eyeLineY - oval.crownY));
    // The shoulders are at the same height for every shape, so hair resting on them stays there.
    const chinWeight =
      clampToUnit((y - eyeLineY) / (oval.chinY - eyeLineY)) *
      clampToUnit((shoulderY - y) / (shoulderY - oval.chinY));
    const scale = foreheadScale + (cheekScale - foreheadScale) * cheekWeight;
    // Hair beyond the skull keeps its thickness.
    const skullX = Math.max(-42, Math.min(42, x));
    return [
      x + skullX * (scale - 1),
      y + (crownY - oval.crownY) * crownWeight + (chinY - oval.chinY) * chinWeight,
    ];
  };
}

/** Returns the right half of the outline, from crown to chin. */
export function getHalfOutline(shape: FaceShape): string {
  return `${mapPath(ovalSkull, createSkullWarp(shape))} ${proportions[shape].jaw}`;
}

export function getFaceOutline(shape: FaceShape): string {
  return closeSymmetrically(getHalfOutline(shape));
}
