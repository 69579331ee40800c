import RNFS from 'react-native-fs';

import {
  THUMBNAIL_DIRECTORY,
  THUMBNAIL_JPEG_QUALITY,
  THUMBNAIL_SIDE_PX,
} from '../../config/photos';
import type { Thumbnails } from '../../types/services/photos';
import { deleteFile, listFiles } from './files';
import { resizeJpeg } from './resizeJpeg';

function toAbsolutePath(relativePath: string): string {
  return `${RNFS.DocumentDirectoryPath}/${relativePath}`;
}

export function createThumbnails(): Thumbnails {
  return {
    getUri: thumbnailPath => `file://${toAbsolutePath(thumbnailPath)}`,
    async listPaths(): Promise<string[]> {
      const files = await listFiles(toAbsolutePath(THUMBNAIL_DIRECTORY));
      return files.map(file => `${THUMBNAIL_DIRECTORY}/${file.name}`);
    },
    async save(photoUri: string, thumbnailPath: string): Promise<void> {
      // Android's manifest turns backups off for the whole app.
      await RNFS.mkdir(toAbsolutePath(THUMBNAIL_DIRECTORY), { NSURLIsExcludedFromBackupKey: true });
      const resized = await resizeJpeg(photoUri, THUMBNAIL_SIDE_PX, THUMBNAIL_JPEG_QUALITY);
      await RNFS.moveFile(resized.path, toAbsolutePath(thumbnailPath));
    },
    remove: thumbnailPath => deleteFile(toAbsolutePath(thumbnailPath)),
  };
}
