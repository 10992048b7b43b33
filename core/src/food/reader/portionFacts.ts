import type { Loggable } from '../entries';
import type { Portion, PortionKind } from '../food';
import { hasUsualAmount, portionsOf, type Measure } from '../helpings';
import { readPortionLabel, WEIGHT_NOTE } from '../portionLabels';
import { searchWords } from '../words';
import {
  HOLDERS,
  joinedMeasure,
  NUMBER_WORDS,
  SIZES,
  UNITS,
  type Size,
  type Unit,
} from './measureWords';
import { once } from './once';
import { GRAMMAR_WORDS, PLAIN_WORDS, SMALL_WORDS } from './wordLists';

interface LabelFacts {
  /** How many it holds: 3 for "3 cookies". */
  count: number;
  words: string[];
  /** Those that are no measure, size or small word. */
  tellingWords: string[];
  size?: Size;
  unit?: Unit;
}

/** One of a food's portions, with what its label says. */
export interface PortionFacts extends LabelFacts {
  measure: Measure;
  /** `item` is a serving of unknown weight. */
  kind: PortionKind | 'item';
  isUsual: boolean;
  /** Of no special size, or of the size that people usually have. */
  isOrdinary: boolean;
}

const measureWordsOf = (text: string) =>
  searchWords(text).map((word, at, all) => joinedMeasure(word, all[at + 1] ?? '') ?? word);

const sizeIn = (words: string[]) => SIZES.get(words.find((word) => SIZES.has(word)) ?? '');

const COMMON_WORDS = [PLAIN_WORDS, SMALL_WORDS, HOLDERS, SIZES, UNITS, NUMBER_WORDS];

/** The same few labels serve most foods. */
const labels = new Map<string, LabelFacts>();
const MOST_LABELS_KEPT = 5000;

function labelFacts(label: string): LabelFacts {
  const text = label.replace(WEIGHT_NOTE, '');
  if (!labels.has(text)) {
    if (labels.size === MOST_LABELS_KEPT) labels.clear();
    const { count, noun } = readPortionLabel(text);
    const words = measureWordsOf(noun.replace(/\(.*/, ''));
    const tellingWords = words.filter((word) => !COMMON_WORDS.some((list) => list.has(word)));
    labels.set(text, {
      count,
      words,
      tellingWords,
      size: sizeIn(words),
      unit: UNITS.get(words[0] ?? ''),
    });
  }
  return labels.get(text)!;
}

/** For portions that a player typed, which have only a label. */
function kindOfTyped({ words, unit }: LabelFacts): PortionKind {
  if (unit) return unit.g ? 'weight' : 'volume';
  const family = HOLDERS.get(words.find((word) => HOLDERS.has(word)) ?? '')?.family;
  if (!family) return 'whole';
  return family === 'slice' || family === 'piece' || family === 'serving' ? family : 'container';
}

function readPortions(food: Loggable): PortionFacts[] {
  const hasUsual = hasUsualAmount(food);
  const sizeInName = food.source === 'menustat' ? sizeIn(measureWordsOf(food.name)) : undefined;
  // The catalogue lists "1 cookie" beside "3 cookies" itself.
  const isComplete = hasUsual && food.source !== 'own' && food.portions?.[0]?.kind;
  return (isComplete ? food.portions! : portionsOf(food)).map((measure, at) => {
    const label = labelFacts(measure.label);
    const { count, words, tellingWords, unit, size = sizeInName } = label;
    const kind = measure.amount ? (measure.kind ?? kindOfTyped(label)) : 'item';
    const ofUsual = hasUsual && !sizeInName ? measure.amount! / food.servingAmount! : 0;
    const isOrdinary = (size?.factor ?? 1) === 1 || (ofUsual > 0.8 && ofUsual < 1.25);
    return {
      count,
      words,
      tellingWords,
      unit,
      size,
      measure,
      kind,
      isOrdinary,
      isUsual: hasUsual && at === 0,
    };
  });
}

export const portionFacts = once(readPortions);

/** What must be typed to mean a portion that the player has named. */
export function wordsOfOwn({ label }: Pick<Portion, 'label'>) {
  const { words } = labelFacts(label);
  const telling = words.filter((word) => !GRAMMAR_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

/** A millilitre in the food's own unit, by its density or by a portion such as "1 cup". */
export function amountPerMl(food: Loggable): number | undefined {
  if (!food.servingAmount) return undefined;
  if (food.servingUnit === 'ml' || food.gramsPerMl) {
    return food.servingUnit === 'ml' ? 1 : food.gramsPerMl;
  }
  const poured = portionFacts(food).find(({ kind, unit }) => kind === 'volume' && unit?.ml);
  return poured && poured.measure.amount! / poured.count / poured.unit!.ml!;
}

/** A slice of cake or quiche is a helping, where one of ham or bread is not. */
export const isCutInHelpings = (food: Loggable) =>
  hasUsualAmount(food) &&
  food.servingAmount! >= 60 &&
  food.carbs! > 0.08 * food.servingAmount! &&
  food.kcal > 1.3 * food.servingAmount!;
