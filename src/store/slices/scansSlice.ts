import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Scan } from '../../types/scan';
import { userDataDeleted } from '../actions';

interface ScansState {
  /** Newest first. */
  items: Scan[];
}

const initialState: ScansState = { items: [] };

function sortNewestFirst(scans: Scan[]): Scan[] {
  return [...scans].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scansLoaded: (_state, action: PayloadAction<Scan[]>) => ({
      // Immer walks every new value in depth unless it is already frozen.
      items: freeze(sortNewestFirst(action.payload)),
    }),
    scanSaved(state, action: PayloadAction<Scan>) {
      state.items.unshift(action.payload);
    },
    scanDeleted(state, action: PayloadAction<string>) {
      state.items = state.items.filter(scan => scan.id !== action.payload);
    },
  },
  extraReducers: builder => builder.addCase(userDataDeleted, () => initialState),
  selectors: {
    selectScans: state => state.items,
    selectLatestScan: (state): Scan | undefined => state.items[0],
    selectScanById: (state, scanId: string) => state.items.find(scan => scan.id === scanId),
  },
});

export const { scansLoaded, scanSaved, scanDeleted } = scansSlice.actions;
export const { selectScans, selectLatestScan, selectScanById } = scansSlice.selectors;
