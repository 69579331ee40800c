import { userDataDeleted } from '../actions';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { loadSettings } from './settingsThunks';

function deleteFiles(): AppThunk {
  return async (_dispatch, _getState, { photos, thumbnails }) => {
    const paths = await thumbnails.listPaths();
    await Promise.all(paths.map(path => thumbnails.remove(path)));
    await photos.deleteTemporaryFiles();
  };
}

/** Removes the reminder and every file and key, and creates a new install ID. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { crashReporter, reminders, repository }) => {
    try {
      await reminders.cancel();
      await dispatch(deleteFiles());
      // Storage goes last: until then a failure leaves the user in Settings, able to try again.
      await repository.clear();
      dispatch(userDataDeleted());
      await dispatch(loadSettings());
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(
        toastShown({
          tone: 'error',
          title: 'Couldn’t delete everything',
          message: 'Some of your data is still on this phone. Please try again.',
        }),
      );
    }
  };
}
