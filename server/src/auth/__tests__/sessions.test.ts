import { expect, it } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';
import { openSession } from '../sessions';

const server = withTestServer();
const signInAgain = async ({ id }) => (await openSession(server.context, id)).token;

it('ends a sign-in after 180 days without use, however old it is', async () => {
  const { token } = await server.newPlayer();
  for (const [days, outcome] of [
    [179, 200],
    [179, 200],
    [180, 'not_signed_in'],
  ]) {
    server.pass({ days });
    expect(await server.tryToken(token)).toBe(outcome);
  }
});

it('signs one player out everywhere, who can then sign in again', async () => {
  const [player, other] = [await server.newPlayer(), await server.newPlayer()];
  const tablet = await signInAgain(player);
  expect((await player.call('POST', '/auth/signout', { everywhere: true })).status).toBe(204);
  const tokens = [player.token, tablet, other.token, await signInAgain(player)];
  expect(await Promise.all(tokens.map(server.tryToken))).toEqual([
    'not_signed_in',
    'not_signed_in',
    200,
    200,
  ]);
});

it('tells a pruned sign-in from one that a restore lost', async () => {
  const player = await server.newPlayer();
  const sessions = server.context.db.deleteFrom('sessions').where('user_id', '=', player.id);
  server.pass({ days: 180 });
  const lost = await signInAgain(player);
  await server.upkeep.round();
  expect(await sessions.returningAll().execute()).toHaveLength(1);
  expect(await server.tryToken(player.token)).toBe('not_signed_in');
  expect(await server.tryToken(lost)).toBe('session_lost');
});
