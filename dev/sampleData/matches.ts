import type { Recommendation } from '../../src/types/matches';

type RecommendationOverrides = Partial<Omit<Recommendation, 'tags'>> & {
  tags?: Partial<Recommendation['tags']>;
};

/** A hairstyle titled "Style <rank>" that suits every profile, unless `overrides` says otherwise. */
export function createSampleRecommendation(
  rank: number,
  overrides: RecommendationOverrides = {},
): Recommendation {
  return {
    id: `${overrides.category ?? 'hair'}-${rank}`,
    category: 'hair',
    title: `Style ${rank}`,
    reason: 'It balances your proportions.',
    rank,
    shapes: ['oval'],
    illustrationId: 'crew-cut',
    detail: [{ heading: 'What to ask for', paragraphs: ['A #3 on the sides.'], isOrdered: false }],
    ...overrides,
    tags: {
      hairTextures: [],
      hairLengths: [],
      skinTypes: [],
      styleExpression: 'neutral',
      ...overrides.tags,
    },
  };
}
