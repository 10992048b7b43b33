import { daysBetween, type LocalDate } from '../dates';

/** The latest run of consecutive dates, and the length of the longest. */
export interface Runs {
  lastDate: LocalDate | null;
  lastLength: number;
  best: number;
}

/** `earlier` stands for dates before all of these. */
export function runsOf(dates: Iterable<LocalDate>, earlier?: Runs): Runs {
  const runs: Runs = { lastDate: null, lastLength: 0, best: 0, ...earlier };
  for (const date of [...new Set(dates)].sort()) {
    const continues = runs.lastDate !== null && daysBetween(runs.lastDate, date) === 1;
    runs.lastLength = continues ? runs.lastLength + 1 : 1;
    runs.best = Math.max(runs.best, runs.lastLength);
    runs.lastDate = date;
  }
  return runs;
}

/** A streak lives through today if yesterday was active, and is 0 once a whole day is missed. */
export const streakOn = (today: LocalDate, lastDate: LocalDate | null, lastLength: number) =>
  lastDate !== null && daysBetween(lastDate, today) <= 1 ? lastLength : 0;
