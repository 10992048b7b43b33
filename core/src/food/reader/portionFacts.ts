import type { Loggable } from '../entries';
import type { Portion, PortionKind } from '../food';
import { hasUsualAmount, portionsOf, type Measure } from '../helpings';
import { readPortionLabel } from '../portionLabels';
import { searchWords } from '../words';
import { HOLDERS, joinedMeasure, SIZES, UNITS, type Size, type Unit } from './measureWords';
import { GRAMMAR_WORDS } from './wordLists';

/** One of a food's portions, with what its label says. */
export interface PortionFacts {
  measure: Measure;
  /** `item` is a serving of unknown weight. */
  kind: PortionKind | 'item';
  /** How many it holds: 3 for "3 cookies". */
  count: number;
  words: string[];
  size?: Size;
  unit?: Unit;
  isUsual: boolean;
}

const measureWordsOf = (text: string) =>
  searchWords(text).map((word, at, all) => joinedMeasure(word, all[at + 1] ?? '') ?? word);

const sizeIn = (words: string[]) => SIZES.get(words.find((word) => SIZES.has(word)) ?? '');

/** For portions that a player typed, which have only a label. */
function kindOfTyped(words: string[], unit?: Unit): PortionKind {
  if (unit) return unit.g ? 'weight' : 'volume';
  const family = HOLDERS.get(words.find((word) => HOLDERS.has(word)) ?? '')?.family;
  if (!family) return 'whole';
  return family === 'slice' || family === 'piece' || family === 'serving' ? family : 'container';
}

function readPortions(food: Loggable): PortionFacts[] {
  const hasUsual = hasUsualAmount(food);
  const sizeInName = food.source === 'menustat' ? sizeIn(measureWordsOf(food.name)) : undefined;
  return portionsOf(food).map((measure, at) => {
    const { count, noun } = readPortionLabel(measure.label);
    const words = measureWordsOf(noun.replace(/\(.*/, ''));
    const unit = UNITS.get(words[0] ?? '');
    const kind = measure.amount ? (measure.kind ?? kindOfTyped(words, unit)) : 'item';
    const size = sizeIn(words) ?? sizeInName;
    return { measure, kind, count, words, size, unit, isUsual: hasUsual && at === 0 };
  });
}

/** What must be typed to mean a portion that the player has named. */
export function wordsOfOwn({ label }: Portion) {
  const words = searchWords(readPortionLabel(label).noun);
  const telling = words.filter((word) => !GRAMMAR_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

const read = new WeakMap<Loggable, PortionFacts[]>();

export function portionFacts(food: Loggable): PortionFacts[] {
  const facts = read.get(food) ?? readPortions(food);
  read.set(food, facts);
  return facts;
}

/** A millilitre in the food's own unit, by its density or by a portion such as "1 cup". */
export function amountPerMl(food: Loggable): number | undefined {
  if (!food.servingAmount) return undefined;
  if (food.servingUnit === 'ml') return 1;
  const poured = portionFacts(food).find(({ kind, unit }) => kind === 'volume' && unit?.ml);
  return food.gramsPerMl ?? (poured && poured.measure.amount! / poured.count / poured.unit!.ml!);
}
