import type { FaceShape } from '../../types/scan';
import { drawNeutralHair } from './hair/strands';
import { drawHead } from './head';
import type { Layer } from './layers';
import { gradients } from './palette';
import { drawTile, frameHead } from './tiles';

export function drawPlainHead(shape: FaceShape): Layer[] {
  return drawTile(gradients.brand, [
    frameHead(102, 1.2, drawHead({ shape, hairstyle: drawNeutralHair() })),
  ]);
}

export function drawMatch(_illustrationId: string, shape: FaceShape): Layer[] {
  return drawPlainHead(shape);
}
