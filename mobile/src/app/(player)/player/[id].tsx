export { ProfileScreen as default } from '@/components/friends/ProfileScreen';
