import { median } from '../search/median';
import { bonusForPacks, costOfOddCalories, STANDING, UNWEIGHED } from '../search/weights';

/** "Rice" and "Rice, cooked" are one food if their calories are this close. */
const SAME_KCAL = 0.12;

/** One of the foods that share a name, with its words reduced to hashes. */
export interface Namesake {
  food: number;
  /** Every word of the name in order, where a group shares only those that matter. */
  wording: number;
  /** 0 for none. */
  brand: number;
  kcal: number;
  generic: boolean;
  standing: number;
}

export interface Listing {
  food: number;
  standing: number;
  /** The foods that it stands for. */
  hidden: number[];
}

function mixed(seed: number): number {
  const once = Math.imul(seed ^ (seed >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** Adds up, in any order, to a hash of a set of words. 47 bits, so that the sum stays exact. */
export const hashOf = (wordNumber: number) =>
  mixed(wordNumber + 1) * 2 ** 15 + (mixed(~wordNumber) >>> 17);

/**
 * Among products, odd calories mean a slip. Among generic foods they mean something that the
 * name leaves unsaid: the survey's "Trout" is fried, and its "Rhubarb" stewed with sugar.
 */
function withOddOnesLowered(namesakes: Namesake[], share: number) {
  if (namesakes.length === 0) return [];
  const kcals = namesakes.map(({ kcal }) => kcal).filter((kcal) => kcal !== UNWEIGHED);
  // The lower middle, so that of raw and cooked rice the cooked one is typical.
  const typical = -median(kcals.map((kcal) => -kcal));
  return namesakes.map(({ food, wording, brand, kcal, generic, standing }) => {
    const cost = standing >= STANDING.starter ? 0 : share * costOfOddCalories(kcal, typical);
    const hidden: number[] = [];
    return { food, wording, brand, kcal, generic, standing: standing - cost, hidden };
  });
}

/** Of foods with the same name, lists the most typical one of each brand, and hides the rest. */
export function listingsOf(sameName: Namesake[]): Listing[] {
  const bestFirst = [
    ...withOddOnesLowered(
      sameName.filter(({ generic }) => generic),
      0.7,
    ),
    ...withOddOnesLowered(
      sameName.filter(({ generic }) => !generic),
      0.5,
    ),
  ].sort((a, b) => b.standing - a.standing || a.food - b.food);

  const shown: typeof bestFirst = [];
  const shownOfBrand = new Map<number, typeof bestFirst>();
  for (const namesake of bestFirst) {
    // Without a brand, nothing tells it from any other food of that name.
    const rivals = namesake.brand === 0 ? shown : (shownOfBrand.get(namesake.brand) ?? []);
    const twin = rivals.find(
      ({ wording, kcal }) =>
        wording === namesake.wording || Math.abs(kcal - namesake.kcal) <= kcal * SAME_KCAL,
    );
    if (twin) twin.hidden.push(namesake.food);
    else {
      shown.push(namesake);
      if (namesake.brand !== 0) shownOfBrand.set(namesake.brand, [...rivals, namesake]);
    }
  }
  return shown.map(({ food, standing, generic, hidden }) => ({
    food,
    hidden,
    standing: generic ? standing : standing + bonusForPacks(1 + hidden.length),
  }));
}
