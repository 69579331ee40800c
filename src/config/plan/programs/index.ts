import type { ProgramKind } from '../../../types/plan';
import type { ProgramContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { HAIR_CARE_WEEKS } from './hairCare';
import { HAIR_SHAPE_WEEKS } from './hairShape';
import { JAWLINE_FRAMING_WEEKS } from './jawlineFraming';
import { JAWLINE_POSTURE_WEEKS } from './jawlinePosture';
import { SKINCARE_CARE_WEEKS } from './skincareCare';
import { SKINCARE_FOUNDATION_WEEKS } from './skincareFoundation';
import { SKINCARE_UPKEEP_WEEKS } from './skincareUpkeep';
import { STYLE_BASICS_WEEKS } from './styleBasics';
import { STYLE_WARDROBE_WEEKS } from './styleWardrobe';

export const PROGRAMS: Record<ProgramKind, ProgramContent> = {
  skincare: {
    title: 'Skincare',
    summary: varyBy('skinType', {
      dry: 'A routine that keeps dry skin comfortable',
      oily: 'A light routine for oily skin',
      combination: 'A balanced routine for combination skin',
      sensitive: 'A calm, short routine for sensitive skin',
      default: 'A simple routine that you’ll keep',
    }),
    expectation:
      'Skin changes over weeks, not days. This is cosmetic advice: stop anything that stings, and ask a doctor about anything painful or lasting.',
    weeks: [...SKINCARE_FOUNDATION_WEEKS, ...SKINCARE_CARE_WEEKS, ...SKINCARE_UPKEEP_WEEKS],
  },
  hair: {
    title: 'Hair',
    summary: varyBy('faceShape', {
      oval: 'Balanced styles for an oval face',
      round: 'Height and angles for a round face',
      square: 'Softness and movement for a square face',
      heart: 'Sweep and fullness for a heart-shaped face',
      diamond: 'Soft framing for a diamond face',
      oblong: 'Width and texture for an oblong face',
      triangle: 'Volume up top for a triangle face',
    }),
    expectation:
      'Care and styling change how hair looks and feels. They don’t change how fast or where it grows.',
    weeks: [...HAIR_CARE_WEEKS, ...HAIR_SHAPE_WEEKS],
  },
  jawline: {
    title: 'Jawline',
    summary: 'Posture, sleep, grooming and light',
    expectation:
      'Posture, sleep and grooming can help a jawline look sharper. Nothing here, and no exercise, reshapes bone. Stop any movement that hurts.',
    weeks: [...JAWLINE_POSTURE_WEEKS, ...JAWLINE_FRAMING_WEEKS],
  },
  style: {
    title: 'Style',
    summary: varyBy('faceShape', {
      round: 'Long lines, good color and a wardrobe that works',
      square: 'Soft curves, good color and a wardrobe that works',
      oblong: 'Wide lines, good color and a wardrobe that works',
      default: 'Necklines, frames, color and a wardrobe that works',
    }),
    expectation:
      'These are starting points, not rules. You can do every day with what you own or can try on.',
    weeks: [...STYLE_BASICS_WEEKS, ...STYLE_WARDROBE_WEEKS],
  },
};
