import type { FaceShape } from '../../types/scan';
import { beardsById, fitBeard } from './beards';
import { createFaceWarp } from './faceWarp';
import { fitFrame, framesById } from './frames';
import { guideEmblemsById } from './guideEmblems';
import { hairstylesById } from './hair';
import { drawLowBun, drawNeutralHair } from './hair/neutralHair';
import { drawHead } from './head';
import type { Layer } from './layers';
import { makeupLooksById } from './makeup';
import { gradients } from './palette';
import { drawTile, frameHead } from './tiles';

export const illustrationIds: string[] = [
  hairstylesById,
  beardsById,
  framesById,
  makeupLooksById,
  guideEmblemsById,
].flatMap(Object.keys);

export function drawPlainHead(shape: FaceShape): Layer[] {
  return drawTile(gradients.brand, [
    frameHead(102, 1.2, drawHead({ shape, hairstyle: drawNeutralHair() })),
  ]);
}

/** Draws the catalog item `illustrationId` on `shape`, or the plain head if the id is unknown. */
export function drawMatch(illustrationId: string, shape: FaceShape): Layer[] {
  const drawHairstyle = hairstylesById[illustrationId];
  if (drawHairstyle) {
    const hairstyle = drawHairstyle();
    const [top, bottom] = hairstyle.visibleRange ?? [8, 176];
    const head = drawHead({ shape, hairstyle });
    return drawTile(gradients.brand, [frameHead((top + bottom) / 2, 200 / (bottom - top), head)]);
  }

  const drawBeard = beardsById[illustrationId];
  if (drawBeard) {
    const topLayers = fitBeard(drawBeard(), shape);
    const head = drawHead({ shape, hairstyle: drawNeutralHair(), topLayers });
    return drawTile(gradients.amber, [frameHead(102, 1.22, head)]);
  }

  const drawFrame = framesById[illustrationId];
  if (drawFrame) {
    const topLayers = fitFrame(drawFrame(), shape);
    const head = drawHead({ shape, hairstyle: drawNeutralHair(), topLayers });
    return drawTile(gradients.coral, [frameHead(91, 1.34, head)]);
  }

  const drawMakeup = makeupLooksById[illustrationId];
  if (drawMakeup) {
    const makeup = drawMakeup(createFaceWarp(shape));
    const head = drawHead({ shape, hairstyle: drawLowBun(), ...makeup });
    return drawTile(gradients.orchid, [frameHead(92, 1.38, head)]);
  }

  const drawEmblem = guideEmblemsById[illustrationId];
  return drawEmblem ? drawTile(gradients.dusk, drawEmblem()) : drawPlainHead(shape);
}
