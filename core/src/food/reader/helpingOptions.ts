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
import { describeAmount, weightText } from '../portionLabels';
import type { AskedAmount } from './askedAmounts';
import { fact } from './evidence';
import { HOLDERS, SIZES, UNITS, type Size, type Unit } from './measureWords';
import { makerOf, wordsOf } from './nameMatch';
import { amountPerMl, portionFacts, wordsOfOwn, type PortionFacts } from './portionFacts';
import { PLAIN_WORDS } from './wordLists';
import type { Line } from './senses';

/** One way to measure out what was asked for, and what can be said of it. */
export interface HelpingOption {
  helping: Helping;
  facts: string[];
  /** `unknown` has only the food's default to offer, and `guessed` no portion of the kind asked. */
  fit: 'measured' | 'guessed' | 'unknown';
}

const MOST_SERVINGS = 50;
const isAmount = (amount: number) => amount >= 0.1 && amount <= 5000;

const madeUp = (food: Loggable, label: string, amount: number, kind: Measure['kind']): Measure => ({
  label: `${label} (${weightText(amount, food.servingUnit ?? 'g')})`,
  amount,
  kind,
  estimated: kind !== 'volume' || food.servingUnit !== 'ml',
});

/** A helping within an entry's limits: 60 almonds are one serving of 60. */
function savable(food: Loggable, { quantity, measure }: Helping): Helping | undefined {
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

/** What kind of amount was typed, which decides what kind of portion it counts. */
function wantOf({ quantity, holder, size, counted }: AskedAmount, isPlural: boolean) {
  if (holder) return holder.family;
  if (quantity === undefined) return size ? 'sized' : isPlural ? 'plural' : 'bare';
  if (quantity === 1) return counted !== undefined ? 'single' : isPlural ? 'plural' : 'one';
  if (quantity < 1) return 'part';
  return quantity <= 3 ? 'few' : 'many';
}

const isCountable = ({ kind }: PortionFacts) =>
  kind === 'whole' || kind === 'piece' || kind === 'slice' || kind === 'item';

/** A size that the food does not list is worked out from one that it does. */
function resized(food: Loggable, portion: PortionFacts, quantity: number, size?: Size): Helping {
  const { measure, words } = portion;
  if (!size || size === portion.size) return { quantity, measure };
  const factor = size.factor / (portion.size?.factor ?? 1);
  if (!measure.amount) return { quantity: quantity * factor, measure };
  const thing = portion.count === 1 && !portion.unit ? words : ['serving'];
  const label = ['1', size.name, ...thing.filter((word) => !SIZES.has(word)).slice(0, 1)].join(' ');
  return { quantity, measure: madeUp(food, label, measure.amount * factor, measure.kind) };
}

function byPortion(food: Loggable, asked: AskedAmount, typed: string[], want: string) {
  const { holder, size, quantity = 1 } = asked;
  const portions = portionFacts(food);
  const { roles } = wordsOf(food);
  // "A walnut" is no helping of walnuts.
  const isOneOfPlural =
    (want === 'one' || want === 'single') &&
    /^[^,(]*[^su]s(?:$|,)/.test(food.name) &&
    makerOf(food) === 'generic';
  const maker = makerOf(food);
  const isTyped = holder !== undefined || quantity !== 1;
  const hasWhole = portions.some(({ kind }) => kind === 'whole');
  const kindsOffered = new Set<string>();
  const options: HelpingOption[] = [];

  function offer(portion: PortionFacts, kind: string, each: number) {
    const { words, isUsual, measure } = portion;
    const isOne = kind === portion.kind;
    const isSame = isOne && holder !== undefined && words.includes(holder.word);
    const isAlike =
      (want === 'piece' && kind === 'slice') ||
      words.some((word) => HOLDERS.get(word)?.family === want);
    const sizing = !size
      ? isUsual
        ? 'usual'
        : 'unasked'
      : size === portion.size
        ? 'same'
        : 'scaled';
    const ownSize = sizing === 'same' ? 'size' : (portion.size?.name ?? 'none');
    const facts = [
      fact`${want}.${kind}`,
      fact`${maker}.${isTyped ? 'typed' : 'untyped'}.${kind}`,
      fact`${sizing}.${ownSize}`,
    ];
    const isCounted = isOne && isCountable(portion);
    if (isUsual) facts.push(fact`${want}.${isCounted ? 'usualOne' : 'usual'}`, fact`usual.${kind}`);
    else if (words.at(-1) === portions[0]!.words.at(-1)) facts.push(fact`${want}.likeUsual`);
    if (!isUsual && food.source === 'starter' && (want === 'bare' || want === 'plural'))
      facts.push('everyday.unusual');
    const ofUsual = (measure.amount ?? 0) / (portions[0]!.measure.amount ?? NaN);
    if (!isUsual && !size && ofUsual > 0.7 && ofUsual < 1.4) facts.push(fact`${want}.nearUsual`);
    if (isSame) facts.push('holder.same', fact`${want}.same`);
    else {
      if (holder && isUsual) facts.push(fact`${holder.word}.asUsual`);
      if (isAlike) facts.push(fact`${want}.alike`);
      const isNamed = kind === 'whole' || words.some((word) => typed.includes(word));
      if (isOne && isNamed) facts.push(fact`${want}.named`);
      else if (kind === 'piece' && !holder && !isUsual && hasWhole) facts.push('piece.besideWhole');
      if (isOne && words.includes(asked.counted ?? '')) facts.push('portion.counted');
    }
    const isKnown = (word: string) =>
      roles.has(word) ||
      PLAIN_WORDS.has(word) ||
      HOLDERS.has(word) ||
      SIZES.has(word) ||
      UNITS.has(word);
    if (words.length > 1 && !words.every(isKnown)) facts.push('portion.particular');
    if (measure.estimated) facts.push(isUsual ? 'portion.estimatedUsual' : 'portion.estimated');
    if (kindsOffered.size < kindsOffered.add(kind).size) facts.push('portion.firstOfItsKind');

    const isOneOfMany =
      kind === 'container' ||
      food.servingUnit === 'ml' ||
      (food.source === 'own' && kind === 'serving');
    const fits = holder
      ? isSame || isAlike || want === 'serving' || (want === 'piece' && isCounted)
      : (isCounted && !(want === 'part' && kind === 'slice')) ||
        (quantity === 1 && !isOneOfPlural && !(want === 'single' && kind === 'several')) ||
        (isOneOfMany && quantity <= 6);
    if (!fits) facts.push(fact`${want}.guessed`);
    const helping = resized(food, portion, quantity * each, size);
    options.push({ helping, facts, fit: fits ? 'measured' : 'guessed' });
  }

  for (const portion of portions) {
    const { kind, count, isUsual } = portion;
    const isMeasuredOut = kind === 'volume' || kind === 'weight';
    if (isUsual && isMeasuredOut) offer(portion, kind === 'volume' ? 'spooned' : 'weighed', 1);
    else if (isUsual && count !== 1) offer(portion, count > 1 ? 'several' : 'fraction', 1);
    // A label's serving of a dish is often half of a plateful.
    const isModest = (isMeasuredOut || kind === 'serving') && portion.measure.amount! < 160;
    if (
      isUsual &&
      want === 'bare' &&
      food.source !== 'starter' &&
      isModest &&
      portion.measure.amount! > 50
    )
      offer(portion, 'double', 2);
    // A serving is the usual amount, whatever else is listed.
    if (holder?.word === 'serving' && (!isUsual || count !== 1)) continue;
    const isDivided =
      kind === 'item' ? asked.quantity !== undefined : count < 1 && !kindsOffered.has(kind);
    if (!isMeasuredOut && (count === 1 || isDivided)) offer(portion, kind, 1 / count);
    else if (
      portion.unit?.name === 'cup' &&
      (holder !== undefined || portions[0]!.kind !== 'whole') &&
      !kindsOffered.has('cup') &&
      !(isUsual && count === 1)
    ) {
      offer(portion, 'cup', 1 / count);
    }
  }
  return options;
}

/** What a bowl or a handful holds of any food. */
function byHolder(food: Loggable, { holder, size, quantity = 1 }: AskedAmount, line: Line) {
  if (!holder || !food.servingAmount) return [];
  const ml = (line.british && holder.britishMl) || holder.ml;
  const sort = food.servingUnit === 'ml' ? 'drink' : 'volume';
  const amounts = {
    [sort]: ml && ml * (amountPerMl(food) ?? 0),
    weight: sort === 'drink' && holder.family !== 'dab' ? 0 : holder.g,
  };
  return Object.entries(amounts).flatMap(([by, amount]): HelpingOption[] => {
    if (!amount) return [];
    const label = ['1', size?.name, holder.word].filter(Boolean).join(' ');
    const measure = madeUp(food, label, amount * (size?.factor ?? 1), 'container');
    const facts = [fact`${holder.family}.typical.${by}`, fact`${holder.word}.asTypical.${by}`];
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

/** Every way to give `food` the amount asked for; the default, marked so, if there is none. */
export function helpingOptions(line: Line, food: Loggable, asked: AskedAmount): HelpingOption[] {
  const named = line.tokens.slice(asked.from, asked.to + 1).filter(({ role }) => role === 'name');
  const isPlural = named.length > 0 && named.at(-1)!.word !== named.at(-1)!.spelling;
  const typed = named.map(({ word }) => word);
  const options = asked.unit
    ? byUnit(food, asked.unit, asked.quantity ?? 1, line)
    : [...byPortion(food, asked, typed, wantOf(asked, isPlural)), ...byHolder(food, asked, line)];

  const own = food.namedPortions ? byOwnPortion(food, asked, line) : [];
  const allowed = (own.length > 0 ? own : options).flatMap((option) => {
    const helping = savable(food, option.helping);
    return helping ? { ...option, helping } : [];
  });
  if (allowed.length > 0) return allowed;
  return [{ helping: defaultHelping(food), facts: [], fit: 'unknown' }];
}

/** Without making the whole entry, since every option is asked. */
export const kcalIn = (food: Loggable, { quantity, measure }: Helping) =>
  food.kcal * quantity * (measure.amount ? measure.amount / (food.servingAmount ?? 1) : 1);
