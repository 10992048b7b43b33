import { fromCatalogue, type Loggable } from '../entries';
import type { KnownFood, KnownFoods } from '../knownFoods';
import { wordsOf, type Nominee } from './nameMatch';
import { once } from './once';
import type { ParsedLine } from './parseLine';
import { wordsOfOwn } from './portionFacts';
import type { Candidate, Guess } from './reading';
import { nameEnds, type Line } from './senses';

/** The same object for the same food, under which its words and portions are remembered. */
const loggableOf = once(fromCatalogue);

export function catalogueNominees({ tokens }: Line, candidates: Candidate[]): Nominee[] {
  const starts = new Map(tokens.map(({ start }, at) => [start, at]));
  const ends = new Map(tokens.map(({ end }, at) => [end, at]));
  const foods = new Map<string, Loggable>();
  return candidates.flatMap((candidate) => {
    const { food, start, end, otherWords } = candidate;
    const [first, last] = [starts.get(start), ends.get(end)];
    if (first === undefined || last === undefined) return [];
    if (!foods.has(food.id)) foods.set(food.id, loggableOf(food));
    return { food: foods.get(food.id)!, first, last, otherWords, listed: candidate };
  });
}

const aliasesOf = ({ loggedAs }: KnownFood) => [...loggedAs].flatMap((words) => words.split(' '));

/** The words of the player's foods that the unfinished word could go on to be. */
export function ownCompletions({ unfinished }: ParsedLine, known: KnownFoods): Guess[] {
  if (!unfinished) return [];
  const { spelling } = unfinished;
  const words = new Set<string>();
  for (const mine of known.all()) {
    for (const word of [...wordsOf(mine.food).roles.keys(), ...aliasesOf(mine)]) {
      const goesOn = word.startsWith(spelling) || word.replace(/y$/, 'ies').startsWith(spelling);
      if (goesOn && word !== unfinished.word) words.add(word);
    }
  }
  return [...words].map((word) => ({
    typed: [spelling],
    meant: [word],
    how: 'completed',
    cost: 0.5,
  }));
}

/**
 * The catalogue's nominees as this player has them, corrected or with portions of their own, and
 * then their other foods wherever the line names one.
 */
export function withOwnNominees(line: Line, listed: Nominee[], known: KnownFoods): Nominee[] {
  const current = new Map<KnownFood, { food: Loggable; spans: Set<string> }>();
  const nominees = listed.map((nominee): Nominee => {
    const mine = known.find(nominee.food);
    if (!mine) return { ...nominee, food: known.withOwnPortions(nominee.food) };
    const { food, spans } = current.get(mine) ?? {
      food: known.withOwnPortions(mine.food.source === 'own' ? mine.food : nominee.food),
      spans: new Set(),
    };
    current.set(mine, { food, spans: spans.add(`${nominee.first} ${nominee.last}`) });
    // A correction answers to the name of the food that it stands in for.
    const otherWords = [...nominee.otherWords, ...wordsOf(nominee.food).roles.keys()];
    return { ...nominee, food, mine, otherWords };
  });

  const ends = line.tokens.map((_, first) => nameEnds(line, first));
  const senses = line.senses.flat();
  for (const mine of known.all()) {
    const roles = wordsOf(mine.food).roles;
    const { food = known.withOwnPortions(mine.food), spans } = current.get(mine) ?? {};
    const otherWords = [...aliasesOf(mine), ...(food.namedPortions ?? []).flatMap(wordsOfOwn)];
    const has = (word: string) => roles.has(word) || otherWords.includes(word);
    const fitting = senses.filter(({ meant }) => meant.every(has));
    if (fitting.length === 0) continue;
    const places = new Set(fitting.flatMap((sense) => sense.places));
    for (const first of places) {
      for (const last of ends[first]!) {
        if (!places.has(last) || spans?.has(`${first} ${last}`)) continue;
        nominees.push({ food, first, last, otherWords, mine });
      }
    }
  }
  return nominees;
}
