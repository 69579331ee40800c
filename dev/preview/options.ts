import type { FakeBillingOptions } from '../FakeBilling';
import type { FakeRemindersOptions } from '../FakeReminders';
import type { SampleData } from '../sampleData/seedRepository';
import type { BrowserCameraOptions } from './BrowserCamera';
import type { BrowserPhotosOptions } from './BrowserPhotos';

/** Set on `window.previewOptions` before the page loads, to start the preview in a given state. */
export interface PreviewOptions {
  /** Stored on the first load only, so a reload acts as a relaunch. */
  data?: SampleData;
  billing?: FakeBillingOptions;
  camera?: BrowserCameraOptions;
  photos?: BrowserPhotosOptions;
  reminders?: FakeRemindersOptions;
  /** Makes the first render throw, or every storage read or write reject. */
  fault?: 'render' | 'storageRead' | 'storageWrite';
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}
