export { DishEditor as default } from '@/components/meal/DishEditor';
