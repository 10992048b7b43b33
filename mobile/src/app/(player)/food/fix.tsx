export { FixNumbers as default } from '@/components/food/FixNumbers';
