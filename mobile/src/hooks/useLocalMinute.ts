import { useSyncExternalStore } from 'react';
import { localMinuteNow } from '@/lib/localDate';
import { watchClock } from '@/lib/watchClock';

export const useLocalMinute = () => useSyncExternalStore(watchClock, localMinuteNow);
