export { WorkoutEditor as default } from '@/components/workouts/WorkoutEditor';
