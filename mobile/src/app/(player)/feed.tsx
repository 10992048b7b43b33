export { FeedScreen as default } from '@/components/friends/FeedScreen';
