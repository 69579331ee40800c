import type { PhotoSource } from '../../types/photo';
import { createInitialCrop } from '../../utils/cropGeometry';
import {
  photoDiscarded,
  photoLoaded,
  photoLoadFailed,
  photoSelected,
  selectPhotoSelection,
} from '../slices/scanFlowSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export function requestCameraAccess(): AppThunk<Promise<CameraAccess>> {
  return async (_dispatch, _getState, { camera, crashReporter }) => {
    try {
      if (!(await camera.hasFrontCamera())) {
        return 'unavailable';
      }
      return (await camera.requestPermission()) ? 'granted' : 'denied';
    } catch (error) {
      crashReporter.reportError(error);
      return 'unavailable';
    }
  };
}

/**
 * Deletes the temporary files unless a photo is in use, in which case `discardPhoto` follows later.
 * Each step that writes a file ends with this, because the user can leave while the step runs.
 */
export function deleteUnusedPhotos(): AppThunk {
  return async (_dispatch, getState, { photos, crashReporter }) => {
    const { status } = selectPhotoSelection(getState());
    if (status === 'none' || status === 'unreadable') {
      await photos.deleteTemporaryFiles().catch(crashReporter.reportError);
    }
  };
}

export function discardPhoto(): AppThunk {
  return dispatch => {
    dispatch(photoDiscarded());
    return dispatch(deleteUnusedPhotos());
  };
}

/** Resolves to null when the user cancels, and after showing the error when the picker fails. */
export function pickLibraryPhoto(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { photos, crashReporter }) => {
    try {
      return await photos.pickFromLibrary();
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(
        toastShown({
          tone: 'error',
          title: 'Couldn’t get that photo',
          message: 'Try again, or use the camera.',
        }),
      );
      await dispatch(deleteUnusedPhotos());
      return null;
    }
  };
}

/** Makes the file at `uri` the photo to crop. */
export function loadPhoto(source: PhotoSource, uri: string): AppThunk {
  return async (dispatch, getState, { photos, crashReporter }) => {
    dispatch(photoSelected({ source, uri }));
    const photo = await photos.normalizePhoto(uri).catch(() => null);

    const selection = selectPhotoSelection(getState());
    if (selection.status === 'loading' && selection.originalUri === uri) {
      if (photo) {
        dispatch(photoLoaded({ photo, cropRect: createInitialCrop(photo) }));
      } else {
        crashReporter.recordFailedCall('normalizePhoto', 'UNREADABLE');
        dispatch(photoLoadFailed());
      }
    }
    await dispatch(deleteUnusedPhotos());
  };
}
