import { sql } from 'kysely';
import type { RecordRow } from '../db/tables';
import { applyWrites } from '../sync/applyWrites';
import { changePlayerIn } from '../sync/changePlayer';
import type { LockedPlayer } from '../sync/lockedPlayer';
import type { Restoring } from './replaced';

const DELETED_BY_A_WRITE = sql`theirs.deleted = 1 and theirs.write_id is not null
  and (ours.write_at is null or theirs.write_at > ours.write_at)`;
const DELETED_CHECK_IN = sql`theirs.kind = 'checkIn' and theirs.deleted > ours.deleted`;
// Without these, a water goal that is carried over would apply to the days before it was set.
const PAST_GOAL = sql`theirs.kind = 'pastWaterGoal' and theirs.seq > coalesce(ours.seq, 0)`;

const rowsToCarry = (db: Restoring['db'], userId: string) =>
  db
    .selectFrom('replaced.records as theirs')
    .leftJoin('records as ours', (join) =>
      join
        .onRef('ours.user_id', '=', 'theirs.user_id')
        .onRef('ours.kind', '=', 'theirs.kind')
        .onRef('ours.key', '=', 'theirs.key'),
    )
    .selectAll('theirs')
    .select('ours.write_id as replaces')
    .where('theirs.user_id', '=', userId)
    .where(sql<boolean>`(${DELETED_BY_A_WRITE} or ${DELETED_CHECK_IN} or ${PAST_GOAL})`)
    .orderBy('theirs.seq')
    .execute();

async function repeat(player: LockedPlayer, row: RecordRow & { replaces: string | null }) {
  const { kind, write_id: id, write_at, write_timezone: timezone, replaces } = row;
  const record = JSON.parse(row.data);
  if (kind === 'checkIn' || kind === 'pastWaterGoal') {
    await (row.deleted ? player.remove(kind, record) : player.put(kind, record));
  } else if (id !== null && write_at !== null) {
    const at = new Date(write_at).toISOString();
    const write = { id, at, timezone, kind, op: 'delete', record, replaces };
    await applyWrites(player, { writes: [write], cursor: 0, timezone: player.user.timezone });
  }
}

/** Deletes again what was deleted since the backup, as the player did, so that their XP follows. */
export async function carryRecords({ db, now }: Restoring) {
  const active = await db
    .selectFrom('users as ours')
    .innerJoin('replaced.users as theirs', 'theirs.id', 'ours.id')
    .select('ours.id')
    .whereRef('theirs.cursor', '!=', 'ours.cursor')
    .execute();
  for (const { id } of active) {
    const rows = await rowsToCarry(db, id);
    if (rows.length === 0) continue;
    await changePlayerIn(db, now, id, async (player) => {
      for (const row of rows) await repeat(player, row);
    });
  }
}
