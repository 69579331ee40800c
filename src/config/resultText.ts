import type { Landmarks, MeasurementName, PhotoWarning, ScoreName } from '../types/scan';

export const SCORE_DESCRIPTIONS: Record<ScoreName, string> = {
  overall:
    'The average of Symmetry, Skin Quality, Jawline and Cheekbones. It sums up four measurements of this photo, and says nothing about how attractive anyone is.',
  potential:
    'Your Overall score with what care and grooming can change: more even-looking skin, and a little more definition at the jaw and cheekbones. It’s never below Overall.',
  symmetry:
    'How closely your eyes, brows and nose mirror each other, once the tilt and turn of your head are taken out. Every face differs a little from side to side, and side lighting adds to it.',
  skinQuality:
    'How even the color and texture of your cheeks and forehead look, compared only with your own skin tone. Lighting affects it, and it isn’t a skin health check.',
  jawline:
    'How straight your outline runs from ear to chin. Higher is straighter and lower is rounder.',
  cheekbones:
    'How wide your cheekbones are next to your forehead and jaw. Higher means they stand out more; lower means a more even outline.',
};

export const PHOTO_WARNING_NOTICES = {
  slight_turn: {
    icon: 'axis-z-rotate-clockwise',
    message:
      'Your head is turned a little, which can shift the widths. Next time, look straight at the camera.',
  },
  open_mouth: {
    icon: 'emoticon-excited-outline',
    message: 'An open mouth lengthens the jaw. Next time, keep your lips together.',
  },
  smiling: {
    icon: 'emoticon-happy-outline',
    message: 'A smile widens the cheeks. A relaxed expression gives the steadiest result.',
  },
  dim_light: {
    icon: 'lightbulb-on-outline',
    message: 'The light is dim in this photo. Next time, face a window or a lamp.',
  },
  soft_focus: {
    icon: 'blur',
    message: 'This photo is a little soft. Next time, hold the phone still.',
  },
  no_color: {
    icon: 'invert-colors-off',
    message: 'This photo has no color, so Skin Quality is only a rough estimate.',
  },
  jaw_covered: {
    icon: 'eye-off-outline',
    message: 'Part of your jaw is covered, so its line is an estimate.',
  },
} as const satisfies Record<PhotoWarning, { icon: string; message: string }>;

export type LineName = Exclude<keyof Landmarks, 'outline' | 'leftPupil' | 'rightPupil'>;

/** The line that each measurement describes, and the line that it is divided by. */
export const MEASUREMENT_LINES: Record<MeasurementName, { line: LineName; divisor?: LineName }> = {
  faceLengthToWidth: { line: 'faceLength', divisor: 'cheekboneWidth' },
  foreheadToJaw: { line: 'foreheadWidth', divisor: 'jawWidth' },
  cheekboneToJaw: { line: 'cheekboneWidth', divisor: 'jawWidth' },
  jawAngleDeg: { line: 'jawAngle' },
};

export type RangePosition = 'below' | 'within' | 'above';

export const RANGE_POSITION_TEXTS: Record<MeasurementName, Record<RangePosition, string>> = {
  faceLengthToWidth: { below: 'Shorter', within: 'Typical', above: 'Longer' },
  foreheadToJaw: { below: 'Wider jaw', within: 'Typical', above: 'Wider forehead' },
  cheekboneToJaw: { below: 'Straighter', within: 'Typical', above: 'More tapered' },
  jawAngleDeg: { below: 'More angular', within: 'Typical', above: 'Softer' },
};
