import type { Nutrients } from '@tracker/core/food/food';
import type { FoodDraft } from '../catalogueFood';
import type { NameParts } from '../clean/nameParts';
import { wordSet } from '../clean/text';
import { timesOne } from '../measures/measure';
import { usualMeasure } from '../measures/usualMeasure';

// A label's serving, and what the survey assumes when no amount is given, are often one part of a
// plate. Someone who names only a dish has had it as the meal, or as a full side.
const MAIN_DISH = { grams: 340, kcal: 550 };
const SIDE_DISH = { grams: 180, kcal: 320 };

const MAIN_CATEGORY =
  /(?:meat|poultry|seafood|pasta) mixed dishes|stir-fry|chow mein|macaroni and/i;
const SIDE_CATEGORY = /(?:vegetable|legume|rice mixed) dishes/i;
const NO_MEALS = wordSet('salad coleslaw sauce gravy dip spread pate paste filling stuffing soup');

const isMainDish = ({ category, heads }: NameParts) =>
  MAIN_CATEGORY.test(category) && !heads.some((head) => NO_MEALS.has(head));

/** Rules out a jar of sauce, a blue cheese and teriyaki jerky. */
const isMealLike = ({ kcal, protein, carbs, sugar }: Nutrients) =>
  kcal <= 260 && (protein ?? 0) >= 4 && (carbs ?? 0) >= 2.5 && (sugar ?? 0) < 10;

/** Words such as "lasagne" and "korma", which the food tables use for little but main dishes. */
export function dishWordsOf(foods: FoodDraft[]): Set<string> {
  const leads = new Map<string, number>();
  for (const { parts } of foods) {
    if (SIDE_CATEGORY.test(parts.category) || parts.heads.includes('sauce')) continue;
    const isMain = isMainDish(parts);
    for (const word of isMain ? parts.heads.slice(0, 1) : parts.words) {
      const isMealOfAnyKind = /meals|restaurant|fast foods|baby/i.test(parts.category);
      leads.set(word, (leads.get(word) ?? 0) + (isMain ? 1 : isMealOfAnyKind ? 0 : -1));
    }
  }
  return new Set([...leads].filter(([, lead]) => lead > 0).map(([word]) => word));
}

/** Raises a dish's usual amount to a helping, unless it comes in pieces or packs of its own. */
export function serveAsDish(food: FoodDraft, dishWords: Set<string>): void {
  const { parts, per100, usual, state, unit } = food;
  const isLoose =
    !usual ||
    usual.kind === 'volume' ||
    usual.noun === 'serving' ||
    (usual.estimated && usual.count > 3);
  // The everyday list states its own default.
  if (food.source === 'starter') return;
  if (!isLoose || state !== 'ready' || unit !== 'g' || per100.kcal > 320) return;
  if (parts.heads.some((head) => NO_MEALS.has(head))) return;

  const isNamedSo = isMealLike(per100) && parts.words.some((word) => dishWords.has(word));
  const isFilling = /rice mixed/i.test(parts.category) && (per100.protein ?? 0) >= 5;
  const isMain = isNamedSo || isFilling || isMainDish(parts);
  if (!isMain && !(SIDE_CATEGORY.test(parts.category) && !parts.counted)) return;
  const helping = isMain ? MAIN_DISH : SIDE_DISH;
  const amount = Math.min(helping.grams, Math.round((10 * helping.kcal) / per100.kcal) * 10);
  if (usual && usual.amount >= 0.78 * amount) return;
  const raised = usualMeasure(
    { ...food, measures: food.measures.filter((one) => !one.estimated) },
    amount,
  );
  food.usual = timesOne(raised, raised.count, raised.noun === 'serving');
}
