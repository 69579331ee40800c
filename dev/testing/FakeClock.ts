import { TZDate } from '@date-fns/tz';

import type { Clock } from '../../src/types/services/device';

/** Stands still. `TZDate` makes date-fns calculate in `timeZone` instead of the process's zone. */
export class FakeClock implements Clock {
  constructor(
    /** ISO 8601, with an offset. */
    public isoTime = '2027-01-11T10:00:00Z',
    public timeZone = 'UTC',
  ) {}

  getNow(): Date {
    return new TZDate(Date.parse(this.isoTime), this.timeZone);
  }
}
