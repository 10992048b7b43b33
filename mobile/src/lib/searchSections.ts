import type { FoundMeal, KeptMeal } from '@tracker/core/food/keptMeals';
import { foodKey } from '@tracker/core/food/eatenFoods';
import type { Offer } from '@tracker/core/food/offers';

/** About as many rows as show above the keyboard. */
const ROWS_IN_SIGHT = 4;

type Result = Offer | KeptMeal;
type Section = [heading: string, results: readonly Result[]];

/** A row of the search's list. The first of a section has the heading. */
export interface Listing {
  key: string;
  heading?: string;
  result: Result;
  /** Counts the rows of a food that comes more than once, in different amounts. */
  twin?: number;
}

/** The reader's proposals in its own order, with the player's meals ahead of them or a little down. */
export function sectionsOfLine(proposals: readonly Offer[], meals: FoundMeal[]): Section[] {
  const [best] = proposals;
  const isSure = best !== undefined && !best.question;
  const leads = ({ by }: FoundMeal) => by === 'name' || (by === 'partOfName' && !isSure);
  const mealsThat = (isLeading: boolean): Section => [
    'Your meals',
    meals.filter((found) => leads(found) === isLeading).map(({ meal }) => meal),
  ];
  const foods = proposals.map((offer, at): Section => {
    if (offer.food.source === 'quick') return ['Just the calories', [offer]];
    const isAmongMine = proposals.slice(0, at + 1).every(({ isMine }) => isMine);
    return [isAmongMine ? 'Your foods' : 'All foods', [offer]];
  });
  return [
    mealsThat(true),
    ...foods.slice(0, ROWS_IN_SIGHT),
    mealsThat(false),
    ...foods.slice(ROWS_IN_SIGHT),
  ];
}

export function listingsOf(sections: Section[]): Listing[] {
  const rows = sections.flatMap(([heading, results]) =>
    results.map((result) => ({ heading, result })),
  );
  const ids = rows.map(({ result }) => ('items' in result ? result.id : foodKey(result.food)));
  return rows.map(({ heading, result }, at) => {
    const id = ids[at]!;
    const earlier = ids.slice(0, at).filter((other) => other === id).length;
    return {
      key: `${earlier} ${id}`,
      heading: heading === rows[at - 1]?.heading ? undefined : heading,
      result,
      twin: ids.indexOf(id) === ids.lastIndexOf(id) ? undefined : earlier,
    };
  });
}
