import { memo, type ReactElement } from 'react';

import { drawLogo } from '../../assets/illustrations/logo';
import { gradients } from '../../assets/illustrations/palette';
import { Artwork } from './Artwork';

interface LogoMarkProps {
  size: number;
}

/** The app's mark in the brand gradient, on a transparent square. */
export const LogoMark = memo(function LogoMarkView({ size }: LogoMarkProps): ReactElement {
  return <Artwork layers={drawLogo(gradients.brand)} size={size} viewBox="-86 -86 172 172" />;
});
