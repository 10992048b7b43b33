export { ManualEntry as default } from '@/components/food/ManualEntry';
