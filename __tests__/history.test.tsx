import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSampleHistory } from '../dev/sampleData/history';
import { createSampleScan } from '../dev/sampleData/scans';
import type { TestServices } from '../dev/testing/createTestServices';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../dev/testing/renderApp';
import type { Scan, Scores } from '../src/types/scan';

function createScores(value: number): Scores {
  return {
    overall: value,
    potential: value,
    symmetry: value,
    skinQuality: value,
    jawline: value,
    cheekbones: value,
  };
}

const olderScan = createSampleScan({
  id: 'older',
  createdAt: '2027-01-04T12:00:00.000Z',
  faceShape: 'round',
  scores: createScores(60),
  retakeNoise: createScores(4),
});
const newerScan = createSampleScan({
  id: 'newer',
  faceShape: 'square',
  scores: {
    overall: 68,
    potential: 70,
    symmetry: 62,
    skinQuality: 75,
    jawline: 53,
    cheekbones: 60,
  },
  retakeNoise: createScores(4),
});

async function openHistory(scans: Scan[], isSubscribed = true): Promise<TestServices> {
  const services = await renderApp({ data: { scans }, billing: { isSubscribed } });
  await openTab('History');
  return services;
}

async function selectBothScans(): Promise<void> {
  await pressButton('Compare');
  await pressControl('checkbox', /^Square/);
  await pressControl('checkbox', /^Round/);
}

async function swipeRowLeft(scanId: string): Promise<void> {
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(`swipe-${scanId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -150 },
      { state: State.END, translationX: -150, velocityX: -500 },
    ]),
  );
  await flushUpdates();
}

it('acceptance 6: a Pro user who selects two scans sees six score deltas', async () => {
  await openHistory([olderScan, newerScan]);

  await selectBothScans();

  for (const label of [
    'Overall: 60 to 68, +8, Higher',
    'Potential: 60 to 70, +10, Higher',
    'Symmetry: 60 to 62, +2, No clear change',
    'Skin Quality: 60 to 75, +15, Higher',
    'Jawline: 60 to 53, −7, Lower',
    'Cheekbones: 60 to 60, 0, No clear change',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('acceptance 7: a confirmed swipe removes the scan and its thumbnail', async () => {
  const { thumbnails } = await openHistory([olderScan, newerScan]);

  await swipeRowLeft('older');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Round/ })).toBeNull());
  expect([...thumbnails.paths]).toEqual([newerScan.thumbnailPath]);
});

it('keeps the scan when the deletion is canceled', async () => {
  const { repository } = await openHistory([olderScan]);

  await swipeRowLeft('older');
  await pressButton('Cancel');

  expect(await repository.scans.listIds()).toEqual(['older']);
});

it('deletes a scan through the screen reader’s action', async () => {
  const { repository } = await openHistory([olderScan]);

  fireEvent(screen.getByRole('button', { name: /^Round/ }), 'accessibilityAction');
  await pressButton('Delete');

  expect(await repository.scans.listIds()).toEqual([]);
});

it('does not refund the free scan after a deletion', async () => {
  await openHistory([olderScan], false);
  await swipeRowLeft('older');
  await pressButton('Delete');

  await openTab('Home');

  expect(screen.getByText('0 free scans left')).toBeOnTheScreen();
});

it('shows the empty state without scans', async () => {
  await openHistory([]);

  expect(screen.getByText('Your scans will appear here.')).toBeOnTheScreen();
});

it('opens a row’s Result', async () => {
  await openHistory([olderScan]);

  await pressButton(/^Round/);

  expect(screen.getByRole('button', { name: 'See matches' })).toBeOnTheScreen();
});

it('opens Compare for a free user after a purchase', async () => {
  await openHistory([olderScan, newerScan], false);
  await selectBothScans();

  await pressButton('Continue');

  expect(await screen.findByLabelText(/^Overall: 60 to 68/)).toBeOnTheScreen();
});

it('notes a comparison across model versions', async () => {
  await openHistory([{ ...olderScan, modelVersion: 'earlier' }, newerScan]);

  await selectBothScans();

  expect(screen.getByText('Measured with different versions')).toBeOnTheScreen();
});

it('charts the chosen score', async () => {
  await openHistory([olderScan, newerScan]);

  await pressControl('radio', 'Jawline');

  expect(screen.getByLabelText('Jawline, oldest to newest: 60, 53')).toBeOnTheScreen();
});

it('opens the paywall instead of charting a locked score', async () => {
  await openHistory([olderScan, newerScan], false);

  await pressControl('radio', 'Jawline, locked');

  expect(screen.getByRole('button', { name: 'Restore Purchases' })).toBeOnTheScreen();
});

describe('with 1,000 scans', () => {
  let services: TestServices;

  beforeEach(async () => {
    const data = { scans: createSampleHistory(1000), matches: [] };
    services = await renderApp({ data });
  });

  it('reads only the latest scan’s matches at launch', () => {
    const matchKeys = services.storage.readKeys.filter(key => key.startsWith('matches/'));

    expect(matchKeys).toEqual(['matches/scan-0']);
  });

  it('renders only the first rows of History', async () => {
    await openTab('History');

    expect(screen.getAllByRole('button', { name: /, Overall \d+, / }).length).toBeLessThan(30);
  });
});
