import { borrowMeasures } from '../borrow/borrowMeasures';
import { borrowedUsual, dropMisfits } from '../borrow/borrowUsual';
import type { Lenders, LikeFood } from '../borrow/lenders';
import { shareOf } from '../borrow/votes';
import type { CatalogueFood } from '../catalogueFood';
import { isOverfull } from '../clean/figures';
import { isNamedAsDrink, isThin, liquidDensity } from '../measures/density';
import { distance, withPortions } from '../measures/measure';
import { packMeasure } from '../measures/packs';
import type { Product } from './mergeProduct';
import { checkCalories, repairDrink, repairSalt } from './repairs';
import type { Tally } from './tally';

/** Below every other food. */
export const DOUBTFUL_STANDING = -5;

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

/** Checks a product against the foods like it, and borrows from them what its label lacks. */
export function finishProduct(
  product: Product,
  lenders: { labelled: Lenders; generic: Lenders },
  tally: Tally,
): CatalogueFood | void {
  const { food, pack } = product;
  const { parts } = food;
  const { category } = parts;
  if (repairDrink(product, lenders.labelled)) tally.add('perPack');
  if (repairSalt(product, lenders.labelled)) tally.add('saltUnit');
  if (isOverfull(food.per100)) return tally.add('overfull');
  checkCalories(product);
  if (food.doubtful) {
    food.standing = DOUBTFUL_STANDING;
    tally.add('doubtful');
  }

  const lacksPiece = () => parts.counted && !food.measures.some(({ kind }) => kind === 'whole');
  const kind = food.usual?.kind;
  const isMeasured =
    kind === 'whole' || kind === 'slice' || kind === (food.unit === 'ml' ? 'container' : 'volume');
  const likes = isMeasured && !lacksPiece() ? [] : lenders.labelled.like(parts, food.per100);

  if (food.unit === 'g' && isDrink(product, likes)) {
    food.unit = 'ml';
    tally.add('asDrink');
  }
  if (food.unit === 'ml') food.gramsPerMl = liquidDensity(`${food.name} ${category}`, food.per100);
  if (!category && food.state === 'ready') {
    const states = ['dry', 'raw', 'ingredient'] as const;
    food.state =
      states.find((one) => shareOf(likes, ({ state }) => state === one) > 0.6) ?? 'ready';
  }
  if (pack) food.measures = [...food.measures, packMeasure(pack, food.unit)];

  // A label that gives a muffin's weight is not second-guessed with another muffin's.
  const mayLackWhole = !food.usual || parts.counted;
  borrowMeasures(
    food,
    likes,
    mayLackWhole ? ['whole', 'slice', 'container'] : ['slice', 'container'],
  );
  if (parts.counted && lacksPiece()) {
    const likeGenerics = lenders.generic.like(
      { ...parts, words: [], heads: [parts.counted], category: '' },
      food.per100,
    );
    borrowMeasures(food, likeGenerics, ['whole']);
  }
  food.usual ??= borrowedUsual(food, likes);
  dropMisfits(food);
  tally.addServing(food.usual);
  return withPortions(food);
}
