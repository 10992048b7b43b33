import { eatenFoodsOf } from '@tracker/core/food/eatenFoods';
import { KnownFoods } from '@tracker/core/food/knownFoods';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { localDateOf } from '@/lib/localDate';
import { recordsOf } from '@/store/records';
import { useSyncStatus } from '@/store/sync';

const built = new WeakMap<object, { ownFoods: object; today: string; known: KnownFoods }>();

export function readKnownFoods() {
  const entries = recordsOf('foodEntry');
  const ownFoods = recordsOf('ownFood');
  const today = localDateOf(Date.now());
  const last = built.get(entries);
  if (last?.ownFoods === ownFoods && last.today === today) return last.known;
  const known = new KnownFoods(eatenFoodsOf(entries.values()), ownFoods.values(), today);
  built.set(entries, { ownFoods, today, known });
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
      if (hasPulled) setKnown(readKnownFoods());
    }, [hasPulled]),
  );
  return [known, () => setKnown(readKnownFoods())] as const;
}
