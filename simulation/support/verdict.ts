import assert from 'node:assert/strict';
import { isWritable, keyOf } from '@tracker/core/sync/kinds';
import { addressOf } from '../../mobile/src/lib/sync/overlay';
import { recallAll } from './contents';
import { withoutState } from './diary';

async function sync(world, phone) {
  void phone.device.syncNow();
  await world.calm();
}

/** Signs the player in and syncs. Only bad writes may be left, and the player discards them. */
async function drain(world, phone, user) {
  if (phone.userId() !== user.id) {
    await phone.device.signOut();
    await world.signIn(phone, user.email);
    await world.calm();
  }
  assert.equal(phone.userId(), user.id, 'the player cannot sign in');
  while (phone.state().lostAccount) {
    await phone.device.settleLostAccount(phone.state().lostAccount.me, 'bringIn');
    await sync(world, phone);
  }
  const { unsentCount, refused, syncFailure, offline } = phone.state();
  assert.equal(unsentCount, 0, `the queue is blocked: ${offline ? 'offline' : syncFailure}`);
  const refusedAddresses = new Set(refused.map(({ write }) => addressOf(write)));
  for (const address of world.diaries.get(user.id).versions.keys()) {
    if (phone.badAddresses.delete(address))
      assert(refusedAddresses.delete(address), `${address} failed silently`);
  }
  for (const address of refusedAddresses) {
    assert(!world.clocksWereRight && address.startsWith('habitCheck'), `${address} was refused`);
  }
  for (const { write } of refused) await phone.device.discardRefused(write.id);
}

async function shownBy(phone) {
  await recallAll(phone);
  const kinds = Object.entries(phone.state().records);
  return new Map(
    kinds.flatMap(([kind, records]) =>
      [...records.entries()].map(([key, record]) => [`${kind}/${key}`, withoutState(record)]),
    ),
  );
}

function checkXp(world, userId, rows, held) {
  const events = rows.filter(({ kind }) => kind === 'xpEvent').map(({ record }) => record);
  const sum = (some) => some.reduce((total, { amount }) => total + amount, 0);
  for (const phone of world.phones) {
    assert.equal(phone.state().me.totalXp, sum(events), 'XP is not the sum of the ledger');
  }
  const food = events.filter(({ source }) => source === 'food');
  for (const { refId, date } of food) {
    const paid = sum(food.filter((event) => event.refId === refId));
    assert(paid === 0 || (paid === 5 && held.has(`foodEntry/${refId}`)), `${refId} got ${paid} XP`);
    assert(sum(food.filter((event) => event.date === date)) <= 40, `${date} is over its cap`);
  }
  if (world.clocksWereRight && !world.wasRestored) {
    assert.equal(sum(food), world.diaries.get(userId).foodXp(held), 'the food XP is wrong');
  }
}

/** Ends all faults, lets every queue drain, and compares phones, server and diary. */
export async function judge(world) {
  const { db } = world.server.context;
  for (const phone of world.phones) {
    phone.setDiskFull(false);
    phone.dieAfter(Infinity);
  }
  // A sign-out that is still on its way must arrive before the phones ask where they stand.
  await world.calm();
  for (const phone of world.phones) {
    if (phone.state().status === 'failed') await world.restart(phone);
    await sync(world, phone);
  }

  for (const user of await world.accounts()) {
    const diary = world.diaries.get(user.id);
    if (diary.versions.size === 0) continue;
    for (const phone of world.phones) await drain(world, phone, user);
    for (const phone of world.phones) await sync(world, phone);

    const stored = db.selectFrom('records').where('user_id', '=', user.id).where('deleted', '=', 0);
    const rows = (await stored.select(['kind', 'data']).execute()).map(({ kind, data }) => ({
      kind,
      record: JSON.parse(data),
    }));
    const byAddress = (some) =>
      new Map(some.map(({ kind, record }) => [`${kind}/${keyOf(kind, record)}`, record]));
    const held = byAddress(rows.filter(({ kind }) => isWritable(kind)));
    diary.judge(held, world);
    for (const phone of world.phones) {
      assert.deepEqual(await shownBy(phone), byAddress(rows), 'a phone differs from the server');
    }
    const phone = world.random.pick(world.phones);
    await world.restart(phone);
    assert.deepEqual(
      await shownBy(phone),
      byAddress(rows),
      "a phone's disk differs from the server",
    );
    checkXp(world, user.id, rows, held);
    // Each phone brings in the settings that it had of a lost account.
    const isGoalKept = diary.calorieGoals.includes(phone.state().me.calorieGoal);
    assert(isGoalKept || world.lostDiaries.has(user.email), 'a setting went back');
    await world.calm();
  }
  const strays = db
    .selectFrom('records')
    .select('key')
    .where('user_id', 'not in', (query) => query.selectFrom('users').select('id'));
  assert.deepEqual(await strays.execute(), [], 'a deleted account left records');
}
