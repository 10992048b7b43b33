import type { Occasion } from './reading';
import { isBoundary, type Token } from './tokens';
import { wordSet } from './wordLists';

const TIMES = new Map<string, Occasion>([
  ['yesterday', { daysAgo: 1 }],
  ['yesterday morning', { daysAgo: 1, meal: 'breakfast' }],
  ['yesterday evening', { daysAgo: 1, meal: 'dinner' }],
  ['last night', { daysAgo: 1, meal: 'dinner' }],
  ['today', { daysAgo: 0 }],
  ['this morning', { daysAgo: 0, meal: 'breakfast' }],
  ['this evening', { daysAgo: 0, meal: 'dinner' }],
  ['tonight', { daysAgo: 0, meal: 'dinner' }],
  ['for tea', { meal: 'dinner' }],
  ['for dessert', {}],
]);

const MEALS = new Map<string, Occasion['meal']>([
  ['breakfast', 'breakfast'],
  ['brekkie', 'breakfast'],
  ['brunch', 'lunch'],
  ['lunch', 'lunch'],
  ['lunchtime', 'lunch'],
  ['dinner', 'dinner'],
  ['supper', 'dinner'],
  ['snack', 'snack'],
]);

const LEADS_TO_A_MEAL = wordSet('for at as during my');
const MOST_WORDS_BEFORE_A_MEAL = 4;

/** Where "for a quick lunch" starts. A "dinner roll" is no occasion. */
function startOfMealPhrase(tokens: Token[], at: number) {
  const next = tokens[at + 1];
  const endsPhrase = isBoundary(next) || next?.role === 'grammar' || next?.role === 'number';
  if (endsPhrase && (at === 0 || tokens[at - 1]?.role === 'break')) return at;
  for (let from = at - 1; from >= at - (endsPhrase ? MOST_WORDS_BEFORE_A_MEAL : 1); from--) {
    if (isBoundary(tokens[from])) break;
    if (LEADS_TO_A_MEAL.has(tokens[from]!.word)) return from;
  }
  return undefined;
}

/** Reads "for breakfast" and "last night", and turns their tokens into breaks. */
export function takeOccasion(tokens: Token[]): Occasion {
  let occasion: Occasion = {};
  const take = (from: number, to: number) =>
    tokens.slice(from, to + 1).forEach((token) => (token.role = 'break'));

  tokens.forEach(({ spelling }, at) => {
    const pair = TIMES.get(`${spelling} ${tokens[at + 1]?.spelling}`);
    const time = pair ?? TIMES.get(spelling);
    if (time) take(at, pair ? at + 1 : at);
    occasion = { ...time, ...occasion };
  });
  let named: Occasion['meal'];
  tokens.forEach(({ word }, at) => {
    const from = MEALS.has(word) && tokens.length > 1 ? startOfMealPhrase(tokens, at) : undefined;
    if (from === undefined) return;
    take(from, at);
    named ??= MEALS.get(word);
  });
  return named ? { ...occasion, meal: named } : occasion;
}
