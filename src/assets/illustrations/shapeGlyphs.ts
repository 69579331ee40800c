import type { FaceShape } from '../../types/scan';
import { closeSymmetrically } from './geometry/path';

/** Outlines on a 24-unit grid, exaggerated so that they stay distinct at icon sizes. */
export const shapeGlyphs: Record<FaceShape, string> = {
  oval: closeSymmetrically('M0 2 C4.8 2 7.6 5.8 7.6 10.8 C7.6 16.6 4.2 22 0 22'),
  round: closeSymmetrically('M0 2.8 C5.1 2.8 9.1 6.9 9.1 12 C9.1 17.1 5.1 21.2 0 21.2'),
  square: closeSymmetrically(
    'M0 3 L3.6 3 Q8.4 3 8.4 7.8 L8.4 16 Q8.4 17.8 7 19 L5.8 20 Q4.6 21 3 21 L0 21',
  ),
  heart: closeSymmetrically('M0 4.6 C3.4 1.2 9 2.4 9 8.4 C9 13.6 4.6 18.8 1.2 21.5 Q0.6 22 0 22'),
  diamond: closeSymmetrically(
    'M0 1.8 Q1.8 1.8 3.2 3.6 L8 10 Q8.9 11.3 8.1 12.7 L2.4 20.8 Q1.3 22.2 0 22.2',
  ),
  oblong: closeSymmetrically('M0 1.2 C3.8 1.2 6 3.4 6 7 L6 16.4 C6 20 3.4 22.8 0 22.8'),
  triangle: closeSymmetrically(
    'M0 2.4 C2.8 2.4 4.2 4 5.1 6.6 L8.5 16 Q9.2 18.3 7.2 19.5 C5 20.8 2.6 21.6 0 21.6',
  ),
};
