// Stores a small database of the server and of a phone, as this version writes them, with what the
// phone showed. They are named by the package's version, and never changed afterwards.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { draft, put, remove } from '../../mobile/src/lib/sync/edits';
import { version } from '../../package.json';
import { oneOfEveryKind } from '../../server/src/__tests__/support/everyKind';
import { startTestServer } from '../../server/src/__tests__/support/testServer';
import { openSession } from '../../server/src/auth/sessions';
import { connectedPhone } from './connected';
import { contentsOf } from './contents';

const server = await startTestServer({ DATABASE_URL: ':memory:', RATE_LIMITS: 'on' });
const { db } = server.context;
const player = await server.newPlayer({ email: 'player@example.com', username: 'player' });
const friend = await server.newPlayer({ email: 'friend@example.com', username: 'friend' });
// The friend has used this phone too, and left a write on it.
const phone = await connectedPhone(server, await openSession(server.context, friend.id));
phone.goOffline();
await phone.log("A friend's snack");
await phone.device.signOut();
phone.goOnline();
await phone.device.signInWith(player.token);

async function succeed(caller, method, url, body?) {
  const answer = await caller.call(method, url, body);
  assert(answer.status < 300, `${url}: ${JSON.stringify(answer.body)}`);
  return answer.body;
}

const records = oneOfEveryKind('Crème brûlée 🍮');
await phone.device.save(Object.entries(records).map(([kind, record]) => put(kind, record)));
// A week of meals earns a badge.
for (let day = 0; day < 7; day++) {
  server.pass({ days: 1 });
  await phone.log('Porridge', 'Soup', 'Stew');
  await phone.device.syncNow();
}
const [, porridge] = phone.state().records.foodEntry.values();
await phone.device.save([
  remove('foodEntry', porridge),
  put('habitCheck', { habitId: randomUUID(), date: '2027-01-13' }),
  draft('note', { text: 'Unfinished' }),
]);
await phone.device.updateMe({
  calorieGoal: 1900,
  waterGoalMl: 2500,
  goalWeightKg: 70.5,
  proteinGoal: 130,
});

const { challenges } = await succeed(player, 'GET', '/challenges');
const { id } = challenges.find(({ status }) => status === 'completed');
await succeed(player, 'POST', `/challenges/${id}/claim`);
await succeed(player, 'POST', '/rewards/daily/claim');
const place = await db.selectFrom('places').selectAll().executeTakeFirstOrThrow();
await db.deleteFrom('places').where('id', '!=', place.id).execute();
await succeed(player, 'POST', '/checkins', { placeId: place.id, lat: place.lat, lon: place.lon });
await succeed(player, 'POST', '/friends/requests', { username: friend.username });
await succeed(friend, 'POST', '/friends/requests', { username: player.username });
await succeed(friend, 'POST', '/nudges', { toId: player.id });
await succeed(player, 'POST', '/auth/email/request', { email: 'new@example.com' });
const identity = { provider: 'google', subject: '1', user_id: player.id } as const;
await db.insertInto('identities').values(identity).execute();
await succeed(await server.newPlayer({ email: 'gone@example.com' }), 'DELETE', '/me');
// These take Apple or Google to make.
const usedToken = { token_hash: 'used', expires_at: Date.parse('2100-01-01') };
await db.insertInto('used_id_tokens').values(usedToken).execute();
const grant = { key_hash: 'grant', user_id: player.id, client_id: 'app', refresh_token: 'none' };
await db.insertInto('apple_grants').values(grant).execute();
await phone.device.syncNow();

phone.goOffline();
await phone.log('Not sent yet');

const folder = fileURLToPath(new URL(`../fixtures/${version}/`, import.meta.url));
mkdirSync(folder, { recursive: true });
await sql`VACUUM INTO ${`${folder}accounts.sqlite`}`.execute(db);
phone.disk.prepare('VACUUM INTO ?').run(`${folder}phone.sqlite`);
writeFileSync(`${folder}shown.json`, `${JSON.stringify(await contentsOf(phone))}\n`);
await server.close();
