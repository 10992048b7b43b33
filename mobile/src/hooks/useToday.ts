import { useSyncExternalStore } from 'react';
import { localDateOf } from '@/lib/localDate';
import { watchClock } from '@/lib/watchClock';

const readDate = () => localDateOf(Date.now());

/** The phone's local date. It moves at midnight with the app open. */
export const useToday = () => useSyncExternalStore(watchClock, readDate);
