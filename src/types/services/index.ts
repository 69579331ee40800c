import type { Api } from './api';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { CrashReporter } from './crashReporter';
import type { Clock, Device, Haptics, Network } from './device';
import type { Photos, Thumbnails } from './photos';
import type { Reminders } from './reminders';
import type { Repository } from './repository';
import type { NativeViews } from './views';

/** Everything outside the app's own code. An entry point or a test creates it. */
export interface Services {
  api: Api;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  device: Device;
  haptics: Haptics;
  network: Network;
  photos: Photos;
  reminders: Reminders;
  repository: Repository;
  thumbnails: Thumbnails;
  views: NativeViews;
}
