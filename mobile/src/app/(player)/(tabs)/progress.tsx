export { ProgressScreen as default } from '@/components/analytics/ProgressScreen';
