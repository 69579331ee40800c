import { createEllipse } from '../geometry/shapes';
import { clipLayers, type Layer } from '../layers';
import { drawPlainHead } from '../matches';

export type SceneName =
  | 'onboardingShape'
  | 'onboardingMatches'
  | 'onboardingPlan'
  | 'noScans'
  | 'emptyHistory'
  | 'emptyPlan'
  | 'noHabits'
  | 'allDone'
  | 'emptyCoach'
  | 'emptyMatches'
  | 'paywall'
  | 'offline'
  | 'timeout'
  | 'noFace'
  | 'retakePhoto'
  | 'dailyLimit'
  | 'serverError'
  | 'cameraDenied'
  | 'crash';

export function drawScene(_name: SceneName): Layer[] {
  return [clipLayers(createEllipse([0, 0], 96), drawPlainHead('oval'))];
}
