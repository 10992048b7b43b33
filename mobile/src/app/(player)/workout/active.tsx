export { ActiveWorkout as default } from '@/components/workouts/ActiveWorkout';
