import type { FoodState } from '@tracker/core/food/food';
import { borrowMeasures } from '../borrow/borrowMeasures';
import { borrowedUsual, dropMisfits } from '../borrow/borrowUsual';
import { serveAsDish } from '../borrow/dishes';
import type { Lenders, LikeFood } from '../borrow/lenders';
import { shareOf } from '../borrow/votes';
import type { CatalogueFood, FoodDraft } from '../catalogueFood';
import { isOverfull } from '../clean/figures';
import { isNamedAsDrink, isThin, liquidDensity } from '../measures/density';
import { hasWhole } from '../measures/kinds';
import { distance, withPortions } from '../measures/measure';
import { withPack } from '../measures/packs';
import type { GenericFoods } from './genericFoods';
import type { Product } from './mergeProduct';
import { checkCalories, repairDrink, repairSalt } from './repairs';
import type { Tally } from './tally';

/** Below every other food. */
export const DOUBTFUL_STANDING = -5;
const UNREADY = ['dry', 'raw', 'ingredient'] as const;

function isDrink({ food, pack }: Product, likes: LikeFood[]): boolean {
  if (!isThin(food.per100)) return false;
  const { usual, parts } = food;
  // Makers give fluid ounces and then call their millilitres grams.
  if (usual) return usual.noun === 'fl oz' && distance(usual.amount, usual.count * 30) < 0.03;
  if (pack?.unit === 'ml' || isNamedAsDrink(parts)) return true;
  const { protein, fiber, sodium } = food.per100;
  const isClear = (protein ?? 0) < 1.2 && (fiber ?? 0) < 0.8 && (sodium ?? 0) < 120;
  const voters = isClear ? likes : likes.filter(({ isSameThing }) => isSameThing);
  return shareOf(voters, ({ unit }) => unit === 'ml') > 0.7;
}

/** The state that a product's name does not say: "Penne" is dry, and "Korma sauce" for making korma. */
function impliedState(
  { parts, per100 }: FoodDraft,
  likes: LikeFood[],
  dishWords: Set<string>,
): FoodState {
  if (parts.heads[0] === 'sauce' && parts.words.some((word) => dishWords.has(word)))
    return 'ingredient';
  if (parts.category) return 'ready';
  const isSeasoning = (per100.sodium ?? 0) > 2800 && (per100.carbs ?? 0) > 30;
  if (isSeasoning) return 'ingredient';
  if (likes.every(({ lender }) => lender.state === 'ready')) return 'ready';
  const asRich = likes.filter(({ lender }) => distance(lender.kcal + 20, per100.kcal + 20) < 0.2);
  return UNREADY.find((one) => shareOf(asRich, ({ state }) => state === one) > 0.6) ?? 'ready';
}

/** Checks a product against the foods like it, and borrows from them what its label lacks. */
export function finishProduct(
  product: Product,
  labelled: Lenders,
  generics: GenericFoods,
  tally: Tally,
): CatalogueFood | void {
  const { food, pack } = product;
  const { parts } = food;
  const { category } = parts;
  if (repairDrink(product, labelled)) tally.add('perPack');
  if (repairSalt(product, labelled)) tally.add('saltUnit');
  if (isOverfull(food.per100)) return tally.add('overfull');
  checkCalories(product);
  if (food.doubtful) {
    food.standing = DOUBTFUL_STANDING;
    tally.add('doubtful');
  }

  const lacksPiece = () => parts.counted && !hasWhole(food.measures);
  const kind = food.usual?.kind;
  const isMeasured =
    kind === 'whole' || kind === 'slice' || kind === (food.unit === 'ml' ? 'container' : 'volume');
  // Finding like foods is the slowest step, so it is skipped where the label says enough.
  const likes = isMeasured && !lacksPiece() ? [] : labelled.like(parts, food.per100);

  if (food.unit === 'g' && isDrink(product, likes)) {
    food.unit = 'ml';
    tally.add('asDrink');
  }
  if (food.unit === 'ml') food.gramsPerMl = liquidDensity(`${food.name} ${category}`, food.per100);
  if (food.state === 'ready') food.state = impliedState(food, likes, generics.dishWords);
  food.measures = withPack(food.measures, pack, food.unit);

  // A label that gives a muffin's weight is not second-guessed with another muffin's.
  const mayLackWhole = !food.usual || parts.counted;
  borrowMeasures(
    food,
    likes,
    mayLackWhole ? ['whole', 'slice', 'container'] : ['slice', 'container'],
  );
  if (parts.counted && lacksPiece() && generics.counted.has(parts.counted)) {
    const likeGenerics = generics.lenders.like(
      { ...parts, words: [], heads: [parts.counted], category: '' },
      food.per100,
    );
    borrowMeasures(food, likeGenerics, ['whole']);
  }
  if (!food.usual) {
    food.usual = borrowedUsual(food, likes);
    serveAsDish(food, generics.dishWords);
  }
  dropMisfits(food);
  tally.addServing(food.usual);
  return withPortions(food);
}
