import type { ApiFailure } from './api';

export type PhotoSource = 'camera' | 'library';

export interface Size {
  width: number;
  height: number;
}

/** A temporary file whose pixels are upright and which has no metadata. */
export interface Photo extends Size {
  uri: string;
}

/** A square in the pixels of a `Photo`; `x` and `y` are its top left corner. */
export interface CropRect {
  x: number;
  y: number;
  side: number;
}

/** A failure of the request, of preparing its photo, or of storing its result. */
export interface ScanFailure extends Omit<ApiFailure, 'code'> {
  code: Exclude<ApiFailure['code'], 'CANCELLED' | 'MULTI_FACE'> | 'CROP_FAILED' | 'SAVE_FAILED';
}

export type ScanOutcome =
  | { status: 'saved'; scanId: string }
  | { status: 'failed'; failure: ScanFailure }
  | { status: 'multipleFaces' }
  | { status: 'cancelled' };
