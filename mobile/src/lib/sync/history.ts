import { shiftDate, type LocalDate } from '@tracker/core/dates';
import type { Kind } from '@tracker/core/sync/kinds';
import type { Change } from '@tracker/core/sync/protocol';
import * as records from '../../storage/recordsTable';
import { addressOf } from './overlay';
import type { Session } from './session';
import { LAST_DATE, type Span } from './spans';

/** Further back than the recent days and these, an entry says nothing of what is eaten now. */
const DAYS_OF_EATING_HABITS = 85;

/** Reads older records from the disk when a screen asks for them, each lot once. */
export function createHistory(session: Session) {
  const { replica, sql, inTurn } = session;
  const asked = new Map<string, Promise<void>>();
  /** From these dates on, all records of the kind have been read. */
  const wholeFrom = new Map<Kind, LocalDate>();

  function once(name: string, read: () => Promise<void>) {
    const reading = asked.get(name) ?? read();
    asked.set(name, reading);
    reading.catch(() => asked.delete(name));
    return reading;
  }

  // Each page takes its own turn, so that a save waits for one page at most.
  async function readPages(
    nextPage: records.Pager,
    isWanted: (change: Change) => boolean = () => true,
  ) {
    async function readPage() {
      const page = await nextPage(sql);
      replica.overlay.recall(page.filter(isWanted));
      return page.length > 0;
    }
    while (session.isOpen && (await inTurn(readPage)));
  }

  const recall = (span: Span) =>
    once(`${span.kind} ${span.from} ${span.to}`, async () => {
      const { kind, from, to } = span;
      const lastUnread = shiftDate(wholeFrom.get(kind) ?? replica.recentFrom, -1);
      await readPages(records.pageThroughDates(kind, from, to < lastUnread ? to : lastUnread));
      if (from <= lastUnread && lastUnread <= to) wholeFrom.set(kind, from);
      session.publish(({ recalled }) => ({ recalled: [...recalled, span] }));
    });

  const recallLoggedFoods = () =>
    once('foods', async () => {
      const from = shiftDate(replica.recentFrom, -DAYS_OF_EATING_HABITS);
      await recall({ kind: 'foodEntry', from, to: LAST_DATE });
      await readPages(
        records.pageThroughFoods(),
        (food) => !replica.overlay.serverVersion(addressOf(food)),
      );
      session.publish();
    });

  const recallLatestNaming = (kind: Kind, id: string) =>
    inTurn(async () => {
      replica.overlay.recall(await records.readLatestNaming(sql, kind, id, replica.recentFrom));
      session.publish();
    });

  return {
    recall,
    recallLoggedFoods,
    recallLatestNaming,
    dateBack: (kind: Kind, before: LocalDate, count: number) =>
      inTurn(() => records.readDateBack(sql, kind, before, count)),
    olderDayTotals: (series: string) =>
      inTurn(() => records.readDayTotals(sql, series, replica.recentFrom)),
  };
}
