import { SYNONYMS } from '@tracker/core/food/reader/synonyms';
import { FILLER_WORDS, SMALL_WORDS } from '@tracker/core/food/reader/wordLists';
import { singular } from '@tracker/core/food/words';
import type { Lexicon } from './lexicon';
import { COST, costOfDoubting } from './weights';

/** How familiar a joined word, and both halves of a split one, must be. */
const LEAST_FAMILIAR = { joined: 3, half: 20 };

/** A query in other words, and the cost of putting it so. */
export interface Wording {
  words: string[];
  cost: number;
}

export function synonymsOf(words: string[], cost: number): Wording[] {
  const singulars = words.map(singular);
  return singulars.flatMap((word, at) =>
    (SYNONYMS.get(word) ?? [])
      .filter(({ typed }) => typed.every((part, offset) => singulars[at + offset] === part))
      .map(({ typed, meant, isBroader }) => ({
        words: [...new Set(singulars.toSpliced(at, typed.length, ...meant))],
        cost: isBroader ? cost + COST.broader : cost,
      }))
      .filter((reworded) => reworded.words.length > 0),
  );
}

export function withoutFillers(words: string[]): Wording[] {
  const kept = words.filter((word) => !FILLER_WORDS.has(singular(word)));
  const applies = kept.length > 0 && kept.length < words.length;
  return applies ? [{ words: kept, cost: COST.fillerLeftOut }] : [];
}

/** "ice tea" is iced tea, and "corn beef" corned beef. */
export function withParticiples(words: string[], lexicon: Lexicon): Wording[] {
  return words.slice(0, -1).flatMap((word, at) => {
    const participle = word + (word.endsWith('e') ? 'd' : 'ed');
    const exists = word.length > 2 && lexicon.isBeyondDoubt(participle);
    return exists ? { words: words.with(at, participle), cost: COST.respaced * 2 } : [];
  });
}

/** The two most familiar words that `word` could be, if both are more familiar than it is. */
export function bestSplit(
  word: string,
  mayBeUnfinished: boolean,
  lexicon: Lexicon,
): Wording | undefined {
  const typed = lexicon.familiarityOf(word);
  const whole = singular(word);
  let best: Wording | undefined;
  let toBeat = Math.max(typed, LEAST_FAMILIAR.half);
  for (let cut = 3; cut <= whole.length - 2; cut++) {
    const first = whole.slice(0, cut);
    const second = whole.slice(cut);
    const ofFirst = lexicon.familiarityOf(first);
    if (ofFirst <= toBeat || SMALL_WORDS.has(first) || SMALL_WORDS.has(second)) continue;
    const isShort = second.length < 3 && (cut < 5 || typed >= LEAST_FAMILIAR.half);
    const mayGoOn = mayBeUnfinished && typed === 0 && cut > 3 && lexicon.isBeyondDoubt(first);
    const ofSecond = Math.max(
      isShort ? 0 : lexicon.familiarityOf(second),
      mayGoOn ? LEAST_FAMILIAR.half + 1 : 0,
    );
    if (ofSecond <= toBeat) continue;
    toBeat = Math.min(ofFirst, ofSecond);
    best = { words: [first, second], cost: COST.respaced + costOfDoubting(typed, toBeat) / 2 };
  }
  return best;
}

export function joined(pair: string[], lexicon: Lexicon): Wording | undefined {
  const words = [pair.join('')];
  const exists = lexicon.familiarityOf(words[0]!) >= LEAST_FAMILIAR.joined;
  return exists ? { words, cost: COST.respaced } : undefined;
}

/** "water melon" joined, and "icecream" split. */
export function respacings(words: string[], lexicon: Lexicon): Wording[] {
  const wordings: Wording[] = [];
  words.forEach((word, at) => {
    const isLast = at === words.length - 1;
    const one = !isLast && joined(words.slice(at, at + 2), lexicon);
    if (one) wordings.push({ words: words.toSpliced(at, 2, ...one.words), cost: one.cost });
    const split = bestSplit(word, isLast, lexicon);
    if (split) wordings.push({ words: words.toSpliced(at, 1, ...split.words), cost: split.cost });
  });
  return wordings;
}
