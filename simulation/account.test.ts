import { describe, expect, it } from 'vitest';
import { openSession } from '../server/src/auth/sessions';
import { withTestServer } from '../server/src/__tests__/support/testServer';
import { connectedPhone } from './support/connected';

const server = withTestServer();

/** A phone with one write that it could not send. */
async function setUp() {
  const player = await server.newPlayer();
  const phone = await connectedPhone(server, player);
  phone.goOffline();
  await phone.log('Secret supper');
  await phone.device.syncNow();
  return { player, phone, holdsTrace: () => phone.disk.serialize().includes('Secret supper') };
}

describe('deleting the account', () => {
  it('succeeds although its answer is lost', async () => {
    const { phone, holdsTrace } = await setUp();
    phone.link.answer = async ({ method }, forward) => {
      const answer = await forward();
      return method !== 'delete' && answer;
    };
    await phone.device.deleteAccount();
    expect([phone.state().status, holdsTrace()]).toEqual(['signedOut', false]);
  });

  it('clears the phone on reconnecting, if the link went with the answer', async () => {
    const { phone, holdsTrace } = await setUp();
    phone.link.answer = (request, forward) => forward().then(() => null);
    await expect(phone.device.deleteAccount()).rejects.toThrow('If the account was deleted');
    phone.goOnline();
    await phone.restart();
    await phone.device.syncNow();
    expect([phone.state().status, holdsTrace()]).toEqual(['signedOut', false]);
  });

  it('says "not deleted" only when the server says so', async () => {
    const { phone, holdsTrace } = await setUp();
    phone.link.answer = ({ method }, forward) => method === 'get' && forward();
    await expect(phone.device.deleteAccount()).rejects.toThrow('Not deleted. Needs connection.');
    expect([phone.state().status, holdsTrace()]).toEqual(['signedIn', true]);
  });

  it("elsewhere leaves nothing to offer to that email's next account", async () => {
    const { player, phone, holdsTrace } = await setUp();
    await phone.device.signOut();
    await player.call('DELETE', '/me');
    phone.goOnline();
    await phone.device.signInWith((await server.newPlayer({ email: player.email })).token);
    await phone.device.syncNow();
    expect([phone.state().lostAccount, holdsTrace()]).toEqual([null, false]);
  });
});

it('revokes the token of an offline sign-out on reconnecting, even after a restart', async () => {
  const { player, phone } = await setUp();
  await phone.device.signOut();
  await phone.restart();
  await phone.device.syncNow();
  expect([phone.state().status, (await player.call('GET', '/me')).status]).toEqual([
    'signedOut',
    200,
  ]);
  phone.goOnline();
  await phone.device.syncNow();
  expect([(await player.call('GET', '/me')).status, phone.timers.size]).toEqual([401, 0]);
});

it('signs out everywhere, and each device keeps what it has not sent', async () => {
  const { player, phone } = await setUp();
  await expect(phone.device.signOutEverywhere()).rejects.toThrow();
  expect(phone.state().status).toBe('signedIn');
  const tablet = await connectedPhone(server, await openSession(server.context, player.id));
  await tablet.device.signOutEverywhere();
  phone.goOnline();
  await phone.device.syncNow();
  expect([phone.state().status, tablet.state().status]).toEqual(['signedOut', 'signedOut']);
  await phone.device.signInWith((await openSession(server.context, player.id)).token);
  await phone.device.syncNow();
  expect(phone.foods()).toEqual(['Secret supper']);
});
