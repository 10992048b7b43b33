import { KINDS, PILES_UP } from '@tracker/core/sync/kinds';
import { FIRST_DATE, LAST_DATE } from '../../mobile/src/lib/sync/spans';
import type { createPhone } from './phone';

type Phone = ReturnType<typeof createPhone>;

/** Reads the whole history from the disk, as opening every screen would. */
export async function recallAll({ device }: Phone) {
  for (const kind of KINDS.filter((each) => PILES_UP[each])) {
    await device.history()?.recall({ kind, from: FIRST_DATE, to: LAST_DATE });
  }
}

/** All that a phone shows, as plain data. */
export async function contentsOf(phone: Phone) {
  await recallAll(phone);
  const { me, records, drafts, unsentCount, refused } = phone.state();
  const kinds = Object.entries(records).map(([kind, byKey]) => [
    kind,
    Object.fromEntries(byKey.entries()),
  ]);
  return { me, records: Object.fromEntries(kinds), drafts, unsentCount, refused };
}
