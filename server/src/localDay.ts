import { tzOffset } from '@date-fns/tz';
import type { LocalDate } from '@tracker/core/dates';
import { UNKNOWN_TIMEZONE } from '@tracker/core/sync/protocol';
import { Refusal } from './http/refusal';

const MINUTE_MS = 60_000;
const WIDEST_OFFSET_MINUTES = 14 * 60;

export const localDayOf = (instant: number, timezone: string): LocalDate =>
  new Date(instant + tzOffset(timezone, new Date(instant)) * MINUTE_MS).toISOString().slice(0, 10);

export const isTimezone = (name: string, now: number) =>
  Math.abs(tzOffset(name, new Date(now))) <= WIDEST_OFFSET_MINUTES;

export function checkTimezone(name: string, now: number) {
  if (isTimezone(name, now)) return;
  throw new Refusal(400, UNKNOWN_TIMEZONE, 'The time zone must be a name like Europe/London');
}
