import { THUMBNAIL_DIRECTORY } from '../config/photos';

export function getThumbnailPath(scanId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${scanId}.jpg`;
}
