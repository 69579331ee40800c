import type { Services } from '../types/services';
import { createApi } from './api/createApi';
import { createPhotoForm } from './api/createPhotoForm';
import { createCamera } from './camera/createCamera';
import { createClock } from './clock/createClock';
import { createCrashReporter } from './crashReporting/createCrashReporter';
import { createDevice } from './device/createDevice';
import { createHaptics } from './haptics/createHaptics';
import { createNetwork } from './network/createNetwork';
import { createPhotos } from './photos/createPhotos';
import { createThumbnails } from './photos/createThumbnails';
import { createReminders } from './reminders/createReminders';
import { createRepository } from './storage/createRepository';
import { openStorage } from './storage/openStorage';
import { nativeViews } from './views/nativeViews';

interface PhoneServicesConfig {
  apiUrl: string;
  sentryDsn: string | undefined;
}

/** Every service except billing, which differs between the release and the dev entry point. */
export function createPhoneServices(config: PhoneServicesConfig): Omit<Services, 'billing'> {
  const crashReporter = createCrashReporter(config.sentryDsn);
  const clock = createClock();
  const network = createNetwork();
  return {
    api: createApi({ baseUrl: config.apiUrl, clock, crashReporter, network, createPhotoForm }),
    camera: createCamera(),
    clock,
    crashReporter,
    device: createDevice(),
    haptics: createHaptics(),
    network,
    photos: createPhotos(),
    reminders: createReminders(clock),
    repository: createRepository({ storage: openStorage(), crashReporter }),
    thumbnails: createThumbnails(),
    views: nativeViews,
  };
}
