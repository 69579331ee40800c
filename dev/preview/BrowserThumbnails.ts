import type { Thumbnails } from '../../src/types/services/photos';

/** Keeps each thumbnail in `localStorage`, as a data URL under its path. */
export class BrowserThumbnails implements Thumbnails {
  getUri(thumbnailPath: string): string {
    return localStorage.getItem(thumbnailPath) ?? 'data:,missing';
  }

  async listPaths(): Promise<string[]> {
    return Object.keys(localStorage).filter(key => key.startsWith('thumbnails/'));
  }

  async remove(thumbnailPath: string): Promise<void> {
    localStorage.removeItem(thumbnailPath);
  }
}
