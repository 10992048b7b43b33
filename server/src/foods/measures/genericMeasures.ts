import type { Portion } from '@tracker/core/food/food';
import { UNIT_SIZES } from '@tracker/core/food/helpings';
import type { NameParts } from '../clean/nameParts';
import type { GenericRow } from '../sources/sourceRow';
import { isNamedAsDrink, isThin, liquidDensity } from './density';
import { withKinds } from './kinds';
import { canBeServed, distance, type Measure } from './measure';
import { readWordings } from './wording';

/** Measures for recipes and surveys, which nobody eats by. */
const NOT_A_PORTION =
  /guideline|(?:surface|cubic|linear) inch|\b(?:oz|lb|cup|package|recipe)\b.*(?<!edible )yield|yield from 1 lb|with ice|^(?:skin|topping) from|not eaten|(?<!,) in shell/i;
const LABELLED_SERVING = /NLEA|^1 (?:serving|item|sandwich|order)|\b1 serving/;
const DRINK_CATEGORY = /^(?:beverages|coffee|.* drinks)$/i;
/** A restaurant's order with more is for sharing. */
const MOST_KCAL_FOR_ONE = 1200;
const FLUID_OUNCES = /(?:^|[( ])([\d.]+) fl oz/;
/** As US labels round it. */
const ML_PER_FLUID_OUNCE = 30;

const eatenBy = (portions: Portion[]) =>
  portions.filter((portion) => canBeServed(portion) && !NOT_A_PORTION.test(portion.label));

/** Grams in a millilitre of a drink; nothing for other foods. */
export function drinkDensity(row: GenericRow, parts: NameParts): number | undefined {
  const [weighed] = eatenBy(row.portions).flatMap(({ label, amount }) => {
    const ounces = Number(FLUID_OUNCES.exec(label)?.[1]);
    return ounces ? amount / ounces / ML_PER_FLUID_OUNCE : [];
  });
  // Ice, foam and syrups are better weighed.
  if (weighed && !/soup|sauce/i.test(row.category))
    return weighed > 0.9 && weighed < 1.1 ? weighed : undefined;
  const isCalledOne = isNamedAsDrink(parts) || DRINK_CATEGORY.test(row.category);
  const isDrink = row.per100ml || (isCalledOne && isThin(row.figures));
  return isDrink ? liquidDensity(row.name, row.figures) : undefined;
}

/** A generic food's published measures. Given a drink's density, they are in ml. */
export function genericMeasures(row: GenericRow, parts: NameParts, density?: number): Measure[] {
  const wordings = eatenBy(row.portions).flatMap(({ label, amount }) =>
    readWordings(label)
      .filter(({ count, noun }) => noun !== 'oz' || distance(amount, count * UNIT_SIZES.oz) < 0.1)
      // The picker offers a drink's fluid ounce as a unit.
      .filter(({ count, noun }) => !(density && count === 1 && noun === 'fl oz'))
      .map((wording) => ({ ...wording, amount: amount / (density ?? 1) })),
  );
  return withKinds(wordings, { parts, unit: density ? 'ml' : 'g', isPacket: false });
}

/** The grams that the survey found people eat, or that a label calls a serving. */
export function publishedUsualAmount(row: GenericRow): number | undefined {
  const { usualAmount, portions, category, figures } = row;
  if (usualAmount && canBeServed({ amount: usualAmount })) return usualAmount;
  const serving = /^spices/i.test(category) ? /^1 tsp|^1 tbsp/ : LABELLED_SERVING;
  return eatenBy(portions).find(
    ({ label, amount }) =>
      serving.test(label) && amount * (figures.kcal ?? 0) < 100 * MOST_KCAL_FOR_ONE,
  )?.amount;
}
