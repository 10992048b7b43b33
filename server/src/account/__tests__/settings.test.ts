import { expect, it } from 'vitest';
import { settingsOf } from '@tracker/core/account/user';
import { withTestServer } from '../../__tests__/support/testServer';

const server = withTestServer();

it('gives a username to one player, in any letter case', async () => {
  await server.newPlayer({ username: 'ari_9' });
  const other = await server.newPlayer();
  expect(await other.call('PATCH', '/me', { username: 'Ari_9', calorieGoal: 1800 })).toMatchObject({
    status: 409,
    body: { error: { code: 'username_taken' } },
  });
  expect(await other.me()).toMatchObject({ username: other.username, calorieGoal: 2000 });
});

it.each([
  [{ username: 'a b' }, /username has 3 to 20/],
  [{ calorieGoal: 0 }, /calorie goal must be between/],
  [{ waterGoalMl: 1500.5 }, /whole number/],
  [{ goalWeightKg: 10 }, /between 20 and 400/],
  [{ timezone: 'Mars/Olympus' }, /time zone/],
])('names the cause when it refuses %j', async (patch, message) => {
  const { status, body } = await (await server.newPlayer()).call('PATCH', '/me', patch);
  expect(status).toBe(400);
  expect(body.error.message).toMatch(message);
});

it('lets macro goals follow the calorie goal until they are edited', async () => {
  const player = await server.newPlayer({ calorieGoal: 1800 });
  expect(await player.me()).toMatchObject({ proteinGoal: 90, carbGoal: 225, fatGoal: 60 });
  await player.call('PATCH', '/me', { proteinGoal: 140 });
  await player.call('PATCH', '/me', { calorieGoal: 2400 });
  expect(await player.me()).toMatchObject({ proteinGoal: 140, carbGoal: 300, fatGoal: 80 });
});

it('takes no XP or level from the caller', async () => {
  const player = await server.newPlayer({ totalXp: 900, level: 9 });
  expect(await player.me()).toMatchObject({ totalXp: 0, level: 1 });
});

it('takes back the newest settings that phones hold, less a name that has been taken', async () => {
  const player = await server.newPlayer();
  const patch = async (body) => (await player.call('PATCH', '/me', body)).body;
  const before = await player.me();
  const older = await patch({ calorieGoal: 1800 });
  const newer = await patch({ calorieGoal: 2400, username: 'wanted' });
  expect((await patch({ timezone: 'Asia/Tokyo' })).settingsAt).toBe(newer.settingsAt);
  await server.context.db
    .updateTable('users')
    .set({ username: before.username, calorie_goal: 2000, settings_at: before.settingsAt })
    .where('id', '=', player.id)
    .execute();
  await server.newPlayer({ username: 'wanted' });

  expect(await patch(settingsOf(older))).toEqual(older);
  expect(await patch(settingsOf(newer))).toEqual({ ...newer, username: before.username });
  expect((await patch(settingsOf(older))).calorieGoal).toBe(2400);
});
