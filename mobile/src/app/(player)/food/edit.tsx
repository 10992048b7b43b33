export { OwnFoodEditor as default } from '@/components/food/OwnFoodEditor';
