import type { Meal } from '../entries';
import type { KnownFood, KnownFoods } from '../knownFoods';
import { barcodePart } from './barcodePart';
import { cutLine, type Cut } from './cutLine';
import { withHabitsFirst } from './habits';
import { foodlikePhrases, phraseAround } from './leftOver';
import { MODEL, type Model } from './model';
import { catalogueNominees, ownCompletions, withOwnNominees } from './nominees';
import { scoredOptions } from './scoredOptions';
import { parseLine, textOf } from './parseLine';
import { proposalsFor } from './proposals';
import { takeQuickCalories } from './quickCalories';
import {
  LINE_REFUSALS,
  LONGEST_LINE,
  MOST_FOODS_IN_A_LINE,
  MOST_NAME_WORDS,
  type Findings,
  type LineOptions,
  type LinePart,
  type LineReading,
} from './reading';
import { withSenses, type Line } from './senses';
import { keyOf } from './wording';

export interface Sources extends LineOptions {
  /** The catalogue's answer to this very line. Without it, the player's foods answer alone. */
  findings?: Findings;
  known: KnownFoods;
  /** Foods usual at this meal win ties. */
  meal?: Meal;
  model?: Model;
}

function partOf(line: Line, first: number, last: number, cut?: Cut) {
  const naming = line.tokens
    .map((token, at) => (token.role === 'name' || cut?.chosen.match.explained.has(at) ? at : -1))
    .filter((at) => at >= first && at <= last);
  const name = naming.length > 0 ? textOf(line, naming[0]!, naming.at(-1)!) : '';
  const says = (at: number) =>
    line.tokens[at]!.role !== 'grammar' || line.tokens[at]!.word === 'percent';
  while (first < last && !says(first)) first++;
  while (last > first && !says(last)) last--;
  return { first, words: textOf(line, first, last), name };
}

/** A part for each food found, and for each phrase between them that looks like one. */
function partsOf(line: Line, cuts: Cut[], model: Model): (LinePart & { first: number })[] {
  let next = 0;
  const unmatchedUpTo = (end: number) =>
    foodlikePhrases(line, next, end).map(({ first, last }) => ({
      ...partOf(line, first, last),
      proposals: [],
    }));
  const parts = cuts.flatMap((cut) => {
    const { first, last } = phraseAround(line, cut.chosen, next, cut.to);
    const before = unmatchedUpTo(first - 1);
    next = last + 1;
    const proposals = proposalsFor(line, cut, first, last, model);
    return [...before, { ...partOf(line, first, last, cut), proposals }];
  });
  return [...parts, ...unmatchedUpTo(line.tokens.length - 1)];
}

/** Reads a typed food, or a whole meal, as proposals of food, amount and sureness. */
export function readLine(text: string, sources: Sources): LineReading {
  const { findings, known, meal, model = MODEL, ...options } = sources;
  if (text.length > LONGEST_LINE)
    return { parts: [], occasion: {}, refusal: LINE_REFUSALS.tooLong };

  const scanned = barcodePart(text, known, findings);
  if (scanned) return { parts: [scanned], occasion: {} };

  const parsed = parseLine(text, options);
  const quick = takeQuickCalories(parsed);
  const guesses = [...(findings?.guesses ?? []), ...ownCompletions(parsed, known)];
  const typical = new Map(findings?.typical);
  const line = withSenses(parsed, { words: [], bonds: [], ...findings, guesses }, (wording) =>
    typical.get(keyOf(wording)),
  );
  const { occasion } = line;
  const refused = { parts: [], occasion, refusal: LINE_REFUSALS.tooManyFoods };
  if (findings && line.nameWords > MOST_NAME_WORDS) return refused;

  const listed = catalogueNominees(line, findings?.candidates ?? []);
  const habits = { habitOf: (mine: KnownFood) => known.habitOf(mine, meal), isOffline: !findings };
  const stretches = scoredOptions(line, withOwnNominees(line, listed, known), model.score).map(
    (rivals) => withHabitsFirst(line, rivals, habits),
  );
  // With no catalogue to compare with, only what the player is known to mean is sure.
  const asking = findings ? model : { ...model, askAbove: -Infinity };
  const parts = [...quick, ...partsOf(line, cutLine(line, stretches, model.score), asking)]
    .sort((a, b) => a.first - b.first)
    .map(({ first, ...part }) => part);

  return parts.length <= MOST_FOODS_IN_A_LINE ? { parts, occasion } : refused;
}
