import type { CachedEntitlement } from '../types/billing';
import { isCacheValid } from './entitlement';

const cached: CachedEntitlement = {
  isPro: true,
  plan: 'weekly',
  expiresAt: '2027-01-12T10:00:00.000Z',
  checkedAt: '2027-01-11T10:00:00.000Z',
};

it.each([
  ['at once', '2027-01-11T10:00:00Z', true],
  ['after the billing period ended, since it may have renewed', '2027-01-13T10:00:00Z', true],
  ['after exactly 7 days', '2027-01-18T10:00:00Z', true],
  ['after 7 days and a second', '2027-01-18T10:00:01Z', false],
  ['with the clock moved back an hour', '2027-01-11T09:00:00Z', true],
  ['with the clock moved back a month', '2026-12-11T10:00:00Z', false],
])('decides the validity of the cache %s', (_name, isoTime, expected) => {
  expect(isCacheValid(cached, new Date(isoTime))).toBe(expected);
});
