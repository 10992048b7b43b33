import { z } from 'zod';
import { idSchema } from '../ids';
import { textLine } from '../text';
import type { Loggable } from './entries';
import { servingAmountSchema, servingUnitSchema, type Portion } from './food';
import { unitsOf } from './helpings';
import { weightText } from './portionLabels';

/** The player's own measure of one food: "my bowl", 320 g. */
export const namedPortionSchema = z.object({
  id: idSchema,
  foodId: textLine('The food', 64),
  name: textLine('Name', 40).regex(/^\p{L}/u, 'Start the name with a letter, as in "my bowl"'),
  amount: servingAmountSchema,
  unit: servingUnitSchema,
});
export type NamedPortion = z.infer<typeof namedPortionSchema>;

/** A correction shares the portions of the food that it stands in for. */
export const portionOwnerId = (food: Loggable) => food.corrects ?? food.sourceId;

/** Undefined once the food can no longer be measured in the portion's unit. */
export function asPortionOf(food: Loggable, named: NamedPortion): Portion | undefined {
  const unitSize = unitsOf(food).find(({ unit }) => unit === named.unit)?.amount;
  if (!unitSize) return undefined;
  const label = `${named.name} (${weightText(named.amount, named.unit)})`;
  return { label, amount: named.amount * unitSize, kind: 'serving' };
}

/** The food with those of the player's portions that are its own, which `portionsOf` then lists. */
export function withNamedPortions(food: Loggable, all: Iterable<NamedPortion>): Loggable {
  const namedPortions = [...all]
    .filter(({ foodId }) => foodId === portionOwnerId(food))
    .flatMap((named) => asPortionOf(food, named) ?? []);
  return namedPortions.length > 0 || food.namedPortions ? { ...food, namedPortions } : food;
}
