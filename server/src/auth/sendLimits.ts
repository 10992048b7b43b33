import { normalizeIP } from '@fastify/rate-limit';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { sha256 } from './hash';

const LIMITS = [
  { per: 'caller', most: 60, minutes: 60 },
  { per: 'email', most: 5, minutes: 15 },
  { per: 'email', most: 20, minutes: 24 * 60 },
] as const;

const countOne = ({ db, now }: Context, key_hash: string, minutes: number) =>
  db
    .insertInto('send_counts')
    .values({ key_hash, count: 1, resets_at: now() + minutes * 60_000 })
    .onConflict((conflict) =>
      conflict
        .column('key_hash')
        .doUpdateSet((row) => ({ count: row('send_counts.count', '+', 1) })),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();

const takeBack = ({ db }: Context, key_hash: string) =>
  db
    .updateTable('send_counts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key_hash', '=', key_hash)
    .execute();

/**
 * Runs `send` if the limits allow, and counts it only if it succeeds. The counts are in the
 * database, so that they hold across servers and restarts.
 */
export async function withinSendLimits(
  context: Context,
  { email, ip }: { email: string; ip: string },
  send: () => Promise<void>,
) {
  const { db, now, settings } = context;
  if (settings.RATE_LIMITS === 'off') return send();
  const subjects = { email, caller: normalizeIP(ip) };
  await db.deleteFrom('send_counts').where('resets_at', '<=', now()).execute();
  const counted = [];
  try {
    // Counted first, or simultaneous requests would all pass.
    for (const { per, most, minutes } of LIMITS) {
      const key = sha256(`${per} ${minutes} ${subjects[per]}`);
      const { count, resets_at } = await countOne(context, key, minutes);
      counted.push(key);
      if (count <= most) continue;
      const wait = formatDistanceStrict(resets_at, now(), { roundingMethod: 'ceil' });
      const reason = `Too many codes were asked for. Try again in ${wait}.`;
      throw new Refusal(429, 'too_many_codes', reason);
    }
    await send();
  } catch (error) {
    for (const key of counted) await takeBack(context, key);
    throw error;
  }
}
