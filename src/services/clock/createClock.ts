import type { Clock } from '../../types/services/device';

export function createClock(): Clock {
  return { getNow: () => new Date() };
}
