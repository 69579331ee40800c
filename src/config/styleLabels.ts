import type { Category, MatchSection } from '../types/matches';
import type {
  GroomingPreference,
  HairLength,
  HairTexture,
  SkinType,
  StyleExpression,
} from '../types/settings';

export const SECTION_LABELS: Record<MatchSection, string> = {
  hair: 'Hairstyles',
  glasses: 'Glasses',
  makeup: 'Makeup',
  beard: 'Beards',
  guide: 'Guides',
  saved: 'Saved',
};

/** What one item of a section is called. */
export const SECTION_ITEM_NOUNS: Record<Category, string> = {
  hair: 'hairstyle',
  glasses: 'frame',
  makeup: 'makeup tip',
  beard: 'beard style',
  guide: 'guide',
};

export const GROOMING_LABELS: Record<GroomingPreference, string> = {
  makeup: 'Makeup',
  beard: 'Beard',
  both: 'Both',
};

export const HAIR_TEXTURE_LABELS: Record<HairTexture, string> = {
  straight: 'Straight',
  wavy: 'Wavy',
  curly: 'Curly',
  coily: 'Coily',
};

export const HAIR_LENGTH_LABELS: Record<HairLength, string> = {
  short: 'Short',
  medium: 'Medium',
  long: 'Long',
};

export const SKIN_TYPE_LABELS: Record<SkinType, string> = {
  normal: 'Normal',
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  sensitive: 'Sensitive',
};

export const STYLE_EXPRESSION_LABELS: Record<StyleExpression, string> = {
  masculine: 'Masculine',
  neutral: 'Neutral',
  feminine: 'Feminine',
};
