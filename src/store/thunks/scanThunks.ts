import { FREE_SCAN_COUNT } from '../../config/limits';
import type { Scan } from '../../types/scan';
import { getThumbnailPath } from '../../utils/thumbnailPath';
import { selectFreeScansLeft } from '../selectors/gates';
import { scanDeleted, scansLoaded } from '../slices/scansSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { persist } from './persist';
import { updateSettings } from './settingsThunks';

export function loadScans(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(scansLoaded(await repository.scans.list()));
  };
}

/** Removes the scan's record first; `removeOrphanedScanData` finishes an interrupted deletion. */
export function eraseScan(scan: Scan): AppThunk {
  return async (dispatch, _getState, { repository, thumbnails }) => {
    await repository.scans.remove(scan.id);
    dispatch(scanDeleted(scan.id));
    await thumbnails.remove(scan.thumbnailPath);
    await repository.matches.remove(scan.id);
  };
}

/** Deletes `scan` without refunding it. Resolves to whether the deletion succeeded. */
export function deleteScan(scan: Scan): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // The counter lags if the app was terminated right after it wrote the scan's record.
    const freeScansUsed = FREE_SCAN_COUNT - selectFreeScansLeft(getState());
    if (freeScansUsed > selectSettings(getState()).freeScansUsed) {
      await dispatch(updateSettings({ freeScansUsed }));
    }
    return dispatch(persist(() => dispatch(eraseScan(scan))));
  };
}

/**
 * Deletes the photos and matches that a terminated scan or deletion left behind. It compares keys
 * and file names only, so it reads no record, and an unreadable scan keeps its thumbnail.
 */
export function removeOrphanedScanData(): AppThunk {
  return async (_dispatch, _getState, { crashReporter, photos, repository, thumbnails }) => {
    const [scanIds, matchIds, thumbnailPaths] = await Promise.all([
      repository.scans.listIds(),
      repository.matches.listIds(),
      thumbnails.listPaths(),
      photos.deleteTemporaryFiles().catch(crashReporter.reportError),
    ]);
    const storedIds = new Set(scanIds);
    const usedPaths = new Set(scanIds.map(getThumbnailPath));
    await Promise.all([
      ...thumbnailPaths.filter(path => !usedPaths.has(path)).map(path => thumbnails.remove(path)),
      ...matchIds.filter(id => !storedIds.has(id)).map(id => repository.matches.remove(id)),
    ]);
  };
}
