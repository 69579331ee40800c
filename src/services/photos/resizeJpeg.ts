import ImageResizer, { type Response } from '@bam.tech/react-native-image-resizer';

const ROTATION_DEGREES = 0;
const SHOULD_KEEP_METADATA = false;

/**
 * Writes a temporary JPEG of at most `maxSidePx`, with `quality` from 0 to 1. The input must be
 * upright, because the resizer mishandles the mirrored EXIF orientations.
 */
export function resizeJpeg(uri: string, maxSidePx: number, quality: number): Promise<Response> {
  return ImageResizer.createResizedImage(
    uri,
    maxSidePx,
    maxSidePx,
    'JPEG',
    Math.round(quality * 100),
    ROTATION_DEGREES,
    null,
    SHOULD_KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
}
