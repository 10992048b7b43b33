import { streakOn } from '@tracker/core/game/streaks';
import { useMe } from '@/store/session';
import { useToday } from './useToday';

/** The player's streak, which lapses at midnight even offline. */
export function useStreak() {
  const { lastActiveDate, currentStreak } = useMe();
  return streakOn(useToday(), lastActiveDate, currentStreak);
}
