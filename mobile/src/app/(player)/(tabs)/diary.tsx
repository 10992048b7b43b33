export { FoodDiary as default } from '@/components/diary/FoodDiary';
