import { ROLE } from '@tracker/core/food/reader/nameRoles';
import { SILENT_WORDS } from '@tracker/core/food/reader/wordLists';
import type { CatalogueFood } from '../catalogueFood';
import { roleOf, termOf, wordOf, type SearchIndex } from '../search/searchIndex';
import { COST_UNASKED, FAMILIARITY, UNWEIGHED } from '../search/weights';
import { Column } from './column';
import { hashOf, listingsOf, type Namesake } from './lookAlikes';
import { Vocabulary } from './vocabulary';
import { wordRolesIn } from './wordRoles';

/** How many words a listed product may take on from the look-alikes that it hides. */
const MOST_INHERITED_WORDS = 12;

const AHEAD_OF_ANY_PRODUCT = 100;

const numbersBelow = (count: number) => new Uint32Array(count).map((_, at) => at);

/** Gathers foods in compact columns, and turns them into a search index. */
export class IndexBuilder {
  private readonly vocabulary = new Vocabulary();
  private readonly rolesOf = wordRolesIn(this.vocabulary);
  private readonly words = new Column(Uint32Array);
  private readonly wordEnds = new Column(Uint32Array);
  private readonly rows = new Column(Float64Array);
  private readonly standings = new Column(Float32Array);
  private readonly kcals = new Column(Int16Array);
  private readonly names = new Column(Float64Array);
  private readonly wordings = new Column(Float64Array);
  private readonly brands = new Column(Float64Array);
  private readonly generics = new Set<number>();

  add(food: CatalogueFood, row: number): void {
    const { vocabulary } = this;
    const volunteered = food.english ? FAMILIARITY.english : FAMILIARITY.foreign;
    const productFamiliarity =
      food.source === 'openfoodfacts' ? volunteered : FAMILIARITY.fromMaker;
    const roles = this.rolesOf(food);
    let name = 0;
    let wording = 0;
    let brand = 0;
    for (const [word, role] of roles) {
      const everyday = food.generic && role < ROLE.brand;
      if (everyday) vocabulary.markEveryday(word);
      const number = vocabulary.use(word, everyday ? FAMILIARITY.generic : productFamiliarity);
      this.words.push(wordOf(number, role));
      if (role >= ROLE.brand && role <= ROLE.chain) brand += hashOf(number);
      else if (role < ROLE.brand) {
        // Order counts here: chocolate milk is not milk chocolate.
        wording = hashOf(number ^ wording);
        if (!SILENT_WORDS.has(word)) name += hashOf(number);
      }
    }
    if (food.generic) this.generics.add(this.rows.length);
    this.wordEnds.push(this.words.length);
    this.rows.push(row);
    this.standings.push(food.standing);
    this.kcals.push(food.portions.length > 0 ? Math.round(food.per100.kcal) : UNWEIGHED);
    // A product that is named only by its brand, such as Coca-Cola.
    this.names.push(name || brand);
    this.wordings.push(wording || brand);
    this.brands.push(brand);
  }

  private wordsOf(food: number): Uint32Array {
    return this.words.values().subarray(this.wordEnds.at(food - 1), this.wordEnds.at(food));
  }

  private asNamesake(food: number): Namesake {
    return {
      food,
      wording: this.wordings.at(food),
      brand: this.brands.at(food),
      kcal: this.kcals.at(food),
      generic: this.generics.has(food),
      standing: this.standings.at(food),
    };
  }

  /** Hides look-alikes, and gives the other foods best first, with the words that they inherit. */
  private list(): { listed: Uint32Array; inherited: Map<number, number[]> } {
    const { names } = this;
    const byName = numbersBelow(names.length).sort((a, b) => names.at(a) - names.at(b));
    const listed = new Column(Uint32Array);
    const inherited = new Map<number, number[]>();
    const merits = new Float32Array(names.length);

    let sameName: Namesake[] = [];
    byName.forEach((next, at) => {
      sameName.push(this.asNamesake(next));
      if (at + 1 < byName.length && names.at(byName[at + 1] ?? 0) === names.at(next)) return;
      for (const { food, standing, hidden } of listingsOf(sameName)) {
        listed.push(food);
        this.standings.set(food, standing);
        merits[food] = this.wordsOf(food).reduce(
          (merit, word) => merit - (COST_UNASKED[roleOf(word)] ?? 0),
          standing + (this.generics.has(food) ? AHEAD_OF_ANY_PRODUCT : 0),
        );
        const extra = hidden.length > 0 ? this.wordsOnlyIn(hidden, food) : [];
        if (extra.length > 0) inherited.set(food, extra);
      }
      sameName = [];
    });
    const bestFirst = (a: number, b: number) => (merits[b] ?? 0) - (merits[a] ?? 0) || a - b;
    return { listed: listed.values().sort(bestFirst), inherited };
  }

  private wordsOnlyIn(hidden: number[], food: number): number[] {
    const known = new Set(this.wordsOf(food).map(termOf));
    const extra: number[] = [];
    for (const other of hidden) {
      if (this.generics.has(other) !== this.generics.has(food)) continue;
      for (const word of this.wordsOf(other)) {
        if (known.size === known.add(termOf(word)).size) continue;
        extra.push(wordOf(termOf(word), Math.max(roleOf(word), ROLE.otherName)));
      }
    }
    return extra.slice(0, MOST_INHERITED_WORDS);
  }

  finish(): SearchIndex {
    const { termOfNumber, ...terms } = this.vocabulary.finish();
    const { listed, inherited } = this.list();

    const words = new Column(Uint32Array);
    const wordStarts = new Uint32Array(listed.length + 1);
    const addWord = (word: number) =>
      words.push(wordOf(termOfNumber[termOf(word)] ?? 0, roleOf(word)));
    listed.forEach((food, at) => {
      this.wordsOf(food).forEach(addWord);
      inherited.get(food)?.forEach(addWord);
      wordStarts[at + 1] = words.length;
    });

    const products = listed.filter((food) => !this.generics.has(food));
    return {
      ...terms,
      ...inverted(words.values(), wordStarts, termOfNumber.length),
      wordStarts,
      words: words.values(),
      standings: this.standings.pick(listed),
      productKcals: this.kcals.pick(products),
      rows: this.rows.pick(listed),
    };
  }
}

/** From each food's terms to each term's foods, in ascending order: a counting sort. */
function inverted(words: Uint32Array, wordStarts: Uint32Array, terms: number) {
  const postingStarts = new Uint32Array(terms + 1);
  for (const word of words) postingStarts[termOf(word) + 1]!++;
  for (let term = 0; term < terms; term++) postingStarts[term + 1]! += postingStarts[term]!;

  const postings = new Uint32Array(words.length);
  const next = postingStarts.slice();
  let food = 0;
  words.forEach((word, at) => {
    while (at >= wordStarts[food + 1]!) food++;
    postings[next[termOf(word)]!++] = food;
  });
  return { postingStarts, postings };
}
