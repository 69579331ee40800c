import type { Category, Recommendation } from '../types/matches';
import type { GroomingPreference, StyleProfile } from '../types/settings';

/** A filter that leaves fewer items than this also keeps the closest others. */
export const MIN_FILTERED_MATCH_COUNT = 4;

const GROOMING_CATEGORIES: Record<GroomingPreference, Category[]> = {
  makeup: ['makeup'],
  beard: ['beard'],
  both: ['makeup', 'beard'],
};

export function listCategories(groomingPreference: GroomingPreference): Category[] {
  return ['hair', 'glasses', ...GROOMING_CATEGORIES[groomingPreference], 'guide'];
}

function isMismatch<Tag>(suitedTags: Tag[], preference: Tag | null): boolean {
  return preference !== null && suitedTags.length > 0 && !suitedTags.includes(preference);
}

/** Zero for an item that suits the profile. Length can change, so it weighs least. */
function calculateMismatch({ tags }: Recommendation, profile: StyleProfile): number {
  return (
    2 * Number(isMismatch(tags.hairTextures, profile.hairTexture)) +
    2 * Number(isMismatch(tags.skinTypes, profile.skinType)) +
    Number(isMismatch(tags.hairLengths, profile.hairLength))
  );
}

function calculateExpressionDistance({ tags }: Recommendation, profile: StyleProfile): number {
  if (profile.styleExpression === null || tags.styleExpression === profile.styleExpression) {
    return 0;
  }
  return tags.styleExpression === 'neutral' ? 1 : 2;
}

/** The items of `category` that suit `profile`, best first. Style expression only reorders. */
export function filterMatches(
  recommendations: Recommendation[],
  category: Category,
  profile: StyleProfile,
): Recommendation[] {
  // Among frames and guides nearly every item is neutral, so the server's rank matters more.
  const expressionWeight = category === 'hair' ? 1 : 0;
  return recommendations
    .filter(recommendation => recommendation.category === category)
    .map(recommendation => ({
      recommendation,
      mismatch: calculateMismatch(recommendation, profile),
      expressionDistance: expressionWeight * calculateExpressionDistance(recommendation, profile),
    }))
    .sort(
      (first, second) =>
        first.mismatch - second.mismatch ||
        first.expressionDistance - second.expressionDistance ||
        first.recommendation.rank - second.recommendation.rank,
    )
    .filter(({ mismatch }, index) => mismatch === 0 || index < MIN_FILTERED_MATCH_COUNT)
    .map(({ recommendation }) => recommendation);
}
