export { ServingPicker as default } from '@/components/food/ServingPicker';
