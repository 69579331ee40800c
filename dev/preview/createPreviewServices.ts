import { createApi } from '../../src/services/api/createApi';
import { createClock } from '../../src/services/clock/createClock';
import { createDevice } from '../../src/services/device/createDevice';
import { createRepository } from '../../src/services/storage/createRepository';
import { openStorage } from '../../src/services/storage/openStorage';
import type { Services } from '../../src/types/services';
import type { Network } from '../../src/types/services/device';
import { FakeBilling } from '../FakeBilling';
import { FakeReminders } from '../FakeReminders';
import { seedRepository } from '../sampleData/seedRepository';
import { standInViews } from '../standInViews';
import { BrowserCamera } from './BrowserCamera';
import { BrowserPhotos } from './BrowserPhotos';
import { BrowserThumbnails } from './BrowserThumbnails';
import type { PreviewOptions } from './options';

const SEEDED_KEY = 'isSeeded';

const browserNetwork: Network = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const notify = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};

async function createPhotoForm(photoUri: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', await (await fetch(photoUri)).blob(), 'photo.jpg');
  return form;
}

function throwFault(): never {
  throw new Error('Fault requested by previewOptions.fault');
}

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const clock = createClock();
  const crashReporter = { reportError: console.warn, recordFailedCall: console.info };
  const storage = openStorage();
  const repository = createRepository({ storage, crashReporter });

  if (options.data && !sessionStorage.getItem(SEEDED_KEY)) {
    await seedRepository(repository, options.data);
    sessionStorage.setItem(SEEDED_KEY, 'true');
  }
  if (options.fault === 'storageRead') {
    storage.getMany = async () => throwFault();
  }
  if (options.fault === 'storageWrite') {
    storage.setMany = async () => throwFault();
  }

  return {
    api: createApi({
      baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
      network: browserNetwork,
      clock,
      crashReporter,
      createPhotoForm,
    }),
    billing: new FakeBilling(options.billing, sessionStorage),
    camera: new BrowserCamera(options.camera),
    clock,
    crashReporter,
    device: {
      ...createDevice(),
      ...(options.fault === 'render' && { subscribeToForeground: throwFault }),
      openSystemSettings: async () => console.info('A phone opens its system settings here.'),
      shareText: text => navigator.clipboard.writeText(text),
    },
    haptics: { trigger: () => undefined },
    network: browserNetwork,
    photos: new BrowserPhotos(options.photos),
    reminders: new FakeReminders(options.reminders),
    repository,
    thumbnails: new BrowserThumbnails(),
    views: standInViews,
  };
}
