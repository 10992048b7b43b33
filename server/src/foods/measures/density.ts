import type { NameParts } from '../clean/nameParts';
import { wordSet } from '../clean/text';
import type { Figures } from '../sources/sourceRow';
import { ML_IN, thingIn } from './kinds';
import type { Measure } from './measure';

/** From popcorn to honey. */
const DENSITIES = { least: 0.02, most: 1.6 };
/** A cup of something else than the food as it is eaten. */
const NOT_AS_EATEN = /shell|unpopped|dry|whipped|melted|mashed|pureed|crushed|crumbs|bone|pits/;
const WHIPPED_ICES = /\b(?:ice cream|gelato|sorbet|sherbet|frozen (?:yogurt|dairy|dessert))/i;

/** The grams in a millilitre, from the first cup or spoon that a weighed food lists. */
export function measuredDensity(measures: Measure[]): number | undefined {
  const volumes = measures.filter(({ kind }) => kind === 'volume');
  const volume = volumes.find(({ noun }) => !NOT_AS_EATEN.test(noun)) ?? volumes[0];
  if (!volume) return;
  const density = volume.amount / volume.count / (ML_IN[thingIn(volume.noun)] ?? 0);
  if (density >= DENSITIES.least && density <= DENSITIES.most) return density;
}

/** A liquid's density, from what is in 100 ml: 1.04 for cola, 0.92 for oil, 1.33 for syrup. */
export const liquidDensity = (name: string, { protein, carbs, fat }: Figures) =>
  WHIPPED_ICES.test(name)
    ? 0.6
    : 1 + 0.0038 * (carbs ?? 0) + 0.004 * (protein ?? 0) - 0.0009 * (fat ?? 0);

/** Whether it is watery enough to drink. */
export const isThin = ({ protein, carbs, fat }: Figures) =>
  (protein ?? 0) + (carbs ?? 0) + 2 * (fat ?? 0) < 30;

const DRINKS = wordSet(`
  drink beverage juice milk milkshake smoothie soda cola lemonade water tea coffee cappuccino latte
  beer lager ale stout cider wine nectar`);
const GERMAN_DRINK = /(?:saft|getrank|milch|bier|wasser|schorle)$/;

export const isNamedAsDrink = ({ heads: [head = ''] }: NameParts) =>
  DRINKS.has(head) || GERMAN_DRINK.test(head);
