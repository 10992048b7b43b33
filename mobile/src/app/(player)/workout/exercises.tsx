export { OwnExercises as default } from '@/components/workouts/OwnExercises';
