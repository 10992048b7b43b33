import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_GOALS } from '@tracker/core/account/user';
import { schemaOfWrite } from '@tracker/core/sync/kinds';
import { addressOf } from '../../mobile/src/lib/sync/overlay';

export const withoutState = ({ createdAt, changedAt, pending, refusal, ...record }) => record;

/** What one player was told is saved, kept apart from the engine and judged by simple rules. */
export class Diary {
  /** Every saved version of each record, oldest first. A delete's value is null. */
  versions = new Map();
  /** The last goal that a phone said was saved, and any that were tried since. */
  calorieGoals = [DEFAULT_GOALS.calorieGoal];

  note(phone, { kind, op, record }, { shown, day, isBad }) {
    const address = addressOf({ kind, record });
    const earlier = this.versions.get(address) ?? [];
    for (const version of earlier) {
      // Checks of one habit and day are all alike, so seeing one does not say which.
      const wasSeen = kind !== 'habitCheck' && shown && isDeepStrictEqual(version.value, shown);
      if (version.phone === phone || wasSeen) version.isReplaced = true;
    }
    const value = op === 'put' ? schemaOfWrite(kind, op).parse(record) : null;
    this.versions.set(address, [...earlier, { kind, phone, value, day, isBad }]);
  }

  /** `held` is the server's surviving records by address. */
  judge(held, { clocksWereRight }) {
    for (const address of held.keys())
      assert(this.versions.has(address), `${address} is not this player's`);
    for (const [address, versions] of this.versions) {
      const value = held.get(address) ?? null;
      const [{ isBad, kind }] = versions;
      // A wrong clock can put a check on a day that the server refuses.
      if (kind === 'habitCheck' && !clocksWereRight) continue;
      const unreplaced = versions.filter(({ isReplaced }) => !isReplaced);
      const allowed = isBad ? [{ value: null }] : clocksWereRight ? [versions.at(-1)] : unreplaced;
      assert(
        allowed.some((version) => isDeepStrictEqual(version.value, value)),
        `${address} ended as ${JSON.stringify(value)}, not ${JSON.stringify(allowed.at(-1).value)}`,
      );
    }
  }

  /** Five for each surviving entry, up to eight on the day it was first saved. */
  foodXp(held) {
    const entriesOn = new Map();
    for (const [address, [{ kind, day }]] of this.versions) {
      if (kind === 'foodEntry' && held.has(address))
        entriesOn.set(day, (entriesOn.get(day) ?? 0) + 1);
    }
    return [...entriesOn.values()].reduce((sum, count) => sum + 5 * Math.min(count, 8), 0);
  }
}
