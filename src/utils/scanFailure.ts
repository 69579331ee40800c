import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { PRO_DAILY_SCANS } from '../config/limits';
import {
  FAILURE_DESCRIPTIONS,
  IMAGE_QUALITY_DESCRIPTIONS,
  type FailureDescription,
} from '../config/scanFailures';
import type { ScanFailure } from '../types/photo';
import { formatCount, formatTime } from './format';

const MINUTES_PER_HOUR = 60;

/** "at 12:00 AM, in about 14 hours". */
function describeReset(now: Date, retryAfterSeconds: number | undefined): string {
  if (retryAfterSeconds === undefined) {
    return 'at midnight';
  }
  const resetTime = roundToNearestMinutes(addSeconds(now, retryAfterSeconds));
  const minuteCount = Math.max(1, differenceInMinutes(resetTime, now));
  const duration =
    minuteCount < MINUTES_PER_HOUR
      ? formatCount(minuteCount, 'minute')
      : formatCount(Math.round(minuteCount / MINUTES_PER_HOUR), 'hour');
  return `at ${formatTime(resetTime)}, in about ${duration}`;
}

export function isDailyLimit({ code, limit }: ScanFailure): boolean {
  return code === 'RATE_LIMIT' && limit !== 'ip';
}

/** The wording for `failure`, which happened at `failedAt`. */
export function describeScanFailure(failure: ScanFailure, failedAt: Date): FailureDescription {
  if (isDailyLimit(failure)) {
    return {
      picture: { scene: 'dailyLimit' },
      title: 'That’s all for today',
      message: `Fair use allows ${PRO_DAILY_SCANS} scans a day. You can scan again ${describeReset(failedAt, failure.retryAfterSeconds)}.`,
    };
  }
  if (failure.code === 'LOW_IMAGE_QUALITY' && failure.reason) {
    return IMAGE_QUALITY_DESCRIPTIONS[failure.reason];
  }
  return FAILURE_DESCRIPTIONS[failure.code];
}
