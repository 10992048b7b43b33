import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';

export const CODE_LIFE_MINUTES = 10;
const MOST_TRIES = 5;

// There are only a million codes, so a fast hash would hide nothing.
const hashCode = (code: string, salt: string) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(code, salt, 32, { N: 4096 }, (error, hash) => (error ? reject(error) : resolve(hash))),
  );

/** A code replaces the address's last one once it is sent. One that was not cannot be guessed at. */
export async function issueCode(
  { db, now }: Context,
  email: string,
  send: (email: string, code: string) => Promise<void>,
) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('hex');
  const fresh = {
    salt,
    code_hash: (await hashCode(code, salt)).toString('hex'),
    expires_at: now() + CODE_LIFE_MINUTES * 60_000,
    tries: 0,
  };
  await send(email, code);
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

const spent = () =>
  new Refusal(400, 'code_spent', 'That code has expired or was used up. Ask for a new one.');

/** Each step is one statement, so simultaneous guesses cannot share a try or a code. */
export async function redeemCode({ db, now }: Context, email: string, code: string) {
  const { salt, code_hash } = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MOST_TRIES)
    .where('expires_at', '>', now())
    .returning(['salt', 'code_hash'])
    .executeTakeFirstOrThrow(spent);
  if (!timingSafeEqual(await hashCode(code, salt), Buffer.from(code_hash, 'hex'))) {
    throw new Refusal(400, 'wrong_code', 'That code is not right. Check it and try again.');
  }
  await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', code_hash)
    .returning('email')
    .executeTakeFirstOrThrow(spent);
}
