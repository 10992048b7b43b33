import type { FoodEntry, Loggable } from './entries';

export type Dated<Record> = Record & { createdAt: string };

export const foodKey = (food: Loggable) => food.sourceId ?? `${food.name}\n${food.brand ?? ''}`;

/** Each food's entries, oldest first. */
export type EatenFoods = Map<string, Dated<FoodEntry>[]>;

/** Keeps `EatenFoods` in step with the diary, one entry at a time. */
export const EATEN_FOODS = {
  start: (): EatenFoods => new Map(),
  add(eaten: EatenFoods, entry: Dated<FoodEntry>) {
    const entries = eaten.get(foodKey(entry)) ?? [];
    eaten.set(foodKey(entry), entries);
    let place = entries.length;
    while (place > 0 && entries[place - 1]!.createdAt > entry.createdAt) place--;
    entries.splice(place, 0, entry);
  },
  remove(eaten: EatenFoods, entry: Dated<FoodEntry>) {
    const others = eaten.get(foodKey(entry))?.filter(({ id }) => id !== entry.id) ?? [];
    if (others.length > 0) eaten.set(foodKey(entry), others);
    else eaten.delete(foodKey(entry));
  },
};

export function eatenFoodsOf(entries: Iterable<Dated<FoodEntry>>): EatenFoods {
  const eaten = EATEN_FOODS.start();
  for (const entry of entries) EATEN_FOODS.add(eaten, entry);
  return eaten;
}
