export { ChallengesScreen as default } from '@/components/game/ChallengesScreen';
