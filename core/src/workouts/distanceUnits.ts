import { roundTo } from '../format';
import type { WeightUnit } from '../weight/weight';

/** Players who weigh in pounds measure in miles. */
export const DISTANCE_UNITS = {
  kg: { name: 'km', metres: 1000 },
  lb: { name: 'mi', metres: 1609.344 },
} satisfies Record<WeightUnit, unknown>;

export const fromMetres = (metres: number, unit: WeightUnit) =>
  roundTo(metres / DISTANCE_UNITS[unit].metres, 3);

/** The fewest whole metres that read back as typed, so a distance typed as shown is never longer. */
export function toMetres(distance: number, unit: WeightUnit) {
  const nearest = Math.round(distance * DISTANCE_UNITS[unit].metres);
  return fromMetres(nearest - 1, unit) === fromMetres(nearest, unit) ? nearest - 1 : nearest;
}
