import { formatQuantity } from '../../format';
import type { Loggable } from '../entries';
import { LONGEST_SERVING_LABEL } from '../food';
import {
  defaultHelping,
  hasUsualAmount,
  itemFor,
  unitsOf,
  type Helping,
  type Measure,
} from '../helpings';
import { describeAmount } from '../portionLabels';
import type { AskedAmount } from './amountSaid';
import { byPortion } from './byPortion';
import { fact } from './evidence';
import { madeUp, type HelpingOption } from './helpingOption';
import { UNITS, type Unit } from './measureWords';
import { amountPerMl, isCutInHelpings, portionFacts, wordsOfOwn } from './portionFacts';
import type { Line } from './senses';
import { isPlural, type Token } from './tokens';

const MOST_SERVINGS = 50;
const FEWEST_BARE_GRAMS = 25;
const isAmount = (amount: number) => amount >= 0.1 && amount <= 5000;

/** A helping within an entry's limits: 60 almonds are one serving of 60. */
export function savable(food: Loggable, { quantity, measure }: Helping): Helping | undefined {
  const helping = { quantity: Math.round(quantity * 1000) / 1000, measure };
  const isServings = helping.quantity >= 0.1 && helping.quantity <= MOST_SERVINGS;
  if (!measure.amount) return isServings ? helping : undefined;
  const amount = helping.quantity * measure.amount;
  if (!isAmount(amount)) return undefined;
  if (measure.unit) return helping.quantity >= 0.1 ? helping : undefined;
  if (isServings && isAmount(measure.amount)) return helping;
  const label = describeAmount(itemFor(food, helping)).slice(0, LONGEST_SERVING_LABEL);
  return { quantity: 1, measure: { ...measure, label, amount } };
}

function byUnit(food: Loggable, unit: Unit, quantity: number, line: Line): HelpingOption[] {
  const option = (how: string, count: number, measure?: Measure): HelpingOption[] =>
    measure
      ? [{ helping: { quantity: count, measure }, facts: [fact`unit.${how}`], fit: 'measured' }]
      : [];
  const scale = (name: string) => unitsOf(food).find((measure) => measure.unit === name);
  if (unit.name === 'oz') {
    return option('weighed', quantity, scale(food.servingUnit === 'ml' ? 'fl oz' : 'oz'));
  }
  if (unit.g) return option('weighed', quantity * unit.g, scale('g'));

  const ml = (line.british && unit.britishMl) || unit.ml!;
  const perMl = amountPerMl(food);
  if (!unit.isHousehold) {
    const how = food.servingUnit === 'ml' ? 'poured' : 'poured.solid';
    if (scale(unit.name)) return option(how, quantity, scale(unit.name));
    if (scale('ml') || !perMl) return option(how, quantity * ml, scale('ml'));
    const label = formatQuantity(quantity, unit.name, 2);
    return option(how, 1, madeUp(food, label, quantity * ml * perMl, 'volume'));
  }
  const listed = portionFacts(food).filter((portion) => portion.unit === unit && ml === unit.ml);
  const own = listed.find(({ count }) => count === 1) ?? listed[0];
  if (own) return option('spooned', quantity / own.count, own.measure);
  const measure = perMl ? madeUp(food, `1 ${unit.name}`, ml * perMl, 'volume') : undefined;
  return option('spooned.byDensity', quantity, measure);
}

/** What a bowl or a handful holds of any food. */
function byHolder(food: Loggable, { holder, size, quantity = 1 }: AskedAmount, line: Line) {
  if (!holder || !food.servingAmount) return [];
  if (holder.family === 'slice' && isCutInHelpings(food)) return [];
  const ml = (line.british && holder.britishMl) || holder.ml;
  const sort = food.servingUnit === 'ml' ? 'drink' : 'volume';
  // A splash of oil is less than one of milk, and a handful of nuts than one of berries.
  const isRich = food.kcal > 3 * food.servingAmount && (amountPerMl(food) ?? 1) > 0.3;
  const isWeighed =
    sort !== 'drink' &&
    holder.g &&
    (holder.family === 'dab' || (holder.family === 'heap' && isRich));
  const amounts = {
    [sort]: isWeighed ? 0 : ml && ml * (amountPerMl(food) ?? 0),
    weight: sort === 'drink' && (ml || !['dab', 'pack'].includes(holder.family)) ? 0 : holder.g,
  };
  return Object.entries(amounts).flatMap(([by, amount]): HelpingOption[] => {
    if (!amount) return [];
    const label = ['1', size?.name, holder.word].filter(Boolean).join(' ');
    const measure = madeUp(food, label, amount * (size?.factor ?? 1), 'container');
    const facts = [fact`${holder.family}.typical.${by}`];
    // Nothing says that a food with no portions at all comes in slices.
    const varies = holder.family === 'slice' && !hasUsualAmount(food);
    return [{ helping: { quantity, measure }, facts, fit: varies ? 'guessed' : 'measured' }];
  });
}

/** "My bowl", where the player has named such a portion of this food. */
function byOwnPortion(food: Loggable, asked: AskedAmount, { tokens }: Line): HelpingOption[] {
  const said = tokens.slice(asked.from, asked.to + 1).map(({ word }) => word);
  const measure = food.namedPortions?.find((portion) =>
    wordsOfOwn(portion).every((word) => said.includes(word)),
  );
  if (!measure || (asked.unit && !asked.unit.isHousehold)) return [];
  const helping = { quantity: asked.quantity ?? 1, measure };
  return [{ helping, facts: ['holder.same'], fit: 'measured' }];
}

/** "Cheddar 30" leaves off the unit, where "30 almonds" counts. */
function mayBeGrams({ tokens }: Line, { from, to, quantity = 0, unit, holder }: AskedAmount) {
  const isCounted = (token: Token) => token.role === 'name' && isPlural(token);
  return (
    quantity >= FEWEST_BARE_GRAMS && !unit && !holder && !tokens.slice(from, to + 1).some(isCounted)
  );
}

/** Every way to give `food` the amount asked for; the default, marked so, if there is none. */
export function measureOut(line: Line, food: Loggable, asked: AskedAmount): HelpingOption[] {
  const options = asked.unit
    ? byUnit(food, asked.unit, asked.quantity ?? 1, line)
    : byPortion(food, asked, line.tokens);
  const isListed = ({ facts }: HelpingOption) =>
    facts.includes('holder.same') && !facts.some((one) => /^size.unasked|estimated/.test(one));
  if (!asked.unit && !options.some(isListed)) options.push(...byHolder(food, asked, line));

  if (mayBeGrams(line, asked)) {
    options.push(...byUnit(food, UNITS.get(food.servingUnit ?? 'g')!, asked.quantity!, line));
    for (const option of options) option.fit = 'guessed';
  }

  const own = food.namedPortions ? byOwnPortion(food, asked, line) : [];
  const allowed = (own.length > 0 ? own : options).flatMap((option) => {
    const helping = savable(food, option.helping);
    return helping ? { ...option, helping } : [];
  });
  // A bowl may well be the usual helping. Otherwise a guess is the last resort.
  const mayGuess = asked.holder?.family === 'dish' || allowed.every(({ fit }) => fit === 'guessed');
  if (allowed.length > 0) return allowed.filter(({ fit }) => mayGuess || fit === 'measured');
  return [{ helping: defaultHelping(food), facts: [], fit: 'unknown' }];
}
