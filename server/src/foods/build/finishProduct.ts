import { searchWords } from '@tracker/core/food/words';
import { borrowedUsual, borrowMeasures } from '../borrow/borrowMeasures';
import type { Lenders, LikeFood } from '../borrow/lenders';
import { shareOf } from '../borrow/votes';
import type { CatalogueFood } from '../catalogueFood';
import { contradictsItself, isOverfull, isPossible } from '../clean/figures';
import { nameParts } from '../clean/nameParts';
import { stateOf } from '../clean/states';
import { isNamedAsDrink, isThin, liquidDensity } from '../measures/density';
import { servingOf } from '../measures/labelMeasures';
import { distance, withPortions } from '../measures/measure';
import { packMeasure } from '../measures/packs';
import type { ProductRow } from '../sources/sourceRow';
import type { Product } from './mergeProduct';
import { repairDrink, repairSalt } from './repairs';
import type { Tally } from './tally';

/** Below every other food. */
export const DOUBTFUL_STANDING = -5;
/** Labels round a serving's figures, and a serving this small makes nonsense of them per 100. */
const TINY_SERVING = 10;

/** Adds a product to those that others may borrow from, if its label's serving can be trusted. */
export function lendServing(rows: ProductRow[], labelled: Lenders): void {
  const row = rows.find(
    ({ servingAmount, servingText, figures }) =>
      servingAmount && servingText && figures.carbs !== null && isPossible(figures),
  );
  if (!row) return;
  const { name, servingText, category, figures, unit } = row;
  const parts = nameParts(name, category);
  const { usual, measures, gramsPerMl } = servingOf([row], parts, unit);
  const state = stateOf({ text: `${name}, ${servingText}`, parts, figures });
  // Another publisher's row often has the name on the pack.
  const otherWords = rows.flatMap((other) => (other === row ? [] : searchWords(other.name)));
  parts.words.push(...otherWords.filter((word) => word.length > 3 && !parts.words.includes(word)));
  if (usual) labelled.add(parts, figures, { usual, measures, gramsPerMl, unit, state });
}

function isDrink({ food, pack }: Product, likes: LikeFood[]): boolean {
  if (!isThin(food.per100)) return false;
  const { usual, parts } = food;
  // Makers give fluid ounces and then call their millilitres grams.
  if (usual) return usual.noun === 'fl oz' && distance(usual.amount, usual.count * 30) < 0.03;
  if (pack?.unit === 'ml' || isNamedAsDrink(parts)) return true;
  const { protein, fiber, sodium } = food.per100;
  const isClear = (protein ?? 0) < 1.2 && (fiber ?? 0) < 0.8 && (sodium ?? 0) < 120;
  const voters = isClear ? likes : likes.filter(({ sharesHead }) => sharesHead);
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
  food.doubtful ||=
    !food.kcalEstimated &&
    (food.usual?.amount ?? 100) >= TINY_SERVING &&
    contradictsItself(food.per100);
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
  tally.addServing(food.usual);
  return withPortions(food);
}
