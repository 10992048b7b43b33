import { hasUsualAmount, usualHelping } from '../helpings';
import type { KnownFood } from '../knownFoods';
import { saysNoAmount } from './amountSaid';
import { kcalIn } from './helpingOption';
import { changesTooMuch, isMeant } from './meantByHabit';
import { isExact } from './nameFit';
import { bestFirst, bestOfEachFood, type Option } from './option';
import type { Line } from './senses';

const SCORE_OF_A_SURE_FOOD = 6;
const MOST_HELPINGS_ON_THE_SIDE = 5;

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
  const listed = rivals.find(({ match }) => match.nominee.listed);
  // A copy, which the player's usual amount leaves as it is.
  const expected = listed && { ...listed };
  const toBeat = rivals[0]!.score;
  for (const option of bestOfEachFood(rivals)) {
    const { nominee, explained, food, first, last } = option.match;
    const { mine } = nominee;
    if (!mine) continue;
    const mayBeMeant = isMeant(line, option, mine, expected);
    option.isHabit = mayBeMeant && !(expected && changesTooMuch(line, option, mine, expected));
    withUsualAmount(line, option, mine);
    if (mayBeMeant && !option.isHabit) {
      listed!.isContested = true;
      option.score = expected!.score - 0.001;
    }
    if (!option.isHabit) continue;
    option.score = toBeat + (1 + habitOf(mine) + 4 * +(isExact(option.match) && isOffline)) / 100;
    // The catalogue cannot vouch for these. A longer name beats the foods that it is made of.
    const standsAlone = explained.size > 1 || !(line.kinds[first - 1] || line.kinds[last + 1]);
    if (isOffline || (food.source === 'own' && standsAlone)) {
      option.score += Math.max(0, SCORE_OF_A_SURE_FOOD - toBeat) / 2 + 2 * explained.size ** 2;
    }
  }
  return rivals.sort(bestFirst);
}
