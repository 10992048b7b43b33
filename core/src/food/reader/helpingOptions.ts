import { formatQuantity, roundTo } from '../../format';
import type { Loggable } from '../entries';
import { defaultHelping, itemFor, unitsOf, type Helping, type Measure } from '../helpings';
import { describeAmount, weightText } from '../portionLabels';
import type { AskedAmount } from './askedAmounts';
import { HOLDERS, type Size, type Unit } from './measureWords';
import { amountPerMl, portionFacts, wordsOfOwn, type PortionFacts } from './portionFacts';
import type { Line } from './senses';

/** One way to measure out what was asked for, and what can be said of it. */
export interface HelpingOption {
  helping: Helping;
  facts: string[];
  /** `unknown` has only the food's default to offer, and `guessed` no portion of the kind asked. */
  fit: 'measured' | 'guessed' | 'unknown';
}

const SERVINGS = { least: 0.1, most: 50 };
const AMOUNTS = { least: 0.1, most: 5000 };
const within = (value: number, { least, most }: typeof AMOUNTS) => value >= least && value <= most;

const madeUp = (food: Loggable, label: string, amount: number, kind: Measure['kind']): Measure => ({
  label: `${label} (${weightText(amount, food.servingUnit ?? 'g')})`,
  amount,
  kind,
  estimated: kind !== 'volume' || food.servingUnit !== 'ml',
});

/** A helping within an entry's limits: 60 almonds are one serving of 60. */
function savable(food: Loggable, { quantity, measure }: Helping): Helping | undefined {
  const helping = { quantity: roundTo(quantity, 3), measure };
  if (!measure.amount) return within(helping.quantity, SERVINGS) ? helping : undefined;
  const amount = helping.quantity * measure.amount;
  if (!within(amount, AMOUNTS)) return undefined;
  if (measure.unit) {
    const most = Math.floor(AMOUNTS.most / (measure.unit.endsWith('oz') ? 30 : 1));
    return within(helping.quantity, { ...AMOUNTS, most }) ? helping : undefined;
  }
  if (within(helping.quantity, SERVINGS) && within(measure.amount, AMOUNTS)) return helping;
  const label = describeAmount(itemFor(food, helping)).slice(0, 100);
  return { quantity: 1, measure: { ...measure, label, amount } };
}

function byUnit(food: Loggable, unit: Unit, quantity: number, line: Line): HelpingOption[] {
  const option = (fact: string, count: number, measure?: Measure): HelpingOption[] =>
    measure ? [{ helping: { quantity: count, measure }, facts: [fact], fit: 'measured' }] : [];
  const scale = (name: string) => unitsOf(food).find((measure) => measure.unit === name);
  if (unit.name === 'oz') {
    return option('weighed', quantity, scale(food.servingUnit === 'ml' ? 'fl oz' : 'oz'));
  }
  if (unit.g) return option('weighed', quantity * unit.g, scale('g'));

  const ml = (line.british && unit.britishMl) || unit.ml!;
  const perMl = amountPerMl(food);
  if (!unit.isHousehold) {
    const fact = food.servingUnit === 'ml' ? 'poured' : 'poured.solid';
    if (scale(unit.name)) return option(fact, quantity, scale(unit.name));
    if (scale('ml') || !perMl) return option(fact, quantity * ml, scale('ml'));
    const label = formatQuantity(quantity, unit.name, 2);
    return option(fact, 1, madeUp(food, label, quantity * ml * perMl, 'volume'));
  }
  const listed = portionFacts(food).filter((portion) => portion.unit === unit && ml === unit.ml);
  const own = listed.find(({ count }) => count === 1) ?? listed[0];
  if (own) return option('spooned', quantity / own.count, own.measure);
  const measure = perMl ? madeUp(food, `1 ${unit.name}`, ml * perMl, 'volume') : undefined;
  return option('spooned.byDensity', quantity, measure);
}

/** What kind of amount was typed, which decides what kind of portion it counts. */
function wantOf({ quantity, holder, size }: AskedAmount, isPlural: boolean) {
  if (holder) return holder.family;
  if (quantity === undefined) return size ? 'sized' : isPlural ? 'plural' : 'bare';
  if (quantity <= 1) return quantity < 1 ? 'part' : isPlural ? 'plural' : 'one';
  return quantity <= 3 ? 'few' : 'many';
}

