import type { DayStatus, Weekday } from '../../types/plan';

export const WEEKDAY_LABELS: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
};

export const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  complete: 'done',
  incomplete: 'not finished',
  neutral: 'nothing due',
};

export const PLAN_DISCLAIMER =
  'This is cosmetic advice, not medical advice. Stop anything that stings or hurts, and ask a pharmacist or doctor about anything that lasts.';
