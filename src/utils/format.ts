import { format } from 'date-fns/format';

import type { MeasurementName } from '../types/scan';

/** "Jan 11, 2027", in the device's time zone. */
export function formatDate(isoTime: string): string {
  return format(isoTime, 'MMM d, yyyy');
}

/** "4:05 PM", in the device's time zone. */
export function formatTime(time: Date | string): string {
  return format(time, 'p');
}

/** "Jan 11, 2027 · 4:05 PM", which wraps only between the date and the time. */
export function formatDateTime(isoTime: string): string {
  return `${formatDate(isoTime)}\u00A0· ${formatTime(isoTime).replace(' ', '\u00A0')}`;
}

export function formatMeasurement(name: MeasurementName, value: number): string {
  return name === 'jawAngleDeg' ? `${Math.round(value)}°` : value.toFixed(2);
}

/** "1 day", "2 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
