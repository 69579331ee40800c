import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate } from '../types/time';

export function toLocalDate(time: Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}
