import { challengesOn } from '@tracker/core/game/challenges';
import { useToday } from '@/hooks/useToday';
import { useRecordList } from '@/store/records';

export const useChallenges = () =>
  challengesOn(useToday(), useRecordList('xpEvent'), useRecordList('challengeProgress'));
