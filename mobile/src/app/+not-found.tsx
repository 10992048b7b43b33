export { NotFoundScreen as default } from '@/components/home/NotFoundScreen';
