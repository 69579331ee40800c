import { COACH_PAGE_SIZE } from '../../config/coach';
import type { CoachMessage } from '../../types/coach';
import { conversationLoadFailed, messagePageLoaded, selectCoachStatus } from '../slices/coachSlice';
import type { AppThunk } from '../types';

/** A message stored as `sending` was interrupted when the app was terminated. */
function markInterruptedAsFailed(message: CoachMessage): CoachMessage {
  return message.status === 'sending' ? { ...message, status: 'failed' } : message;
}

/** Loads the page of messages that ends just before the sequence number `end`. */
function loadPage(end: number): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    const start = Math.max(0, end - COACH_PAGE_SIZE);
    const ids = Array.from({ length: end - start }, (_, offset) => String(start + offset));
    const messages = await repository.coachMessages.getMany(ids);
    dispatch(messagePageLoaded({ messages: messages.map(markInterruptedAsFailed), start, end }));
  };
}

export function loadConversation(): AppThunk {
  return async (dispatch, _getState, { repository, crashReporter }) => {
    try {
      const ids = await repository.coachMessages.listIds();
      await dispatch(loadPage(ids.reduce((end, id) => Math.max(end, Number(id) + 1), 0)));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(conversationLoadFailed());
    }
  };
}

export function loadEarlierMessages(): AppThunk {
  return async (dispatch, getState, { crashReporter }) => {
    const { firstLoadedSequence } = selectCoachStatus(getState());
    if (firstLoadedSequence > 0) {
      await dispatch(loadPage(firstLoadedSequence)).catch(crashReporter.reportError);
    }
  };
}
