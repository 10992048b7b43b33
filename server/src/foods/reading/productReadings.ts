import type { Line, Sense } from '@tracker/core/food/reader/senses';
import type { Lexicon } from '../search/lexicon';
import type { QueryWord, Reading } from '../search/readings';

const MOST_REWORDINGS = 3;

/** The queries that find products with every name word from `first` to `last`. */
export function productReadings(line: Line, first: number, last: number, lexicon: Lexicon) {
  const meanings = (word: string, cost: number) => {
    const term = lexicon.termFor(word);
    return term === undefined ? [] : [{ term, cost }];
  };
  const isSingle = ({ places, meant }: Sense) => places.length === 1 && meant.length === 1;
  const wordAt = (at: number): QueryWord => ({
    meanings: line.senses[at]!.filter(isSingle).flatMap(({ meant, cost }) =>
      meanings(meant[0]!, cost),
    ),
  });

  const all: number[] = [];
  for (let at = first; at <= last; at++) {
    const isNew = all.every((other) => line.tokens[other]!.word !== line.tokens[at]!.word);
    if (isNew && line.senses[at]!.length > 0) all.push(at);
  }
  // A size or a count inside the name may be the amount, or part of a menu item's name.
  const needed = all.filter((at) => line.kinds[at] || at === first || at === last);
  const readings: Reading[] = [{ queryWords: needed.map(wordAt), cost: 0 }];
  if (needed.length < all.length) readings.push({ queryWords: all.map(wordAt), cost: 0 });

  // Foods come best first whatever the word, so guesses could crowd out a rare word as typed.
  if (needed.some((at) => line.kinds[at] !== 'food' && wordAt(at).meanings.length > 1)) {
    const asTyped = needed.map((at) => ({ meanings: meanings(line.tokens[at]!.word, 0) }));
    readings.unshift({ queryWords: asTyped, cost: 0 });
  }

  const rewordings = needed
    .flatMap((at) => line.senses[at]!)
    .filter((sense) => !isSingle(sense) && sense.places.at(-1)! <= last);
  for (const { places, meant, cost } of rewordings.slice(0, MOST_REWORDINGS)) {
    const queryWords = needed.flatMap((at) => {
      if (at === places[0]) return meant.map((word) => ({ meanings: meanings(word, 0) }));
      return places.includes(at) ? [] : wordAt(at);
    });
    readings.push({ queryWords, cost });
  }
  return readings;
}
