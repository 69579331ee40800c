import type { ReactElement } from 'react';

import { FREE_DAILY_COACH_MESSAGES, PRO_DAILY_COACH_MESSAGES } from '../../config/limits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePaywall } from '../../hooks/usePaywall';
import { useAppSelector } from '../../store/hooks';
import { selectCoachMessagesLeft } from '../../store/selectors/coach';
import { selectIsPro } from '../../store/selectors/gates';
import { selectCoachStatus } from '../../store/slices/coachSlice';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Says why a message cannot be sent now, if there is a reason. */
export function CoachNotice(): ReactElement | null {
  const openPaywall = usePaywall();
  const isOnline = useIsOnline();
  const isPro = useAppSelector(selectIsPro);
  const messagesLeft = useAppSelector(selectCoachMessagesLeft);
  const { failure } = useAppSelector(selectCoachStatus);

  if (messagesLeft === 0 && !isPro) {
    return (
      <Notice
        icon="crown"
        tone="gold"
        title={`That’s your ${FREE_DAILY_COACH_MESSAGES} free messages today`}
        message={`They come back at midnight. Pro gives you ${PRO_DAILY_COACH_MESSAGES} a day.`}
      >
        <Button
          variant="secondary"
          label="See Pro"
          isCompact
          onPress={() => openPaywall('coach')}
        />
      </Notice>
    );
  }
  if (messagesLeft === 0 || failure?.limit === 'daily') {
    return (
      <Notice
        icon="weather-night"
        tone="info"
        title="That’s all for today"
        message={`Your ${PRO_DAILY_COACH_MESSAGES} messages reset at midnight.`}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="wifi-off"
        tone="warning"
        title="You’re offline"
        message="Connect to ask the coach. A message that isn’t sent doesn’t count."
      />
    );
  }
  if (failure && failure.code !== 'OFFLINE') {
    return (
      <Notice
        icon="cloud-alert-outline"
        message="The coach didn’t answer, so that message didn’t count. Try again in a moment."
      />
    );
  }
  return null;
}
