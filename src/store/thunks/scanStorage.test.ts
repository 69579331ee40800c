import { createSampleScan } from '../../../dev/sampleData/scans';
import { createTestServices, type TestServices } from '../../../dev/testing/createTestServices';
import {
  deferNextCall,
  NO_SCAN_DATA,
  ONE_SAVED_SCAN,
  readScanData,
} from '../../../dev/testing/scanData';
import type { ScanOutcome } from '../../types/photo';
import { createAppStore, type AppStore } from '../index';
import { selectFreeScansLeft } from '../selectors/gates';
import { selectScans } from '../slices/scansSlice';
import { analyzeCrop } from './analysisThunks';
import { launchApp } from './appThunks';
import { discardPhoto, loadPhoto } from './photoThunks';
import { deleteScan, removeOrphanedScanData } from './scanThunks';

type Step = [name: string, spyOnStep: (services: TestServices) => jest.SpyInstance];

const STEPS_BEFORE_SAVING: Step[] = [
  ['normalizing', ({ photos }) => photos.normalizePhoto],
  ['cropping', ({ photos }) => photos.createUpload],
  ['uploading', ({ api }) => api.analyzePhoto],
];
const WRITES_UP_TO_COMMIT: Step[] = [
  ['writing the thumbnail', ({ thumbnails }) => thumbnails.save],
  ['writing the matches', ({ repository }) => jest.spyOn(repository.matches, 'put')],
  ['writing the scan', ({ repository }) => jest.spyOn(repository.scans, 'put')],
];
const COUNTER_WRITE: Step = [
  'writing the counter',
  ({ repository }) => jest.spyOn(repository.settings, 'put'),
];

async function launchStore(services: TestServices): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  return store;
}

async function runScan(
  services: TestServices,
  signal = new AbortController().signal,
): Promise<ScanOutcome> {
  const store = await launchStore(services);
  await store.dispatch(loadPhoto('library', services.photos.createFile('picked')));
  const outcome = await store.dispatch(analyzeCrop(signal));
  await store.dispatch(discardPhoto());
  return outcome;
}

/** Stops a scan for good when it reaches `step`, then launches the app again. */
async function terminateScanAt(services: TestServices, step: jest.SpyInstance): Promise<AppStore> {
  await new Promise(resolve => {
    step.mockImplementationOnce(() => new Promise(() => resolve(undefined)));
    void runScan(services);
  });
  return launchStore(services);
}

describe('termination', () => {
  it.each([...STEPS_BEFORE_SAVING, ...WRITES_UP_TO_COMMIT])(
    'while %s uses no scan and leaves nothing after the next launch',
    async (_name, spyOnStep) => {
      const services = await createTestServices();

      const store = await terminateScanAt(services, spyOnStep(services));

      expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
      expect(selectFreeScansLeft(store.getState())).toBe(1);
    },
  );

  it('while writing the counter keeps the whole scan, and counts it', async () => {
    const services = await createTestServices();

    const store = await terminateScanAt(services, COUNTER_WRITE[1](services));

    expect(await readScanData(services)).toEqual({ ...ONE_SAVED_SCAN, freeScansUsed: 0 });
    expect(selectFreeScansLeft(store.getState())).toBe(0);
  });

  it('while writing the counter does not let a deletion refund the scan', async () => {
    const services = await createTestServices();
    const store = await terminateScanAt(services, COUNTER_WRITE[1](services));

    await Promise.all(selectScans(store.getState()).map(scan => store.dispatch(deleteScan(scan))));

    expect(await readScanData(services)).toEqual({ ...NO_SCAN_DATA, freeScansUsed: 1 });
  });
});

it.each([...WRITES_UP_TO_COMMIT, COUNTER_WRITE])(
  'a full disk while %s fails the scan and leaves nothing',
  async (_name, spyOnStep) => {
    const services = await createTestServices();
    spyOnStep(services).mockRejectedValueOnce(new Error('ENOSPC'));

    const outcome = await runScan(services);

    expect(outcome).toEqual({ status: 'failed', failure: { code: 'SAVE_FAILED' } });
    expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
  },
);

it('Cancel while the thumbnail is written leaves nothing', async () => {
  const services = await createTestServices();
  const controller = new AbortController();
  services.thumbnails.save.mockImplementationOnce(async (_uri, path) => {
    controller.abort();
    services.thumbnails.paths.add(path);
  });

  const outcome = await runScan(services, controller.signal);

  expect(outcome).toEqual({ status: 'cancelled' });
  expect(await readScanData(services)).toEqual(NO_SCAN_DATA);
});

it('a slow earlier photo neither replaces nor deletes the current one', async () => {
  const services = await createTestServices();
  const store = await launchStore(services);
  const finishEarlierPhoto = deferNextCall(services.photos.normalizePhoto);
  const earlierLoad = store.dispatch(loadPhoto('library', 'file:///cache/earlier.jpg'));
  await store.dispatch(loadPhoto('library', 'file:///cache/current.jpg'));
  const [currentUri] = services.photos.temporaryUris;

  finishEarlierPhoto();
  await earlierLoad;

  expect(store.getState().scanFlow.selection).toMatchObject({ photo: { uri: currentUri } });
  expect(services.photos.temporaryUris).toContain(currentUri);
});

describe('removeOrphanedScanData', () => {
  it('finishes a deletion that was interrupted after the scan’s record', async () => {
    const scans = [createSampleScan({ id: 'kept' }), createSampleScan({ id: 'deleted' })];
    const services = await createTestServices({ data: { scans } });
    await services.repository.scans.remove('deleted');

    await launchStore(services);

    expect([...services.thumbnails.paths]).toEqual(['thumbnails/kept.jpg']);
    expect(await services.repository.matches.listIds()).toEqual(['kept']);
  });

  it('keeps the thumbnail and matches of an unreadable scan', async () => {
    const services = await createTestServices({ data: { scans: [createSampleScan({ id: 'a' })] } });
    services.storage.entries.set('scans/a', '{"truncated');

    await launchStore(services);

    expect(await readScanData(services)).toEqual(ONE_SAVED_SCAN);
  });

  it('deletes no thumbnail when the scans cannot be listed', async () => {
    const services = await createTestServices({ data: { scans: [createSampleScan()] } });
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));

    await launchStore(services);

    expect(services.thumbnails.paths.size).toBe(1);
  });

  it('reads no record and removes no file of 1,000 intact scans', async () => {
    const scans = Array.from({ length: 1000 }, (_, index) => createSampleScan({ id: `${index}` }));
    const services = await createTestServices({ data: { scans, matches: [] } });

    await createAppStore(services).dispatch(removeOrphanedScanData());

    expect(services.storage.readKeys).toEqual([]);
    expect(services.thumbnails.paths.size).toBe(1000);
  });
});
