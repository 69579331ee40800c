import type { Landmarks, MeasurementName, PhotoWarning, ScoreName } from '../types/scan';

export const SCORE_DESCRIPTIONS: Record<ScoreName, string> = {
  overall:
    'A weighted average of Symmetry, Skin Quality, Jawline and Cheekbones. It sums up this photo; it doesn’t rank you against anyone.',
  potential:
    'Your Overall score with the parts that daily care can change set to a reachable level. It’s never below Overall.',
  symmetry:
    'How closely the left and right sides of your features mirror each other, once the tilt and turn of your head are taken out. Every face differs a little from side to side.',
  skinQuality:
    'How even your skin looks in this photo, compared only with your own tone. Beard, brows, hair and glasses are left out. It isn’t a skin health check.',
  jawline:
    'How distinct the line of your jaw is, from its corners to your chin. Higher is more angular and lower is softer.',
  cheekbones:
    'How much your cheekbones stand out from the rest of your face. Higher is more sculpted and lower is softer.',
};

export const PHOTO_WARNING_TEXTS: Record<PhotoWarning, string> = {
  slight_turn: 'Your head is turned a little. Look straight at the camera.',
  open_mouth: 'An open mouth lengthens the jaw. Keep your lips together.',
  smiling: 'A smile widens the cheeks. Try a relaxed expression.',
  dim_light: 'The light is dim. Face a window or a lamp.',
  soft_focus: 'The photo is a little soft. Hold the phone still.',
  no_color: 'The photo has no color, so Skin Quality is a rough estimate.',
  jaw_covered: 'Part of your jaw is covered, so its line is estimated.',
};

export type LineName = Exclude<keyof Landmarks, 'outline' | 'leftPupil' | 'rightPupil'>;

/** The line that each measurement describes, and the line that it is divided by. */
export const MEASUREMENT_LINES: Record<MeasurementName, { line: LineName; divisor?: LineName }> = {
  faceLengthToWidth: { line: 'faceLength', divisor: 'cheekboneWidth' },
  foreheadToJaw: { line: 'foreheadWidth', divisor: 'jawWidth' },
  cheekboneToJaw: { line: 'cheekboneWidth', divisor: 'jawWidth' },
  jawAngleDeg: { line: 'jawAngle' },
};

export type RangePosition = 'below' | 'within' | 'above';

const WITHIN_RANGE = 'In the typical range';

export const RANGE_POSITION_TEXTS: Record<MeasurementName, Record<RangePosition, string>> = {
  faceLengthToWidth: {
    below: 'On the shorter side',
    within: WITHIN_RANGE,
    above: 'On the longer side',
  },
  foreheadToJaw: {
    below: 'Leans toward the jaw',
    within: WITHIN_RANGE,
    above: 'Leans toward the forehead',
  },
  cheekboneToJaw: { below: 'Straighter sides', within: WITHIN_RANGE, above: 'More tapered' },
  jawAngleDeg: { below: 'More angular', within: WITHIN_RANGE, above: 'Softer' },
};
