import { queryOptions, usePrefetchQuery } from '@tanstack/react-query';
import type { Loggable } from '@tracker/core/food/entries';
import { withHistory } from '@tracker/core/food/offers';
import { Segmented } from '@/components/ui/Segmented';
import { readKnownFoods } from '@/hooks/useKnownFoods';
import { foodsWithIds } from '@/lib/foodCatalogue';
import { queryClient } from '@/lib/queryClient';

async function foodWithId(id: string) {
  const [food] = await foodsWithIds([id]);
  if (!food) throw new Error('The catalogue no longer has that form of this food.');
  return food;
}

const catalogueFood = (id: string) =>
  queryOptions({ queryKey: ['food', id], queryFn: () => foodWithId(id), staleTime: Infinity });

/** The player's correction of it, if they have one. With no connection, as they last logged it. */
async function otherForm(food: Loggable, id: string) {
  const known = readKnownFoods();
  try {
    return withHistory(await queryClient.fetchQuery(catalogueFood(id)), known).food;
  } catch (error) {
    const logged = known.find({ ...food, source: undefined, barcode: null, sourceId: id });
    if (!logged) throw error;
    return logged.food;
  }
}

interface RawOrCookedProps {
  food: Loggable;
  counterpartId: string;
  /** The form that the player switched from. Several cooked foods can share one raw one. */
  counterpart?: Loggable;
  onSwitch: (to: Loggable) => void;
}

/** Switches between a food's uncooked and cooked forms, which weigh very differently. */
export function RawOrCooked({ food, counterpartId, counterpart, onSwitch }: RawOrCookedProps) {
  usePrefetchQuery(catalogueFood(counterpartId));
  const value = food.state === 'raw' || food.state === 'dry' ? 'raw' : 'cooked';

  async function choose(form: string) {
    if (form !== value) onSwitch(counterpart ?? (await otherForm(food, counterpartId)));
  }

  return (
    <Segmented
      label="Measured"
      options={[
        { value: 'raw', label: 'Raw' },
        { value: 'cooked', label: 'Cooked' },
      ]}
      value={value}
      onChange={choose}
    />
  );
}
