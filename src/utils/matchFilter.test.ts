import fc from 'fast-check';

import { createSampleRecommendation } from '../../dev/sampleData/matches';
import { SAMPLE_ANALYSIS } from '../../dev/sampleData/scans';
import { DEFAULT_SETTINGS } from '../config/defaultSettings';
import type { Recommendation } from '../types/matches';
import {
  HAIR_LENGTHS,
  HAIR_TEXTURES,
  SKIN_TYPES,
  STYLE_EXPRESSIONS,
  type StyleProfile,
} from '../types/settings';
import { filterMatches, listCategories } from './matchFilter';

function listHairRanks(items: Recommendation[], profile: Partial<StyleProfile>): number[] {
  return filterMatches(items, 'hair', { ...DEFAULT_SETTINGS.styleProfile, ...profile }).map(
    item => item.rank,
  );
}

it('keeps the server’s order without a profile', () => {
  const items = [3, 1, 2].map(rank => createSampleRecommendation(rank));

  expect(listHairRanks(items, {})).toEqual([1, 2, 3]);
});

it('removes styles for another hair texture', () => {
  const items = [
    createSampleRecommendation(1, { tags: { hairTextures: ['straight'] } }),
    ...[2, 3, 4, 5].map(rank => createSampleRecommendation(rank)),
  ];

  expect(listHairRanks(items, { hairTexture: 'coily' })).toEqual([2, 3, 4, 5]);
});

it('fills a short list with another length before another texture', () => {
  const items = [
    createSampleRecommendation(1, { tags: { hairTextures: ['straight'] } }),
    createSampleRecommendation(2, { tags: { hairLengths: ['long'] } }),
    ...[3, 4, 5].map(rank => createSampleRecommendation(rank)),
  ];

  expect(listHairRanks(items, { hairTexture: 'coily', hairLength: 'short' })).toEqual([3, 4, 5, 2]);
});

it('puts the chosen style expression first and removes nothing', () => {
  const items = [
    createSampleRecommendation(1, { tags: { styleExpression: 'feminine' } }),
    createSampleRecommendation(2, { tags: { styleExpression: 'neutral' } }),
    createSampleRecommendation(3, { tags: { styleExpression: 'masculine' } }),
  ];

  expect(listHairRanks(items, { styleExpression: 'masculine' })).toEqual([3, 2, 1]);
});

it('leaves at least four hairstyles for every profile', () => {
  const profiles = fc.record({
    hairTexture: fc.option(fc.constantFrom(...HAIR_TEXTURES)),
    hairLength: fc.option(fc.constantFrom(...HAIR_LENGTHS)),
    skinType: fc.option(fc.constantFrom(...SKIN_TYPES)),
    styleExpression: fc.option(fc.constantFrom(...STYLE_EXPRESSIONS)),
  });

  fc.assert(
    fc.property(profiles, profile => {
      expect(listHairRanks(SAMPLE_ANALYSIS.recommendations, profile).length).toBeGreaterThan(3);
    }),
    { seed: 1 },
  );
});

it.each([
  ['makeup', ['hair', 'glasses', 'makeup', 'guide']],
  ['beard', ['hair', 'glasses', 'beard', 'guide']],
  ['both', ['hair', 'glasses', 'makeup', 'beard', 'guide']],
] as const)('lists the categories for the grooming preference %s', (preference, expected) => {
  expect(listCategories(preference)).toEqual(expected);
});
