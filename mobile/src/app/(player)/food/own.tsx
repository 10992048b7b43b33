export { OwnFoodList as default } from '@/components/food/OwnFoodList';
