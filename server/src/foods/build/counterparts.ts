import type { FoodDraft } from '../catalogueFood';
import { nameParts, PREPARATIONS } from '../clean/nameParts';
import { wordSet } from '../clean/text';
import { distance } from '../measures/measure';
import { leastBy } from '../measures/usualMeasure';
import { STANDING } from '../search/weights';

const SAID_COOKED =
  /\b(?:cooked|boiled|steamed|baked|roasted|grilled|broiled|fried|stewed|braised|simmered|poached|casseroled)\b/i;
/** Words that tell a raw food from its cooked self, or that only one of the two tends to have. */
const ASIDES = new Set([
  ...PREPARATIONS,
  ...wordSet('fresh regular plain salt no added pan water rare well done'),
]);

const isUncooked = ({ state }: FoodDraft) => state === 'raw' || state === 'dry';

/** Plain cooking before frying, an everyday food before a rare one, a short name before a long. */
const oddness = ({ name, standing }: FoodDraft) =>
  (/fried|with salt/.test(name) ? 0.3 : 0) - standing + name.length / 1000;

function pairNamesakes(foods: FoodDraft[]): void {
  const formsByStem = new Map<string, FoodDraft[]>();
  for (const food of foods) {
    const isCooked =
      food.state === 'ready' && SAID_COOKED.test([food.name, ...food.otherNames].join());
    if (!food.generic || !(isCooked || isUncooked(food))) continue;
    // A starter food is also known by the name of the published food beneath it.
    const names = food.source === 'starter' ? [food.name, ...food.otherNames] : [food.name];
    for (const name of names) {
      const { words } = nameParts(name.replace('no added fat', ''));
      const stem = [...new Set(words)]
        .filter((word) => !ASIDES.has(word))
        .sort()
        .join(' ');
      formsByStem.set(stem, [...(formsByStem.get(stem) ?? []), food]);
    }
  }
  for (const forms of formsByStem.values()) {
    for (const food of forms) {
      const others = forms.filter((other) => isUncooked(other) !== isUncooked(food));
      const cost = (other: FoodDraft) => oddness(other) + (other.source === food.source ? 0 : 0.4);
      food.counterpartKey ??= leastBy(others, cost)?.key;
    }
  }
}

const KCAL_PER_GRAM = [
  ['protein', 4],
  ['carbs', 4],
  ['fat', 9],
] as const;
const ALIKE = 0.2;
const WORTH_A_SWITCH = 0.1;

/** How much of a food's energy the other has from different nutrients. */
const unlikeness = ({ per100 }: FoodDraft, other: FoodDraft) =>
  KCAL_PER_GRAM.reduce(
    (sum, [key, kcal]) => sum + kcal * Math.abs((per100[key] ?? 0) - (other.per100[key] ?? 0)),
    0,
  ) / per100.kcal;

/** No raw food is called just "Pork chop", so it takes that of the cooked chop most like it. */
function rawFormOfLikest(food: FoodDraft, cooked: FoodDraft[]) {
  const { words, heads } = food.parts;
  const kinds = cooked.filter(
    (kind) =>
      heads.every((head) => kind.parts.heads.includes(head)) &&
      words.every((word) => word === 'cooked' || kind.parts.words.includes(word)) &&
      unlikeness(food, kind) < ALIKE,
  );
  return leastBy(kinds, (kind) => unlikeness(food, kind) + oddness(kind))?.counterpartKey;
}

/** Lets the raw or dry and the cooked forms of each food know each other. */
export function pairCounterparts(foods: FoodDraft[]): void {
  pairNamesakes(foods);
  const ready = foods.filter(({ state }) => state === 'ready');
  const cooked = ready.filter((food) => food.counterpartKey && !food.name.includes('fried'));
  for (const food of ready) {
    if (food.counterpartKey || food.standing < STANDING.variety) continue;
    const rawKey = rawFormOfLikest(food, cooked);
    const raw = rawKey && foods.find(({ key }) => key === rawKey);
    // Some, such as an egg, have their raw form's figures already.
    const differs = raw && distance(food.per100.kcal, raw.per100.kcal) > WORTH_A_SWITCH;
    if (differs) food.counterpartKey = rawKey;
  }
}
