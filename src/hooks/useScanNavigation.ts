import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppStore } from '../store/hooks';
import { selectPhotoSource } from '../store/slices/scanFlowSlice';
import { deleteUnusedPhotos, loadPhoto, pickLibraryPhoto } from '../store/thunks/photoThunks';
import type { RootStackParamList } from '../types/navigation';
import type { PhotoSource } from '../types/photo';
import { useExclusiveTask } from './useExclusiveTask';

type RouteName = keyof RootStackParamList;

const SOURCE_ROUTES: Record<PhotoSource, RouteName[]> = {
  camera: ['ScanSource', 'Camera'],
  library: ['ScanSource'],
};

interface ScanNavigation {
  /** Opens Crop on the file at `uri`, or deletes the file if the user has left this screen. */
  cropPhoto: (source: PhotoSource, uri: string) => void;
  openLibrary: () => void;
  isLibraryOpen: boolean;
  /** Reopens the source of the latest photo. */
  reopenSource: () => void;
  /** Removes Crop from under Analyzing, which discards the photo. */
  closeCrop: () => void;
  /** Replaces the whole flow, so that Back from Result leads to the tabs. */
  showResult: (scanId: string) => void;
}

export function useScanNavigation(): ScanNavigation {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();

  /** Shows `names` above the latest photo's source. A route that is already open stays mounted. */
  const showAboveSource = useCallback(
    (names: RouteName[]): void => {
      const flowNames = [...SOURCE_ROUTES[selectPhotoSource(store.getState())], ...names];
      navigation.dispatch(state => {
        const flowStartIndex = state.routes.findIndex(route => route.name === 'ScanSource');
        const routes = [
          ...state.routes.slice(0, flowStartIndex),
          ...flowNames.map(name => state.routes.find(route => route.name === name) ?? { name }),
        ];
        return CommonActions.reset({ ...state, index: routes.length - 1, routes });
      });
    },
    [navigation, store],
  );

  function cropPhoto(source: PhotoSource, uri: string): void {
    if (navigation.isFocused()) {
      void dispatch(loadPhoto(source, uri));
      showAboveSource(['Crop']);
    } else {
      void dispatch(deleteUnusedPhotos());
    }
  }

  const [openLibrary, isLibraryOpen] = useExclusiveTask(async () => {
    const uri = await dispatch(pickLibraryPhoto());
    if (uri) {
      cropPhoto('library', uri);
    }
  });

  return {
    cropPhoto,
    openLibrary,
    isLibraryOpen,
    reopenSource: () =>
      selectPhotoSource(store.getState()) === 'camera' ? showAboveSource([]) : openLibrary(),
    closeCrop: useCallback(() => showAboveSource(['Analyzing']), [showAboveSource]),
    showResult: useCallback(
      scanId =>
        navigation.dispatch(state =>
          CommonActions.reset({
            ...state,
            index: 1,
            routes: [...state.routes.slice(0, 1), { name: 'Result', params: { scanId } }],
          }),
        ),
      [navigation],
    ),
  };
}
