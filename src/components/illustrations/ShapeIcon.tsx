import { memo, type ReactElement } from 'react';

import { strokePath } from '../../assets/illustrations/layers';
import { palette } from '../../assets/illustrations/palette';
import { shapeGlyphs } from '../../assets/illustrations/shapeGlyphs';
import type { FaceShape } from '../../types/scan';
import { Artwork } from './Artwork';

interface ShapeIconProps {
  shape: FaceShape;
  color?: string;
  size: number;
}

/** An outline glyph of `shape`, legible from 20 pt. */
export const ShapeIcon = memo(function ShapeIconView({
  shape,
  color = palette.white,
  size,
}: ShapeIconProps): ReactElement {
  return (
    <Artwork
      layers={[strokePath(shapeGlyphs[shape], color, 1.6)]}
      size={size}
      viewBox="-12 0 24 24"
    />
  );
});
