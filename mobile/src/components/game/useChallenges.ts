import { mondayOf } from '@tracker/core/dates';
import { challengesOn } from '@tracker/core/game/challenges';
import { useToday } from '@/hooks/useToday';
import { useRecordsSince } from '@/store/records';

export function useChallenges() {
  const today = useToday();
  const events = useRecordsSince('xpEvent', mondayOf(today));
  return challengesOn(today, events, useRecordsSince('challengeProgress', mondayOf(today)));
}
