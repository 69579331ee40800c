import { scanDeleted, scansLoaded } from '../slices/scansSlice';
import type { Scan } from '../../types/scan';
import type { AppThunk } from '../types';
import { persist } from './persist';

export function loadScans(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(scansLoaded(await repository.scans.list()));
  };
}

/** Removes the scan's record first; `removeOrphanedScanData` finishes an interrupted deletion. */
export function deleteScan(scan: Scan): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { repository, thumbnails }) =>
    dispatch(
      persist(async () => {
        await repository.scans.remove(scan.id);
        dispatch(scanDeleted(scan.id));
        await thumbnails.remove(scan.thumbnailPath);
        await repository.matches.remove(scan.id);
      }),
    );
}

/** Deletes the photos and matches that a terminated scan or deletion left behind. */
export function removeOrphanedScanData(): AppThunk {
  return async (_dispatch, _getState, { photos }) => {
    await photos.deleteTemporaryFiles();
  };
}
