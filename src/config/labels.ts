import type { FaceShape, MeasurementName, ScoreName } from '../types/scan';

export const SHAPE_LABELS: Record<FaceShape, string> = {
  oval: 'Oval',
  round: 'Round',
  square: 'Square',
  heart: 'Heart',
  diamond: 'Diamond',
  oblong: 'Oblong',
  triangle: 'Triangle',
};

export const SCORE_LABELS: Record<ScoreName, string> = {
  overall: 'Overall',
  potential: 'Potential',
  symmetry: 'Symmetry',
  skinQuality: 'Skin Quality',
  jawline: 'Jawline',
  cheekbones: 'Cheekbones',
};

export const MEASUREMENT_LABELS: Record<MeasurementName, string> = {
  faceLengthToWidth: 'Length to width',
  foreheadToJaw: 'Forehead to jaw',
  cheekboneToJaw: 'Cheekbones to jaw',
  jawAngleDeg: 'Jaw angle',
};

export const DISCLAIMER =
  'Results are estimates for entertainment and styling. They are not medical, dermatological or identity advice.';

export const PHOTO_PROMISE =
  'Your cropped photo goes to our server to be measured and is never kept there. Only a small thumbnail stays, on your phone.';
