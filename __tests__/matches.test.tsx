import { screen } from '@testing-library/react-native';

import { createSampleRecommendation } from '../dev/sampleData/matches';
import { createSampleScan } from '../dev/sampleData/scans';
import type { TestServices } from '../dev/testing/createTestServices';
import { pressButton, pressControl, relaunchApp, renderApp } from '../dev/testing/renderApp';
import type { ScanMatches } from '../src/types/matches';
import type { Scan } from '../src/types/scan';

const scan = createSampleScan({ faceShape: 'oval', secondShape: 'heart', confidence: 0.9 });
const matches: ScanMatches = {
  scanId: scan.id,
  recommendations: [
    createSampleRecommendation(1, { tags: { hairTextures: ['straight'] } }),
    ...[2, 3, 4, 5].map(rank => createSampleRecommendation(rank)),
    createSampleRecommendation(1, { category: 'glasses', title: 'Aviators' }),
  ],
  stylesToAvoid: [{ category: 'hair', title: 'Heavy bangs', reason: 'They shorten the face.' }],
};

async function openMatches(isSubscribed = false, overrides?: Partial<Scan>): Promise<TestServices> {
  const data = { scans: [{ ...scan, ...overrides }], matches: [matches] };
  const services = await renderApp({ data, billing: { isSubscribed } });
  await pressButton('See all matches');
  return services;
}

function listHairstyles(): string[] {
  return screen.getAllByText(/^Style \d/).map(text => text.props.children);
}

it('shows a free user three items of a section', async () => {
  await openMatches();

  expect(listHairstyles()).toEqual(['Style 1', 'Style 2', 'Style 3']);
});

it('opens the paywall from the locked items', async () => {
  await openMatches();

  await pressButton('Unlock 2 more hairstyles');

  expect(screen.getByRole('button', { name: 'Restore Purchases' })).toBeOnTheScreen();
});

it('shows a Pro user every item', async () => {
  await openMatches(true);

  expect(listHairstyles()).toHaveLength(5);
});

it('shows the section’s styles to avoid', async () => {
  await openMatches();

  expect(screen.getByText('Heavy bangs')).toBeOnTheScreen();
});

it('names both shapes of a borderline scan', async () => {
  await openMatches(false, { confidence: 0.45 });

  expect(screen.getByText('Hairstyles for Oval and Heart')).toBeOnTheScreen();
});

it('applies a new style profile without a rescan', async () => {
  await openMatches();

  await pressButton(/^Style profile/);
  await pressControl('radio', 'Coily');
  await pressButton('Done');

  expect(listHairstyles()).toEqual(['Style 2', 'Style 3', 'Style 4']);
});

it('hides the section that the grooming preference excludes', async () => {
  await openMatches();

  await pressButton(/^Style profile/);
  await pressControl('radio', 'Beard');
  await pressButton('Done');

  expect(screen.queryByRole('radio', { name: 'Makeup' })).toBeNull();
});

it('starts glasses on the user’s own photo', async () => {
  await openMatches();
  await pressControl('radio', 'Glasses');

  await pressButton('Aviators');

  expect(screen.getByRole('radio', { name: 'On you' })).toBeChecked();
});

it('keeps a saved match after a relaunch', async () => {
  const services = await openMatches();
  await pressButton('Style 2');
  await pressButton('Save');

  await relaunchApp(services);
  await pressButton('See all matches');
  await pressControl('radio', 'Saved');

  expect(listHairstyles()).toEqual(['Style 2']);
});

it('keeps more than three saved matches open for a free user', async () => {
  const services = await openMatches();
  await services.repository.savedMatches.putMany(matches.recommendations);

  await relaunchApp(services);
  await pressButton('See all matches');
  await pressControl('radio', 'Saved');

  expect(listHairstyles()).toHaveLength(5);
});

it('shows a failed save', async () => {
  const { storage } = await openMatches();
  await pressButton('Style 2');
  storage.shouldFailWrite = () => true;

  await pressButton('Save');

  expect(screen.getByText('Couldn’t save that')).toBeOnTheScreen();
});

it('shares a match as text without scores', async () => {
  const { device } = await openMatches();
  await pressButton('Style 2');

  await pressButton('Share');

  expect(device.shareText).toHaveBeenCalledWith(
    'Style 2\nIt balances your proportions.\n\nWhat to ask for\nA #3 on the sides.\n\nMatched with Ovalo',
  );
});

it('offers a new scan when the stored matches are missing', async () => {
  await renderApp({ data: { scans: [scan], matches: [] } });
  await pressButton(/^Latest result/);

  await pressButton('See matches');

  expect(screen.getByText('Couldn’t open these matches')).toBeOnTheScreen();
});
