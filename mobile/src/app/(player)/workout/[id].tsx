export { WorkoutDetail as default } from '@/components/workouts/WorkoutDetail';
