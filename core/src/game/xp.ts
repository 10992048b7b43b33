import type { LocalDate } from '../dates';

/** The awards that make a day active. */
export const ACTIVITY_XP = {
  food: 5,
  workout: 30,
  habit: 10,
  water: 20,
  weight: 5,
  checkIn: 15,
  personalRecord: 25,
} as const;
export type ActivitySource = keyof typeof ACTIVITY_XP;

/** How many awards of a source are paid in one day. */
export const PAID_PER_DAY = {
  food: 8,
  workout: 2,
  habit: 30,
  water: 1,
  weight: 1,
  checkIn: 20,
  personalRecord: 20,
} satisfies Record<ActivitySource, number>;

/** An action older than this when it reaches the server is saved and earns nothing. */
export const OLDEST_PAID_DAYS = 14;

export type XpSource = ActivitySource | 'dailyReward' | 'challenge' | 'badge';

export const isActivity = (source: XpSource): source is ActivitySource => source in ACTIVITY_XP;

export interface XpEvent {
  id: string;
  source: XpSource;
  /** What earned it: for a log, the key of its record. */
  refId: string;
  /** Negative when an award is taken back. */
  amount: number;
  at: string;
  /** The player's local day that the award belongs to. */
  date: LocalDate;
}
