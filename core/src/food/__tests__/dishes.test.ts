import { describe, expect, it } from 'vitest';
import { correctedItem } from '../corrections';
import { correctedDish, figuresOfDish } from '../dishes';
import { fromOwnFood, ownFoodSchema } from '../entries';
import { defaultHelping, hasUsualAmount, itemFor, unitMeasure, unitsOf } from '../helpings';
import { KnownFoods } from '../knownFoods';
import { kcalOf } from '../nutrients';
import { readLine } from '../reader/readLine';
import { isPlainlyRecipe, looksLikeRecipe, servingsStatedIn, titleStatedIn } from '../recipe';
import { egg, sampleFood } from './sampleFoods';

const ID = '0194c0de-0000-7000-8000-000000000001';
const grams = (food: any, quantity: number) =>
  itemFor(food, { quantity, measure: unitMeasure('g') });
const beef = sampleFood('Beef', 250, { '100 g': 100 }, { protein: 20, fiber: 0 });
const beans = sampleFood('Beans', 100, { '100 g': 100 }, { protein: 7 });
const ingredients = [grams(beef, 500), grams(beans, 350)];

const dish = (servings: number | null, cookedGrams: number | null, items = ingredients) => ({
  ...ownFoodSchema.parse({
    ...figuresOfDish({ ingredients: items, servings, cookedGrams }),
    id: ID,
    name: 'Chilli',
  }),
  createdAt: '2027-01-01',
});
const knowing = (...ownFoods: any[]) => new KnownFoods(new Map(), ownFoods, '2027-01-06');
const leanBeef = { ...beef, id: 'lean', corrects: 'Beef', kcal: 150, createdAt: '2027-01-02' };

describe('a dish', () => {
  it('is divided by its servings, and has no weight unless it was weighed', () => {
    const chilli = dish(4, null);
    expect(chilli).toMatchObject({ kcal: 400, protein: 31.125, servingLabel: '1 serving' });
    expect(unitsOf(fromOwnFood(chilli))).toEqual([]);
  });

  it('is logged by serving or by its cooked weight', () => {
    const food = fromOwnFood(dish(4, 1000));
    expect(itemFor(food, defaultHelping(food))).toMatchObject({ kcal: 400, servingAmount: 250 });
    expect(kcalOf(grams(food, 300))).toBeCloseTo(480);
    expect(grams(food, 300)).not.toHaveProperty('recipe');
  });

  it('asks for the amount when only its weight is known', () => {
    const food = fromOwnFood(dish(null, 8000));
    expect(hasUsualAmount(food)).toBe(false);
    expect(kcalOf(grams(food, 400))).toBeCloseTo(80);
  });

  it('leaves a nutrient unknown when an ingredient lacks it', () => {
    expect(dish(4, null)).toMatchObject({ fiber: null, sugar: null });
  });

  it('needs a yield and an ingredient', () => {
    expect(() => dish(null, null)).toThrow('Give the servings or the cooked weight');
    expect(() => dish(4, null, [])).toThrow('at least one ingredient');
  });

  it('is offered with the figures of a corrected ingredient', () => {
    const chilli = dish(4, null);
    expect(knowing(chilli, leanBeef).find(fromOwnFood(chilli))?.food.kcal).toBe(275);
  });

  it('does not grow from its own leftovers', () => {
    const leftovers = { ...fromOwnFood(dish(4, null)), servings: 1 };
    const chilli = dish(4, null, [...ingredients, leftovers]);
    expect(correctedDish(chilli, knowing(chilli)).kcal).toBe(500);
  });
});

describe('a kept item', () => {
  const twoLarge = itemFor(egg, { quantity: 2, measure: egg.portions![1]! });
  const farmEgg = { ...egg, id: 'farm', name: 'Farm egg', corrects: 'Egg', kcal: 100 };

  it('takes a correction in the amount that it had', () => {
    const item = correctedItem(twoLarge, knowing(farmEgg));
    expect(item).toMatchObject({ name: 'Farm egg', servings: 2, servingLabel: '1 large' });
    expect(kcalOf(item)).toBeCloseTo(224);
  });

  it('keeps its weight where the correction lacks its portion', () => {
    const item = correctedItem(twoLarge, knowing({ ...farmEgg, portions: [] }));
    expect(kcalOf(item)).toBeCloseTo(224);
  });

  it('stays as it is when its own food was deleted', () => {
    const item = correctedItem(twoLarge, knowing(farmEgg));
    expect(correctedItem(item, knowing())).toBe(item);
  });
});

describe('a pasted recipe', () => {
  it.each([
    ['1 onion\nServes 4', 4],
    ['Servings: 12\n1 onion', 12],
    ['Makes 6 portions', 6],
    ['1 onion\n8 servings', 8],
    ['Serves 10-12', undefined],
    ['Serves 4 to 6', undefined],
    ['Serves 0', undefined],
    ['2 servings of rice', undefined],
    ['rice 2 servings 3 eggs', undefined],
  ])('%j states %s servings', (text, servings) => expect(servingsStatedIn(text)).toBe(servings));

  it.each([
    ['Baked ziti\r\nServes 4\r\n1 onion', 'Baked ziti'],
    ['\n# Dal, red\nserves 4-6\n1 onion', 'Dal, red'],
    ['Breakfast hash\n\nIngredients:\n1 onion', 'Breakfast hash'],
    ['Ingredients\nServes 4\n1 onion', undefined],
    ['1 onion\nServes 4\n', undefined],
  ])('%j has the title %j, which is no ingredient', (text, title) => {
    expect(titleStatedIn(text)).toBe(title);
    const { parts } = readLine(text, { known: knowing(), recipe: true });
    expect(parts.map(({ words }) => words)).toEqual(['1 onion']);
  });

  it('takes a first line with its yield for a title only above a list of some length', () => {
    expect(titleStatedIn(`Dal (serves 4)${'\n1 onion'.repeat(4)}`)).toBe('Dal');
    expect(isPlainlyRecipe('lasagne (serves 2)\n150g rice')).toBe(false);
    expect(isPlainlyRecipe(`the cafe makes 2 eggs${'\n1 onion'.repeat(4)}`)).toBe(false);
  });

  it('is told from a meal by its servings or its many lines', () => {
    const texts = ['rice\nserves 2', 'a\nb\nc\nd\ne', 'a, b, c, d, e', 'a\n\nb\n\nc\n'];
    expect(texts.map(looksLikeRecipe)).toEqual([true, true, false, false]);
  });
});
