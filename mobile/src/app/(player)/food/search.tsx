export { FoodSearch as default } from '@/components/food/FoodSearch';
