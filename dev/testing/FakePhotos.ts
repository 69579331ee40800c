import type { Photos } from '../../src/types/services/photos';

export class FakePhotos implements Photos {
  async deleteTemporaryFiles(): Promise<void> {}
}
