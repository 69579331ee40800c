import type { Photo, Size } from '../../src/types/photo';

/** Decodes the image at `uri`, with its EXIF orientation applied. */
export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

/** Encodes the `source` region of `image` as a JPEG data URL of at most `maxSidePx`. */
export function encodeJpeg(
  image: CanvasImageSource,
  source: Size & { x: number; y: number },
  maxSidePx: number,
  quality: number,
): Photo {
  const scale = Math.min(1, maxSidePx / Math.max(source.width, source.height));
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a canvas: width=${width}, height=${height}`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, source.x, source.y, source.width, source.height, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg', quality), width, height };
}
