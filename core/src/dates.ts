import { z } from 'zod';

const DAY_MS = 86_400_000;

/** A calendar date with no zone, as `YYYY-MM-DD`. Such strings sort in date order. */
export type LocalDate = string;

const isPlausible = (text: string) => text >= '1900' && text < '2200';

export const localDateSchema = z.iso
  .date('A date must look like 2027-01-31')
  .refine(isPlausible, 'A date must lie between 1900 and 2199');

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'A time must look like 2027-01-31T19:00:00Z' })
  .refine(isPlausible, 'A time must lie between 1900 and 2199');

// Plain dates are counted as UTC days, so no daylight-saving change can shift them.
export const shiftDate = (date: LocalDate, days: number): LocalDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const dayNumberOf = (date: LocalDate) => Date.parse(date) / DAY_MS;

export const daysBetween = (earlier: LocalDate, later: LocalDate) =>
  dayNumberOf(later) - dayNumberOf(earlier);

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate) => new Date(date).getUTCDay();

export const mondayOf = (date: LocalDate) => shiftDate(date, -((weekdayOf(date) + 6) % 7));

/** The `count` dates that end with `last`, oldest first. */
export const datesUpTo = (last: LocalDate, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));
