import { tzOffset } from '@date-fns/tz';
import type { LocalDate } from '@tracker/core/dates';
import { UNKNOWN_TIMEZONE } from '@tracker/core/sync/protocol';
import { Refusal } from './http/refusal';

const MINUTE_MS = 60_000;
const WIDEST_OFFSET_MINUTES = 14 * 60;

let last = { timezone: 'UTC', minute: NaN, offset: 0 };

/** Intl is slow, and one sync asks several times about one zone and minute. */
function offsetMinutes(timezone: string, instant: number) {
  const minute = Math.floor(instant / MINUTE_MS);
  if (timezone !== last.timezone || minute !== last.minute) {
    last = { timezone, minute, offset: tzOffset(timezone, new Date(instant)) };
  }
  return last.offset;
}

export const localDayOf = (instant: number, timezone: string): LocalDate =>
  new Date(instant + offsetMinutes(timezone, instant) * MINUTE_MS).toISOString().slice(0, 10);

export const isTimezone = (name: string, now: number) =>
  Math.abs(offsetMinutes(name, now)) <= WIDEST_OFFSET_MINUTES;

export function checkTimezone(name: string, now: number) {
  if (isTimezone(name, now)) return;
  throw new Refusal(400, UNKNOWN_TIMEZONE, 'The time zone must be a name like Europe/London');
}
