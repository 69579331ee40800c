import type { Layer } from './layers';
import { drawPlainHead } from './matches';

export type PhotoExampleName =
  | 'facingCamera'
  | 'evenLight'
  | 'hairBack'
  | 'turnedAway'
  | 'faceCovered'
  | 'twoPeople'
  | 'tooFar'
  | 'cutOff'
  | 'tooDark'
  | 'blurred';

export function drawPhotoExample(_name: PhotoExampleName): Layer[] {
  return drawPlainHead('oval');
}
