import type { Loggable } from '../entries';
import { likeness, stepsApart } from './agreement';
import type { AskedAmount } from './amountSaid';
import { fact, type Evidence } from './evidence';
import { phraseAround } from './leftOver';
import { hasUnaskedLead, isBrandAsked } from './nameFit';
import { isPackaged, type NameMatch } from './nameMatch';
import type { Typical } from './reading';
import type { Line } from './senses';
import { wordingOf, type Wording } from './wording';

/** The calories that an option's words lead one to expect. */
export interface Expected {
  kcal: number;
  /** `longer` is the whole phrase, of which the option accounts for only a part. */
  from: Typical['from'] | 'longer';
  wording: Wording;
}

/** Tables differ by this much about one food. */
const NOISE = 0.18;
const FURTHEST = 1.2;

const isKnown = (expected?: Expected): expected is Expected =>
  expected?.from === 'wording' || expected?.from === 'food';

export function expectedOf(line: Line, match: NameMatch, asked: AskedAmount): Expected | undefined {
  const { tokens, typicalOf } = line;
  const expect = (wording: Wording) => {
    const typical = typicalOf(wording);
    return typical && { kcal: typical.kcal * wording.times, from: typical.from, wording };
  };
  const own = wordingOf(tokens, asked, match);
  const { first, last } = phraseAround(line, { match, asked }, 0, tokens.length - 1);
  const around = [...tokens.slice(first, match.first), ...tokens.slice(match.last + 1, last + 1)];
  const isPart = around.some(({ role }) => role === 'name');
  if (!isPart && last === match.last) return expect(own);

  const whole = expect(wordingOf(tokens, { ...asked, from: first, to: last }));
  if (!isKnown(whole) || whole.wording.words === own.words) return expect(own);
  return isPart ? { ...whole, from: 'longer' } : whole;
}

/** Some food has the names of any two others, but few pairs are one dish to those who type them. */
export const joinsStrangers = (line: Line, match: NameMatch, expected?: Expected) =>
  !isKnown(expected) &&
  line.tokens.slice(match.first, match.last).some(({ role }) => role === 'joiner') &&
  (isPackaged(match.food) ? !isBrandAsked(line, match) : !line.isProse && hasUnaskedLead(match));

/** Beyond these ratios, the food or the amount is more likely wrong than the labels. */
const SURPRISING = { wording: 1.75, longer: 1.6, food: 2.5, kind: 2.8, sort: Infinity };

export const isSurprising = (kcal: number, expected?: Expected) =>
  expected !== undefined && stepsApart(kcal, expected.kcal) > Math.log(SURPRISING[expected.from]);

export const isAsExpected = (kcal: number, expected?: Expected) =>
  expected?.from === 'wording' && stepsApart(kcal, expected.kcal) < NOISE;

export function addTypicalKcal(
  evidence: Evidence,
  food: Loggable,
  kcal: number,
  expected: Expected,
) {
  const { from, wording } = expected;
  const near = likeness(kcal, expected.kcal);
  const steps = Math.min(FURTHEST, Math.max(0, stepsApart(kcal, expected.kcal) - NOISE));
  evidence.add(fact`typical.${from}.known`, 1);
  evidence.add(fact`typical.${from}.off`, 2 * steps);
  // Among weighed foods, nearness would only pick the variety that a label happened to have in mind.
  evidence.add(fact`typical.${from}.near`, wording.measure === 'g' ? 0.5 : near);
  // Packets of one name differ by size and by mistake, so there it does tell.
  evidence.add('typical.packet.off', from === 'wording' && isPackaged(food) && 1 - near);
}
