import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Recommendation, ScanMatches } from '../../types/matches';
import { userDataDeleted } from '../actions';
import { scanDeleted } from './scansSlice';

interface MatchesState {
  /** Absent until loaded, and `unavailable` when the record is missing or unreadable. */
  byScanId: Record<string, ScanMatches | 'unavailable'>;
  saved: Recommendation[];
}

const initialState: MatchesState = { byScanId: {}, saved: [] };

export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {
    matchesLoaded(state, action: PayloadAction<ScanMatches>) {
      state.byScanId[action.payload.scanId] = action.payload;
    },
    matchesLoadFailed(state, action: PayloadAction<string>) {
      state.byScanId[action.payload] = 'unavailable';
    },
    savedMatchesLoaded(state, action: PayloadAction<Recommendation[]>) {
      state.saved = action.payload;
    },
    matchSaved(state, { payload }: PayloadAction<Recommendation>) {
      state.saved = [...state.saved.filter(saved => saved.id !== payload.id), payload];
    },
    matchUnsaved(state, action: PayloadAction<string>) {
      state.saved = state.saved.filter(saved => saved.id !== action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(scanDeleted, (state, action) => {
        delete state.byScanId[action.payload];
      })
      .addCase(userDataDeleted, () => initialState),
  selectors: {
    selectScanMatches: (state, scanId: string) => state.byScanId[scanId],
    selectRecommendation(state, scanId: string, id: string) {
      const matches = state.byScanId[scanId];
      const recommendations = typeof matches === 'object' ? matches.recommendations : [];
      return [...recommendations, ...state.saved].find(recommendation => recommendation.id === id);
    },
    selectSavedMatches: state => state.saved,
    selectIsMatchSaved: (state, id: string) => state.saved.some(saved => saved.id === id),
  },
});

export const { matchesLoaded, matchesLoadFailed, savedMatchesLoaded, matchSaved, matchUnsaved } =
  matchesSlice.actions;
export const { selectScanMatches, selectRecommendation, selectSavedMatches, selectIsMatchSaved } =
  matchesSlice.selectors;
