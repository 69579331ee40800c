import { COACH_HISTORY_LENGTH } from '../../config/coach';
import type { CoachMessage, CoachRequest } from '../../types/coach';
import { getCurrentCoachUsage, type CoachUsage } from '../../utils/coachUsage';
import { selectToday } from '../slices/appSlice';
import { selectCoachMessages } from '../slices/coachSlice';
import { selectLatestScan } from '../slices/scansSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { RootState } from '../types';
import { selectDailyCoachLimit, selectVisibleScores } from './gates';

export function selectCoachUsage(state: RootState): CoachUsage {
  return getCurrentCoachUsage(selectSettings(state), selectToday(state));
}

export function selectCoachMessagesLeft(state: RootState): number {
  return Math.max(0, selectDailyCoachLimit(state) - selectCoachUsage(state).coachCountToday);
}

export function selectCoachRequest(state: RootState, message: CoachMessage): CoachRequest {
  const scan = selectLatestScan(state);
  return {
    installId: selectSettings(state).installId,
    topic: message.topic,
    message: message.text,
    resultSummary: scan && {
      faceShape: scan.faceShape,
      secondShape: scan.secondShape,
      confidence: scan.confidence,
      scores: selectVisibleScores(state, scan),
    },
    history: selectCoachMessages(state)
      .filter(({ status }) => status === 'sent')
      .slice(0, COACH_HISTORY_LENGTH)
      .reverse()
      .map(({ role, text }) => ({ role, text })),
  };
}
