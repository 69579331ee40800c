import type { CoachMessage, CoachResponse, CoachTopic, ReplyKind } from '../../types/coach';
import { selectCoachMessagesLeft, selectCoachRequest, selectCoachUsage } from '../selectors/coach';
import {
  messagesUpdated,
  selectCoachStatus,
  sendFailed,
  sendFinished,
  sendStarted,
} from '../slices/coachSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { syncToday } from './appThunks';
import { persist } from './persist';
import { updateSettings } from './settingsThunks';

const SAFETY_REPLY_KINDS: ReplyKind[] = ['distress', 'medical', 'unsafe'];

/** After `posted` the message is in the conversation, as sent or failed. Otherwise it is not. */
export type SendOutcome = 'posted' | 'limitReached' | 'notPosted';

export interface Question {
  text: string;
  topic?: CoachTopic;
  /** The failed message that this question retries. */
  retried?: CoachMessage;
}

function createUserMessage({ text, topic, retried }: Question): AppThunk<CoachMessage> {
  return (_dispatch, getState, { clock, device }) => ({
    id: retried?.id ?? device.createUuid(),
    role: 'user',
    text: text.trim(),
    topic,
    status: 'sending',
    createdAt: clock.getNow().toISOString(),
    // A retried message moves to the end, so that its reply follows it.
    sequence: selectCoachStatus(getState()).nextSequence,
  });
}

function storeUserMessage(message: CoachMessage, question: Question): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { repository }) =>
    dispatch(
      persist(async () => {
        await repository.coachMessages.put(message);
        if (question.retried) {
          await repository.coachMessages.remove(String(question.retried.sequence));
        }
        dispatch(messagesUpdated([message]));
      }),
    );
}

function storeReply(message: CoachMessage, response: CoachResponse): AppThunk {
  return async (dispatch, _getState, { repository, clock, device }) => {
    const messages: CoachMessage[] = [
      { ...message, status: 'sent' },
      {
        id: device.createUuid(),
        role: 'coach',
        text: response.reply,
        replyKind: response.replyKind,
        followUpQuestions: response.followUpQuestions,
        status: 'sent',
        createdAt: clock.getNow().toISOString(),
        sequence: message.sequence + 1,
      },
    ];
    dispatch(messagesUpdated(messages));
    await dispatch(persist(() => repository.coachMessages.putMany(messages)));
  };
}

function addToCoachCount(increment: number): AppThunk {
  return async (dispatch, getState) => {
    const { coachCountDate, coachCountToday } = selectCoachUsage(getState());
    await dispatch(
      updateSettings({ coachCountDate, coachCountToday: coachCountToday + increment }),
    );
  };
}

/** Resolves to null when the send failed, or when all data was deleted while it was in flight. */
function requestReply(message: CoachMessage): AppThunk<Promise<CoachResponse | null>> {
  return async (dispatch, getState, { api }) => {
    const request = selectCoachRequest(getState(), message);
    const result = await api.askCoach(request);
    if (selectSettings(getState()).installId !== request.installId) {
      return null;
    }
    if (!result.ok) {
      dispatch(sendFailed({ messageId: message.id, failure: result.failure }));
      return null;
    }
    return result.value;
  };
}

function sendWithinLimit(question: Question): AppThunk<Promise<SendOutcome>> {
  return async dispatch => {
    const message = dispatch(createUserMessage(question));
    if (!(await dispatch(storeUserMessage(message, question)))) {
      return 'notPosted';
    }
    const response = await dispatch(requestReply(message));
    if (response) {
      await Promise.all([
        dispatch(storeReply(message, response)),
        dispatch(addToCoachCount(response.replyKind === 'distress' ? 0 : 1)),
      ]);
    }
    return 'posted';
  };
}

/** The server still reads the message, so that a safety reply is never behind the paywall. */
function sendAtLimit(question: Question): AppThunk<Promise<SendOutcome>> {
  return async dispatch => {
    // This stores the date that `getCurrentCoachUsage` corrects after a wrong clock.
    await dispatch(addToCoachCount(0));
    const message = dispatch(createUserMessage(question));
    const response = await dispatch(requestReply(message));
    if (!response || !SAFETY_REPLY_KINDS.includes(response.replyKind)) {
      return 'limitReached';
    }
    await dispatch(storeUserMessage(message, question));
    await dispatch(storeReply(message, response));
    return 'posted';
  };
}

export function sendCoachMessage(question: Question): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    const { isSending, loadStatus } = selectCoachStatus(getState());
    if (isSending || loadStatus !== 'ready' || question.text.trim() === '') {
      return 'notPosted';
    }
    dispatch(syncToday());
    dispatch(sendStarted());
    const send = selectCoachMessagesLeft(getState()) > 0 ? sendWithinLimit : sendAtLimit;
    const outcome = await dispatch(send(question));
    dispatch(sendFinished());
    return outcome;
  };
}
