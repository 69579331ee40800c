import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Settings } from '../types/settings';
import type { LocalDate } from '../types/time';

/** Time zones span 26 hours, so travel moves the date back by at most two days. */
const MAX_TRAVEL_DAYS = 2;

export type CoachUsage = Pick<Settings, 'coachCountDate' | 'coachCountToday'>;

/** The usage that applies on `today`. Only a date later than the stored one resets the count. */
export function getCurrentCoachUsage(stored: CoachUsage, today: LocalDate): CoachUsage {
  const { coachCountDate, coachCountToday } = stored;
  if (coachCountDate === null || today > coachCountDate) {
    return { coachCountDate: today, coachCountToday: 0 };
  }
  // A date stored by a wrong clock must not block the reset until that date arrives.
  const daysAhead = differenceInCalendarDays(parseISO(coachCountDate), parseISO(today));
  return { coachCountDate: daysAhead > MAX_TRAVEL_DAYS ? today : coachCountDate, coachCountToday };
}
