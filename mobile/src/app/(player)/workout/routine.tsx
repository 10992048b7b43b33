export { RoutineEditor as default } from '@/components/workouts/RoutineEditor';
