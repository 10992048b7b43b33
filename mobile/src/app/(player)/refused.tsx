export { RefusedScreen as default } from '@/components/sync/RefusedScreen';
