import { Evidence, fact, type Weights } from './evidence';
import { isKnownName } from './knownNames';
import { hasUnaskedLead } from './nameFit';
import { isNamedInThePlural, isPackaged } from './nameMatch';
import { ROLE } from './nameRoles';
import type { Option } from './option';
import { styleOf, type Line } from './senses';
import { isBoundary, isPlural } from './tokens';

/** Foods that are more tokens apart than this say nothing about each other. */
export const REACH = 4;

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
  // What a sandwich is on is part of it.
  evidence.add(
    'cut.offItsBread',
    before.match.roles.has('sandwich') &&
      !after.asked.unit &&
      between.some(({ word }) => word === 'on' || word === 'in'),
  );
  if (between.some(isBoundary)) return evidence;

  const hasAmountBetween =
    (isCounted && after.asked.from < after.match.first) || before.asked.to > before.match.last;
  const parted = hasAmountBetween ? 'byAmount' : 'byNothing';
  evidence.add(fact`${style}.cut.${parted}`, 1);
  evidence.add(
    fact`cut.${parted}.loose`,
    +hasUnaskedLead(before.match) + +hasUnaskedLead(after.match),
  );
  evidence.add(fact`cut.${parted}.afterPackaged`, isPackaged(before.match.food));
  // Those words were most likely the next food's brand.
  evidence.add(
    'cut.afterBrand',
    !hasAmountBetween && isPackaged(before.match.food) && hasUnaskedLead(before.match),
  );
  // A food that only describes the next is in the singular: "oat latte", but "oats latte".
  const isSeveral = isPlural(line.tokens[before.match.last]);
  evidence.add(fact`cut.${parted}.afterPlural`, isSeveral);
  evidence.add(
    fact`cut.${parted}.afterSingular`,
    !isSeveral && isNamedInThePlural(before.match.food),
  );
  evidence.add(
    'cut.splitsAKnownName',
    !isSeveral &&
      before.match.last + 1 === after.match.first &&
      isKnownName(line, before.match.first, after.match.last),
  );
  const isAlone =
    isBoundary(line.tokens[before.asked.from - 1]) && isBoundary(line.tokens[after.asked.to + 1]);
  evidence.add(fact`cut.${parted}.ofTwo`, isAlone);
  evidence.add(fact`cut.${parted}.shortLine`, line.tokens.length <= 4);
  return evidence;
}
