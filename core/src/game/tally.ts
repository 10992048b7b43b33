import { isActivity, type ActivitySource, type XpEvent } from './xp';

/** How many awards of each kind stand. One that was taken back does not count. */
export type Tally = Partial<Record<ActivitySource, number>>;

export function tallyAwards(events: Iterable<XpEvent>, start: Tally = {}): Tally {
  const tally = { ...start };
  for (const { source, amount } of events) {
    if (isActivity(source)) tally[source] = (tally[source] ?? 0) + Math.sign(amount);
  }
  return tally;
}
