import type { KnownFoods } from './knownFoods';
import { HOW_MUCH, type Offer } from './offers';
import { cutLine } from './reader/cutLine';
import { MODEL } from './reader/model';
import { parseLine } from './reader/parseLine';
import { proposalsFor } from './reader/proposals';
import type { Findings, LineOptions } from './reader/reading';
import { scoredOptions } from './reader/scoredOptions';
import { withSenses } from './reader/senses';

/** The player picks the food, so only its amount can be in doubt. */
const FOOD_SETTLED = { ...MODEL, askAbove: Infinity };

interface TypedLine extends LineOptions {
  text: string;
  /** The part of it that the foods were found by, with single spaces. */
  name: string;
  findings?: Findings;
}

/** Measures foods that a plain search found as the rest of the line says. */
export function inTypedAmount(offers: Offer[], typed: TypedLine, known: KnownFoods): Offer[] {
  const { text, name, findings, ...options } = typed;
  const spaced = text.replace(/\s+/g, ' ');
  const words = findings?.words ?? [];
  const line = withSenses(parseLine(spaced, options), { words, guesses: [], bonds: [] });
  const start = spaced.indexOf(name);
  const naming = line.tokens.filter(({ end }) => end > start && end <= start + name.length);
  const first = line.tokens.findIndex(({ end }) => end > start);
  const span = {
    first,
    last: first + naming.length - 1,
    otherWords: naming.map(({ word }) => word),
  };

  return offers.map(({ food, helping }) => {
    const stretches = scoredOptions(line, [{ ...span, food, mine: known.find(food) }], MODEL.score);
    const [cut] = cutLine(line, stretches, MODEL.score);
    const read = cut && proposalsFor(line, cut, cut.from, cut.to, FOOD_SETTLED)[0];
    return read
      ? { food, helping: read.helping, question: read.question }
      : { food, helping, question: HOW_MUCH };
  });
}
