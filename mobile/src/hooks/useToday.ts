import { useSyncExternalStore } from 'react';
import { localDateNow } from '@/lib/localDate';
import { watchClock } from '@/lib/watchClock';

/** The phone's local date. It moves at midnight with the app open. */
export const useToday = () => useSyncExternalStore(watchClock, localDateNow);
