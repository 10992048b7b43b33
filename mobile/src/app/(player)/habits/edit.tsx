export { HabitEditor as default } from '@/components/habits/HabitEditor';
