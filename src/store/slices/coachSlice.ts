import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../../types/api';
import type { CoachMessage } from '../../types/coach';
import { userDataDeleted } from '../actions';

interface CoachStatus {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Every stored message from this sequence number on is loaded. */
  firstLoadedSequence: number;
  nextSequence: number;
  isSending: boolean;
  /** Why the latest send failed. */
  failure: ApiFailure | null;
}

const messagesAdapter = createEntityAdapter<CoachMessage>({
  sortComparer: (first, second) => second.sequence - first.sequence,
});

const initialState = messagesAdapter.getInitialState<CoachStatus>({
  loadStatus: 'loading',
  firstLoadedSequence: 0,
  nextSequence: 0,
  isSending: false,
  failure: null,
});

export const coachSlice = createSlice({
  name: 'coach',
  initialState,
  reducers: {
    messagePageLoaded(
      state,
      { payload }: PayloadAction<{ messages: CoachMessage[]; start: number; end: number }>,
    ) {
      messagesAdapter.addMany(state, payload.messages);
      state.firstLoadedSequence = payload.start;
      state.nextSequence = Math.max(state.nextSequence, payload.end);
      state.loadStatus = 'ready';
    },
    conversationLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    messagesUpdated(state, { payload }: PayloadAction<CoachMessage[]>) {
      messagesAdapter.setMany(state, payload);
      state.nextSequence = Math.max(state.nextSequence, ...payload.map(item => item.sequence + 1));
    },
    sendStarted(state) {
      state.isSending = true;
      state.failure = null;
    },
    sendFailed(state, { payload }: PayloadAction<{ messageId: string; failure: ApiFailure }>) {
      messagesAdapter.updateOne(state, { id: payload.messageId, changes: { status: 'failed' } });
      state.failure = payload.failure;
    },
    sendFinished(state) {
      state.isSending = false;
    },
  },
  extraReducers: builder => builder.addCase(userDataDeleted, () => initialState),
  selectors: {
    selectCoachStatus: (state): CoachStatus => state,
    /** Newest first. */
    selectCoachMessages: messagesAdapter.getSelectors().selectAll,
  },
});

export const {
  messagePageLoaded,
  conversationLoadFailed,
  messagesUpdated,
  sendStarted,
  sendFailed,
  sendFinished,
} = coachSlice.actions;
export const { selectCoachStatus, selectCoachMessages } = coachSlice.selectors;
