import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { Conversation } from '../components/coach/Conversation';
import { MessageInput } from '../components/coach/MessageInput';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { screenStyles } from '../components/screenStyles';
import { TabScreen } from '../components/TabScreen';
import { COACH_TOPIC_LABELS, COACH_TOPICS } from '../config/coach';
import { spacing } from '../config/theme';
import { useCoachComposer } from '../hooks/useCoachComposer';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCoachMessagesLeft } from '../store/selectors/coach';
import { selectCoachStatus } from '../store/slices/coachSlice';
import { loadConversation } from '../store/thunks/coachHistoryThunks';
import type { CoachTopic } from '../types/coach';
import { formatCount } from '../utils/format';

export function CoachScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { loadStatus, isSending } = useAppSelector(selectCoachStatus);
  const messagesLeft = useAppSelector(selectCoachMessagesLeft);
  const { draft, setDraft, sendDraft, sendQuestion } = useCoachComposer();
  const [topic, setTopic] = useState<CoachTopic>();
  const { contentPadding } = useTabBarLayout();
  // The tab capsule is hidden while the keyboard is open.
  const paddingBottom = useIsKeyboardVisible() ? spacing.sm : contentPadding - spacing.sm;

  useEffect(() => {
    void dispatch(loadConversation());
  }, [dispatch]);

  return (
    <KeyboardAvoidingView behavior="padding" style={screenStyles.root}>
      <TabScreen
        title="Coach"
        subtitle={`${formatCount(messagesLeft, 'message')} left today`}
        isScrollable={loadStatus !== 'ready'}
        headerAction={
          <Button
            variant="secondary"
            label="Support"
            icon="hand-heart-outline"
            isCompact
            onPress={() => navigation.navigate('Support')}
          />
        }
      >
        {loadStatus === 'loading' && <LoadingState label="Loading your conversation" />}
        {loadStatus === 'failed' && (
          <EmptyState
            scene="serverError"
            title="Couldn’t open your chat"
            message="Your messages are still on this phone."
          >
            <Button label="Try again" onPress={() => dispatch(loadConversation())} />
          </EmptyState>
        )}
        {loadStatus === 'ready' && (
          <>
            <Conversation topic={topic} onSend={sendQuestion} />
            <View style={{ paddingBottom }}>
              <ChipRow isFullWidth>
                {COACH_TOPICS.map(option => (
                  <Chip
                    key={option}
                    role="checkbox"
                    label={COACH_TOPIC_LABELS[option]}
                    isSelected={option === topic}
                    onPress={() => setTopic(option === topic ? undefined : option)}
                  />
                ))}
              </ChipRow>
              <MessageInput
                value={draft}
                isSending={isSending}
                onChange={setDraft}
                onSend={() => sendDraft(topic)}
              />
            </View>
          </>
        )}
      </TabScreen>
    </KeyboardAvoidingView>
  );
}
