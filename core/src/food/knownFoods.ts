import { daysBetween, type LocalDate } from '../dates';
import { itemKey, itemKeysOf } from './barcode';
import { correctedDish } from './dishes';
import { foodKey, type Dated, type EatenFoods } from './eatenFoods';
import { fromOwnFood, type FoodEntry, type Loggable, type Meal, type OwnFood } from './entries';
import { withNamedPortions, type NamedPortion } from './namedPortions';

/** A meal counts half as much towards "usual" after this many days. */
const HALF_LIFE_DAYS = 14;
/** Earlier entries of a food say nothing more about it. */
const ENTRIES_CONSIDERED = 30;

/** A food that the player has logged or typed in. It is found on the phone, offline too. */
export interface KnownFood {
  food: Loggable;
  /** How it was last logged. */
  last?: Dated<FoodEntry>;
  lastUsedAt: string;
  /** How often it is eaten at each meal, recent days counting for more. */
  usage: Partial<Record<Meal, number>>;
  /** The words that the player has typed to log it. */
  loggedAs: Set<string>;
}

const latestFirst = (a: KnownFood, b: KnownFood) =>
  Number(a.lastUsedAt < b.lastUsedAt) - Number(a.lastUsedAt > b.lastUsedAt);

/** The player's own foods and everything they have logged, one item for each food. */
export class KnownFoods {
  private readonly byKey = new Map<string, KnownFood>();
  private readonly corrections = new Map<string, KnownFood>();
  private readonly ownByBarcode = new Map<string, KnownFood>();
  private readonly weightOfDay = new Map<LocalDate, number>();

  constructor(
    eaten: EatenFoods,
    ownFoods: Iterable<Dated<OwnFood>>,
    private readonly today: LocalDate,
    private readonly namedPortions: NamedPortion[] = [],
  ) {
    const oldestFirst = [...ownFoods].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
    for (const own of oldestFirst) {
      const known = this.add(own.id, fromOwnFood(own), own.createdAt);
      if (own.corrects) this.corrections.set(own.corrects, known);
      for (const key of itemKeysOf(own.barcode)) this.ownByBarcode.set(key, known);
    }
    for (const own of oldestFirst) {
      if (own.recipe) this.byKey.get(own.id)!.food = fromOwnFood(correctedDish(own, this));
    }
    for (const [key, entries] of eaten) {
      const latest = entries.at(-1)!;
      // A correction takes over the history of the food that it stands in for.
      const own = this.find(latest);
      // Quick calories, and an own food that was deleted, stay in the diary but are not offered.
      if (!own && (latest.source === 'own' || latest.source === 'quick')) continue;
      const known = own ?? this.add(key, latest, latest.createdAt);
      for (const entry of entries.slice(-ENTRIES_CONSIDERED)) this.count(known, entry);
    }
  }

  private add(key: string, food: Loggable, lastUsedAt: string) {
    const known: KnownFood = { food, lastUsedAt, usage: {}, loggedAs: new Set() };
    this.byKey.set(key, known);
    return known;
  }

  private count(known: KnownFood, entry: Dated<FoodEntry>) {
    const { date, meal, createdAt, loggedAs } = entry;
    const weight =
      this.weightOfDay.get(date) ?? 0.5 ** Math.abs(daysBetween(date, this.today) / HALF_LIFE_DAYS);
    this.weightOfDay.set(date, weight);
    known.usage[meal] = (known.usage[meal] ?? 0) + weight;
    if (loggedAs) known.loggedAs.add(loggedAs);
    if (known.last && known.last.createdAt > createdAt) return;
    known.last = entry;
    known.lastUsedAt = createdAt;
  }

  all(): Iterable<KnownFood> {
    return this.byKey.values();
  }

  /** What the player has for this food: their own version of it, or their history with it. */
  find(food: Loggable) {
    const key = foodKey(food);
    if (food.source === 'own') return this.byKey.get(key);
    const own = this.ownByBarcode.size > 0 && this.ownWithBarcode(itemKeysOf(food.barcode));
    return this.corrections.get(key) ?? (own || this.byKey.get(key));
  }

  withOwnPortions(food: Loggable): Loggable {
    return withNamedPortions(food, this.namedPortions);
  }

  private ownWithBarcode(itemKeys: string[]) {
    return itemKeys.map((key) => this.ownByBarcode.get(key)).find(Boolean);
  }

  /** An own food wins over a product that was logged before. */
  withBarcode(keys: string[]) {
    const itemKeys = keys.map(itemKey);
    return (
      this.ownWithBarcode(itemKeys) ??
      [...this.all()].find(({ food }) => itemKeysOf(food.barcode).some((k) => itemKeys.includes(k)))
    );
  }

  /** Grows with how often a food is eaten, and most with how often at `meal`. */
  habitOf({ usage }: KnownFood, meal?: Meal) {
    const atMeal = (meal && usage[meal]) ?? 0;
    return Math.log1p(Object.values(usage).reduce((sum, each) => sum + each, 2 * atMeal));
  }

  /** The foods usual at `meal`, most usual first, and then the others, latest first. */
  suggestions(meal: Meal, mostUsual: number, mostRecent: number) {
    const all = [...this.all()];
    // Less than this is one meal two months ago.
    const atMeal = ({ usage }: KnownFood) => usage[meal] ?? 0;
    const usual = all
      .filter((known) => atMeal(known) > 0.05)
      .sort((a, b) => atMeal(b) - atMeal(a) || latestFirst(a, b))
      .slice(0, mostUsual);
    const others = all.filter((known) => !usual.includes(known));
    return { usual, recent: others.sort(latestFirst).slice(0, mostRecent) };
  }
}
