import { randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { sha256 } from './hash';

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in to go on');

const tokenHashOf = ({ headers }: FastifyRequest) =>
  sha256(/^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '');

export async function openSession({ db, now }: Context, userId: string) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: userId, created_at: now() })
    .execute();
  return { token };
}

export async function signedInUserId({ db }: Context, request: FastifyRequest) {
  const session = await db
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', tokenHashOf(request))
    .executeTakeFirstOrThrow(notSignedIn);
  return session.user_id;
}

export async function closeSession({ db }: Context, request: FastifyRequest) {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHashOf(request)).execute();
}
