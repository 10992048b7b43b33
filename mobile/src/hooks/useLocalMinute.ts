import { useSyncExternalStore } from 'react';
import { localMinuteOf } from '@/lib/localDate';
import { watchClock } from '@/lib/watchClock';

export const localMinuteNow = () => localMinuteOf(Date.now());

export const useLocalMinute = () => useSyncExternalStore(watchClock, localMinuteNow);