/** How much larger than the portion the typed size is, and the fact to note. */
function resized(asked: Size | undefined, own: Size | undefined): [number, string] {
  if (!asked) return [1, `size.unasked.${own?.name ?? 'none'}`];
  if (asked === own) return [1, 'size.same'];
  return [asked.factor / (own?.factor ?? 1), `size.scaled.${own?.name ?? 'none'}`];
}

const isCountable = ({ kind }: PortionFacts) =>
  kind === 'whole' || kind === 'piece' || kind === 'slice' || kind === 'item';

function byPortion(food: Loggable, asked: AskedAmount, typed: string[], want: string) {
  const { holder, quantity = 1 } = asked;
  const options: HelpingOption[] = [];
  function offer(portion: PortionFacts, kind: string, each: number) {
    const { words, isUsual, measure } = portion;
    const [factor, sizeFact] = resized(asked.size, portion.size);
    const isOne = kind !== 'helping';
    const isSame = isOne && holder !== undefined && words.includes(holder.word);
    const isAlike = holder && words.some((word) => HOLDERS.get(word)?.family === holder.family);
    const facts = [`${want}.${kind}`, sizeFact];
    const note = (fact: string, holds: unknown) => holds && facts.push(fact);
    note(`${want}.usual`, isUsual);
    note(`${holder?.word}.usual`, holder && isUsual && !isSame);
    note('holder.same', isSame);
    note(`${want}.same`, isSame);
    note('holder.alike', isAlike && !isSame);
    note(`${want}.named`, isOne && !isSame && words.some((word) => typed.includes(word)));
    note('portion.counted', isOne && words.includes(asked.counted ?? '') && !isSame);
    note('portion.estimated', measure.estimated);
    note(
      'portion.firstOfItsKind',
      options.every(({ facts }) => facts[0] !== `${want}.${kind}`),
    );
    const isCounted = isOne && isCountable(portion);
    const fits = holder
      ? isSame || isAlike || want === 'serving' || (want === 'piece' && isCounted)
      : isCounted || quantity <= 3;
    const helping = { quantity: quantity * factor * each, measure };
    options.push({ helping, facts, fit: fits ? 'measured' : 'guessed' });
  }

  for (const portion of portionFacts(food)) {
    const { kind, count, isUsual } = portion;
    const isMeasuredOut = kind === 'volume' || kind === 'weight';
    if (isUsual && (count !== 1 || isMeasuredOut)) offer(portion, 'helping', 1);
    // A serving is the usual amount, whatever else is listed.
    if (holder?.word === 'serving' && (!isUsual || count !== 1)) continue;
    if (kind === 'item' || (count === 1 && !isMeasuredOut)) offer(portion, kind, 1 / count);
    else if (count === 1 && !isUsual && portion.unit?.name === 'cup') offer(portion, 'cup', 1);
  }
  return options;
}

/** What a bowl or a handful holds of any food. */
function byHolder(food: Loggable, { holder, size, quantity = 1 }: AskedAmount, line: Line) {
  if (!holder || !food.servingAmount) return [];
  const ml = (line.british && holder.britishMl) || holder.ml;
  const sort = food.servingUnit === 'ml' ? 'drink' : 'volume';
  const amounts = { [sort]: ml && ml * (amountPerMl(food) ?? 0), weight: holder.g };
  return Object.entries(amounts).flatMap(([by, amount]): HelpingOption[] => {
    if (!amount) return [];
    const label = ['1', size?.name, holder.word].filter(Boolean).join(' ');
    const measure = madeUp(food, label, amount * (size?.factor ?? 1), 'container');
    const facts = [`${holder.family}.typical.${by}`, `${holder.word}.typical.${by}`];
    return [{ helping: { quantity, measure }, facts, fit: 'measured' }];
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
  return [{ helping: defaultHelping(food), facts: ['unmeasured'], fit: 'unknown' }];
}

/** Without making the whole entry, since every option is asked. */
export const kcalIn = (food: Loggable, { quantity, measure }: Helping) =>
  food.kcal * quantity * (measure.amount ? measure.amount / (food.servingAmount ?? 1) : 1);
