import { randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';
import { claimsOf, ISSUERS, keys, NONCE, NOW, origin, post, tokenOf } from './providers';

describe('with both providers', () => {
  const server = withTestServer({
    GOOGLE_CLIENT_IDS: 'google-web, google-app',
    APPLE_CLIENT_IDS: 'apple-app',
    GOOGLE_KEYS_URL: `${origin}/google`,
    APPLE_KEYS_URL: `${origin}/apple`,
  });
  async function signIn(provider, claims) {
    const { token } = (await post(server, provider, tokenOf(provider, claims))).body;
    const { status, body } = await server.call('GET', '/me', { token });
    expect(status).toBe(200);
    return { ...body, token };
  }
  const accounts = () => server.context.db.selectFrom('users').select('id').execute();

  test('a subject keeps its account, which another provider’s namesake does not share', async () => {
    const first = await signIn('google', {
      sub: '1',
      email: 'old@example.com',
      email_verified: true,
    });
    expect(first.username).toBeNull();
    const moved = { sub: '1', email: 'new@example.com', email_verified: true };
    expect((await signIn('google', { ...moved, iss: 'accounts.google.com' })).id).toBe(first.id);
    expect((await signIn('apple', { sub: '1' })).id).not.toBe(first.id);
  });

  test('a verified address joins its account', async () => {
    const { id, email } = await server.newPlayer();
    expect((await signIn('google', { email: email.toUpperCase(), email_verified: true })).id).toBe(
      id,
    );
    expect((await signIn('apple', { email, email_verified: 'true' })).id).toBe(id);
  });

  test.each([false, 'false', undefined])(
    'email_verified %j neither joins nor claims',
    async (email_verified) => {
      const owner = await server.newPlayer();
      expect((await signIn('google', { email: owner.email, email_verified })).id).not.toBe(
        owner.id,
      );

      const email = `${randomUUID()}@example.com`;
      const early = await signIn('google', { email, email_verified });
      expect((await server.newPlayer({ email })).id).not.toBe(early.id);
    },
  );

  test.each([{}, { email: 'race@example.com', email_verified: true }])(
    'simultaneous first sign-ins make one account: %j',
    async (claims) => {
      const before = await accounts();
      const same = { sub: randomUUID(), ...claims };
      const all = await Promise.all(Array.from({ length: 10 }, () => signIn('apple', same)));
      expect(new Set(all.map(({ id }) => id)).size).toBe(1);
      expect(await accounts()).toHaveLength(before.length + 1);
    },
  );

  test('a deleted account starts afresh', async () => {
    const { id, token } = await signIn('apple', { sub: 'leaver' });
    await server.call('DELETE', '/me', { token });
    expect((await signIn('apple', { sub: 'leaver' })).id).not.toBe(id);
  });

  test.each(
    Object.entries({
      'the wrong signature': () => tokenOf('google', {}, keys.apple.privateKey),
      'an unknown key': () => tokenOf('google', {}, keys.google.privateKey, 'two'),
      'no signature': () => new UnsecuredJWT(claimsOf('google')).encode(),
      'another issuer': () => tokenOf('google', { iss: ISSUERS.apple }),
      'another audience': () => tokenOf('google', { aud: 'apple-app' }),
      'a past expiry': () => tokenOf('google', { exp: NOW - 61 }),
      'no expiry': () => tokenOf('google', { exp: undefined }),
      'no nonce': () => tokenOf('google', { nonce: undefined }),
      'the nonce unhashed': () => tokenOf('google', { nonce: NONCE }),
      'no subject': () => tokenOf('google', { sub: undefined }),
      'a NUL in its subject': () => tokenOf('google', { sub: 'a\0' }),
      'no form at all': () => 'a.\0.c',
    }),
  )('refuses a token with %s', async (_fault, make) => {
    const before = await accounts();
    const { status, body } = await post(server, 'google', make());
    expect([status, body.error.code]).toEqual([400, 'bad_id_token']);
    expect(await accounts()).toHaveLength(before.length);
  });

  test('a token signs in once, however it is spelled, for as long as it is valid', async () => {
    const token = await tokenOf('google');
    const answers = await Promise.all([1, 2, 3].map(() => post(server, 'google', token)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);

    server.pass({ minutes: 10.9 });
    await server.upkeep.round();
    const lastLetterChanged =
      token.slice(0, -1) + String.fromCharCode(token.charCodeAt(token.length - 1) + 1);
    for (const spelling of [token, `${token}==`, lastLetterChanged]) {
      expect((await post(server, 'google', spelling)).body.error.code).toBe('bad_id_token');
    }
    expect((await post(server, 'google', tokenOf('google'))).status).toBe(200);
  });

  test('the nonce read out of a token does not sign in', async () => {
    const { nonce } = claimsOf('google');
    expect((await post(server, 'google', tokenOf('google'), nonce)).status).toBe(400);
  });
});

describe('with Apple alone, whose keys cannot be fetched', () => {
  const server = withTestServer({
    APPLE_CLIENT_IDS: 'apple-app',
    GOOGLE_KEYS_URL: `${origin}/google`,
    APPLE_KEYS_URL: `${origin}/down`,
  });

  test('Google is neither offered nor accepted', async () => {
    expect((await server.call('GET', '/auth/options')).body.providers).toEqual(['apple']);
    expect((await post(server, 'google', tokenOf('google'))).body.error.code).toBe('provider_off');
  });

  test('the outage is not blamed on the token', async () => {
    const { status, body } = await post(server, 'apple', tokenOf('apple'));
    expect([status, body.error.code]).toEqual([503, 'provider_down']);
  });
});
