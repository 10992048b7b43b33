import { scaleNutrients } from '@tracker/core/food/nutrients';
import { searchWords } from '@tracker/core/food/words';
import type { FoodDraft } from '../catalogueFood';
import { hasSize, sizeIn, thingIn } from '../measures/kinds';
import type { Measure } from '../measures/measure';
import type { StarterFood } from './starterFoods';

/** "1 fruit" and "1 medium" say no more than "1 banana", nor "1 large" than "1 large egg". */
function isSameMeasure(own: Measure, published: Measure): boolean {
  if (own.noun === published.noun) return true;
  const isUnnamed = (measure: Measure) => /^(?:|fruit|nut|berry|item)$/.test(thingIn(measure.noun));
  return (
    own.kind === published.kind &&
    (sizeIn(own) ?? 'medium') === (sizeIn(published) ?? 'medium') &&
    hasSize(own) === hasSize(published) &&
    own.kind === 'whole' &&
    (isUnnamed(own) || isUnnamed(published))
  );
}

/** A starter food's name and portions, over the figures and portions of the published food. */
export function overlaid(
  { references, ...starter }: StarterFood,
  published: Map<string, FoodDraft>,
): FoodDraft {
  const rows = references.flatMap((key) => published.get(key) ?? []);
  const [row] = rows;
  if (!row) return starter;

  const gramsIn = ({ unit }: FoodDraft, { gramsPerMl = 1 }: FoodDraft) =>
    unit === 'ml' ? gramsPerMl : 1;
  const ownUnitsIn = (other: FoodDraft) => gramsIn(other, other) / gramsIn(starter, other);
  const added = rows
    .flatMap((other) =>
      other.measures.map((one) => ({ ...one, amount: one.amount * ownUnitsIn(other) })),
    )
    .filter((measure) => !starter.measures.some((own) => isSameMeasure(own, measure)));
  const words = searchWords(starter.name);
  return {
    ...starter,
    // Each publisher's licence asks for its own credit.
    source: row.source === 'cofid' ? row.source : starter.source,
    per100: scaleNutrients(row.per100, 1 / ownUnitsIn(row)),
    parts: { ...starter.parts, category: row.parts.category },
    measures: [...starter.measures, ...added],
    gramsPerMl: starter.gramsPerMl ?? row.gramsPerMl,
    // "Egg" has a raw egg's figures and still means an egg to eat.
    state: row.state === 'dry' ? row.state : starter.state,
    family: searchWords(row.family ?? '').every((word) => words.includes(word))
      ? row.family
      : undefined,
    otherNames: row.otherNames,
    relatedNames: row.relatedNames,
  };
}
