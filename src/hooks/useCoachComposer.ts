import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppDispatch, useAppStore } from '../store/hooks';
import { selectCoachMessagesLeft } from '../store/selectors/coach';
import { selectIsPro } from '../store/selectors/gates';
import { toastShown } from '../store/slices/toastSlice';
import { sendCoachMessage, type Question, type SendOutcome } from '../store/thunks/coachSendThunks';
import type { CoachTopic } from '../types/coach';
import { usePaywall } from './usePaywall';

export interface CoachComposer {
  draft: string;
  setDraft: (draft: string) => void;
  sendDraft: (topic: CoachTopic | undefined) => void;
  sendQuestion: (question: Question) => void;
}

/** Sends questions. A draft that does not reach the conversation stays in the input. */
export function useCoachComposer(): CoachComposer {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const openPaywall = usePaywall();
  const [draft, setDraft] = useState('');

  const send = useCallback(
    async (question: Question, resumeAction: () => void): Promise<SendOutcome> => {
      const outcome = await dispatch(sendCoachMessage(question));
      if (outcome === 'limitReached' && selectIsPro(store.getState())) {
        dispatch(toastShown({ tone: 'info', title: 'Your messages reset at midnight' }));
      } else if (outcome === 'limitReached' && navigation.isFocused()) {
        openPaywall('coach', resumeAction);
      }
      return outcome;
    },
    [dispatch, navigation, openPaywall, store],
  );

  const sendQuestion = useCallback(
    function sendOrResume(question: Question): void {
      void send(question, () => sendOrResume(question));
    },
    [send],
  );

  async function sendDraft(topic: CoachTopic | undefined): Promise<void> {
    if (selectCoachMessagesLeft(store.getState()) > 0) {
      setDraft('');
    }
    const outcome = await send({ text: draft, topic }, () => sendDraft(topic));
    if (outcome === 'posted') {
      setDraft(current => (current === draft ? '' : current));
    } else {
      setDraft(current => current || draft);
    }
  }

  return { draft, setDraft, sendDraft, sendQuestion };
}
