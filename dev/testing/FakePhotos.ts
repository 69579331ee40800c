import type { CropRect, Photo, Size } from '../../src/types/photo';
import type { Photos } from '../../src/types/services/photos';

/** Tracks the temporary files that a phone would hold. A test queues faults on each method. */
export class FakePhotos implements Photos {
  readonly temporaryUris = new Set<string>();
  photoSize: Size = { width: 3000, height: 4000 };
  private fileCount = 0;

  readonly pickFromLibrary = jest.fn(async (): Promise<string | null> => this.createFile('picked'));

  readonly normalizePhoto = jest.fn(async (_uri: string): Promise<Photo> => ({
    uri: this.createFile('normalized'),
    ...this.photoSize,
  }));

  readonly createUpload = jest.fn(async (_photo: Photo, _cropRect: CropRect) =>
    this.createFile('upload'),
  );

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryUris.clear();
  }

  createFile(name: string): string {
    this.fileCount += 1;
    const uri = `file:///cache/${name}-${this.fileCount}.jpg`;
    this.temporaryUris.add(uri);
    return uri;
  }
}
