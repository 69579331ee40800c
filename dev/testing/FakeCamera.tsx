import type { Camera } from '../../src/types/services/camera';
import type { FakePhotos } from './FakePhotos';

export class FakeCamera implements Camera {
  constructor(_photos: FakePhotos) {}

  async requestPermission(): Promise<boolean> {
    return true;
  }
}
