import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Omit<Settings, 'installId'> = {
  onboardingDone: false,
  groomingPref: 'both',
  styleProfile: { hairTexture: null, hairLength: null, skinType: null, styleExpression: null },
  reminderTime: null,
  freeScansUsed: 0,
  coachCountDate: null,
  coachCountToday: 0,
};
