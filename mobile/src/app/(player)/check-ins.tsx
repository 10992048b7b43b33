export { CheckInsScreen as default } from '@/components/explore/CheckInsScreen';
