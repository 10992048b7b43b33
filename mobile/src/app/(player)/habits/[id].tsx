export { HabitDetail as default } from '@/components/habits/HabitDetail';
