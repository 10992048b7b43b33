import { setImmediate as nextTurn } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { SESSION_IDLE_MS } from '../auth/sessions';
import type { Context } from '../context';
import { deleteInSteps } from '../db/erase';
import type { Tables } from '../db/tables';

const SOCIAL_LIFE_MS = 180 * millisecondsInDay;
const CURSOR_RANGES_KEPT = 1000;
const PLAYERS_PER_STEP = 100;
const SESSIONS_PER_STEP = 100;

/** The account keeps the date of the newest one pruned, to tell their tokens from lost ones. */
async function pruneSessions({ db, now }: Context, signal: AbortSignal) {
  const pruneSome = () =>
    db.transaction().execute(async (tx) => {
      const idle = tx
        .selectFrom('sessions')
        .select('token_hash')
        .where('used_at', '<=', now() - SESSION_IDLE_MS)
        .limit(SESSIONS_PER_STEP);
      const pruned = await tx
        .deleteFrom('sessions')
        .where('token_hash', 'in', idle)
        .returning(['user_id', 'created_at'])
        .execute();
      for (const { user_id, created_at } of pruned) {
        await tx
          .updateTable('users')
          .set({ sign_ins_pruned_to: created_at })
          .where('id', '=', user_id)
          .where(sql<boolean>`coalesce(sign_ins_pruned_to, -1) < ${created_at}`)
          .execute();
      }
      return pruned.length;
    });
  while ((await pruneSome()) === SESSIONS_PER_STEP) await nextTurn(undefined, { signal });
}

/** A phone whose cursor is pruned sends and pulls everything again, as it does after a restore. */
async function pruneCursorRanges({ db }: Context, signal: AbortSignal) {
  const playersAfter = (id: string) =>
    db
      .selectFrom('users')
      .select('id')
      .select(({ selectFrom }) =>
        selectFrom('cursor_ranges')
          .select('last_seq')
          .whereRef('user_id', '=', 'users.id')
          .orderBy('last_seq', 'desc')
          .limit(1)
          .offset(CURSOR_RANGES_KEPT)
          .as('newestSpare'),
      )
      .where('id', '>', id)
      .orderBy('id')
      .limit(PLAYERS_PER_STEP)
      .execute();
  for (let after: string | undefined = ''; after !== undefined;) {
    const players = await playersAfter(after);
    for (const { id, newestSpare } of players.filter((each) => each.newestSpare !== null)) {
      const spare = sql<boolean>`user_id = ${id} and last_seq <= ${newestSpare}`;
      await deleteInSteps(db, 'cursor_ranges', spare, signal);
    }
    after = players.at(-1)?.id;
    await nextTurn(undefined, { signal });
  }
}

/** Deletes what has had its use. Write ids and deleted records stay: a replay can come any time. */
export async function prune(context: Context, signal: AbortSignal) {
  const now = context.now();
  const deleteUpTo = <Table extends keyof Tables>(
    table: Table,
    column: keyof Tables[Table] & string,
    instant: number,
  ) => deleteInSteps(context.db, table, sql`${sql.ref(column)} <= ${instant}`, signal);

  await deleteUpTo('sign_in_codes', 'expires_at', now);
  await deleteUpTo('send_counts', 'resets_at', now);
  await deleteUpTo('used_id_tokens', 'expires_at', now);
  await deleteUpTo('inbox_items', 'at', now - SOCIAL_LIFE_MS);
  const longOver = sql<boolean>`status = 'declined' and changed_at <= ${now - SOCIAL_LIFE_MS}`;
  await deleteInSteps(context.db, 'friendships', longOver, signal);
  await pruneSessions(context, signal);
  await pruneCursorRanges(context, signal);
}
