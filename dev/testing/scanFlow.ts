import type { ApiFailure } from '../../src/types/api';
import type { TestServices } from './createTestServices';
import { pressButton } from './renderApp';

/** Goes from Home to Crop. */
export async function openCrop(source: 'Library' | 'Camera' = 'Library'): Promise<void> {
  await pressButton('Start scan');
  await pressButton(source);
  if (source === 'Camera') {
    await pressButton('Take photo');
  }
}

/** Goes from Home to the outcome of a scan. */
export async function runScan(source?: 'Library' | 'Camera'): Promise<void> {
  await openCrop(source);
  await pressButton('Analyze');
}

export function failNextScan({ api }: TestServices, failure: ApiFailure): void {
  api.analyzePhoto.mockResolvedValueOnce({ ok: false, failure });
}
