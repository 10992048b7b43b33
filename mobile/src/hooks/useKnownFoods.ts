import { EATEN_FOODS } from '@tracker/core/food/eatenFoods';
import { KnownFoods } from '@tracker/core/food/knownFoods';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { localDateNow } from '@/lib/localDate';
import { recallLoggedFoods, recordsOf } from '@/store/records';
import { useSyncStatus } from '@/store/sync';

const built = new WeakMap<object, { from: unknown[]; known: KnownFoods }>();

export function readKnownFoods() {
  const entries = recordsOf('foodEntry');
  const ownFoods = recordsOf('ownFood');
  const portions = recordsOf('namedPortion');
  const today = localDateNow();
  const from = [ownFoods, portions, today];
  const last = built.get(entries);
  if (last && shallow(last.from, from)) return last.known;
  const eaten = entries.folded(EATEN_FOODS);
  const known = new KnownFoods(eaten, ownFoods.values(), today, [...portions.values()]);
  built.set(entries, { from, known });
  return known;
}

/**
 * The player's foods as they were on arriving or at the last `refresh`. Following every save
 * would reorder the list under a finger that is logging one food after another.
 */
export function useKnownFoods() {
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const [known, setKnown] = useState(readKnownFoods);
  useFocusEffect(
    useCallback(() => {
      setKnown(readKnownFoods());
      if (hasPulled) void recallLoggedFoods().then(() => setKnown(readKnownFoods()));
    }, [hasPulled]),
  );
  return [known, () => setKnown(readKnownFoods())] as const;
}
