import type { Loggable } from '../entries';
import { portionsOf, unitMeasure, unitsOf } from '../helpings';

const UNKNOWN = { protein: null, carbs: null, fat: null, fiber: null, sugar: null, sodium: null };

/** A food with `kcal` per 100 g, whose first portion is its serving. */
export function sampleFood(
  name: string,
  kcal: number,
  portions: Record<string, number>,
  more: Partial<Loggable> = {},
): Loggable {
  const list = Object.entries(portions).map(([label, amount]) => ({ label, amount }));
  return {
    ...UNKNOWN,
    name,
    sourceId: name,
    source: 'starter',
    kcal: (kcal * list[0]!.amount) / 100,
    servingLabel: list[0]!.label,
    servingAmount: list[0]!.amount,
    servingUnit: 'g',
    portions: list,
    ...more,
  };
}

export const egg = sampleFood('Egg', 143, { '1 egg (50 g)': 50, '1 large': 56, '1 cup': 243 });
export const cola = sampleFood('Cola', 42, { '1 can (355 ml)': 355 }, { servingUnit: 'ml' });
export const oats = sampleFood('Oats', 379, { '1/2 cup (40 g)': 40 });
export const cookies = sampleFood('Oreo cookies', 470, { '3 cookies (34 g)': 34 });
export const spread = sampleFood('Hazelnut spread', 539, { '100 g': 100 });
export const dish: Loggable = { ...UNKNOWN, name: 'Pad thai', kcal: 800, source: 'own' };

export const measuresOf = (food: Loggable) => [...portionsOf(food), ...unitsOf(food)];
export const weighed = (quantity: number, unit: any = 'g') => ({
  quantity,
  measure: unitMeasure(unit),
});
export const portions = (quantity: number, food: Loggable, index = 0) => ({
  quantity,
  measure: portionsOf(food)[index]!,
});
