import type { MealRow, RowChanges } from '@tracker/core/food/mealRows';

/** A meal card on its way to the dish editor. */
export interface DishDraft {
  /** Read again there, where weights mean the raw or dry food. */
  text: string;
  /** Foods that were not typed, but come from a template or a past meal. */
  rows: readonly MealRow[];
  changes: RowChanges;
}

/** By log flow. */
export const dishDrafts = new WeakMap<object, DishDraft>();
