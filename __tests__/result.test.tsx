import { screen } from '@testing-library/react-native';

import { createSampleScan } from '../dev/sampleData/scans';
import type { TestServices } from '../dev/testing/createTestServices';
import { pressButton, renderApp } from '../dev/testing/renderApp';
import { SHAPE_LABELS } from '../src/config/labels';
import { PHOTO_WARNING_NOTICES, SCORE_DESCRIPTIONS } from '../src/config/resultText';
import { FACE_SHAPES, type Scan, type Scores } from '../src/types/scan';

const SCORES: Scores = {
  overall: 76,
  potential: 93,
  symmetry: 87,
  skinQuality: 59,
  jawline: 61,
  cheekbones: 67,
};

async function openResult(
  overrides: Partial<Scan> = {},
  isSubscribed = false,
): Promise<TestServices> {
  const scans = [createSampleScan({ scores: SCORES, ...overrides })];
  const services = await renderApp({ data: { scans }, billing: { isSubscribed } });
  await pressButton(/^Latest result/);
  return services;
}

/** Every host element with its props and text, without the identifiers that differ on each launch. */
function serializeTree(): string {
  const volatileProps = ['screenId', 'brushRef', 'clipPath', 'name'];
  return JSON.stringify(screen.toJSON(), (key, value) =>
    volatileProps.includes(key) ? undefined : value,
  );
}

it.each(FACE_SHAPES)('names the %s shape as its heading', async faceShape => {
  await openResult({ faceShape });

  expect(screen.getByRole('heading', { name: SHAPE_LABELS[faceShape] })).toBeOnTheScreen();
});

it('rounds the confidence to a percentage', async () => {
  await openResult({ confidence: 0.876 });

  expect(screen.getByText('88%')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Confidence' })).toHaveAccessibilityValue({
    now: 88,
  });
});

it('names both shapes below a confidence of 0.5', async () => {
  await openResult({ confidence: 0.49, faceShape: 'round', secondShape: 'square' });

  expect(screen.getByText('Borderline between Round and Square')).toBeOnTheScreen();
});

it('has no borderline note at a confidence of 0.5', async () => {
  await openResult({ confidence: 0.5 });

  expect(screen.queryByText(/Borderline/)).toBeNull();
});

it('reads a measurement with its typical range', async () => {
  const { measurements, typicalRanges } = createSampleScan();
  await openResult({
    measurements: { ...measurements, faceLengthToWidth: 1.512 },
    typicalRanges: { ...typicalRanges, faceLengthToWidth: { low: 1.3, high: 1.45 } },
  });

  expect(
    screen.getByLabelText('Length to width: 1.51. Longer. The typical range is 1.30 to 1.45.'),
  ).toBeOnTheScreen();
});

it('shows each photo warning', async () => {
  await openResult({ photoWarnings: ['slight_turn', 'dim_light'] });

  expect(screen.getByText(PHOTO_WARNING_NOTICES.slight_turn.message)).toBeOnTheScreen();
  expect(screen.getByText(PHOTO_WARNING_NOTICES.dim_light.message)).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await openResult();

  expect(screen.getByText(/estimates for entertainment and styling/)).toBeOnTheScreen();
});

it('opens what a score measures', async () => {
  await openResult({}, true);

  await pressButton('Symmetry: 87 out of 100');

  expect(screen.getByText(SCORE_DESCRIPTIONS.symmetry)).toBeOnTheScreen();
});

describe('for a free user', () => {
  it('renders the same tree, accessibility props included, whatever the locked scores are', async () => {
    const trees = [];
    for (const lockedScore of [12, 98]) {
      const { overall, ...lockedScores } = SCORES;
      const entries = Object.keys(lockedScores).map(name => [name, lockedScore]);
      await openResult({ scores: { overall, ...Object.fromEntries(entries) } });
      await pressButton('Jawline: locked');
      trees.push(serializeTree());
      screen.unmount();
    }

    expect(trees[0]).toContain('Overall: 76 out of 100');
    expect(trees[0]).toContain('"d":"M'); // The rings' arcs are part of the comparison.
    expect(trees[1]).toBe(trees[0]);
  });

  it('shows all six scores after a purchase through Unlock', async () => {
    await openResult();

    await pressButton('Unlock');
    await pressButton('Continue');

    expect(screen.getAllByLabelText(/: \d+ out of 100$/)).toHaveLength(6);
  });

  it('opens the paywall from a locked score’s sheet', async () => {
    await openResult();
    await pressButton('Jawline: locked');

    await pressButton('Unlock with Pro');

    expect(
      await screen.findByRole('button', { name: 'Restore Purchases' }, { timeout: 10_000 }),
    ).toBeOnTheScreen();
  });
});

it('opens Matches', async () => {
  await openResult();

  await pressButton('See matches');

  expect(await screen.findByText('Hairstyles')).toBeOnTheScreen();
});

it('builds the plan and opens its tab', async () => {
  const { storage } = await openResult();
  const keyCount = storage.entries.size;

  await pressButton('Build plan');

  expect(screen.getByRole('button', { name: 'Plan' })).toBeSelected();
  expect(storage.entries.size).toBeGreaterThan(keyCount);
});

it('stays open when the plan cannot be saved', async () => {
  const { storage } = await openResult();
  storage.shouldFailWrite = () => true;

  await pressButton('Build plan');

  expect(screen.getByText('Couldn’t save that')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See matches' })).toBeOnTheScreen();
});
