import { formatQuantity, roundTo } from '../format';
import type { Loggable } from './entries';
import { servingAmountSchema } from './food';
import { isAllowed, portionsOf, unitMeasure, type Helping, type Measure } from './helpings';
import { PORTION_SIZES, readPortionLabel } from './portionLabels';
import { MEASURE_WORDS, measureWordOf, type AskedAmount } from './queryAmounts';
import { foldedWords, searchWords, singular } from './words';

function readMeasure(measure: Measure) {
  const { count, noun } = readPortionLabel(measure.label);
  return {
    measure,
    count,
    stems: searchWords(noun.replace(/\(.*/, '')),
    word: measureWordOf(noun),
  };
}
type ReadMeasure = ReturnType<typeof readMeasure>;

/** "1 cookie" is preferred to "3 cookies", and otherwise the order stands. */
const singlesFirst = (measures: ReadMeasure[]) =>
  measures.find(({ count }) => count === 1) ?? measures[0];

const countOf = (quantity: number, found?: ReadMeasure) =>
  found && { quantity: quantity / found.count, measure: found.measure };

function measuredOut(food: Loggable, quantity: number, word: string, portions: ReadMeasure[]) {
  const { g, ml = 0 } = MEASURE_WORDS[word] ?? {};
  const isLiquid = food.servingUnit === 'ml';
  const isHousehold = ['cup', 'tbsp', 'tsp', 'pint'].includes(word);
  const same = singlesFirst(portions.filter((portion) => portion.word === word));
  if (isHousehold && same) return countOf(quantity, same);
  if (!food.servingAmount) return undefined;

  if (word === 'oz' || (word === 'fl oz' && isLiquid)) {
    return { quantity, measure: unitMeasure(isLiquid ? 'fl oz' : 'oz') };
  }
  if (g && isLiquid) return undefined;
  if (g || (isLiquid && !isHousehold)) {
    return { quantity: roundTo(quantity * (g ?? ml), 1), measure: unitMeasure(g ? 'g' : 'ml') };
  }

  // A volume of something weighed in grams takes its density from a portion such as "1 cup".
  const [density] = isLiquid ? [1] : portions.flatMap(gramsPerMl);
  if (!density) return undefined;
  const each = isHousehold ? 1 : quantity;
  const measure = { label: formatQuantity(each, word, 2), amount: each * ml * density };
  const fits = servingAmountSchema.safeParse(measure.amount).success;
  return fits ? { quantity: quantity / each, measure } : undefined;
}

function gramsPerMl({ measure, count, word }: ReadMeasure) {
  const ml = word && MEASURE_WORDS[word]?.ml;
  return ml && measure.amount ? [measure.amount / (count * ml)] : [];
}

/** Words that say no more than "this many" when the food has no portion of that name. */
const PLAIN_COUNTS = [null, 'piece', ...PORTION_SIZES];
/** What a portion may be called instead. */
const OTHER_NAMES: Record<string, string> = {
  rasher: 'slice',
  strip: 'slice',
  glass: 'cup',
  mug: 'cup',
  handful: 'oz',
};
const PACKS = ['bag', 'pouch', 'package', 'packet', 'container', 'box', 'serving', 'order', 'bowl'];

const isPack = ({ stems }: ReadMeasure) => stems.some((stem) => PACKS.includes(stem));
const hasSize = ({ stems }: ReadMeasure) => stems.some((stem) => PORTION_SIZES.includes(stem));
const named = (portions: ReadMeasure[], stem?: string | null) =>
  singlesFirst(portions.filter(({ stems }) => stem && stems.includes(stem)));

/** The portion that a bare number counts: "10 almonds" are pieces, "2 milk" usual servings. */
function countedPortion(quantity: number, terms: string, portions: ReadMeasure[]) {
  const [usual] = portions;
  const pieces = portions.filter((portion) => !portion.word && !isPack(portion));
  if (usual && usual === pieces[0]) {
    return usual.count === 1 ? usual : named(pieces, usual.stems.at(-1));
  }
  const lastWord = foldedWords(terms).at(-1) ?? '';
  const isPlural = singular(lastWord) !== lastWord;
  const piece = named(pieces, singular(lastWord)) ?? (isPlural ? singlesFirst(pieces) : undefined);
  // "15 chips" are not 15 bags.
  return piece ?? (usual && quantity <= 3 ? { ...usual, count: 1 } : undefined);
}

function counted({ quantity, word }: AskedAmount, terms: string, portions: ReadMeasure[]) {
  const asked = named(portions, word) ?? named(portions, word && OTHER_NAMES[word]);
  if (asked || !PLAIN_COUNTS.includes(word)) return countOf(quantity, asked);
  const portion = countedPortion(quantity, terms, portions);
  return PORTION_SIZES.includes(word ?? '') && portion && hasSize(portion)
    ? undefined
    : countOf(quantity, portion);
}

/** For a search such as "large latte": that size, or null if the food only comes in others. */
export function sizedHelping(food: Loggable, terms: string, usual: Helping) {
  const [size = '', ...others] = foldedWords(terms);
  if (!PORTION_SIZES.includes(size) || others.length === 0) return usual;
  const sized = countOf(1, named(portionsOf(food).map(readMeasure), size));
  return sized ?? (hasSize(readMeasure(usual.measure)) ? null : usual);
}

/**
 * The amount in a search, in this food's own measures. Null when the food cannot say what that
 * weighs (a cup of something sold by the slice): the player is then asked, never guessed for.
 */
export function askedHelping(food: Loggable, asked: AskedAmount, terms: string, usual: Helping) {
  const listed = portionsOf(food);
  const portions = (usual.measure.unit ? listed : [usual.measure, ...listed]).map(readMeasure);
  const { quantity, word } = asked;

  let helping: Helping | undefined;
  if (word && word in MEASURE_WORDS) helping = measuredOut(food, quantity, word, portions);
  else if (word !== 'serving' && word !== 'portion') helping = counted(asked, terms, portions);
  else if (listed[0]) helping = { quantity, measure: listed[0] };
  return helping && isAllowed(helping) ? helping : null;
}
