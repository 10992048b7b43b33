import { shiftDate } from '@tracker/core/dates';
import type { Change } from '@tracker/core/sync/protocol';
import { pageThroughDates, pageThroughFoods, type Pager } from '../../storage/recordsTable';
import { addressOf } from './overlay';
import type { Session } from './session';
import { LAST_DATE, type Span } from './spans';

/** Further back than the recent days and these, an entry says nothing of what is eaten now. */
const DAYS_OF_EATING_HABITS = 85;

/** Reads older records from the disk when a screen asks for them, each lot once. */
export function createHistory(session: Session) {
  const { replica } = session;
  const asked = new Map<string, Promise<void>>();

  function once(name: string, read: () => Promise<void>) {
    const reading = asked.get(name) ?? read();
    asked.set(name, reading);
    reading.catch(() => asked.delete(name));
    return reading;
  }

  // Each page takes its own turn, so that a save waits for one page at most.
  async function readPages(nextPage: Pager, isWanted: (change: Change) => boolean = () => true) {
    async function readPage() {
      const page = await nextPage(session.sql);
      replica.overlay.recall(page.filter(isWanted));
      return page.length > 0;
    }
    while (session.isOpen && (await session.inTurn(readPage)));
  }

  const recall = (span: Span) =>
    once(`${span.kind} ${span.from} ${span.to}`, async () => {
      const to = span.to < replica.recentFrom ? span.to : shiftDate(replica.recentFrom, -1);
      await readPages(pageThroughDates(span.kind, span.from, to));
      session.publish(({ recalled }) => ({ recalled: [...recalled, span] }));
    });

  const recallLoggedFoods = () =>
    once('foods', async () => {
      const from = shiftDate(replica.recentFrom, -DAYS_OF_EATING_HABITS);
      await recall({ kind: 'foodEntry', from, to: LAST_DATE });
      await readPages(
        pageThroughFoods(),
        (food) => !replica.overlay.serverVersion(addressOf(food)),
      );
      session.publish();
    });

  return { recall, recallLoggedFoods };
}
