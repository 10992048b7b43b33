import { Evidence, fact, type Weights } from './evidence';
import { isNamedInThePlural, isPackaged, wordsOf } from './nameMatch';
import { ROLE } from './nameRoles';
import type { Option } from './option';
import { styleOf, type Line } from './senses';
import { isBoundary } from './tokens';

/** Foods that are more tokens apart than this say nothing about each other. */
export const REACH = 4;

const isLoose = ({ match }: Option) =>
  wordsOf(match.food).lead.some((word) => !match.asked.has(word));

const mentions = (one: Option, other: Option) =>
  [...other.match.asked].filter((word) => (one.match.roles.get(word) ?? ROLE.related) < ROLE.plain)
    .length;

/** Whether the line should be cut between two options: "eggs toast" yes, "turkey burger" no. */
export function junctionOf(line: Line, before: Option, after: Option, weights: Weights): Evidence {
  const evidence = new Evidence(weights);
  const between = line.tokens.slice(before.asked.to + 1, after.asked.from);
  if (between.length > REACH) return evidence;
  const style = styleOf(line);
  const isCounted = after.asked.quantity !== undefined || after.asked.holder !== undefined;
  const counted = isCounted ? 'counted' : 'uncounted';
  evidence.add(
    fact`${style}.cut.repeats.${counted}`,
    Math.max(mentions(before, after), mentions(after, before)),
  );
  if (between.some(isBoundary)) return evidence;

  const hasAmountBetween =
    (isCounted && after.asked.from < after.match.first) || before.asked.to > before.match.last;
  const parted = hasAmountBetween ? 'byAmount' : 'byNothing';
  evidence.add(fact`${style}.cut.${parted}`, 1);
  evidence.add(fact`cut.${parted}.loose`, +isLoose(before) + +isLoose(after));
  evidence.add(fact`cut.${parted}.afterPackaged`, isPackaged(before.match.food));
  // Those words were most likely the next food's brand.
  evidence.add(
    'cut.afterBrand',
    !hasAmountBetween && isPackaged(before.match.food) && isLoose(before),
  );
  // A food that only describes the next is in the singular: "oat latte", but "oats latte".
  const { word, spelling } = line.tokens[before.match.last]!;
  evidence.add(fact`cut.${parted}.afterPlural`, word !== spelling);
  evidence.add(
    fact`cut.${parted}.afterSingular`,
    word === spelling && isNamedInThePlural(before.match.food),
  );
  const isAlone =
    isBoundary(line.tokens[before.asked.from - 1]) && isBoundary(line.tokens[after.asked.to + 1]);
  evidence.add(fact`cut.${parted}.ofTwo`, isAlone);
  evidence.add(fact`cut.${parted}.shortLine`, line.tokens.length <= 4);
  return evidence;
}
