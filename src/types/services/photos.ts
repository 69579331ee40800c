import type { CropRect, Photo } from '../photo';

/** Each returned URI is a temporary file. No method modifies or deletes its input. */
export interface Photos {
  /** Resolves to null when the user cancels, and rejects when the picker fails. */
  pickFromLibrary(): Promise<string | null>;
  /** Applies the EXIF orientation and drops all metadata. Rejects when `uri` cannot be decoded. */
  normalizePhoto(uri: string): Promise<Photo>;
  /** Encodes the pixels inside `cropRect`, whose values are integers, as the JPEG to upload. */
  createUpload(photo: Photo, cropRect: CropRect): Promise<string>;
  /** Deletes every temporary photo, including the camera's and those of earlier launches. */
  deleteTemporaryFiles(): Promise<void>;
}

/** The 256 px thumbnails. Each path is relative to app storage. */
export interface Thumbnails {
  getUri(thumbnailPath: string): string;
  listPaths(): Promise<string[]>;
  /** Stores a reduced copy of the square JPEG at `photoUri`. */
  save(photoUri: string, thumbnailPath: string): Promise<void>;
  /** Succeeds when the file is already missing. */
  remove(thumbnailPath: string): Promise<void>;
}
