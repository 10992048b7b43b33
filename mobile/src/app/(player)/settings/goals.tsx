export { GoalsScreen as default } from '@/components/settings/GoalsScreen';
