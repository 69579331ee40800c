import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

/** The notification library rejects a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

/** HH:mm, in the time zone of `date`. */
export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** The instant at `time`, given as HH:mm, on the local date of `date`. */
export function setTimeOfDay(date: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** A date at `time` for pickers and labels. No time zone changes its clocks on that date. */
export function toPickerDate(time: string): Date {
  return setTimeOfDay(new Date(2020, 0, 15), time);
}

/**
 * The first instant after `now` at which the local clock shows `time`. A day on which daylight
 * saving skips `time` is passed over, because a daily trigger would repeat the shifted hour.
 */
export function getNextOccurrence(now: Date, time: string): Date {
  const occurrence = [0, 1, 2]
    .map(dayCount => setTimeOfDay(addDays(now, dayCount), time))
    .find(date => date.getTime() > now.getTime() + MIN_LEAD_TIME_MS && toTimeOfDay(date) === time);
  if (!occurrence) {
    throw new RangeError(`time must be HH:mm, received ${time}`);
  }
  return occurrence;
}
