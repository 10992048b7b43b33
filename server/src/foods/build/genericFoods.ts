import { searchWords } from '@tracker/core/food/words';
import { borrowMeasures } from '../borrow/borrowMeasures';
import { borrowedUsual, dropMisfits } from '../borrow/borrowUsual';
import { dishWordsOf, serveAsDish } from '../borrow/dishes';
import { highest, Lenders } from '../borrow/lenders';
import type { CatalogueFood, FoodDraft } from '../catalogueFood';
import { liquidDensity } from '../measures/density';
import { distance, withPortions } from '../measures/measure';
import { leastBy } from '../measures/usualMeasure';
import type { GenericRow } from '../sources/sourceRow';
import { overlaid } from '../starter/overlay';
import { starterFoods } from '../starter/starterFoods';
import { pairCounterparts } from './counterparts';
import { genericDraft } from './genericDraft';
import type { Tally } from './tally';

/** A label's serving is smaller than what people eat, so it counts for less, but for its pieces. */
const PRODUCT_DISCOUNT = 0.7;
const FOODS_READ_PER_TERM = 200;
const TWIN = 0.35;
const TYPICAL_HELPING = { kcal: 200, grams: 220 };

/** Of a food's own measures, the one most like a helping. A whole roast or an ounce of meat is none. */
function likeliestHelping({ measures, per100 }: FoodDraft) {
  const wanted = Math.min(TYPICAL_HELPING.grams, (TYPICAL_HELPING.kcal / per100.kcal) * 100);
  const helpings = measures.filter(
    ({ amount, kind, estimated }) =>
      !estimated && amount < wanted * 2.5 && (kind !== 'weight' || amount > wanted / 3),
  );
  return leastBy(helpings, ({ amount }) => distance(amount, wanted));
}

function lendToProducts(food: FoodDraft, labelled: Lenders): void {
  if (!food.usual || food.usual.estimated) return;
  const lender = labelled.add(food.parts, food.per100, food);
  // The survey names the brands that a food stands for, which suits a product called just that.
  for (const name of food.relatedNames ?? [])
    if (/^\p{Lu}/u.test(name)) labelled.addName(lender, name);
}

const leadWords = (name: string) => searchWords(name.replace(/,.*/, '')).join(' ');

/** The food tables' rows and the starter foods. They are few enough to finish in memory. */
export class GenericFoods {
  readonly lenders = new Lenders(FOODS_READ_PER_TERM);
  /** The head nouns of its foods that come in pieces: almond, olive. */
  readonly counted = new Set<string>();
  dishWords = new Set<string>();
  private readonly published = new Map<string, FoodDraft>();

  constructor(private readonly tally: Tally) {}

  add(row: GenericRow): FoodDraft | void {
    const food = genericDraft(row, this.tally);
    if (food) this.published.set(food.key, food);
    return food;
  }

  private borrowFor(food: FoodDraft, labelled?: Lenders): void {
    // A like food's pieces are weighed without their bones or shells.
    if (food.name.includes('weighed with')) return;
    const { parts } = food;
    const likeProducts = labelled?.like(parts, food.per100) ?? [];
    if (!parts.counted) for (const like of likeProducts) like.likeness *= PRODUCT_DISCOUNT;
    const likes = highest(
      [...this.lenders.like(parts, food.per100), ...likeProducts],
      ({ likeness }) => likeness,
    );
    // A publisher that lists portions and no whole one has a reason, which only a near twin beats.
    const twins = likes.filter(({ likeness }) => likeness > TWIN);
    borrowMeasures(food, food.measures.length > 0 && !parts.counted ? twins : likes, ['whole']);
    borrowMeasures(food, twins, ['piece']);
    if (parts.counted) borrowMeasures(food, likeProducts, ['whole']);
    borrowMeasures(food, likes, ['slice']);
    if (!/homemade|takeaway|restaurant/.test(food.name)) {
      for (const from of [likes, likeProducts]) borrowMeasures(food, from, ['container']);
    }
    if (food.usual) return;
    const borrowed = borrowedUsual(food, likes);
    // An amount that none of the food's own measures comes near is another food's.
    const fits = borrowed && borrowed.noun !== 'serving';
    food.usual = fits ? borrowed : (likeliestHelping(food) ?? borrowed);
  }

  /** Every food with its portions. They borrow from each other and from `labelled`, and then join it. */
  finish(labelled?: Lenders): CatalogueFood[] {
    const starters = starterFoods().map((starter) => overlaid(starter, this.published));
    const foods = [...starters, ...this.published.values()];
    for (const food of foods) {
      if (food.unit === 'ml') food.gramsPerMl ??= liquidDensity(food.name, food.per100);
      if (food.family && leadWords(food.family) === leadWords(food.name)) delete food.family;
      if (food.parts.counted) this.counted.add(food.parts.counted);
      if (food.usual) this.lenders.add(food.parts, food.per100, food);
    }
    this.dishWords = dishWordsOf(foods);
    for (const food of foods) {
      this.borrowFor(food, labelled);
      if (food.generic) serveAsDish(food, this.dishWords);
      dropMisfits(food);
      this.tally.addServing(food.usual);
    }
    for (const food of foods) if (labelled) lendToProducts(food, labelled);
    pairCounterparts(foods);
    return foods.map(withPortions);
  }
}
