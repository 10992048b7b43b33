export { FoodSearch as default } from '@/components/search/FoodSearch';
