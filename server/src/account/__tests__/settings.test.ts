import { expect, it } from 'vitest';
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
