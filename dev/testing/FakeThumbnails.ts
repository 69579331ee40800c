import type { Thumbnails } from '../../src/types/services/photos';

export class FakeThumbnails implements Thumbnails {
  readonly paths = new Set<string>();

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
