import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { keyOf } from '@tracker/core/sync/kinds';
import { addressOf } from '../../mobile/src/lib/sync/overlay';
import { backUp, restore } from '../../server/src/__tests__/support/restoreInPlace';
import { START } from '../../server/src/__tests__/support/testServer';
import { userIdForEmail } from '../../server/src/account/users';
import { openSession } from '../../server/src/auth/sessions';
import { localDayOf } from '../../server/src/localDay';
import { recallAll } from './contents';
import { Diary, withoutState } from './diary';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { seededRandom } from './random';

export const EMAILS = ['ann@example.com', 'bob@example.com'];

/** Two phones, two players, one server and the network between them. */
export class World {
  diaries = new Map();
  /** The diaries of accounts that a restore lost, by email. The next account carries one on. */
  lostDiaries = new Map();
  backup = null;
  wasRestored = false;
  clocksWereRight = true;
  serial = 0;

  constructor(server, seed, count) {
    this.server = server;
    this.random = seededRandom(seed);
    this.network = createNetwork(server.app, this.random, count);
    this.phones = [this.newPhone(), this.newPhone()];
  }

  newPhone() {
    const disk = new Sqlite(':memory:');
    // With small pages, a full disk bites at once.
    disk.exec('PRAGMA page_size = 512; PRAGMA user_version = 0');
    const now = () => new Date(this.server.now + phone.skew);
    const ports = { now, timezone: () => phone.zone, newId: this.random.uuid };
    const phone = Object.assign(createPhone({ server: this.network.adapter, disk, ...ports }), {
      now,
      skew: 0,
      zone: 'Europe/London',
      isSigningIn: false,
      /** The records first saved here since signing in, which must stay on screen. */
      ownEdits: [],
      badAddresses: new Set(),
      today: () => localDayOf(now().getTime(), phone.zone),
      userId: () => (phone.state().status === 'signedIn' ? phone.state().me.id : null),
    });
    return phone;
  }

  async begin() {
    this.server.setClock(START);
    await this.server.reset();
    // A backup from before any account was made, so that a restore can lose them all.
    if (this.clocksWereRight && this.random.chance(0.25)) this.backup = await backUp(this.server);
    for (const phone of this.phones) {
      await phone.restart();
      await this.signIn(phone, EMAILS[0]);
    }
    await this.calm();
  }

  async accountOf(email) {
    const userId = await userIdForEmail(this.server.context, email);
    if (!this.diaries.has(userId)) {
      this.diaries.set(userId, this.lostDiaries.get(email) ?? new Diary());
    }
    return userId;
  }

  accounts() {
    const users = this.server.context.db.selectFrom('users').where('email', 'is not', null);
    return users.select(['id', 'email']).orderBy('email').execute();
  }

  async restore(how) {
    this.wasRestored = true;
    const before = await this.accounts();
    await restore(this.server, this.backup, how);
    const after = await this.accounts();
    for (const { id, email } of before) {
      if (!after.some((user) => user.id === id)) this.lostDiaries.set(email, this.diaries.get(id));
    }
  }

  /** Changes a setting with nothing else under way, so that it is the newest. */
  async setCalorieGoal(phone) {
    await this.calm();
    const goals = this.diaries.get(phone.userId())?.calorieGoals ?? [];
    const calorieGoal = 1000 + ++this.serial;
    goals.push(calorieGoal);
    phone.device.updateMe({ calorieGoal }).then(
      () => goals.splice(0, goals.indexOf(calorieGoal)),
      () => {},
    );
    await this.calm();
  }

  async signIn(phone, email) {
    const { token } = await openSession(this.server.context, await this.accountOf(email));
    Object.assign(phone, { isSigningIn: true, ownEdits: [] });
    const end = () => (phone.isSigningIn = false);
    phone.device.signInWith(token).then(end, end);
  }

  async restart(phone) {
    phone.isSigningIn = false;
    await phone.restart();
    await recallAll(phone);
  }

  /** Saves as a screen does, and notes it in the diary only if the phone says "saved". */
  async save(phone, edits, isBad = false) {
    const [userId, { records }] = [phone.userId(), phone.state()];
    let isSaved;
    phone.device.save(edits).then(
      () => (isSaved = true),
      () => (isSaved = false),
    );
    await settle();
    // Killed before it could say either, the app may have saved or not.
    isSaved ??= !!this.queuedAt(phone);
    if (!isSaved) return;
    const diary = this.diaries.get(userId);
    for (const edit of edits) {
      const before = records[edit.kind]?.get(keyOf(edit.kind, edit.record));
      const shown = before && withoutState(before);
      if (isBad) phone.badAddresses.add(addressOf(edit));
      else if (!diary.versions.has(addressOf(edit)) && edit.record.id) phone.ownEdits.push(edit);
      diary.note(phone, edit, { shown, day: phone.today(), isBad });
    }
  }

  queuedAt(phone) {
    if (phone.disk.inTransaction) phone.disk.exec('ROLLBACK');
    const query = phone.disk.prepare(`SELECT 1 FROM queue WHERE write ->> 'at' = ?`);
    return query.get(phone.now().toISOString());
  }

  /** What must hold at every moment. */
  checkScreen(phone) {
    const diary = this.diaries.get(phone.userId());
    if (!diary) return;
    const { records } = phone.state();
    for (const { id } of records.foodEntry?.values() ?? []) {
      assert(diary.versions.has(`foodEntry/${id}`), `the phone shows ${id} to the wrong player`);
    }
    for (const edit of phone.ownEdits) {
      const wasDeleted = diary.versions.get(addressOf(edit)).some(({ value }) => value === null);
      const isShown = records[edit.kind]?.get(edit.record.id);
      assert(isShown || wasDeleted, `${addressOf(edit)} vanished from the phone that saved it`);
    }
  }

  /** Runs the network without faults until nothing is under way. */
  async calm() {
    await settle();
    for (let moves = 0; !this.network.isIdle(); moves++) {
      assert(moves < 1000, 'the phones never fall silent');
      await this.network.moveRequest(0);
      this.network.moveAnswer();
      await settle();
    }
  }
}
