import {
  HAIR_LENGTH_LABELS,
  HAIR_TEXTURE_LABELS,
  SKIN_TYPE_LABELS,
  STYLE_EXPRESSION_LABELS,
} from '../config/styleLabels';
import type { StyleProfile } from '../types/settings';

/** "Wavy · Short · Dry skin", or null when nothing is chosen. */
export function describeStyleProfile(profile: StyleProfile): string | null {
  const labels = [
    profile.hairTexture && HAIR_TEXTURE_LABELS[profile.hairTexture],
    profile.hairLength && HAIR_LENGTH_LABELS[profile.hairLength],
    profile.styleExpression && STYLE_EXPRESSION_LABELS[profile.styleExpression],
    profile.skinType && `${SKIN_TYPE_LABELS[profile.skinType]} skin`,
  ];
  return labels.filter(Boolean).join(' · ') || null;
}
