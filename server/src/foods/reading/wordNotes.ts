import { ROLE } from '@tracker/core/food/reader/nameRoles';
import type { ParsedLine } from '@tracker/core/food/reader/parseLine';
import type { Guess, WordFindings, WordKind } from '@tracker/core/food/reader/reading';
import { pairAt } from '@tracker/core/food/reader/senses';
import { SYNONYMS } from '@tracker/core/food/reader/synonyms';
import { isAmountWord, type Token } from '@tracker/core/food/reader/tokens';
import {
  FOODS_ONLY_IN_THE_PLURAL,
  KIND_WORDS,
  VAGUE_WORDS,
} from '@tracker/core/food/reader/wordLists';
import { singular } from '@tracker/core/food/words';
import type { Lexicon, Meaning } from '../search/lexicon';
import { bestSplit, joined, withParticiples, type Wording } from '../search/rewordings';
import { firstProductIn, roleOf, termOf, type SearchIndex } from '../search/searchIndex';
import { bondOf } from './bonds';
import { COMMONEST_WORDS, ENGLISH_WORDS } from './englishWords';
import type { GenericFinder } from './genericHits';
import type { TypicalCalories } from './typicalCalories';

/** A word names a food if it ends this share of the generic names that have it. */
const LEAST_SHARE_AS_HEAD = 0.04;
const FEWEST_USES_TO_DESCRIBE = 4;
/** Bounds the work on a line that is nothing but odd words. */
const MOST_CORRECTED_WORDS = 8;
const IN_USE = 2;
const COST_OF_DOUBTING_A_FOOD = 1.5;
const MOST_COMPLETIONS = 5;
/** In a line this short, even a real word may be a slip: "flower tortilla". */
const SHORT_LINE = 3;

/** What the catalogue's vocabulary says of a line's words. */
export class WordNotes {
  private readonly genericUses: Uint16Array;
  private readonly usesAsHead: Uint16Array;

  constructor(
    private readonly index: SearchIndex,
    private readonly lexicon: Lexicon,
    private readonly generics: GenericFinder,
    private readonly typical: TypicalCalories,
  ) {
    this.genericUses = new Uint16Array(index.singulars.length);
    this.usesAsHead = new Uint16Array(index.singulars.length);
    for (const word of index.words.subarray(0, index.wordStarts[firstProductIn(index)])) {
      if (roleOf(word) < ROLE.brand) this.genericUses[termOf(word)]!++;
      if (roleOf(word) === ROLE.head) this.usesAsHead[termOf(word)]!++;
    }
  }

  on({ tokens: all, unfinished }: ParsedLine): WordFindings {
    const tokens = all.filter(({ word }) => word !== '-');
    const names = new Map(tokens.filter(({ role }) => role === 'name').map((t) => [t.spelling, t]));
    const kinds = new Map([...names].map(([spelling, token]) => [spelling, this.kindOf(token)]));
    const bonds = new Map<string, number>();
    tokens.forEach((token, at) => {
      const pair = pairAt(tokens, at) ?? [];
      const [one, other] = pair.map((word) => this.lexicon.termFor(word));
      if (one === undefined || other === undefined) return;
      const { strength, isSetPhrase } = bondOf(this.index, one, other);
      if (strength > 0) bonds.set(pair.join(' '), strength);

      // Plain English can describe a food after all: "shepherd's pie", "gummy bears".
      const neighbours = [token, tokens[at + 1]!];
      if (neighbours[1]!.role === 'joiner') return;
      const areNames = neighbours.every(({ role }) => role === 'name');
      for (const { spelling, word } of neighbours) {
        if (kinds.get(spelling) !== 'ordinary' || VAGUE_WORDS.has(word)) continue;
        if (isSetPhrase || (areNames && this.generics.anyHas(one, other))) {
          kinds.set(spelling, 'describing');
        }
      }
    });
    const guesses = this.guessesAt(tokens, [...names.values()], unfinished);
    return { words: [...kinds], guesses, bonds: [...bonds] };
  }

