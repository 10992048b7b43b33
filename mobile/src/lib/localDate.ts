import type { LocalDate } from '@tracker/core/dates';
import { formatISO } from 'date-fns/formatISO';

/** The date of an instant where the phone is. */
export const localDateOf = (instant: Date | string | number): LocalDate =>
  formatISO(new Date(instant), { representation: 'date' });
