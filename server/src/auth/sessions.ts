import { randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import { ACCOUNT_DELETED, ACCOUNT_LOST } from '@tracker/core/account/signIn';
import { idSchema } from '@tracker/core/ids';
import { SESSION_LOST } from '@tracker/core/sync/protocol';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Database } from '../db/tables';
import { Refusal } from '../http/refusal';
import { sha256 } from './hash';

/** A sign-in ends once it has gone unused for this long. */
export const SESSION_IDLE_MS = 180 * millisecondsInDay;

const ENDED = 'not_signed_in';

const refusal = (code: string) => new Refusal(401, code, 'Sign in to go on');

export const notSignedIn = () => refusal(ENDED);

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

const selectSession = prepared((db, { hash }: { hash: string }) =>
  db.selectFrom('sessions').selectAll().where('token_hash', '=', hash),
);

/** The token names its account and its date, which say why it is refused once it is unknown. */
export async function openSession({ db, now }: Context, userId: string) {
  const at = now();
  const token = `${userId}.${randomBytes(32).toString('base64url')}.${at}`;
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: userId, created_at: at, used_at: at })
    .execute();
  return { token };
}

const wasDeleted = async (db: Database, userId: string) =>
  (await db
    .selectFrom('deleted_accounts')
    .selectAll()
    .where('id_hash', '=', sha256(userId))
    .executeTakeFirst()) !== undefined;

/** What nobody deleted and nothing pruned was lost in a restore, and its phone must keep its copy. */
async function whyUnknown(db: Database, token: string) {
  const [first, , openedAt = '0'] = token.split('.');
  const userId = idSchema.safeParse(first).data;
  if (!userId) return ENDED;
  if (await wasDeleted(db, userId)) return ACCOUNT_DELETED;
  const user = await db
    .selectFrom('users')
    .select('sign_ins_pruned_to')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return ACCOUNT_LOST;
  return Number(openedAt) <= (user.sign_ins_pruned_to ?? -1) ? ENDED : SESSION_LOST;
}

export async function signedInUserId({ db, now }: Context, request: FastifyRequest) {
  const token = tokenOf(request);
  const [session] = await selectSession(db, { hash: sha256(token) });
  if (!session) throw refusal(await whyUnknown(db, token));
  if (session.ended_by === 'restore') throw refusal(SESSION_LOST);
  const idle = now() - session.used_at;
  if (session.ended_by || idle >= SESSION_IDLE_MS) throw notSignedIn();
  // Use is noted once a day, so that reading writes nothing; a full disk must not stop a read.
  if (idle >= millisecondsInDay) {
    await db
      .updateTable('sessions')
      .set({ used_at: now() })
      .where('token_hash', '=', session.token_hash)
      .execute()
      .catch(() => undefined);
  }
  return session.user_id;
}

export async function signOut({ db }: Context, request: FastifyRequest, everywhere = false) {
  const which = everywhere ? { user_id: request.userId } : { token_hash: sha256(tokenOf(request)) };
  await db
    .updateTable('sessions')
    .set({ ended_by: 'player' })
    .where((row) => row.and(which))
    .execute();
}
