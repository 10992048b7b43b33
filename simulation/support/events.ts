import { backUp } from '../../server/src/__tests__/support/restoreInPlace';
import { chooseBadEdit, chooseEdits } from './edits';
import { EMAILS } from './world';

const HOUR_MS = 3_600_000;
const SKEWS = [0, 1, -1, 30, -30, -500, 9000, -200_000].map((hours) => hours * HOUR_MS);
const ZONES = ['America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'];
const ignore = () => {};

const always = () => true;
const signedIn = (world, phone) => phone.userId() !== null;
// A restore loses for good what no phone still holds, so copies are cleared only before a backup.
const mayLeave = (world, phone) => signedIn(world, phone) && !world.backup;
const backedUp = (world) => world.backup;
const lostAccount = (world, phone) => phone.state().lostAccount;
const refusal = (world, phone) => world.random.pick(phone.state().refused);

/** Each is [weight, when it can happen, what happens]. */
export const EVENTS = {
  save: [
    30,
    signedIn,
    (world, phone) => {
      const edits = chooseEdits(world.random, phone.state().records, phone.today(), ++world.serial);
      return world.save(phone, edits);
    },
  ],
  'bad write': [
    2,
    signedIn,
    (world, phone) => world.save(phone, [chooseBadEdit(world.random, phone.today())], true),
  ],
  'retry of a refused write': [
    1,
    refusal,
    (world, phone) => void phone.device.retryRefused(refusal(world, phone).write.id).catch(ignore),
  ],
  request: [45, ({ network }) => !network.isIdle(), ({ network }) => network.moveRequest(0.35)],
  timer: [12, (world, phone) => phone.timers.size > 0, (world, phone) => phone.fireTimers()],
  poll: [6, signedIn, (world, phone) => void phone.device.syncNow()],
  'settings change': [2, signedIn, (world, phone) => world.setCalorieGoal(phone)],
  'hours pass': [2, always, ({ server, random }) => server.pass({ hours: 1 + random.below(20) })],
  'zone change': [2, always, ({ random }, phone) => (phone.zone = random.pick(ZONES))],
  'wrong clock': [
    3,
    (world) => !world.clocksWereRight,
    ({ random }, phone) => (phone.skew = random.pick(SKEWS)),
  ],
  'app restart': [2, always, (world, phone) => world.restart(phone)],
  'app killed mid-work': [
    3,
    (world, phone) => !phone.isDead(),
    ({ random }, phone) => phone.dieAfter(random.below(14)),
  ],
  'phone disk fills': [1, always, (world, phone) => phone.setDiskFull(true)],
  'phone disk freed': [5, always, (world, phone) => phone.setDiskFull(false)],
  'server restart': [1, always, ({ network }) => network.dropRequests()],
  'sign-out': [2, mayLeave, (world, phone) => void phone.device.signOut()],
  'sign-out everywhere': [
    1,
    mayLeave,
    (world, phone) => void phone.device.signOutEverywhere().catch(ignore),
  ],
  'sign-in': [
    25,
    (world, phone) => phone.state().status === 'signedOut' && !phone.isSigningIn,
    (world, phone) => world.signIn(phone, EMAILS[world.random.chance(0.3) ? 1 : 0]),
  ],
  'token revoked': [
    1,
    mayLeave,
    ({ server }, phone) => server.call('POST', '/auth/signout', { token: phone.token() }),
  ],
  'account deleted': [
    1,
    (world, phone) => mayLeave(world, phone) && world.random.chance(0.5),
    (world, phone) => void phone.device.deleteAccount().catch(ignore),
  ],
  backup: [
    2,
    (world) => !world.backup,
    async (world) => {
      await world.calm();
      // Only clocks can order the edits of a lost account and of its successor.
      const kept = world.clocksWereRight ? [] : EMAILS;
      for (const email of kept) await world.accountOf(email);
      world.backup = await backUp(world.server);
    },
  ],
  'restore by hand': [1, backedUp, (world) => world.restore('byHand')],
  'restore over a readable database': [1, backedUp, (world) => world.restore('readable')],
  'restore over a ruined database': [1, backedUp, (world) => world.restore('unreadable')],
  'lost account brought in': [
    10,
    lostAccount,
    (world, phone) =>
      void phone.device.settleLostAccount(lostAccount(world, phone).me, 'bringIn').catch(ignore),
  ],
};
