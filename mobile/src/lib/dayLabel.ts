import { daysBetween, type LocalDate } from '@tracker/core/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { localDateOf, localTimeOf } from './localDate';

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

/** "Today", "Yesterday", "Mon 4 Jan", or "4 Jan 2026" in another year. */
export function dayLabel(date: LocalDate, today: LocalDate) {
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy';
  return NEAR_DAYS[daysBetween(today, date) + 1] ?? format(parseISO(date), pattern);
}

/** "Yesterday, 18:05". */
export const momentLabel = (instant: string, today: LocalDate) =>
  `${dayLabel(localDateOf(instant), today)}, ${localTimeOf(instant)}`;
