import type { Camera } from '../../src/types/services/camera';

export type BrowserCameraOptions = Record<string, never>;

export class BrowserCamera implements Camera {
  constructor(_options?: BrowserCameraOptions) {}

  async requestPermission(): Promise<boolean> {
    return true;
  }
}
