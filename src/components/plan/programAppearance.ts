import type { ProgramKind } from '../../types/plan';
import type { IconName } from '../Icon';
import type { Tone } from '../tones';

export const PROGRAM_APPEARANCE: Record<ProgramKind, { icon: IconName; tone: Tone }> = {
  skincare: { icon: 'water-outline', tone: 'info' },
  hair: { icon: 'content-cut', tone: 'warning' },
  jawline: { icon: 'head-outline', tone: 'violet' },
  style: { icon: 'hanger', tone: 'accent' },
};
