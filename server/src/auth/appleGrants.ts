// Apple requires an app to revoke a player's grant when their account is deleted. That takes a
// refresh token, which the authorization code of a sign-in buys.
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Context } from '../context';
import { sha256 } from './hash';
import { APPLE_ISSUER, providerDown, type Identity } from './idTokens';

// The app gives up on a call after 15 seconds.
const TIMEOUT_MS = 5000;
const SECRET_LIFE_MS = 5 * 60_000;

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

async function callApple(
  { settings, now }: Context,
  endpoint: 'token' | 'revoke',
  fields: { client_id: string } & Record<string, string>,
) {
  if (!settings.APPLE_PRIVATE_KEY) throw new Error('APPLE_PRIVATE_KEY is not set');
  const client_secret = await new SignJWT({ iss: settings.APPLE_TEAM_ID, sub: fields.client_id })
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(new Date(now()))
    .setExpirationTime(new Date(now() + SECRET_LIFE_MS))
    .sign(settings.APPLE_PRIVATE_KEY);
  const answer = await fetch(`${settings.APPLE_AUTH_URL}/${endpoint}`, {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_secret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await answer.text();
  if (!answer.ok) throw new Error(`Apple answered ${answer.status} ${body.slice(0, 200)}`);
  return body;
}

/** Null where there is nothing new to keep. Refuses a sign-in that could never be revoked. */
export async function fetchAppleGrant(context: Context, identity: Identity, code?: string) {
  const { provider, subject, clientId: client_id } = identity;
  if (provider !== 'apple' || !code || !context.settings.APPLE_PRIVATE_KEY) return null;
  const key_hash = sha256(`${client_id} ${subject}`);
  try {
    const fields = { client_id, code, grant_type: 'authorization_code' };
    const tokens = tokensSchema.parse(JSON.parse(await callApple(context, 'token', fields)));
    if (decodeJwt(tokens.id_token).sub !== subject) throw new Error("It is someone else's");
    return { key_hash, client_id, refresh_token: tokens.refresh_token };
  } catch (error) {
    context.log(`An authorization code from Apple was no use: ${(error as Error).message}`);
    const earlier = context.db.selectFrom('apple_grants').where('key_hash', '=', key_hash);
    await earlier
      .select('key_hash')
      .where('user_id', 'is not', null)
      .executeTakeFirstOrThrow(() => providerDown('Apple'));
    return null;
  }
}

type Grant = NonNullable<Awaited<ReturnType<typeof fetchAppleGrant>>>;

export const keepAppleGrant = ({ db }: Context, user_id: string, grant: Grant) =>
  db
    .insertInto('apple_grants')
    .values({ ...grant, user_id })
    .onConflict((conflict) => conflict.column('key_hash').doUpdateSet({ ...grant, user_id }))
    .execute();

/** Revokes the grants of deleted accounts. One that Apple does not take waits for the next call. */
export async function revokeAppleGrants(context: Context, signal: AbortSignal) {
  const { db, log } = context;
  const owed = await db
    .selectFrom('apple_grants')
    .selectAll()
    .where('user_id', 'is', null)
    .execute();
  for (const { key_hash, client_id, refresh_token } of owed) {
    signal.throwIfAborted();
    try {
      const fields = { client_id, token: refresh_token, token_type_hint: 'refresh_token' };
      await callApple(context, 'revoke', fields);
      await db
        .deleteFrom('apple_grants')
        .where((row) => row.and({ key_hash, refresh_token }))
        .execute();
    } catch (error) {
      log(`A deleted account's Apple token is not revoked yet: ${(error as Error).message}`);
    }
  }
}
