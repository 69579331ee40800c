import {
  THUMBNAIL_DIRECTORY,
  THUMBNAIL_JPEG_QUALITY,
  THUMBNAIL_SIDE_PX,
} from '../../src/config/photos';
import type { Thumbnails } from '../../src/types/services/photos';
import { encodeJpeg, loadBitmap } from './canvas';

/** Keeps each thumbnail in `localStorage`, as a data URL under its path. */
export class BrowserThumbnails implements Thumbnails {
  getUri(thumbnailPath: string): string {
    return localStorage.getItem(thumbnailPath) ?? 'data:,missing';
  }

  async listPaths(): Promise<string[]> {
    return Object.keys(localStorage).filter(key => key.startsWith(`${THUMBNAIL_DIRECTORY}/`));
  }

  async save(photoUri: string, thumbnailPath: string): Promise<void> {
    const bitmap = await loadBitmap(photoUri);
    const region = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
    const thumbnail = encodeJpeg(bitmap, region, THUMBNAIL_SIDE_PX, THUMBNAIL_JPEG_QUALITY);
    localStorage.setItem(thumbnailPath, thumbnail.uri);
  }

  async remove(thumbnailPath: string): Promise<void> {
    localStorage.removeItem(thumbnailPath);
  }
}
