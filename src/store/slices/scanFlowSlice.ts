import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CropRect, Photo, PhotoSource } from '../../types/photo';
import { userDataDeleted } from '../actions';

export type PhotoSelection =
  | { status: 'none' }
  | { status: 'loading'; originalUri: string }
  | { status: 'unreadable' }
  | { status: 'ready'; photo: Photo; cropRect: CropRect; hasMultipleFaces: boolean };

interface ScanFlowState {
  /** The source of the latest photo. It outlives the photo, so that Retry can reopen it. */
  source: PhotoSource;
  selection: PhotoSelection;
}

const initialState: ScanFlowState = { source: 'camera', selection: { status: 'none' } };

export const scanFlowSlice = createSlice({
  name: 'scanFlow',
  initialState,
  reducers: {
    photoSelected(state, action: PayloadAction<{ source: PhotoSource; uri: string }>) {
      state.source = action.payload.source;
      state.selection = { status: 'loading', originalUri: action.payload.uri };
    },
    photoLoaded(state, action: PayloadAction<{ photo: Photo; cropRect: CropRect }>) {
      state.selection = { status: 'ready', ...action.payload, hasMultipleFaces: false };
    },
    photoLoadFailed(state) {
      state.selection = { status: 'unreadable' };
    },
    photoDiscarded(state) {
      state.selection = { status: 'none' };
    },
    cropConfirmed({ selection }, action: PayloadAction<CropRect>) {
      if (selection.status === 'ready') {
        selection.cropRect = action.payload;
        selection.hasMultipleFaces = false;
      }
    },
    multipleFacesFound({ selection }) {
      if (selection.status === 'ready') {
        selection.hasMultipleFaces = true;
      }
    },
  },
  extraReducers: builder => builder.addCase(userDataDeleted, () => initialState),
  selectors: {
    selectPhotoSource: state => state.source,
    selectPhotoSelection: state => state.selection,
  },
});

export const {
  photoSelected,
  photoLoaded,
  photoLoadFailed,
  photoDiscarded,
  cropConfirmed,
  multipleFacesFound,
} = scanFlowSlice.actions;
export const { selectPhotoSource, selectPhotoSelection } = scanFlowSlice.selectors;
