export { WorkoutsScreen as default } from '@/components/workouts/WorkoutsScreen';
