import type { Loggable } from '../entries';
import { usualHelping } from '../helpings';
import type { KnownFood } from '../knownFoods';
import { kcalIn } from './helpingOptions';
import { isPackaged, wordsOf } from './nameMatch';
import { ROLE } from './nameRoles';
import { bestFirst, bestOfEachFood, isGuessed, isInWrongState, type Option } from './option';
import { wordsFor } from './proposals';
import type { Line } from './senses';
import { KIND_WORDS, PROCESSING_WORDS } from './wordLists';

/** Grams of protein, carbs and fat in 100 g by which two kinds of one food may differ in all. */
const MOST_DIFFERENCE = { atLeast: 14, share: 0.55 };

const isUncooked = ({ state }: Loggable) => state !== undefined && state !== 'ready';

function isMadeAlike(one: Loggable, other: Loggable) {
  if (!one.servingAmount || !other.servingAmount) return true;
  let [difference, sum] = [0, 0];
  for (const key of ['protein', 'carbs', 'fat'] as const) {
    const mine = (100 * (one[key] ?? NaN)) / one.servingAmount;
    const theirs = (100 * (other[key] ?? NaN)) / other.servingAmount;
    difference += Math.abs(mine - theirs) || 0;
    sum += mine + theirs || 0;
  }
  return difference <= Math.max(MOST_DIFFERENCE.atLeast, (MOST_DIFFERENCE.share * sum) / 2);
}

/** Brown rice is rice, but a sweet potato is no potato and peanut butter no butter. */
function isKindAskedFor({ match: { food, roles, asked } }: Option) {
  const unasked = [...roles].filter(([word, role]) => role < ROLE.plain && !asked.has(word));
  if (unasked.length === 0) return true;
  if (unasked.some(([word, role]) => role === ROLE.addition || PROCESSING_WORDS.has(word))) {
    return false;
  }
  const lead = wordsOf(food).family;
  const needed = isPackaged(food) || food.source === 'own' ? lead.slice(-1) : lead;
  const telling = needed.filter((word) => !KIND_WORDS.has(word));
  const isVarietyAsked = unasked.every(
    ([word, role]) => role > ROLE.modifier || lead.includes(word),
  );
  return (
    needed.every((word) => asked.has(word)) ||
    (isVarietyAsked && !isPackaged(food) && telling.every((word) => asked.has(word)))
  );
}

/** Whether a food of the player's is what they mean, where the catalogue would give `expected`. */
function isMeant(line: Line, option: Option, mine: KnownFood, expected?: Option) {
  const { food, explained, first, last } = option.match;
  if (option.match.food === expected?.match.food) return true;
  const skips = line.kinds
    .slice(first, last + 1)
    .some((kind, at) => kind && !explained.has(first + at));
  const isOtherState = option.asked.state
    ? isInWrongState(option)
    : isUncooked(food) && !(expected && isUncooked(expected.match.food));
  if (skips || (option.fit !== 'measured' && expected?.fit === 'measured')) return false;
  if (isGuessed(option, 'respelt') && !(expected && isGuessed(expected, 'respelt'))) return false;
  // A prefix leads only while it is no food itself, which only the catalogue can tell.
  if (isGuessed(option, 'completed') && !(expected && isGuessed(expected, 'completed')))
    return false;
  if (mine.loggedAs.has(wordsFor(line, option)) && !line.recipe) return true;
  if (isOtherState || !isKindAskedFor(option)) return false;
  const isExact = [...option.match.roles].every(
    ([word, role]) => role >= ROLE.plain || option.match.asked.has(word),
  );
  return (isExact && food.source === 'own') || !expected || isMadeAlike(food, expected.match.food);
}

/** With no amount typed, the last one. A count never depends on it. */
function withUsualAmount(option: Option, { last }: KnownFood) {
  const { quantity, unit, holder, size } = option.asked;
  const isOwnPortion = option.match.food.namedPortions?.some(
    (own) => own === option.helping.measure,
  );
  if (!last || isOwnPortion || quantity !== undefined || unit || holder || size) return;
  option.helping = usualHelping(option.match.food, last);
  option.kcal = kcalIn(option.match.food, option.helping);
  option.fit = 'measured';
}

/** Puts what this player means by some words ahead of what anyone else would. */
export function withHabitsFirst(
  line: Line,
  rivals: Option[],
  habitOf: (mine: KnownFood) => number,
) {
  const expected = rivals.find(({ match }) => match.nominee.listed);
  const toBeat = Math.max(rivals[0]!.score, 2 * rivals[0]!.match.explained.size);
  for (const option of bestOfEachFood(rivals)) {
    const { nominee, explained } = option.match;
    const { mine } = nominee;
    if (!mine) continue;
    withUsualAmount(option, mine);
    if (!isMeant(line, option, mine, expected)) continue;
    option.isHabit = true;
    // A longer name of theirs beats the foods that it is made of.
    option.score = toBeat + explained.size ** 2 + habitOf(mine) / 10;
  }
  return rivals.sort(bestFirst);
}
