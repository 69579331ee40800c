import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { STARTER_QUESTIONS } from '../../config/coach';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConversationScroll } from '../../hooks/useConversationScroll';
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

function isNewTopic(messages: CoachMessage[], topic: CoachTopic | undefined): boolean {
  const lastQuestion = messages.find(message => message.role === 'user');
  return !lastQuestion || (topic !== undefined && topic !== lastQuestion.topic);
}

export function Conversation({ topic, onSend }: ConversationProps): ReactElement {
  const dispatch = useAppDispatch();
  const messages = useAppSelector(selectCoachMessages);
  const hasMessagesLeft = useAppSelector(selectCoachMessagesLeft) > 0;
  const newestMessage = messages[0];
  const showsStarters = isNewTopic(messages, topic);
  const suggestions = showsStarters
    ? STARTER_QUESTIONS[topic ?? 'general']
    : (newestMessage?.followUpQuestions?.slice(0, MAX_FOLLOW_UP_COUNT) ?? []);
  const { listRef, createLayoutHandler } = useConversationScroll(
    newestMessage?.id,
    newestMessage?.role === 'coach' && !showsStarters,
  );

  const [initialMessageId] = useState(newestMessage?.id);
  const isNewReply = newestMessage?.role === 'coach' && newestMessage.id !== initialMessageId;
  useAnnouncement(isNewReply ? newestMessage.text : null);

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
          <SuggestedQuestions questions={suggestions} onAsk={text => onSend({ text, topic })} />
        )}
      </View>
    );

  if (!newestMessage) {
    return <CoachWelcome>{nextSteps}</CoachWelcome>;
  }
  return (
    <FlatList
      ref={listRef}
      onLayout={createLayoutHandler('list')}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <View onLayout={index === 0 ? createLayoutHandler('newestMessage') : undefined}>
          <MessageBubble message={item} onRetry={retryMessage} />
        </View>
      )}
      ListHeaderComponent={<View onLayout={createLayoutHandler('nextSteps')}>{nextSteps}</View>}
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
