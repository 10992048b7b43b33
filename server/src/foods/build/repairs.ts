import { scaleNutrients } from '@tracker/core/food/nutrients';
import type { Lender, Lenders } from '../borrow/lenders';
import { shareOf } from '../borrow/votes';
import { agreeOnKcal, contradictsItself, estimatedKcal } from '../clean/figures';
import { median } from '../search/median';
import type { Product } from './mergeProduct';

/** Sodium in mg per 100 g: what only seasonings pass, and what ordinary foods stay under. */
const SODIUM = { ofSeasonings: 8000, ofFoods: 1500 };
/** No soft drink has this many calories in 100 ml. */
const TOO_RICH_TO_DRINK = 100;
const FEWEST_NAMESAKES = 3;
/** Labels round a serving's figures, and a serving this small makes nonsense of them per 100. */
const TINY_SERVING = 10;

const isSoftDrink = ({ unit, kcal }: Lender) => unit === 'ml' && kcal < TOO_RICH_TO_DRINK;

const shareOfDrinks = (lenders: Lender[]) => lenders.filter(isSoftDrink).length / lenders.length;

/** Milligrams typed as grams: a seasoning's sodium, where the foods like it are no seasonings. */
export function repairSalt({ food }: Product, labelled: Lenders): boolean {
  const { sodium } = food.per100;
  const least = food.unit === 'ml' ? SODIUM.ofFoods : SODIUM.ofSeasonings;
  const mayBeSeasoning = food.state === 'ingredient' || (food.usual?.amount ?? 100) < 20;
  if (sodium === null || sodium < least || mayBeSeasoning) return false;

  const likes = labelled.like(food.parts, { ...food.per100, sodium: null });
  const isFarMilder = (like: Lender) => (like.sodium ?? 0) < Math.min(SODIUM.ofFoods, sodium / 30);
  // A product with a serving is among the lenders itself.
  const others = likes.filter(({ lender }) => lender.sodium !== sodium);
  if (!others.some(({ isSameThing }) => isSameThing) || shareOf(others, isFarMilder) < 0.9)
    return false;
  food.per100.sodium = sodium / 1000;
  return true;
}

/**
 * A bottle's figures typed as if per 100 ml. Such a row is nothing but sugar, and far too much of
 * it for a name that only soft drinks bear. The size of its pack puts it right. Failing that, it
 * takes the strength of its namesakes, and stays doubtful.
 */
export function repairDrink({ food, pack }: Product, labelled: Lenders): boolean {
  const { kcal, protein, carbs, fat, sugar } = food.per100;
  const isSugarWater =
    kcal >= TOO_RICH_TO_DRINK &&
    (protein ?? 0) + (fat ?? 0) <= 2 &&
    (sugar ?? 100) > 0.85 * (carbs ?? 0);
  if (!isSugarWater || food.state !== 'ready' || (food.usual && food.usual.amount < 150)) {
    return false;
  }
  const byWord = food.parts.words.map((word) => labelled.named(word));
  if (!byWord.every((lenders) => shareOfDrinks(lenders) >= 0.1)) return false;
  const namesakes = byWord.find(
    (lenders) => lenders.length >= FEWEST_NAMESAKES && shareOfDrinks(lenders) >= 0.9,
  );
  const sugared = namesakes?.filter((one) => isSoftDrink(one) && one.kcal > 15) ?? [];
  const typical = median(sugared.map((one) => one.kcal));
  if (!typical || kcal < 2.2 * typical) return false;

  const bottle = [pack, food.usual].find(
    (size) => size && agreeOnKcal((kcal * 100) / size.amount, typical),
  );
  food.per100 = scaleNutrients(food.per100, bottle ? 100 / bottle.amount : typical / kcal);
  food.unit = 'ml';
  food.kcalEstimated ||= !bottle;
  food.doubtful = !bottle;
  return true;
}

/** Doubts calories that the macros rule out. Where they are far too few, the macros give them. */
export function checkCalories({ food }: Product): void {
  const { per100, usual, kcalEstimated } = food;
  if (kcalEstimated || (usual?.amount ?? 100) < TINY_SERVING || !contradictsItself(per100)) return;
  food.doubtful = true;
  const fromMacros = estimatedKcal({ figures: per100, alcohol: 0 }, food.key) ?? 0;
  food.kcalEstimated = fromMacros > per100.kcal;
  per100.kcal = Math.max(fromMacros, per100.kcal);
}
