import type { FoodState } from '@tracker/core/food/food';
import type { Figures } from '../sources/sourceRow';
import type { NameParts } from './nameParts';
import { wordSet } from './text';

const FOR_MAKING = wordSet(`
  mix powder paste seasoning base concentrate marinade rub dough batter starter bouillon granule
  extract essence filling kit coating breading`);
const SOLD_FOR_MAKING =
  /\b(?:dry mix|frozen concentrate|seasoning blend|powdered|undiluted|not reconstituted|dehydrated|(?:cooking|simmer|cook[- ]in|stir[- ]fry) sauce)|soup.*\b(?:condensed|dry|dried)\b|\bcondensed\b.*soup/i;
const MADE_UP =
  /(?<!not |un)(?:prepared|reconstituted|diluted|made (?:up|with|from)|as served|from (?:dry |powdered )?(?:mix|concentrate)|cooked|\bbaked$)/i;
/** Mixtures that are eaten as they come. */
const EATEN_MIX =
  /\b(?:trail|snack|nuts?|party|fruit|berry|salad|spring|slaw|candy|chex|bombay|vegetable|seed|energy|cracker|olive) mix|\b(?:protein|whey) powder/i;
const MIX_CATEGORY = /\bmix(?:es)?\b(?<!lentil mixes|dinner mixes)|powdered drinks|herbs & spices/i;
const BASE_CATEGORY =
  /(?:cooking|ethnic|pizza) sauces|condensed soup|crusts & dough|water enhancer/i;

const SAID_RAW = /\b(?:raw|uncooked|unprepared|unbaked)\b/i;
const SAID_DRY = /\b(?:dry|dried)\b(?![- ](?:roast|heat))/i;
const SAID_COOKED = /\b(?:cooked|smoked|grilled|roasted|fried|baked|boiled|cured|puffed|popped)\b/i;
const GRAIN_CATEGORY =
  /grains|peas, legumes|\bpasta (?:by|dinners)|pasta\/|noodles|^rice$|rice dishes|lentil mixes|flours|stuffing/i;
const RAW_CATEGORY = /(?:animals|fish)\W+unprepared/i;
const NEVER_COOKED_CATEGORY = /spices|fruit|\bnuts?\b|cheese|milk/i;

interface Described {
  /** As published, with the serving's text, which may say "dry" or "mix". */
  text: string;
  parts: NameParts;
  figures: Figures;
}

const starchIn = ({ carbs, sugar }: Figures) => (carbs ?? 0) - (sugar ?? 0);

function isForMaking({ text, parts, figures }: Described): boolean {
  const { category } = parts;
  // Soy sauce is too salty to be a dish's sauce, and a jar of gravy too wet to be a mix.
  const isSalty = (figures.sodium ?? 0) > 1500;
  const isFiledSo = MIX_CATEGORY.test(category)
    ? isSalty || (figures.carbs ?? 0) > 30
    : BASE_CATEGORY.test(category) && !isSalty;
  const isNamedSo =
    parts.heads.some((head) => FOR_MAKING.has(head)) &&
    !/snack|candy|chocolate|ice cream|pizza|nuts|fruit|frozen veg|yogurt|bars/i.test(category);
  const isSaidSo = (isNamedSo || SOLD_FOR_MAKING.test(text)) && !MADE_UP.test(text);
  return (isFiledSo || isSaidSo) && !EATEN_MIX.test(text);
}

/** Whether a food is eaten as it is, from its name, its category and its figures together. */
export function stateOf(food: Described): FoodState {
  const { text, figures } = food;
  const { category } = food.parts;
  if (isForMaking(food)) return 'ingredient';

  const isRaw = SAID_RAW.test(text);
  const isDryStarch = starchIn(figures) > 40 && (figures.fat ?? 0) < 22;
  if (!isDryStarch && !isRaw && !RAW_CATEGORY.test(category)) return 'ready';
  if (SAID_COOKED.test(text) || NEVER_COOKED_CATEGORY.test(category)) {
    return 'ready';
  }
  if (isDryStarch) {
    return isRaw || SAID_DRY.test(text) || GRAIN_CATEGORY.test(category) ? 'dry' : 'ready';
  }
  // A raw carrot is eaten as it is. Flesh, eggs and starchy roots are not.
  const isFlesh = (figures.protein ?? 0) >= 8 && (figures.carbs ?? 0) < 12;
  const isStarchy = starchIn(figures) - (figures.fiber ?? 0) > 10 && figures.sugar !== null;
  return isFlesh || isStarchy ? 'raw' : 'ready';
}
