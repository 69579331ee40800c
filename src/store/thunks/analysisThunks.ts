import { FREE_SCAN_COUNT } from '../../config/limits';
import type { ScanOutcome } from '../../types/photo';
import type { AnalysisResponse, Scan } from '../../types/scan';
import { getThumbnailPath } from '../../utils/thumbnailPath';
import { multipleFacesFound, selectPhotoSelection } from '../slices/scanFlowSlice';
import { scanSaved } from '../slices/scansSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { deleteUnusedPhotos } from './photoThunks';
import { eraseScan } from './scanThunks';

type ScanThunk = AppThunk<Promise<ScanOutcome>>;

const CANCELLED: ScanOutcome = { status: 'cancelled' };

/**
 * The scan's record is the commit point. After a termination, `removeOrphanedScanData` deletes what
 * was written before it, and the record itself counts as the free scan until the counter is written.
 */
function saveScan(analysis: AnalysisResponse, uploadUri: string, signal: AbortSignal): ScanThunk {
  return async (dispatch, getState, { clock, crashReporter, device, repository, thumbnails }) => {
    const { recommendations, stylesToAvoid, ...measuredFace } = analysis;
    const id = device.createUuid();
    const createdAt = new Date(clock.getNow()).toISOString();
    const scan: Scan = { ...measuredFace, id, createdAt, thumbnailPath: getThumbnailPath(id) };
    const freeScansUsed = Math.min(selectSettings(getState()).freeScansUsed + 1, FREE_SCAN_COUNT);

    try {
      await thumbnails.save(uploadUri, scan.thumbnailPath);
      await repository.matches.put({ scanId: id, recommendations, stylesToAvoid });
      if (!signal.aborted) {
        await repository.scans.put(scan);
        await repository.settings.put({ ...selectSettings(getState()), freeScansUsed });
        dispatch(settingsChanged({ freeScansUsed }));
        dispatch(scanSaved(scan));
        return { status: 'saved', scanId: id };
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
    await dispatch(eraseScan(scan)).catch(crashReporter.reportError);
    return signal.aborted ? CANCELLED : { status: 'failed', failure: { code: 'SAVE_FAILED' } };
  };
}

function uploadCrop(signal: AbortSignal): ScanThunk {
  return async (dispatch, getState, { api, crashReporter, photos }) => {
    const selection = selectPhotoSelection(getState());
    if (selection.status !== 'ready') {
      return CANCELLED;
    }
    const photoUri = await photos
      .createUpload(selection.photo, selection.cropRect)
      .catch(() => null);
    if (signal.aborted) {
      return CANCELLED;
    }
    if (photoUri === null) {
      crashReporter.recordFailedCall('createUpload', 'CROP_FAILED');
      return { status: 'failed', failure: { code: 'CROP_FAILED' } };
    }

    const { installId } = selectSettings(getState());
    const result = await api.analyzePhoto({ installId, photoUri, signal });
    if (signal.aborted) {
      return CANCELLED;
    }
    if (result.ok) {
      return dispatch(saveScan(result.value, photoUri, signal));
    }
    const { code } = result.failure;
    if (code === 'MULTI_FACE') {
      dispatch(multipleFacesFound());
      return { status: 'multipleFaces' };
    }
    return code === 'CANCELLED'
      ? CANCELLED
      : { status: 'failed', failure: { ...result.failure, code } };
  };
}

/** Uploads the confirmed crop and saves its result. It never rejects. */
export function analyzeCrop(signal: AbortSignal): ScanThunk {
  return async dispatch => {
    const outcome = await dispatch(uploadCrop(signal));
    await dispatch(deleteUnusedPhotos());
    return outcome;
  };
}
