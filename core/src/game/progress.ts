import type { LocalDate } from '../dates';

/** A claimed challenge. Progress before the claim is derived from the player's records. */
export interface ChallengeProgress {
  challengeId: string;
  periodStart: LocalDate;
  progress: number;
  status: 'claimed';
}

export interface UserAchievement {
  achievementId: string;
  tier: number;
  earnedAt: string;
}

export interface CheckIn {
  id: string;
  placeId: string;
  placeName: string;
  at: string;
  date: LocalDate;
  lat: number;
  lon: number;
}
