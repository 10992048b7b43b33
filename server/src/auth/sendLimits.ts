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

/** Counted in the database, so that the limits hold across servers and restarts. */
export async function countCodeSend({ db, now, settings }: Context, email: string, ip: string) {
  if (settings.RATE_LIMITS === 'off') return;
  const subjects = { email, caller: normalizeIP(ip) };
  await db.deleteFrom('send_counts').where('resets_at', '<=', now()).execute();
  for (const { per, most, minutes } of LIMITS) {
    const key_hash = sha256(`${per} ${minutes} ${subjects[per]}`);
    const { count, resets_at } = await db
      .insertInto('send_counts')
      .values({ key_hash, count: 1, resets_at: now() + minutes * 60_000 })
      .onConflict((conflict) =>
        conflict
          .column('key_hash')
          .doUpdateSet((row) => ({ count: row('send_counts.count', '+', 1) })),
      )
      .returning(['count', 'resets_at'])
      .executeTakeFirstOrThrow();
    if (count <= most) continue;
    const wait = formatDistanceStrict(resets_at, now(), { roundingMethod: 'ceil' });
    throw new Refusal(
      429,
      'too_many_codes',
      `Too many codes were asked for. Try again in ${wait}.`,
    );
  }
}
