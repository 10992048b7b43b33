import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { withTestServer } from './support/testServer';

const server = withTestServer();
const search = (headers = {}) => server.app.inject({ url: '/foods/search?q=c', headers });

it.each([
  ['gzip', 'gzip', gunzipSync],
  ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
])('compresses an answer for a client that accepts %s', async (accepted, used, inflate) => {
  const [plain, packed] = [await search(), await search({ 'accept-encoding': accepted })];
  expect(plain.headers).not.toHaveProperty('content-encoding');
  expect(packed.headers).toMatchObject({ 'content-encoding': used, vary: 'accept-encoding' });
  expect(inflate(packed.rawPayload).toString()).toBe(plain.body);
  expect(packed.rawPayload.length).toBeLessThan(plain.rawPayload.length / 3);
});
