import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';
import { readSettings } from '../../settings';
import { ISSUERS, NONCE, origin, tokenOf } from './providers';

const developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const apple = { isDown: false, codes: new Map(), granted: new Map() };
beforeEach(() => void Object.assign(apple, { isDown: false, granted: new Map() }));

/** "Token validation" and "Token revocation" of the Sign in with Apple REST API. */
async function answerAsApple(request) {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  if (apple.isDown) return [503];
  const isForm = request.headers['content-type'].startsWith('application/x-www-form-urlencoded');
  if (request.method !== 'POST' || !isForm) return [400, { error: 'invalid_request' }];
  const secret = await jwtVerify(form.client_secret, developerKey.publicKey, {
    algorithms: ['ES256'],
    issuer: 'TEAM',
    audience: ISSUERS.apple,
    subject: 'apple-app',
    requiredClaims: ['iat', 'exp'],
    currentDate: new Date(server.now),
  }).catch(() => null);
  if (secret?.protectedHeader.kid !== 'KEY' || form.client_id !== 'apple-app') {
    return [400, { error: 'invalid_client' }];
  }
  if (request.url === '/auth/revoke' && form.token_type_hint === 'refresh_token') {
    apple.granted.delete(form.token);
    return [200];
  }
  const sub = apple.codes.get(form.code);
  const isExchange = request.url === '/auth/token' && form.grant_type === 'authorization_code';
  if (!isExchange || !apple.codes.delete(form.code)) return [400, { error: 'invalid_grant' }];
  const refresh_token = randomUUID();
  apple.granted.set(refresh_token, sub);
  return [200, { token_type: 'Bearer', refresh_token, id_token: await tokenOf('apple', { sub }) }];
}

const standIn = createServer(async (request, response) => {
  const [status, body] = await answerAsApple(request);
  response.writeHead(status).end(JSON.stringify(body));
}).listen(0, '127.0.0.1');
await once(standIn, 'listening');
afterAll(() => void standIn.close());

const APPLE_PRIVATE_KEY = developerKey.privateKey.export({ type: 'pkcs8', format: 'pem' });
const server = withTestServer({
  APPLE_CLIENT_IDS: 'another-app, apple-app',
  APPLE_KEYS_URL: `${origin}/apple`,
  APPLE_AUTH_URL: `http://127.0.0.1:${standIn.address().port}/auth`,
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: APPLE_PRIVATE_KEY.replaceAll('\n', '\\n'),
});

async function signIn(sub, codeOwner = sub) {
  const authorizationCode = randomUUID();
  apple.codes.set(authorizationCode, codeOwner);
  const idToken = await tokenOf('apple', { sub });
  const body = { provider: 'apple', idToken, nonce: NONCE, authorizationCode };
  return (await server.call('POST', '/auth/social', { body })).body;
}

const stillGranted = () => [...apple.granted.values()];

it("revokes a deleted account's token, and no other", async () => {
  await signIn('stays');
  const { token } = await signIn('leaves');
  expect((await server.call('DELETE', '/me', { token })).status).toBe(204);
  expect(stillGranted()).toEqual(['stays']);
});

it('deletes the account while Apple is down, and revokes its token later', async () => {
  const { token } = await signIn('patient');
  apple.isDown = true;
  expect((await server.call('DELETE', '/me', { token })).status).toBe(204);
  expect(stillGranted()).toEqual(['patient']);
  apple.isDown = false;
  await server.upkeep.round();
  expect(stillGranted()).toEqual([]);
  const owed = server.context.db.selectFrom('apple_grants').where('user_id', 'is', null);
  expect(await owed.selectAll().execute()).toEqual([]);
});

it('makes no account whose token it could not revoke', async () => {
  await signIn('known');
  expect((await signIn('new', 'known')).error.code).toBe('provider_down');
  apple.isDown = true;
  expect((await signIn('new')).error.code).toBe('provider_down');
  expect(await signIn('known')).toHaveProperty('token');
});

it('names a setting that is wrong or missing', () => {
  const read = (APPLE_PRIVATE_KEY) => () => readSettings({ DATA_DIR: '.', APPLE_PRIVATE_KEY });
  expect(read('AuthKey.p8')).toThrow('APPLE_PRIVATE_KEY must be the text of a .p8 file');
  expect(read(APPLE_PRIVATE_KEY)).toThrow('needs APPLE_TEAM_ID and APPLE_KEY_ID');
});
