import { daysBetween, type LocalDate } from '../dates';
import { readBarcode } from './barcode';
import {
  fromOwnFood,
  type FoodEntry,
  type Loggable,
  type Meal,
  type MealItem,
  type OwnFood,
} from './entries';
import { foldedWords, searchWords, singular } from './words';

/** A meal counts half as much towards "usual" after this many days. */
const HALF_LIFE_DAYS = 14;

type Dated<Record> = Record & { createdAt: string };

/** A food that the player has logged or typed in. It is found on the phone, offline too. */
export interface KnownFood {
  food: Loggable;
  /** How it was last logged. */
  last?: MealItem;
  lastUsedAt: string;
  /** How often it is eaten at each meal, recent days counting for more. */
  usage: Partial<Record<Meal, number>>;
}

export const foodKey = (food: Loggable) => food.sourceId ?? `${food.name}\n${food.brand ?? ''}`;

const barcodeKeysOf = ({ barcode }: Loggable): string[] => {
  const reading = barcode ? readBarcode(barcode) : null;
  return reading && 'keys' in reading ? reading.keys : [];
};

const totalUsage = ({ usage }: KnownFood) => Object.values(usage).reduce((a, b) => a + b, 0);
const latestFirst = (a: KnownFood, b: KnownFood) =>
  Number(a.lastUsedAt < b.lastUsedAt) - Number(a.lastUsedAt > b.lastUsedAt);

function tally(entries: Iterable<Dated<FoodEntry>>, today: LocalDate) {
  const weights = new Map<LocalDate, number>();
  const tallies = new Map<string, { latest: Dated<FoodEntry>; usage: KnownFood['usage'] }>();
  for (const entry of entries) {
    const { date, meal } = entry;
    const weight = weights.get(date) ?? 0.5 ** Math.abs(daysBetween(date, today) / HALF_LIFE_DAYS);
    weights.set(date, weight);
    const seen = tallies.get(foodKey(entry)) ?? { latest: entry, usage: {} };
    tallies.set(foodKey(entry), seen);
    if (entry.createdAt > seen.latest.createdAt) seen.latest = entry;
    seen.usage[meal] = (seen.usage[meal] ?? 0) + weight;
  }
  return tallies;
}

/** The player's own foods and everything they have logged, one item for each food. */
export class KnownFoods {
  private readonly byKey = new Map<string, KnownFood>();
  private readonly corrections = new Map<string, KnownFood>();
  private readonly ownByBarcode = new Map<string, KnownFood>();
  private readonly words = new Map<KnownFood, { name: string[]; all: string[] }>();

  constructor(
    entries: Iterable<Dated<FoodEntry>>,
    ownFoods: Iterable<Dated<OwnFood>>,
    today: LocalDate,
  ) {
    const tallies = tally(entries, today);
    const oldestFirst = [...ownFoods].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
    for (const own of oldestFirst) {
      const { latest, usage = {} } = tallies.get(own.id) ?? {};
      const known = {
        food: fromOwnFood(own),
        last: latest,
        lastUsedAt: (latest ?? own).createdAt,
        usage,
      };
      this.byKey.set(own.id, known);
      if (own.corrects) this.corrections.set(own.corrects, known);
      for (const key of barcodeKeysOf(known.food)) this.ownByBarcode.set(key, known);
    }
    for (const [key, { latest, usage }] of tallies) {
      // An own food that was deleted stays in the diary but is no longer offered.
      if (latest.source === 'own' || this.find(latest)) continue;
      this.byKey.set(key, { food: latest, last: latest, lastUsedAt: latest.createdAt, usage });
    }
  }

  /** What the player has for this food: their own version of it, or their history with it. */
  find(food: Loggable) {
    const key = foodKey(food);
    if (food.source === 'own') return this.byKey.get(key);
    const own = this.ownByBarcode.size > 0 ? this.ownWithBarcode(barcodeKeysOf(food)) : undefined;
    return this.corrections.get(key) ?? own ?? this.byKey.get(key);
  }

  private ownWithBarcode(keys: string[]) {
    return keys.map((key) => this.ownByBarcode.get(key)).find(Boolean);
  }

  /** An own food wins over a product that was logged before. */
  withBarcode(keys: string[]) {
    return (
      this.ownWithBarcode(keys) ??
      [...this.byKey.values()].find(({ food }) => barcodeKeysOf(food).some((k) => keys.includes(k)))
    );
  }

  /** The foods usual at `meal`, most usual first, and then the others, latest first. */
  suggestions(meal: Meal, mostUsual: number, mostRecent: number) {
    const all = [...this.byKey.values()];
    // Less than this is one meal two months ago.
    const atMeal = ({ usage }: KnownFood) => usage[meal] ?? 0;
    const usual = all
      .filter((known) => atMeal(known) > 0.05)
      .sort((a, b) => atMeal(b) - atMeal(a) || latestFirst(a, b))
      .slice(0, mostUsual);
    const others = all.filter((known) => !usual.includes(known));
    return { usual, recent: others.sort(latestFirst).slice(0, mostRecent) };
  }

  private wordsOf(known: KnownFood) {
    const { name, brand } = known.food;
    const words = this.words.get(known) ?? {
      name: searchWords(name),
      all: foldedWords(`${name} ${brand ?? ''}`).flatMap((word) => [word, singular(word)]),
    };
    this.words.set(known, words);
    return words;
  }

  /** Foods with a word starting with each word typed. The food itself beats a dish made of it. */
  matching(terms: string, meal: Meal) {
    const code = readBarcode(terms);
    if ('keys' in code) return [this.withBarcode(code.keys) ?? []].flat();

    const typed = searchWords(terms);
    if (typed.length === 0) return [];
    const isTyped = (word: string) => typed.some((start) => word.startsWith(start));
    const scored = [...this.byKey.values()].flatMap((known) => {
      const { name, all } = this.wordsOf(known);
      if (!typed.every((start) => all.some((word) => word.startsWith(start)))) return [];
      const untyped = name.filter((word) => !isTyped(word)).length;
      const habit = Math.log1p(totalUsage(known) + 2 * (known.usage[meal] ?? 0));
      return { known, score: habit - (untyped === 0 ? -10 : untyped / 2) };
    });
    return scored.sort((a, b) => b.score - a.score).map(({ known }) => known);
  }
}
