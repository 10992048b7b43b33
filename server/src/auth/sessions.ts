import { randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { idSchema } from '@tracker/core/ids';
import { SESSION_LOST } from '@tracker/core/sync/protocol';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Database } from '../db/tables';
import { Refusal } from '../http/refusal';
import { sha256 } from './hash';

const SIGN_IN = 'Sign in to go on';

export const notSignedIn = () => new Refusal(401, 'not_signed_in', SIGN_IN);

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** A revoked session stays under this key, which no token has, to tell it from a lost one. */
const revokedKeyOf = (token: string) => `revoked ${sha256(token)}`;

const sessionUnder = prepared((db, { key }: { key: string }) =>
  db.selectFrom('sessions').select('user_id').where('token_hash', '=', key),
);

export async function openSession({ db, now }: Context, userId: string) {
  const token = `${userId}.${randomBytes(32).toString('base64url')}`;
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: userId, created_at: now() })
    .execute();
  return { token };
}

/** Its account exists and nobody revoked it, so a restored backup may have lost it. */
async function mayBeLost(db: Database, token: string) {
  const userId = idSchema.safeParse(token.split('.')[0]).data;
  if (!userId || (await sessionUnder(db, { key: revokedKeyOf(token) })).length > 0) return false;
  return (await db.selectFrom('users').select('id').where('id', '=', userId).execute()).length > 0;
}

export async function signedInUserId({ db }: Context, request: FastifyRequest) {
  const token = tokenOf(request);
  const [session] = await sessionUnder(db, { key: sha256(token) });
  if (session) return session.user_id;
  throw (await mayBeLost(db, token)) ? new Refusal(401, SESSION_LOST, SIGN_IN) : notSignedIn();
}

export async function closeSession({ db }: Context, request: FastifyRequest) {
  const token = tokenOf(request);
  await db
    .updateTable('sessions')
    .set({ token_hash: revokedKeyOf(token) })
    .where('token_hash', '=', sha256(token))
    .execute();
}
