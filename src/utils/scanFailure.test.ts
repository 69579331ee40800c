import { FakeClock } from '../../dev/testing/FakeClock';
import { describeScanFailure } from './scanFailure';

it.each([
  ['2027-01-11T10:00:00-05:00', 14 * 3600, 'at 12:00 AM, in about 14 hours'],
  ['2027-01-11T23:19:59-05:00', 2400, 'at 12:00 AM, in about 40 minutes'],
  ['2027-01-11T23:59:50-05:00', 10, 'at 12:00 AM, in about 1 minute'],
  ['2027-01-11T10:00:00-05:00', undefined, 'at midnight'],
])('at %s with Retry-After %s, the daily cap resets %s', (time, retryAfterSeconds, expected) => {
  const now = new FakeClock(time, 'America/New_York').getNow();

  const actual = describeScanFailure(
    { code: 'RATE_LIMIT', limit: 'daily', retryAfterSeconds },
    now,
  );

  expect(actual.message).toContain(`You can scan again ${expected}.`);
});

it('gives general advice for a quality reason that it does not know', () => {
  const actual = describeScanFailure({ code: 'LOW_IMAGE_QUALITY' }, new Date());

  expect(actual.title).toBe('This photo is hard to measure');
});
