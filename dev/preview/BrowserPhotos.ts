import {
  INTERMEDIATE_JPEG_QUALITY,
  MAX_PHOTO_SIDE_PX,
  UPLOAD_JPEG_QUALITY,
  UPLOAD_SIDE_PX,
} from '../../src/config/photos';
import type { CropRect, Photo } from '../../src/types/photo';
import type { Photos } from '../../src/types/services/photos';
import { encodeJpeg, loadBitmap } from './canvas';

export interface BrowserPhotosOptions {
  /** Makes the picker or the crop reject. */
  fault?: 'picker' | 'crop';
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** A file chooser for the library, and a canvas for the crop. Every photo stays in memory. */
export class BrowserPhotos implements Photos {
  private readonly objectUrls: string[] = [];

  constructor(private readonly options: BrowserPhotosOptions = {}) {}

  async pickFromLibrary(): Promise<string | null> {
    this.throwIfFault('picker');
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const objectUrl = URL.createObjectURL(file);
    this.objectUrls.push(objectUrl);
    return objectUrl;
  }

  async normalizePhoto(uri: string): Promise<Photo> {
    const bitmap = await loadBitmap(uri);
    const region = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
    return encodeJpeg(bitmap, region, MAX_PHOTO_SIDE_PX, INTERMEDIATE_JPEG_QUALITY);
  }

  async createUpload(photo: Photo, { x, y, side }: CropRect): Promise<string> {
    this.throwIfFault('crop');
    const region = { x, y, width: side, height: side };
    return encodeJpeg(await loadBitmap(photo.uri), region, UPLOAD_SIDE_PX, UPLOAD_JPEG_QUALITY).uri;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.objectUrls.splice(0).forEach(objectUrl => URL.revokeObjectURL(objectUrl));
  }

  private throwIfFault(fault: BrowserPhotosOptions['fault']): void {
    if (this.options.fault === fault) {
      throw new Error(`Fault requested by previewOptions.photos: fault=${fault}`);
    }
  }
}
