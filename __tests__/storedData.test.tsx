import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '../dev/testing/createTestServices';
import { launchApp, openTab, pressButton, pressControl } from '../dev/testing/renderApp';
// Every later release must open this file whole. Never edit it; add a file for a new version.
import storageV1 from './fixtures/storageV1.json';

const SCAN_ID = '3f2b8c1e-6d4a-4f7b-9c35-0a1e2d3c4b5a';
const THUMBNAIL_PATH = `thumbnails/${SCAN_ID}.jpg`;

async function createServicesWithV1Data(): Promise<TestServices> {
  const services = await createTestServices({ data: null });
  for (const [key, record] of Object.entries(storageV1)) {
    services.storage.entries.set(key, JSON.stringify(record));
  }
  services.thumbnails.paths.add(THUMBNAIL_PATH);
  return services;
}

async function launchWithCorruptRecord(key: keyof typeof storageV1): Promise<TestServices> {
  const services = await createServicesWithV1Data();
  services.storage.entries.set(key, '{"schemaVersion":1,"val');
  await launchApp(services);
  return services;
}

describe('data stored with schema version 1', () => {
  it('is read back with every field', async () => {
    const { repository } = await createServicesWithV1Data();
    const plan = await repository.plan.load();

    const actual = [
      await repository.settings.get(),
      ...(await repository.scans.list()),
      ...(await repository.matches.list()),
      ...(await repository.coachMessages.list()),
      await repository.entitlement.get(),
      plan.basis,
      ...plan.habits,
      ...plan.checks,
      ...plan.programs,
      ...(await repository.savedMatches.list()),
    ];

    expect(actual).toMatchObject(Object.values(storageV1).map(record => record.value));
  });

  it('shows its scan and streak on Home', async () => {
    await launchApp(await createServicesWithV1Data());

    expect(screen.getByLabelText('Latest result: Round, Overall 70')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 12 days')).toBeOnTheScreen();
  });

  it('shows its saved match', async () => {
    await launchApp(await createServicesWithV1Data());

    await pressButton('See all matches');
    await pressControl('radio', 'Saved');

    expect(screen.getByRole('button', { name: 'Geometric frames' })).toBeOnTheScreen();
  });
});

describe('a corrupt record', () => {
  it('of a scan leaves the streak', async () => {
    await launchWithCorruptRecord(`scans/${SCAN_ID}`);

    expect(screen.getByLabelText('Streak: 12 days')).toBeOnTheScreen();
  });

  it('of the settings leaves the scan, after onboarding again', async () => {
    await launchWithCorruptRecord('settings/current');

    await pressButton('I understand');

    expect(screen.getByLabelText(/^Latest result: Round/)).toBeOnTheScreen();
  });

  it('of a coach message leaves the other messages', async () => {
    await launchWithCorruptRecord('coachMessages/0');

    await openTab('Coach');

    expect(screen.getByText('Every two to three weeks.')).toBeOnTheScreen();
  });

  it.each(Object.keys(storageV1) as (keyof typeof storageV1)[])(
    'under %s removes no record or thumbnail at launch',
    async key => {
      const { storage, thumbnails } = await launchWithCorruptRecord(key);

      expect([...storage.entries.keys(), ...thumbnails.paths]).toEqual(
        expect.arrayContaining([...Object.keys(storageV1), THUMBNAIL_PATH]),
      );
    },
  );
});

it('keeps the result on Home when its thumbnail is missing', async () => {
  await launchApp(await createServicesWithV1Data());

  fireEvent(screen.getByTestId('thumbnail', { includeHiddenElements: true }), 'error', {
    nativeEvent: { error: 'No such file' },
  });

  expect(screen.queryByTestId('thumbnail', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByLabelText(/^Latest result: Round/)).toBeOnTheScreen();
});

it('opens the data on a second attempt after storage failed at launch', async () => {
  const services = await createServicesWithV1Data();
  jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(services);

  await pressButton('Try again');

  expect(await screen.findByLabelText(/^Latest result: Round/)).toBeOnTheScreen();
});

it('reports a render error and restarts with the stored data', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const services = await createServicesWithV1Data();
  const error = new Error('render failed');
  const getUri = jest.spyOn(services.thumbnails, 'getUri').mockImplementation(() => {
    throw error;
  });
  await launchApp(services);
  getUri.mockRestore();

  await pressButton('Restart Ovalo');

  expect(services.crashReporter.errors).toEqual([error]);
  expect(await screen.findByLabelText(/^Latest result: Round/)).toBeOnTheScreen();
});
