import type { ApiSchemas } from '../types/api';
import type { ScanFailure } from '../types/photo';

export interface FailureDescription {
  /** A scene, or a photo with the fault to show beside a good one. */
  picture:
    | { scene: 'offline' | 'timeout' | 'noFace' | 'retakePhoto' | 'dailyLimit' | 'serverError' }
    | { example: 'turnedAway' | 'tooFar' | 'cutOff' | 'tooDark' | 'blurred' };
  title: string;
  message: string;
}

const SERVER_FAILURE: FailureDescription = {
  picture: { scene: 'serverError' },
  title: 'Something went wrong',
  message: 'The problem is on our side, not in your photo. Please try again.',
};

export const FAILURE_DESCRIPTIONS: Record<ScanFailure['code'], FailureDescription> = {
  OFFLINE: {
    picture: { scene: 'offline' },
    title: 'You’re offline — connect to analyze',
    message: 'Turn on Wi-Fi or mobile data, then try again.',
  },
  UNREACHABLE: {
    picture: { scene: 'offline' },
    title: 'Can’t reach Ovalo',
    message: 'You may be offline, or our server may be down. Check your connection and try again.',
  },
  TIMEOUT: {
    picture: { scene: 'timeout' },
    title: 'That took too long',
    message: 'Your connection may be slow. Move to a stronger signal and try again.',
  },
  NO_FACE: {
    picture: { scene: 'noFace' },
    title: 'No face found',
    message: 'Use a photo with your whole face in view, looking straight at the camera.',
  },
  LOW_IMAGE_QUALITY: {
    picture: { scene: 'retakePhoto' },
    title: 'This photo is hard to measure',
    message: 'Try a sharp, evenly lit photo, looking straight at the camera.',
  },
  INVALID_IMAGE: {
    picture: { scene: 'retakePhoto' },
    title: 'Couldn’t read this photo',
    message: 'It arrived damaged. Try again, or use a different photo.',
  },
  TOO_LARGE: {
    picture: { scene: 'retakePhoto' },
    title: 'This photo is too large',
    message: 'Try again with a tighter crop, or use a different photo.',
  },
  RATE_LIMIT: {
    picture: { scene: 'timeout' },
    title: 'Too many requests',
    message: 'A lot of requests are coming from your network. Wait a minute, then try again.',
  },
  SERVICE_UNAVAILABLE: {
    picture: { scene: 'serverError' },
    title: 'We’re busy right now',
    message: 'Our server can’t take another scan just yet. Try again in a few seconds.',
  },
  INTERNAL: SERVER_FAILURE,
  INVALID_REQUEST: SERVER_FAILURE,
  INVALID_RESPONSE: SERVER_FAILURE,
  CROP_FAILED: {
    picture: { scene: 'retakePhoto' },
    title: 'Couldn’t prepare your photo',
    message: 'Your phone may be out of space. Free some up and try again.',
  },
  SAVE_FAILED: {
    picture: { scene: 'serverError' },
    title: 'Couldn’t save your result',
    message: 'Your phone may be out of space. Free some up and try again.',
  },
};

export const IMAGE_QUALITY_DESCRIPTIONS: Record<
  ApiSchemas['ImageQualityReason'],
  FailureDescription
> = {
  turned: {
    picture: { example: 'turnedAway' },
    title: 'Face the camera',
    message:
      'Your head is turned too far to measure. Hold the phone at eye level and look straight at it.',
  },
  too_small: {
    picture: { example: 'tooFar' },
    title: 'Move closer',
    message: 'Your face is too small in this photo. Use one taken at about arm’s length.',
  },
  cut_off: {
    picture: { example: 'cutOff' },
    title: 'Zoom out a little',
    message: 'Part of your face is cut off. Leave some room around your forehead, cheeks and chin.',
  },
  too_dark: {
    picture: { example: 'tooDark' },
    title: 'Find more light',
    message: 'This photo is too dark to measure. Face a window or a lamp and try again.',
  },
  too_blurred: {
    picture: { example: 'blurred' },
    title: 'Hold still',
    message: 'This photo is too blurry to measure. Wipe the lens and keep the phone steady.',
  },
};
