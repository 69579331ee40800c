import type { ReactElement } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';

import { colors, type ColorName } from '../../config/theme';
import type { Point } from '../../types/scan';

interface LandmarkLineProps {
  /** From 0 to 1. */
  points: Point[];
  /** The side of the photo, in the units of the enclosing `Svg`. */
  photoSide: number;
  color: ColorName;
  strokeWidth: number;
  isDashed?: boolean;
}

/** A measured line with a dot on each of its points. */
export function LandmarkLine({
  points,
  photoSide,
  color,
  strokeWidth,
  isDashed = false,
}: LandmarkLineProps): ReactElement {
  const scaledPoints = points.map(({ x, y }) => ({ x: x * photoSide, y: y * photoSide }));
  return (
    <G>
      <Polyline
        points={scaledPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeDasharray={isDashed ? '2 4' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {scaledPoints.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2.75} fill={colors[color]} />
      ))}
    </G>
  );
}
