import { useQuery } from '@tanstack/react-query';
import type { ByDate } from '@tracker/core/analytics/daily';
import type { Kind } from '@tracker/core/sync/kinds';
import { useState } from 'react';
import { signedOut } from '@/lib/sync/session';
import { FIRST_DATE } from '@/lib/sync/spans';
import { device, useDevice } from './device';
import { useHasRecords, useRecordsSince, type Saved } from './records';
import { showFailure } from './toast';

type History = NonNullable<ReturnType<typeof device.history>>;

const ROWS_A_PAGE = 20;

/** The first day whose records are all in memory. */
export const useRecentFrom = () => useDevice((state) => state.recentFrom);

/** What the disk says, once the history has arrived there. Undefined until then. */
function useFromDisk<Answer>(
  question: string[],
  read: (history: History) => Promise<Answer>,
  isWanted: boolean,
) {
  const hasPulled = useDevice((state) => state.hasPulled);
  return useQuery({
    queryKey: ['history', ...question],
    queryFn() {
      const history = device.history();
      if (!history) throw signedOut();
      const answer = read(history);
      answer.catch(showFailure);
      return answer;
    },
    enabled: hasPulled && isWanted,
  }).data;
}

/** A list that starts with the recent records, and reads older ones as it is scrolled. */
export function useNewestFirst<K extends Kind>(kind: K, timeOf: (record: Saved<K>) => string) {
  const [from, setFrom] = useState(useRecentFrom());
  const [rowsWanted, setRowsWanted] = useState(1);
  const records = useRecordsSince(kind, from);
  const isRead = useHasRecords(kind, from);
  const needsMore = isRead && records.length < rowsWanted && from !== FIRST_DATE;
  const earlier = useFromDisk(
    ['page', kind, from],
    async ({ dateBack }) => (await dateBack(kind, from, ROWS_A_PAGE)) ?? FIRST_DATE,
    needsMore,
  );
  if (needsMore && earlier) setFrom(earlier);
  return {
    rows: [...records].sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a))),
    isComplete: isRead && from === FIRST_DATE,
    loadMore: () => setRowsWanted(records.length + 1),
  };
}

/** Brings in the latest of the older records that mention an id, and says whether they are here. */
export const useLatestNaming = (kind: Kind, id: string, isWanted: boolean) =>
  useFromDisk(
    ['naming', kind, id],
    ({ recallLatestNaming }) => recallLatestNaming(kind, id).then(() => true),
    isWanted,
  ) ?? false;

/** A total for each day before the recent ones: of `waterEntry`, or of the habit with that id. */
export const useOlderDays = (series: string, isWanted = true): ByDate | undefined =>
  useFromDisk(
    ['days', series],
    async ({ olderDayTotals }) => new Map(await olderDayTotals(series)),
    isWanted,
  );
