import { configureStore, type Store } from '@reduxjs/toolkit';

import type { Services } from '../types/services';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which stalls a long history.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
