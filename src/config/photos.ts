/** Keeps a 12-megapixel photo whole, and a larger one within the bitmap size that Android draws. */
export const MAX_PHOTO_SIDE_PX = 4096;
/** The normalized photo is encoded again for the upload, so it stays close to lossless. */
export const INTERMEDIATE_JPEG_QUALITY = 0.95;

export const UPLOAD_SIDE_PX = 1024;
export const UPLOAD_JPEG_QUALITY = 0.7;

export const THUMBNAIL_DIRECTORY = 'thumbnails';
export const THUMBNAIL_SIDE_PX = 256;
export const THUMBNAIL_JPEG_QUALITY = 0.9;

export const MAX_CROP_ZOOM = 8;
/** A smaller crop holds too few pixels to measure. */
export const MIN_CROP_SIDE_PX = 160;

/** The width of the oval guides, as a fraction of their height. */
export const FACE_GUIDE_ASPECT_RATIO = 0.76;
