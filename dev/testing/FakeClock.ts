import { TZDate } from '@date-fns/tz';

import type { Clock } from '../../src/types/services/device';

/** Makes date-fns calculate in a given time zone, and serializes in UTC as a `Date` does. */
class ZonedDate extends TZDate {
  override toISOString(): string {
    return new Date(this.getTime()).toISOString();
  }
}

/** Stands still until a test changes its fields. */
export class FakeClock implements Clock {
  constructor(
    /** ISO 8601, with an offset. */
    public isoTime = '2027-01-11T10:00:00Z',
    public timeZone = 'UTC',
  ) {}

  getNow(): Date {
    return new ZonedDate(Date.parse(this.isoTime), this.timeZone);
  }
}
