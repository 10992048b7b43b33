import { ANY_MEASURE } from '@tracker/core/food/reader/knownNames';
import { HOLDERS, SIZES } from '@tracker/core/food/reader/measureWords';
import type { Typical } from '@tracker/core/food/reader/reading';
import { leadingWords, type Wording } from '@tracker/core/food/reader/wording';
import fitted from './typicalCalories.json';

/** By a food's words, and then by its measure with any size: the calories of one. */
export type CalorieTable = Record<string, Record<string, number>>;

interface Entry {
  measure: string;
  size?: string;
  /** Of the calories of a medium one. */
  log: number;
}

/** Measures that come to the same for any food. */
const SAME = [
  ['few', 'many'],
  ['many', 'piece'],
  ['bare', 'serving'],
  ['plural', 'serving'],
];
/** Measures, or families of them, that mostly do. */
const ALIKE = [
  ['few', 'part'],
  ['few', 'piece'],
  ['few', 'bare', 'vessel', 'pack'],
  ['bare', 'dish'],
  ['plural', 'dish', 'pack'],
  ['piece', 'slice', 'shape'],
];
/** How far the logarithms of one kind's calories spread, and of any foods' before some are seen. */
const SPREAD = { ofAKind: 0.42, unseen: 0.5 };

const FACTORS = new Map([...SIZES.values()].map(({ name, factor }) => [name, factor]));
const familyOf = (measure: string) => HOLDERS.get(measure)?.family ?? measure;
const groupedWith = (groups: string[][], one: string) => [
  one,
  ...groups.filter((group) => group.includes(one)).flat(),
];
const inAnyOrder = (words: string) => words.split(' ').sort().join(' ');
const meanOf = (entries: Entry[]) =>
  entries.reduce((sum, { log }) => sum + log, 0) / entries.length;

/** Longest first. */
const endingsOf = (words: string) =>
  leadingWords(words).map((_, at, all) => all.slice(at).join(' '));

/** What labelled lines say that a wording comes to. Logged figures are still the catalogue's. */
export class TypicalCalories {
  private readonly byWords = new Map<string, Entry[]>();
  private readonly byEnding = new Map<string, Entry[]>();

  constructor(table: CalorieTable) {
    const file = (under: Map<string, Entry[]>, key: string, entries: Entry[]) => {
      if (under.has(key)) under.get(key)!.push(...entries);
      else under.set(key, [...entries]);
    };
    for (const [words, measures] of Object.entries(table)) {
      const entries = Object.entries(measures).map(([sized, kcal]) => {
        const [measure = '', size] = sized.split(', ');
        return { measure, size, log: Math.log(kcal / (FACTORS.get(size ?? '') ?? 1)) };
      });
      file(this.byWords, inAnyOrder(words), entries);
      for (const ending of endingsOf(words)) file(this.byEnding, ending, entries);
    }
  }

  /** Whether labelled lines use `word` for a food of its own, and not as a slip for `other`. */
  standsApart(word: string, other: string): boolean {
    const [own = [], theirs = []] = [this.byEnding.get(word), this.byWords.get(other)];
    const isAlike = (one: Entry) =>
      theirs.some(
        ({ measure, log }) => measure === one.measure && Math.abs(log - one.log) < SPREAD.ofAKind,
      );
    return own.length > 1 && !own.some(isAlike);
  }

  of({ words, measure, size }: Wording): Typical | undefined {
    const factor = size?.factor ?? 1;
    const typical = (entries: Entry[], from: Typical['from']) => ({
      kcal: Number((factor * Math.exp(meanOf(entries))).toPrecision(3)),
      from,
    });
    const same = groupedWith(SAME, measure);
    const inThisMeasure = (entries: Entry[] = []) =>
      entries.filter((entry) => same.includes(entry.measure));

    const own = this.byWords.get(inAnyOrder(words)) ?? [];
    if (measure === ANY_MEASURE) return own[0] && typical(own, 'food');
    const anySize = inThisMeasure(own);
    const sized = anySize.filter((entry) => entry.size === size?.name);
    const exact = sized.filter((entry) => entry.measure === measure);
    if (sized.length > 0) return typical(exact[0] ? exact : sized, 'wording');
    const families = groupedWith(ALIKE, familyOf(measure));
    const alike = anySize[0]
      ? anySize
      : own.filter((entry) => families.includes(familyOf(entry.measure)));
    if (alike.length > 0) return typical(alike, 'food');

    for (const ending of endingsOf(words)) {
      const entries = inThisMeasure(this.byEnding.get(ending));
      if (entries.length === 0) continue;
      const mean = meanOf(entries);
      const squares = entries.reduce((sum, { log }) => sum + (log - mean) ** 2, SPREAD.unseen ** 2);
      return typical(
        entries,
        Math.sqrt(squares / entries.length) < SPREAD.ofAKind ? 'kind' : 'sort',
      );
    }
  }
}

/** As written by `npm run train`. */
export const TYPICAL = new TypicalCalories(fitted);
