export { WaterScreen as default } from '@/components/water/WaterScreen';
