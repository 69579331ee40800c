import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { STARTER_QUESTIONS } from '../../config/coach';
import { spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCoachMessagesLeft } from '../../store/selectors/coach';
import { selectCoachMessages } from '../../store/slices/coachSlice';
import { loadEarlierMessages } from '../../store/thunks/coachHistoryThunks';
import type { Question } from '../../store/thunks/coachSendThunks';
import type { CoachMessage, CoachTopic } from '../../types/coach';
import { screenStyles } from '../screenStyles';
import { CoachNotice } from './CoachNotice';
import { CoachWelcome } from './CoachWelcome';
import { MessageBubble } from './MessageBubble';
import { SuggestedQuestions } from './SuggestedQuestions';
import { TypingIndicator } from './TypingIndicator';

const MAX_FOLLOW_UP_COUNT = 2;

interface ConversationProps {
  topic: CoachTopic | undefined;
  onSend: (question: Question) => void;
}

/** The starters of a newly chosen topic, or the latest reply's follow-up questions. */
function listSuggestions(messages: CoachMessage[], topic: CoachTopic | undefined): string[] {
  const lastQuestion = messages.find(message => message.role === 'user');
  if (!lastQuestion || (topic && topic !== lastQuestion.topic)) {
    return STARTER_QUESTIONS[topic ?? 'general'];
  }
  return messages[0]?.followUpQuestions?.slice(0, MAX_FOLLOW_UP_COUNT) ?? [];
}

export function Conversation({ topic, onSend }: ConversationProps): ReactElement {
  const dispatch = useAppDispatch();
  const messages = useAppSelector(selectCoachMessages);
  const hasMessagesLeft = useAppSelector(selectCoachMessagesLeft) > 0;
  const list = useRef<FlatList<CoachMessage>>(null);
  const newestMessage = messages[0];

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestMessage?.id, topic]);

  const retryMessage = useCallback(
    (retried: CoachMessage) => onSend({ text: retried.text, topic: retried.topic, retried }),
    [onSend],
  );

  const nextSteps =
    newestMessage?.status === 'sending' ? (
      <TypingIndicator />
    ) : (
      <View style={styles.nextSteps}>
        <CoachNotice />
        {hasMessagesLeft && (
          <SuggestedQuestions
            questions={listSuggestions(messages, topic)}
            onAsk={text => onSend({ text, topic })}
          />
        )}
      </View>
    );

  if (!newestMessage) {
    return <CoachWelcome>{nextSteps}</CoachWelcome>;
  }
  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={({ item }) => <MessageBubble message={item} onRetry={retryMessage} />}
      ListHeaderComponent={nextSteps}
      onEndReached={() => dispatch(loadEarlierMessages())}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  nextSteps: { gap: spacing.sm },
});
