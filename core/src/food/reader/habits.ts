import type { Loggable } from '../entries';
import { hasUsualAmount, usualHelping } from '../helpings';
import type { KnownFood } from '../knownFoods';
import { kcalOfMacros } from '../nutrients';
import { saysNoAmount } from './amountSaid';
import { kcalIn } from './helpingOption';
import { isExact } from './nameFit';
import { isPackaged, wordsOf } from './nameMatch';
import { ROLE } from './nameRoles';
import { bestFirst, bestOfEachFood, isGuessed, isInWrongState, type Option } from './option';
import { wordsFor } from './proposals';
import type { Line, Sense } from './senses';
import { KIND_WORDS, PROCESSING_WORDS, VARIETY_WORDS } from './wordLists';

/** Grams of protein, carbs and fat in 100 g by which two kinds of one food may differ in all. */
const MOST_DIFFERENCE = { atLeast: 14, share: 0.55 };

const SCORE_OF_A_SURE_FOOD = 6;
const MOST_HELPINGS_ON_THE_SIDE = 5;

const isUncooked = ({ state }: Loggable) => state !== undefined && state !== 'ready';

/** Alcohol is not listed, but shows as energy that nothing else accounts for. */
const isAlcoholic = (food: Loggable) =>
  food.carbs !== null && food.kcal > 1.5 * kcalOfMacros(food) + 10;

function isMadeAlike(one: Loggable, other: Loggable) {
  if (isAlcoholic(one) !== isAlcoholic(other)) return false;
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

const unaskedOf = ({ match: { roles, asked } }: Option) =>
  [...roles].filter(([word, role]) => role < ROLE.plain && !asked.has(word));

/** Brown rice is rice, but a sweet potato is no potato and peanut butter no butter. */
function isKindAskedFor(option: Option, typed: string, { loggedAs }: KnownFood) {
  const { food, asked } = option.match;
  const unasked = unaskedOf(option);
  if (unasked.length === 0) return true;
  if (unasked.some(([word, role]) => role === ROLE.addition || PROCESSING_WORDS.has(word))) {
    return false;
  }
  const { lead, family } = wordsOf(food);
  if (isPackaged(food) || food.source === 'own') {
    return (
      asked.has(lead.at(-1) ?? '') || [...loggedAs].some((words) => words.endsWith(` ${typed}`))
    );
  }
  // White rice is rice, but an egg white is no egg.
  const goesUnsaid = (word: string) =>
    KIND_WORDS.has(word) || (VARIETY_WORDS.has(word) && word !== lead.at(-1));
  const isAsked = (word: string) => asked.has(word);
  return (
    family.every(isAsked) ||
    (lead.some(isAsked) && lead.every((word) => isAsked(word) || goesUnsaid(word)))
  );
}

/** Whether a food of the player's is what they mean, where the catalogue would give `expected`. */
function isMeant(line: Line, option: Option, mine: KnownFood, expected?: Option) {
  const { food, explained, first, last } = option.match;
  if (food === expected?.match.food) return true;
  const isOfTheName = (at: number) =>
    (at >= first && at <= last) || expected?.match.explained.has(at);
  const skips = line.kinds.some((kind, at) => kind && isOfTheName(at) && !explained.has(at));
  if (skips || (option.fit !== 'measured' && expected?.fit === 'measured')) return false;
  // A prefix leads only while it is no food itself, which only the catalogue can tell.
  const isGuessedToo = (how: Sense['how']) => expected !== undefined && isGuessed(expected, how);
  if (isGuessed(option, 'completed')) return isGuessedToo('completed');
  if (isGuessed(option, 'respelt') && !isGuessedToo('respelt')) return false;

  const typed = wordsFor(line, option);
  if (isInWrongState(option)) return false;
  if (mine.loggedAs.has(typed)) return true;
  if (food.source === 'own' && isExact(option.match)) return true;
  const wasUncooked = isUncooked(food) && !(expected && isUncooked(expected.match.food));
  if ((wasUncooked && !option.asked.state) || !isKindAskedFor(option, typed, mine)) return false;
  return !expected || isMadeAlike(food, expected.match.food);
}

/** With no amount typed, the last one. A count never depends on it. */
function withUsualAmount({ tokens }: Line, option: Option, { last }: KnownFood) {
  const { match, asked } = option;
  const { food } = match;
  // The bowl of "burrito bowl" is its name.
  const holder = tokens[match.last]!.word === asked.holder?.word ? undefined : asked.holder;
  const isOwnPortion = food.namedPortions?.some((own) => own === option.helping.measure);
  if (!(last ?? hasUsualAmount(food)) || isOwnPortion || !saysNoAmount({ ...asked, holder }))
    return;
  const helping = usualHelping(food, last);
  const kcal = kcalIn(food, helping);
  // Nobody has toast with the stick of butter that went into a cake.
  if (tokens[asked.from - 1]?.word === 'with' && kcal > MOST_HELPINGS_ON_THE_SIDE * option.kcal)
    return;
  Object.assign(option, { helping, kcal, fit: 'measured' });
}

interface Habits {
  habitOf(mine: KnownFood): number;
  isOffline: boolean;
}

/** Puts what this player means by some words just ahead of what anyone else would. */
export function withHabitsFirst(line: Line, rivals: Option[], { habitOf, isOffline }: Habits) {
  const expected = rivals.find(({ match }) => match.nominee.listed);
  const toBeat = rivals[0]!.score;
  for (const option of bestOfEachFood(rivals)) {
    const { nominee, explained, food, first, last } = option.match;
    if (!nominee.mine) continue;
    withUsualAmount(line, option, nominee.mine);
    if (!isMeant(line, option, nominee.mine, expected)) continue;
    option.isHabit = true;
    option.score =
      toBeat + (1 + habitOf(nominee.mine) + 4 * +(isExact(option.match) && isOffline)) / 100;
    // The catalogue cannot vouch for these. A longer name beats the foods that it is made of.
    const standsAlone = explained.size > 1 || !(line.kinds[first - 1] || line.kinds[last + 1]);
    if (isOffline || (food.source === 'own' && standsAlone)) {
      option.score += Math.max(0, SCORE_OF_A_SURE_FOOD - toBeat) / 2 + 2 * explained.size ** 2;
    }
  }
  return rivals.sort(bestFirst);
}
