import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';

/** Runs a storage write. A failure is reported, shown to the user, and resolves to false. */
export function persist(write: () => Promise<void>): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { crashReporter }) => {
    try {
      await write();
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(
        toastShown({
          tone: 'error',
          title: 'Couldn’t save that',
          message: 'Your phone may be out of space. Free some up and try again.',
        }),
      );
      return false;
    }
  };
}
