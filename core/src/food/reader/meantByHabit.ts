import type { Loggable } from '../entries';
import type { KnownFood } from '../knownFoods';
import { kcalOfMacros } from '../nutrients';
import { stepsApart } from './agreement';
import { saysNoAmount } from './amountSaid';
import { isExact } from './nameFit';
import { isPackaged, wordsOf } from './nameMatch';
import { ROLE } from './nameRoles';
import { isGuessed, isInWrongState, type Option } from './option';
import { wordsFor } from './proposals';
import type { Line, Sense } from './senses';
import type { Token } from './tokens';
import { KIND_WORDS, PROCESSING_WORDS, VARIETY_WORDS } from './wordLists';

/** Grams of protein, carbs and fat in 100 g by which two kinds of one food may differ in all. */
const MOST_DIFFERENCE = { atLeast: 14, share: 0.55 };

/** By how many times a habit may change the calories unasked. Helpings differ more than foods do. */
const MOST_CHANGE = { variety: 1.9, other: 1.5, helping: 2.5 };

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

const per100 = ({ kcal, servingAmount }: Loggable) => (100 * kcal) / (servingAmount ?? NaN);

/** After a diet coke, only the player knows which "coke" is. Once they have said, it is settled. */
export function changesTooMuch(line: Line, option: Option, mine: KnownFood, expected: Option) {
  const { match, asked, kcal } = option;
  const { food } = match;
  const isSettled = food.source === 'own' || mine.loggedAs.has(wordsFor(line, option));
  if (isSettled || food === expected.match.food) return false;

  const isVariety = unaskedOf(option).some(([word]) => VARIETY_WORDS.has(word));
  const most = MOST_CHANGE[isVariety ? 'variety' : 'other'];
  if (stepsApart(per100(food), per100(expected.match.food)) > Math.log(most)) return true;
  // One kind of date is simply larger than another.
  if (!isPackaged(food) && asked.quantity !== undefined && !asked.holder) return false;
  return (
    stepsApart(kcal, expected.kcal) > Math.log(saysNoAmount(asked) ? MOST_CHANGE.helping : most)
  );
}

/** Whether a food of the player's is what they mean, where the catalogue would give `expected`. */
export function isMeant(line: Line, option: Option, mine: KnownFood, expected?: Option) {
  const { food, explained, first, last } = option.match;
  if (food === expected?.match.food) return true;
  // The catalogue's reading tells where the name starts: "red pepper", "big mac".
  const isOfTheName = ({ role }: Token, at: number) =>
    at >= first && at <= last
      ? role === 'name'
      : (role === 'name' || role === 'size') && expected?.match.explained.has(at);
  const skips = line.tokens.some((token, at) => isOfTheName(token, at) && !explained.has(at));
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
