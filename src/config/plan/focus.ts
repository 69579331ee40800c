import type { ProgramKind } from '../../types/plan';
import type { LeadingTrait } from '../../types/planContent';
import type { MeasurementName, ScoreName } from '../../types/scan';

/** The trait of a measurement below and above the middle of its typical range. */
export const MEASUREMENT_TRAITS: Record<MeasurementName, [LeadingTrait, LeadingTrait]> = {
  faceLengthToWidth: ['shortFace', 'longFace'],
  foreheadToJaw: ['narrowForehead', 'wideForehead'],
  cheekboneToJaw: ['evenWidths', 'wideCheekbones'],
  jawAngleDeg: ['angularJaw', 'taperedJaw'],
};

/** The program that works most directly with each trait, and the reason shown for it. */
export const TRAIT_FOCUS: Record<LeadingTrait, { kind: ProgramKind; reason: string }> = {
  longFace: {
    kind: 'hair',
    reason: 'Your proportions lean long, and hair is the quickest way to play with width.',
  },
  shortFace: {
    kind: 'hair',
    reason: 'Your proportions lean compact, and hair is the quickest way to play with height.',
  },
  wideForehead: {
    kind: 'hair',
    reason: 'Your width sits toward the forehead, where a part or bangs make the most difference.',
  },
  narrowForehead: {
    kind: 'style',
    reason: 'Your width sits toward the jaw, where collars and necklines make the most difference.',
  },
  wideCheekbones: {
    kind: 'skincare',
    reason: 'Your cheekbones lead your outline, and well-kept skin catches the light there.',
  },
  evenWidths: {
    kind: 'style',
    reason: 'Your cheekbones and jaw are close in width, a clean base for frames and collars.',
  },
  taperedJaw: {
    kind: 'jawline',
    reason: 'Your jaw has an open angle, which posture and grooming show at its clearest.',
  },
  angularJaw: {
    kind: 'jawline',
    reason: 'Your jaw has a marked corner, which posture and grooming show at its clearest.',
  },
};

/** The score that each program relates to. */
export const PROGRAM_SCORES: Record<ProgramKind, ScoreName> = {
  skincare: 'skinQuality',
  hair: 'cheekbones',
  jawline: 'jawline',
  style: 'symmetry',
};

/** Follows "Your <score name> score is <value>, and". */
export const SCORE_FOCUS_REASONS: Record<ProgramKind, string> = {
  skincare: 'skin responds well to a steady routine.',
  hair: 'the right cut draws the eye to them.',
  jawline: 'posture, sleep and grooming all affect how a jaw looks.',
  style: 'brows, frames and collars set the lines that people see first.',
};
