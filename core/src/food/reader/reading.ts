import { z } from 'zod';
import type { Loggable, Meal } from '../entries';
import { foodSchema } from '../food';
import type { Helping } from '../helpings';

export const LONGEST_LINE = 1000;
export const MOST_FOODS_IN_A_LINE = 30;
/** More than that many foods need. Such a line is refused unread. */
export const MOST_NAME_WORDS = 100;
export const LINE_REFUSALS = {
  tooLong: 'A line can be up to 1,000 characters. Log it in two parts',
  tooManyFoods: 'A line can hold up to 30 foods, named in up to 100 words. Log it in two parts',
};

/** A food with the amount that one tap would log. */
export interface Proposal {
  food: Loggable;
  helping: Helping;
  /** Null when one tap may log it. Otherwise what the player must settle, in a few words. */
  question: string | null;
  /** Typed words that this food does not account for. */
  unmatched: string[];
  /** Typed words that were taken for slips. */
  respelt: { typed: string; meant: string }[];
  /** The player has logged it before, or typed it in. */
  isMine: boolean;
}

/** The words of a line that name one food. */
export interface LinePart {
  /** As typed: "2 slices of toast". */
  words: string;
  /** Without the amount: "toast". */
  name: string;
  /** Best first, and the first three unlike each other. None if nothing matches. */
  proposals: Proposal[];
}

/** When a line says that it was eaten. */
export interface Occasion {
  meal?: Meal;
  daysAgo?: number;
}

export interface LineReading {
  parts: LinePart[];
  occasion: Occasion;
  /** Set, with no parts, for a line past the limits. */
  refusal?: string;
}

export const lineQuerySchema = z.object({
  q: z.string('Say what to read in q').max(LONGEST_LINE, LINE_REFUSALS.tooLong),
  british: z.stringbool().optional().describe('Read pints, chips and biscuits as the UK does'),
  recipe: z.stringbool().optional().describe('Amounts mean the raw or dry food'),
});
export type LineOptions = Omit<z.infer<typeof lineQuerySchema>, 'q'>;

/**
 * `food` names one, `describing` tells foods apart, and a `filler` seldom does. Of other words,
 * those in a dictionary are `ordinary` and the rest `rare`.
 */
const wordKindSchema = z.enum(['food', 'describing', 'filler', 'rare', 'ordinary']);
export type WordKind = z.infer<typeof wordKindSchema>;

export const isDetail = (kind?: WordKind) =>
  kind !== undefined && kind !== 'food' && kind !== 'rare';

/** Other words that some typed ones may stand for. */
const guessSchema = z.object({
  typed: z.array(z.string()),
  meant: z.array(z.string()),
  how: z.enum(['respaced', 'completed', 'respelt']),
  cost: z.number(),
});
export type Guess = z.infer<typeof guessSchema>;

/**
 * The calories that labelled lines give one of a measure: lines with this very `wording`, with
 * this `food` in a like measure, or with foods whose names end alike. Those are of a `kind` if
 * they agree, and otherwise only of a `sort`.
 */
const typicalSchema = z.object({
  kcal: z.number(),
  from: z.enum(['wording', 'food', 'kind', 'sort']),
});
export type Typical = z.infer<typeof typicalSchema>;

const candidateSchema = z.object({
  food: foodSchema,
  /** The characters of the line that it may answer. */
  start: z.int(),
  end: z.int(),
  /** How well known it is. */
  standing: z.number(),
  /** How far it is from the usual answer to these words. */
  oddness: z.number().optional(),
  /** How many other foods its name brings in: the tomatoes of an omelette with tomatoes. */
  unaskedFoods: z.int().optional(),
  /** Typed words that it also goes by, and those of foods that its figures also serve for. */
  otherWords: z.array(z.string()),
  relatedWords: z.array(z.string()),
  /** The name of that other food, if it was typed in full. */
  relatedName: z.string().optional(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** All that the catalogue has to say about a line. */
export const findingsSchema = z.object({
  words: z.array(z.tuple([z.string(), wordKindSchema])),
  guesses: z.array(guessSchema),
  /** How strongly two words in a row belong to one name: "kettle corn", but not "eggs toast". */
  bonds: z.array(z.tuple([z.string(), z.number()])),
  typical: z.array(z.tuple([z.string(), typicalSchema])),
  candidates: z.array(candidateSchema),
});
export type Findings = z.infer<typeof findingsSchema>;
export type WordFindings = Pick<Findings, 'words' | 'guesses' | 'bonds'>;
