import { getCurrentCoachUsage } from './coachUsage';

const stored = { coachCountDate: '2027-03-16', coachCountToday: 3 };

it('keeps the count on the same date', () => {
  expect(getCurrentCoachUsage(stored, '2027-03-16')).toEqual(stored);
});

it('resets the count on a later date', () => {
  expect(getCurrentCoachUsage(stored, '2027-03-17').coachCountToday).toBe(0);
});

it('keeps the count and its date after flying west', () => {
  expect(getCurrentCoachUsage(stored, '2027-03-15')).toEqual(stored);
});

it('moves a date from a wrong clock to today and keeps the count', () => {
  expect(getCurrentCoachUsage(stored, '2027-01-11')).toEqual({
    coachCountDate: '2027-01-11',
    coachCountToday: 3,
  });
});
