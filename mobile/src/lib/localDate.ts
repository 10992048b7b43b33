import type { LocalDate } from '@tracker/core/dates';
import { format } from 'date-fns/format';

/** The date of an instant where the phone is. */
export const localDateOf = (instant: Date | string | number): LocalDate =>
  format(new Date(instant), 'yyyy-MM-dd');
