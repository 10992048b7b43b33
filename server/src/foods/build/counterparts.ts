import type { FoodDraft } from '../catalogueFood';
import { nameParts, PREPARATIONS } from '../clean/nameParts';
import { wordSet } from '../clean/text';
import { leastBy } from '../measures/usualMeasure';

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

/** Lets the raw or dry and the cooked forms of each food know each other. */
export function pairCounterparts(foods: FoodDraft[]): void {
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
