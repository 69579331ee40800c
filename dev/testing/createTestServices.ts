import { createRepository } from '../../src/services/storage/createRepository';
import type { Services } from '../../src/types/services';
import { FakeBilling, type FakeBillingOptions } from '../FakeBilling';
import { FakeCrashReporter } from '../FakeCrashReporter';
import { FakeReminders, type FakeRemindersOptions } from '../FakeReminders';
import { seedRepository, type SampleData } from '../sampleData/seedRepository';
import { standInViews } from '../standInViews';
import { FakeApi } from './FakeApi';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotos } from './FakePhotos';
import { FakeThumbnails } from './FakeThumbnails';
import { MemoryStorage } from './MemoryStorage';

export interface TestServices extends Services {
  api: FakeApi;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
  network: FakeNetwork;
  photos: FakePhotos;
  reminders: FakeReminders;
  thumbnails: FakeThumbnails;
  /** The storage behind `repository`, which is the real one. */
  storage: MemoryStorage;
}

export interface TestOptions {
  /** Null is a fresh install. The default is a user who has only finished onboarding. */
  data?: SampleData | null;
  billing?: FakeBillingOptions;
  reminders?: FakeRemindersOptions;
  clock?: FakeClock;
}

export async function createTestServices(options: TestOptions = {}): Promise<TestServices> {
  const { data = {}, clock = new FakeClock() } = options;
  const crashReporter = new FakeCrashReporter();
  const network = new FakeNetwork();
  const photos = new FakePhotos();
  const storage = new MemoryStorage();
  const thumbnails = new FakeThumbnails();
  const repository = createRepository({ storage, crashReporter });

  if (data) {
    await seedRepository(repository, data);
    data.scans?.forEach(scan => thumbnails.paths.add(scan.thumbnailPath));
  }

  return {
    api: new FakeApi(network),
    billing: new FakeBilling(options.billing),
    camera: new FakeCamera(photos),
    clock,
    crashReporter,
    device: new FakeDevice(),
    haptics: { trigger: jest.fn() },
    network,
    photos,
    reminders: new FakeReminders(options.reminders),
    repository,
    storage,
    thumbnails,
    views: standInViews,
  };
}
