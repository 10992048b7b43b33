// Every number that the index's ranking rests on. A word that was not asked for costs about 1.
import { ROLE_NAMES, type RoleName } from '@tracker/core/food/reader/nameRoles';

/** Where each kind of food starts. */
export const STANDING = {
  staple: 0.7,
  starter: 0.55,
  variety: 0.25,
  unspecified: 0.2,
  survey: 0,
  legacy: -0.15,
  referenceProduct: -0.8,
  specialist: -1.8,
};

export function productStanding(product: {
  labelCalories: boolean;
  labelServing: boolean;
  complete: boolean;
  english: boolean;
  /** Published rows for its barcode. Well-known products are listed again and again. */
  rows: number;
  scans: number;
}): number {
  return (
    -2.9 +
    (product.labelCalories ? 0.3 : 0) +
    (product.labelServing ? 0.85 : 0) +
    (product.complete ? 0.3 : 0) +
    (product.english ? 0.15 : 0) +
    0.08 * Math.min(product.rows - 1, 3) +
    Math.min(0.5, 0.08 * Math.log1p(product.scans))
  );
}

/** A product sold in many packs is a well-known one. */
export const bonusForPacks = (packs: number) => Math.min(0.65, 0.15 * Math.log(packs));

/** Stands for the calories in 100 g of a menu item that has no weight. */
export const UNWEIGHED = -1;

/** The cost of calories unlike those of comparable products: a slip, a powder or a diet version. */
export const costOfOddCalories = (kcal: number, typical: number) =>
  kcal === UNWEIGHED ? 0.9 : Math.min(1, 2.5 * Math.abs(Math.log((kcal + 15) / (typical + 15))));

function byRole(costs: Partial<Record<RoleName, number>>): Float64Array {
  return Float64Array.from(ROLE_NAMES, (name) => costs[name] ?? 0);
}

/** The cost of a word that the query did not ask for. */
export const COST_UNASKED = byRole({
  head: 1.4,
  modifier: 0.9,
  detail: 0.45,
  addition: 0.5,
  choice: 0.45,
  product: 0.55,
  plain: 0.04,
  denied: 0.12,
  chain: 0.9,
});
/** The cost of answering a word of the query with this one. */
export const COST_ASKED = byRole({ denied: 0.6, implied: 0.1, otherName: 1.1, related: 2.6 });

/** The cost of reading a query as something other than what was typed. */
export const COST = {
  wordOrder: 0.1,
  /** Finding no word at all in the name that is shown: the Sprite of Coca-Cola. */
  nothingInName: 0.5,
  /** Finding a food word only in the brand: the oats of a Quaker Oats syrup. */
  foodWordInBrand: 0.7,
  /** A product's "classic" or "natural", beside one that is named just as typed. */
  flourish: 0.15,
  synonym: 0.1,
  /** Taking a food for the kind that it belongs to: stout for beer. */
  broader: 0.8,
  respaced: 0.2,
  fillerLeftOut: 0.5,
  smallWordLeftOut: 0.4,
  /** Taking an everyday word for the start of a longer one: ham for hamburger. */
  wordExtended: 0.4,
};

/** How much one use of a word adds to its familiarity. Makers spell better than volunteers. */
export const FAMILIARITY = { generic: 20, fromMaker: 2, english: 0.7, foreign: 0.15 };

/** The cost of taking a word for the start of another, given how familiar each is. */
export const costOfCompleting = (typed: number, completed: number) =>
  Math.min(1.6, Math.max(0.1, 1.1 + 0.25 * Math.log((typed + 1) / completed)));

/** The cost of doubting a word that was typed, for one that may have been meant. */
export const costOfDoubting = (typed: number, meant: number) =>
  Math.max(0, 1.4 + 0.35 * Math.log((typed + 0.5) / meant)) +
  0.6 * Math.log1p(Math.max(0, typed - 30) / 10);

/** Between two slips alike, the more familiar word is the likelier. */
export const costOfEdits = (edits: number, meant: number) =>
  0.05 + 0.8 * edits + 0.5 / Math.log(meant);

/** A letter is little of "mozarella", but much of "Rolo". */
export const costOfReshaping = (edits: number, letters: number) =>
  Math.max(0, 7 * (edits / letters - 0.1));

export const costOfRarity = (familiarity: number, likeliest: number) =>
  0.12 * Math.log(likeliest / familiarity);
