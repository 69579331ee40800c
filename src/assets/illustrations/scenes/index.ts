import type { Layer } from '../layers';
import { emptyScenes } from './emptyScenes';
import { errorScenes } from './errorScenes';
import { heroScenes } from './heroScenes';

const scenes = { ...heroScenes, ...emptyScenes, ...errorScenes };

export type SceneName = keyof typeof scenes;

export const sceneNames = Object.keys(scenes) as SceneName[];

export function drawScene(name: SceneName): Layer[] {
  return scenes[name]();
}
