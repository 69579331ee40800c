import type { ApiSchemas } from './api';
import type { LocalDate } from './time';

export type HairTexture = ApiSchemas['HairTexture'];
export type HairLength = ApiSchemas['HairLength'];
export type SkinType = ApiSchemas['SkinType'];
export type StyleExpression = ApiSchemas['StyleExpression'];

export const HAIR_TEXTURES = [
  'straight',
  'wavy',
  'curly',
  'coily',
] as const satisfies readonly HairTexture[];
export const HAIR_LENGTHS = ['short', 'medium', 'long'] as const satisfies readonly HairLength[];
export const SKIN_TYPES = [
  'normal',
  'dry',
  'oily',
  'combination',
  'sensitive',
] as const satisfies readonly SkinType[];
export const STYLE_EXPRESSIONS = [
  'masculine',
  'neutral',
  'feminine',
] as const satisfies readonly StyleExpression[];
export const GROOMING_PREFERENCES = ['makeup', 'beard', 'both'] as const;

export type GroomingPreference = (typeof GROOMING_PREFERENCES)[number];

/** Null means that the user has stated no preference. */
export interface StyleProfile {
  hairTexture: HairTexture | null;
  hairLength: HairLength | null;
  skinType: SkinType | null;
  styleExpression: StyleExpression | null;
}

export interface Settings {
  onboardingDone: boolean;
  groomingPref: GroomingPreference;
  styleProfile: StyleProfile;
  /** Local time as HH:mm, or null when the reminder is off. */
  reminderTime: string | null;
  installId: string;
  freeScansUsed: number;
  /** The latest date on which a coach message was counted. */
  coachCountDate: LocalDate | null;
  coachCountToday: number;
}
