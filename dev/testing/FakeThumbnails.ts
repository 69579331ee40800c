import type { Thumbnails } from '../../src/types/services/photos';

export class FakeThumbnails implements Thumbnails {
  readonly paths = new Set<string>();

  readonly save = jest.fn(async (_photoUri: string, thumbnailPath: string) => {
    this.paths.add(thumbnailPath);
  });

  getUri(thumbnailPath: string): string {
    return `file:///documents/${thumbnailPath}`;
  }

  async listPaths(): Promise<string[]> {
    return [...this.paths];
  }

  async remove(thumbnailPath: string): Promise<void> {
    this.paths.delete(thumbnailPath);
  }
}