  /** Leaves out the nouns that go without saying. */
  isAFood(term: number): boolean {
    const word = this.lexicon.spellingOf(term);
    return (
      this.usesAsHead[term]! > 0 &&
      !KIND_WORDS.has(word) &&
      this.kindOf({ word, spelling: word }) === 'food'
    );
  }

  private guessesAt(tokens: Token[], names: Token[], unfinished?: Token): Guess[] {
    const { lexicon } = this;
    const guesses: Guess[] = [];
    const guess = (how: Guess['how'], { spelling, word }: Token, meanings: Meaning[]) => {
      for (const { term, cost } of meanings) {
        const meant = lexicon.spellingOf(term);
        const doubt = this.typical.standsApart(word, meant) ? COST_OF_DOUBTING_A_FOOD : 0;
        guesses.push({ typed: [spelling], meant: [meant], how, cost: cost + doubt });
      }
    };
    const respace = (typed: string[], wording?: Wording) => {
      if (!wording) return;
      guesses.push({
        typed,
        meant: wording.words.map(singular),
        how: 'respaced',
        cost: wording.cost,
      });
    };

    const completions = unfinished ? lexicon.completions(unfinished.spelling) : [];
    if (unfinished) guess('completed', unfinished, completions.slice(0, MOST_COMPLETIONS));
    const isBeingTyped =
      completions[0] && lexicon.isBeyondDoubt(lexicon.spellingOf(completions[0].term));

    let corrected = 0;
    for (const token of names) {
      const { spelling } = token;
      const isEnglish = ENGLISH_WORDS.has(spelling);
      if (isEnglish && names.length > SHORT_LINE && this.kindOf(token) === 'ordinary') continue;
      respace([spelling], bestSplit(spelling, false, lexicon));
      if (lexicon.isBeyondDoubt(spelling) || (token === unfinished && isBeingTyped)) continue;
      // One letter turns most short words into others, so one that packets use stands as typed.
      if (spelling.length <= 4 && lexicon.familiarityOf(spelling) >= IN_USE && !isEnglish) continue;
      if (corrected++ >= MOST_CORRECTED_WORDS) continue;
      guess('respelt', token, lexicon.corrections(spelling, token === unfinished));
    }

    tokens.forEach((token, at) => {
      const next = tokens[at + 1];
      if (!next || ![token, next].every((each) => each.role === 'name' || isAmountWord(each)))
        return;
      const pair = [token.spelling, next.spelling];
      respace(pair, joined(pair, lexicon));
      if (token.role === 'name') respace(pair, withParticiples(pair, lexicon)[0]);
    });
    return guesses;
  }

  private kindOf({ word, spelling }: Pick<Token, 'word' | 'spelling'>): WordKind {
    if (VAGUE_WORDS.has(word)) return 'ordinary';
    if (FOODS_ONLY_IN_THE_PLURAL.has(spelling)) return 'describing';
    if (KIND_WORDS.has(word)) return 'food';
    const synonym = SYNONYMS.get(word)?.find(({ typed }) => typed.length === 1);
    const counts = [word, synonym?.meant.at(-1) ?? word].map((each) => {
      const term = this.lexicon.termFor(each) ?? -1;
      return { uses: this.genericUses[term] ?? 0, asHead: this.usesAsHead[term] ?? 0 };
    });
    const { uses, asHead } = counts[counts[0]!.uses >= FEWEST_USES_TO_DESCRIBE ? 0 : 1]!;
    if (/^\d/.test(word)) return 'describing';
    const fewestAsHead = COMMONEST_WORDS.has(spelling) && !synonym ? FEWEST_USES_TO_DESCRIBE : 1;
    if (asHead >= fewestAsHead && asHead >= uses * LEAST_SHARE_AS_HEAD) return 'food';
    const looksEnglish = ENGLISH_WORDS.has(spelling) || /...(?:[^e]ed|ful|ness)$/.test(spelling);
    const isEnglish = (looksEnglish && !synonym) || word.length < 2;
    if (uses >= FEWEST_USES_TO_DESCRIBE * (isEnglish ? 2 : 1)) return 'describing';
    return isEnglish ? 'ordinary' : 'rare';
  }
}
