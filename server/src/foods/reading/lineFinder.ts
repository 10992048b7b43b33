import { readBarcode } from '@tracker/core/food/barcode';
import { cutLine } from '@tracker/core/food/reader/cutLine';
import { MODEL } from '@tracker/core/food/reader/model';
import { catalogueNominees } from '@tracker/core/food/reader/nominees';
import { bestOfEachFood } from '@tracker/core/food/reader/option';
import { scoredOptions } from '@tracker/core/food/reader/scoredOptions';
import { parseLine } from '@tracker/core/food/reader/parseLine';
import { inShownOrder } from '@tracker/core/food/reader/proposals';
import { takeQuickCalories } from '@tracker/core/food/reader/quickCalories';
import {
  MOST_NAME_WORDS,
  type Candidate,
  type Findings,
  type LineOptions,
  type Typical,
} from '@tracker/core/food/reader/reading';
import { ROLE } from '@tracker/core/food/reader/nameRoles';
import { nameEnds, withSenses, type Line } from '@tracker/core/food/reader/senses';
import { foodlikePhrases } from '@tracker/core/food/reader/leftOver';
import { isKnownName } from '@tracker/core/food/reader/knownNames';
import { keyOf } from '@tracker/core/food/reader/wording';
import type { CatalogueReader } from '../file/catalogueReader';
import type { FoodSearch } from '../search/foodSearch';
import { roleOf, termOf } from '../search/searchIndex';
import type { Hit } from '../search/typicalFirst';
import { GenericFinder, type GenericHits } from './genericHits';
import { productReadings } from './productReadings';
import { relatedNameFor } from './relatedName';
import { turnTaker } from './turns';
import { TYPICAL } from './typicalCalories';
import { WordNotes } from './wordNotes';

/** How many foods are scored for some words, and for words within a longer name that fits. */
const TRIED = { generic: 12, product: 9 };
const TRIED_WITHIN = { generic: 2, product: 0 };
/** For part of a phrase, only foods within this of the best one's score are tried. */
const NEAR = 1.2;
/** In a whole line. Past this, each stretch keeps only its best few. */
const MOST_TRIED = 300;
/** How many foods an answer holds for each part, and about how many in all. */
const SENT = { most: 6, fewest: 4, inAll: 50 };

const brief = (value: number) => Math.round(value * 100) / 100;

type Span = GenericHits & { first: number; asked: Set<string> };

/** Finds what the catalogue has for each stretch of a line. The reader in `core` ranks it. */
export class LineFinder {
  private readonly search: FoodSearch;
  private readonly notes: WordNotes;
  private readonly generics: GenericFinder;

  constructor(
    private readonly catalogue: CatalogueReader,
    private readonly typical = TYPICAL,
  ) {
    const { index, lexicon } = (this.search = catalogue.foodSearch);
    this.generics = new GenericFinder(index, lexicon);
    this.notes = new WordNotes(index, lexicon, this.generics, typical);
  }

  /** The candidates for the best way to cut the line, with their closest rivals. */
  async find(text: string, options: LineOptions = {}): Promise<Findings> {
    const code = readBarcode(text);
    if (code.kind !== 'invalid') {
      const whole = { start: 0, end: text.length, standing: 0, otherWords: [], relatedWords: [] };
      const products = code.kind === 'product' ? this.catalogue.withBarcode(code.keys) : [];
      return {
        words: [],
        guesses: [],
        bonds: [],
        typical: [],
        candidates: products.map((food) => ({ food, ...whole })),
      };
    }
    const { line, notes, typical, candidates } = await this.findAll(text, options);
    const nominees = catalogueNominees(line, candidates);
    const cuts = cutLine(line, scoredOptions(line, nominees, MODEL.score), MODEL.score);
    // The app will also ask whether the words that are left over are known names.
    foodlikePhrases(line, 0, line.tokens.length - 1);
    const each = Math.max(SENT.fewest, Math.min(SENT.most, Math.floor(SENT.inAll / cuts.length)));
    const kept = new Set(
      cuts
        .flatMap(({ rivals }) => bestOfEachFood(inShownOrder(rivals)).slice(0, each))
        .map(({ match: { food, first, last } }) =>
          [food.sourceId, line.tokens[first]!.start, line.tokens[last]!.end].join(),
        ),
    );
    return {
      ...notes,
      typical: [...typical].flatMap(([key, found]) => (found ? [[key, found]] : [])),
      candidates: candidates.filter(({ food, start, end }) =>
        kept.has([food.id, start, end].join()),
      ),
    };
  }

