import type { Problem } from '@tracker/core/errors';
import { OLDEST_PAID_DAYS } from '@tracker/core/game/xp';
import { idSchema } from '@tracker/core/ids';
import { isWritable, keyOf, schemaOfWrite } from '@tracker/core/sync/kinds';
import {
  writeSchema,
  type SyncRequest,
  type Write,
  type WriteResult,
} from '@tracker/core/sync/protocol';
import type { z } from 'zod';
import type { RecordRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import { isTimezone, localDayOf } from '../localDay';
import { problemWithLists } from './listSizes';
import type { LockedPlayer } from './lockedPlayer';
import { insertWrite, selectWrite } from './queries';
import { checkRoom, isOverflowing, WRITE_BYTES } from './quota';
import { ruleFor } from './rules';

const OLDEST_PAID_MS = OLDEST_PAID_DAYS * 86_400_000;

function parse<Value>(schema: z.ZodType<Value>, value: unknown) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw new Refusal(400, 'invalid', error.issues[0]?.message ?? 'The write is not valid');
}

function hadSeen(write: Write, row: RecordRow, { cursor, writes }: SyncRequest) {
  if (write.replaces !== undefined) return write.replaces === row.write_id;
  return row.seq <= cursor || writes.some(({ id }) => id === row.write_id);
}

/** Throws a refusal only before it has changed anything. */
async function applyWrite(player: LockedPlayer, write: Write, call: SyncRequest) {
  const { kind, op } = write;
  const { now, user } = player;
  if (!isWritable(kind))
    throw new Refusal(400, 'unknown_kind', 'That kind of record cannot be written');
  const record = parse(schemaOfWrite(kind, op), write.record);
  const timezone =
    write.timezone && isTimezone(write.timezone, now) ? write.timezone : user.timezone;
  const at = Math.min(Date.parse(write.at), now);
  const createdAt = Math.min(write.createdAt ? Date.parse(write.createdAt) : at, at);
  const createdOn = localDayOf(createdAt, timezone);

  const before = await player.row(kind, keyOf(kind, record));
  const atBefore = before?.write_at ?? -Infinity;
  const follows = before !== undefined && hadSeen(write, before, call);
  const orderedAt = Math.max(at, Math.min(Date.parse(write.notBefore ?? write.at), now));
  if (!follows && orderedAt < atBefore) return;

  const rule = ruleFor(kind);
  const previous = before && !before.deleted ? JSON.parse(before.data) : undefined;
  if (op === 'delete' && !previous && isOverflowing(user.stored_bytes)) return;
  if (op === 'put') {
    const { derivedBytes = () => 0 } = rule;
    checkRoom(user.stored_bytes, record, before, derivedBytes(record) - derivedBytes(previous));
    const actedOn = [createdOn, localDayOf(at, timezone)];
    await rule.check?.(player, record, { previous, actedOn });
  }
  // A record keeps its first day for good: edits earn nothing, and undoing a delete restores XP.
  const isFirstPut = op === 'put' && (before?.created_at ?? null) === null;
  const origin = isFirstPut
    ? { created_at: createdAt, day: now - createdAt <= OLDEST_PAID_MS ? createdOn : null }
    : { created_at: before?.created_at ?? null, day: before?.day ?? null };
  await player.store(kind, op, record, before, {
    ...origin,
    write_id: write.id,
    // An edit counts as later than what it replaces, however wrong the phone's clock.
    write_at: Math.max(orderedAt, atBefore + 1),
    write_timezone: timezone,
  });
  await rule.afterChange?.(player, previous, op === 'put' ? record : undefined);
}

async function problemWith(work: () => Promise<void>): Promise<Problem | null> {
  try {
    await work();
    return null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { code: error.code, message: error.message };
  }
}

/** After a restore, one device can send a write back before another sends the one it replaced. */
async function wasOvertaken(player: LockedPlayer, sent: object) {
  const write = writeSchema.safeParse(sent).data;
  if (!write?.replaces || !isWritable(write.kind)) return false;
  const record = schemaOfWrite(write.kind, write.op).safeParse(write.record).data;
  const row = record && (await player.row(write.kind, keyOf(write.kind, record)));
  return row?.write_id === write.replaces;
}

/** A write that was answered before does nothing, and gets the same result. */
async function applyOnce(player: LockedPlayer, write: { id: string }, call: SyncRequest) {
  const apply = () => problemWith(async () => applyWrite(player, parse(writeSchema, write), call));
  if (!idSchema.safeParse(write.id).success) return apply();

  const key = { user_id: player.user.id, id: write.id };
  const [known] = await selectWrite(player.db, key);
  if (known?.problem) return JSON.parse(known.problem) as Problem;
  if (known) {
    if (await wasOvertaken(player, write)) await apply();
    return null;
  }
  const { cursor, stored_bytes } = player.user;
  const problem = await apply();
  // A record given back after a restore may come again, from a device that holds what it refers to.
  if (problem && 'createdAt' in write) return problem;
  if (player.user.cursor === cursor && isOverflowing(stored_bytes)) return problem;
  await insertWrite(player.db, { ...key, problem: problem && JSON.stringify(problem) });
  player.user.stored_bytes += WRITE_BYTES;
  return problem;
}

/** Applies the call's writes from an index on, and stops early once it `isEnough`. */
export async function applyWrites(
  player: LockedPlayer,
  call: SyncRequest,
  { from = 0, isEnough = (): boolean => false } = {},
) {
  const results: WriteResult[] = [];
  for (const write of call.writes.slice(from)) {
    const { id } = write;
    const error = problemWithLists(write) ?? (await applyOnce(player, write, call));
    results.push(error ? { id, status: 'rejected', error } : { id, status: 'applied' });
    if (isEnough()) break;
  }
  return results;
}
