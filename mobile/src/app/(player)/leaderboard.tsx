export { LeaderboardScreen as default } from '@/components/friends/LeaderboardScreen';
