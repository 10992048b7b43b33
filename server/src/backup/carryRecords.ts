import { isActivity, type XpEvent } from '@tracker/core/game/xp';
import { isKnownKind } from '@tracker/core/sync/kinds';
import { sql } from 'kysely';
import type { RecordRow } from '../db/tables';
import { appendXp } from '../game/ledger';
import { changePlayerIn } from '../sync/changePlayer';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { ruleFor } from '../sync/rules';
import { copyRows, type Restoring } from './replaced';

// Personal records are left out: they follow from the workouts.
const IS_NEWER = sql<boolean>`case
  when theirs.write_id is not null then ours.write_at is null or theirs.write_at > ours.write_at
  when theirs.kind = 'checkIn' then theirs.deleted > coalesce(ours.deleted, -1)
  else theirs.kind != 'personalRecord' and theirs.seq > coalesce(ours.seq, 0) end`;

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
    .where('theirs.user_id', '=', userId)
    .where(IS_NEWER)
    .orderBy('theirs.first_seq')
    .execute();

/** The XP of a log follows from its record. That of a reward, claim or badge is in the ledger alone. */
async function grantAgain(player: LockedPlayer, event: XpEvent) {
  if (isActivity(event.source)) return;
  const ledger = await player.on('xpEvent', event.date);
  if (!ledger.some(({ record }) => record.refId === event.refId)) await appendXp(player, event);
}

async function repeat(player: LockedPlayer, row: RecordRow) {
  const { kind, key, deleted } = row;
  const record = JSON.parse(row.data);
  if (kind === 'xpEvent') return grantAgain(player, record);
  if (!isKnownKind(kind)) throw new Error('A record is from a newer version');
  const previous = await player.get(kind, key);
  await player.store(kind, deleted ? 'delete' : 'put', record, await player.row(kind, key), row);
  await ruleFor(kind).afterChange?.(player, previous?.record, deleted ? undefined : record);
  if (kind === 'pastWaterGoal' && row.day) player.markChanged('waterEntry', row.day);
}

/** Logs, edits and deletes again as the players did since the backup, so that their XP follows. */
export async function carryRecords({ db, now, isSuccessor }: Restoring) {
  const active = await db
    .selectFrom('users as ours')
    .innerJoin('replaced.users as theirs', 'theirs.id', 'ours.id')
    .select(['ours.id', 'theirs.last_reward_date as rewardedOn'])
    .whereRef('theirs.cursor', '!=', 'ours.cursor')
    .execute();
  for (const { id, rewardedOn } of active) {
    // Or all that is earned again would be posted as news.
    if (isSuccessor) await copyRows(db, 'feed_items', sql`user_id = ${id}`);
    const rows = await rowsToCarry(db, id);
    let user = await changePlayerIn(db, now, id, async (player) => {
      for (const row of rows) {
        await repeat(player, row);
        // Only these: a phone may yet give back a record that both databases lack.
        if (row.write_id)
          await copyRows(db, 'writes', sql`user_id = ${id} and id = ${row.write_id}`);
      }
      if ((rewardedOn ?? '') > (player.user.last_reward_date ?? '')) {
        player.user.last_reward_date = rewardedOn;
      }
      return player.user;
    });
    while (user.stale_measures) user = await changePlayerIn(db, now, id, async (each) => each.user);
  }
}
