import type { TestServices } from './createTestServices';

interface ScanData {
  scanCount: number;
  matchListCount: number;
  thumbnailCount: number;
  temporaryFileCount: number;
  freeScansUsed: number | undefined;
}

export const NO_SCAN_DATA: ScanData = {
  scanCount: 0,
  matchListCount: 0,
  thumbnailCount: 0,
  temporaryFileCount: 0,
  freeScansUsed: 0,
};

export const ONE_SAVED_SCAN: ScanData = {
  scanCount: 1,
  matchListCount: 1,
  thumbnailCount: 1,
  temporaryFileCount: 0,
  freeScansUsed: 1,
};

/** Counts everything that scanning can leave on the phone. */
export async function readScanData({
  photos,
  repository,
  thumbnails,
}: TestServices): Promise<ScanData> {
  return {
    scanCount: (await repository.scans.listIds()).length,
    matchListCount: (await repository.matches.listIds()).length,
    thumbnailCount: thumbnails.paths.size,
    temporaryFileCount: photos.temporaryUris.size,
    freeScansUsed: (await repository.settings.get())?.freeScansUsed,
  };
}

/** Makes the next call of `mock` wait. The returned function lets it run its usual implementation. */
export function deferNextCall<Result, Arguments extends unknown[]>(
  mock: jest.MockInstance<Promise<Result>, Arguments>,
): () => void {
  const implementation = mock.getMockImplementation();
  if (!implementation) {
    throw new Error('deferNextCall requires a mock with an implementation');
  }
  let resume = (): void => undefined;
  const resumed = new Promise<void>(resolve => {
    resume = resolve;
  });
  mock.mockImplementationOnce((...args) => resumed.then(() => implementation(...args)));
  return resume;
}
