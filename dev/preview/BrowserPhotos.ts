import type { Photos } from '../../src/types/services/photos';

export type BrowserPhotosOptions = Record<string, never>;

export class BrowserPhotos implements Photos {
  constructor(_options?: BrowserPhotosOptions) {}

  async deleteTemporaryFiles(): Promise<void> {}
}
