// Google's and Apple's signing keys, served on loopback.
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { START } from '../../__tests__/support/testServer';

export const NONCE = 'made-on-the-phone';
export const NOW = Date.parse(START) / 1000;
export const ISSUERS = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
};
export const keys = {
  google: await generateKeyPair('RS256'),
  apple: await generateKeyPair('RS256'),
};

const providers = createServer(async (request, response) => {
  const pair = keys[request.url!.slice(1)];
  if (!pair) return void response.writeHead(500).end();
  response.end(JSON.stringify({ keys: [{ ...(await exportJWK(pair.publicKey)), kid: 'one' }] }));
}).listen(0, '127.0.0.1');
await once(providers, 'listening');
// Test files can share this module, so none of them closes it.
providers.unref();
export const origin = `http://127.0.0.1:${(providers.address() as AddressInfo).port}`;

export const claimsOf = (provider, claims = {}) => ({
  iss: ISSUERS[provider],
  aud: `${provider}-app`,
  sub: randomUUID(),
  jti: randomUUID(),
  exp: NOW + 600,
  nonce: createHash('sha256').update(NONCE).digest('hex'),
  ...claims,
});

export const tokenOf = (provider, claims = {}, key = keys[provider].privateKey, kid = 'one') =>
  new SignJWT(claimsOf(provider, claims)).setProtectedHeader({ alg: 'RS256', kid }).sign(key);

export const post = async (server, provider, idToken, nonce = NONCE) =>
  server.call('POST', '/auth/social', { body: { provider, idToken: await idToken, nonce } });
