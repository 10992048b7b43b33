import type { PlaceCategory } from '@tracker/core/places/places';
import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palettes';

export const CATEGORIES: Record<
  PlaceCategory,
  { label: string; plural: string; icon: IconName; hue: Hue }
> = {
  gym: { label: 'Gym', plural: 'gyms', icon: 'barbell', hue: 'warn' },
  park: { label: 'Park', plural: 'parks', icon: 'leaf', hue: 'good' },
  wellness: { label: 'Wellness', plural: 'wellness spots', icon: 'flower', hue: 'bad' },
};
