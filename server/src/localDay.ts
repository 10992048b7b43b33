import { tzOffset } from '@date-fns/tz';
import type { LocalDate } from '@tracker/core/dates';
import { UNKNOWN_TIMEZONE } from '@tracker/core/sync/protocol';
import { LRUCache } from 'lru-cache';
import { Refusal } from './http/refusal';

const MINUTE_MS = 60_000;
const WIDEST_OFFSET_MINUTES = 14 * 60;

/** Intl is slow, and syncs keep asking about the same few zones and minutes. */
const offsets = new LRUCache<string, number>({ max: 1000 });

function offsetMinutes(timezone: string, instant: number) {
  const key = `${Math.floor(instant / MINUTE_MS)} ${timezone}`;
  // The library keeps a formatter for each spelling of a zone, for good.
  const offset = offsets.get(key) ?? tzOffset(timezone.toLowerCase(), new Date(instant));
  offsets.set(key, offset);
  return offset;
}

export const localDayOf = (instant: number, timezone: string): LocalDate =>
  new Date(instant + offsetMinutes(timezone, instant) * MINUTE_MS).toISOString().slice(0, 10);

export const isTimezone = (name: string, now: number) =>
  Math.abs(offsetMinutes(name, now)) <= WIDEST_OFFSET_MINUTES;

export function checkTimezone(name: string, now: number) {
  if (isTimezone(name, now)) return;
  throw new Refusal(400, UNKNOWN_TIMEZONE, 'The time zone must be a name like Europe/London');
}
