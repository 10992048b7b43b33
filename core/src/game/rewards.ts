import type { LocalDate } from '../dates';

export const STREAK_MILESTONES = [3, 7, 14, 30, 60, 100, 365];

export const dailyRewardXp = (currentStreak: number) => 10 + 2 * Math.min(currentStreak, 20);

/** The date must increase, so moving to an earlier time zone gives no second reward. */
export const canClaimReward = (today: LocalDate, lastRewardDate: LocalDate | null) =>
  lastRewardDate === null || today > lastRewardDate;