  async findAll(text: string, options: LineOptions = {}) {
    const giveWay = turnTaker();
    const parsed = parseLine(text, options);
    takeQuickCalories(parsed);
    const notes = this.notes.on(parsed);
    // Whatever scoring asks for is noted, since the app will ask the same.
    const typical = new Map<string, Typical | undefined>();
    const line = withSenses(parsed, notes, (wording) => {
      const key = keyOf(wording);
      if (!typical.has(key)) typical.set(key, this.typical.of(wording));
      return typical.get(key);
    });
    if (line.nameWords > MOST_NAME_WORDS) return { line, notes, typical, candidates: [] };

    const found: { span: Span; hit: Hit; rank: number }[] = [];
    let explainedTo = -1;
    for (const first of line.tokens.keys()) {
      await giveWay();
      const spans = this.spansFrom(line, first);
      const longest = spans.findLast(({ isExplained }) => isExplained)?.last ?? -1;
      let hasProducts = true;
      for (const span of spans) {
        const isPhrase = isWholePhrase(line, span);
        const isWithin = (span.last <= explainedTo || span.last < longest) && !isPhrase;
        const tried = isWithin ? TRIED_WITHIN : TRIED;
        const add = (hits: Hit[]) =>
          hits.forEach((hit, place) =>
            found.push({ span, hit, rank: place + (isPhrase ? 0 : span.isExplained ? 1 : 3) }),
          );
        const near = isPhrase
          ? span.hits
          : span.hits.filter(({ oddness }) => oddness! < NEAR).slice(0, 4);
        add(near.slice(0, tried.generic));
        const mayBeAProduct =
          isPhrase ||
          (!span.isExplained && (isBonded(line, span) || isKnownName(line, first, span.last)));
        if (hasProducts && tried.product > 0 && mayBeAProduct) {
          const readings = productReadings(line, span.first, span.last, this.search.lexicon);
          const products = this.search.products(readings);
          // A size or a count may turn out to lie within the name.
          hasProducts = products.length > 0 || !line.kinds[span.last];
          const isWanted = isPhrase && !span.isExplained;
          add(products.slice(0, isWanted ? tried.product : 2));
        }
      }
      explainedTo = Math.max(explainedTo, longest);
    }
    const candidates = found
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MOST_TRIED)
      .map(({ span, hit }) => this.candidate(line, span, hit));
    await giveWay();
    return { line, notes, typical, candidates };
  }

  private spansFrom(line: Line, first: number): Span[] {
    const ends = nameEnds(line, first);
    if (ends.length === 0) return [];
    return this.generics
      .find(line, first, ends)
      .map((found) => ({ ...found, first, asked: wordsMeant(line, first, found.last) }));
  }

  private candidate({ tokens }: Line, span: Span, hit: Hit): Candidate {
    const { asked } = span;
    const { food, oddness } = hit;
    const { index, lexicon } = this.search;
    const otherWords: string[] = [];
    const relatedWords: string[] = [];
    let unaskedFoods = 0;
    for (const word of index.words.subarray(index.wordStarts[food], index.wordStarts[food + 1])) {
      const [role, spelling] = [roleOf(word), lexicon.spellingOf(termOf(word))];
      if (!asked.has(spelling))
        unaskedFoods += +(
          role < ROLE.plain &&
          role !== ROLE.choice &&
          this.notes.isAFood(termOf(word))
        );
      else if (role === ROLE.related) relatedWords.push(spelling);
      else if (role === ROLE.otherName) otherWords.push(spelling);
    }
    const row = index.rows[food]!;
    return {
      food: this.catalogue.foodsAt([row])[0]!,
      start: tokens[span.first]!.start,
      end: tokens[span.last]!.end,
      standing: brief(index.standings[food]!),
      oddness: oddness && brief(oddness),
      unaskedFoods: unaskedFoods || undefined,
      otherWords,
      relatedWords,
      relatedName:
        relatedWords[0] && relatedNameFor(this.catalogue.relatedNamesAt(row), relatedWords, asked),
    };
  }
}

function wordsMeant({ senses }: Line, first: number, last: number) {
  const words = new Set<string>();
  for (let at = first; at <= last; at++) {
    for (const { meant } of senses[at]!) for (const word of meant) words.add(word);
  }
  return words;
}

/** Whether some name has each two of its words side by side. */
const isBonded = ({ bonds, kinds }: Line, { first, last }: Span) =>
  bonds
    .slice(first, last)
    .every((bond, at) => bond || !kinds[first + at] || !kinds[first + at + 1]);

/** Whether no other word that could name or describe a food stands next to it. */
function isWholePhrase({ kinds }: Line, { first, last }: Span) {
  return [kinds[first - 1], kinds[last + 1]].every(
    (kind) => !kind || kind === 'ordinary' || kind === 'filler',
  );
}
