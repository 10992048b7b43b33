import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { Overlay } from '../mobile/src/lib/sync/overlay';
import { Replica } from '../mobile/src/lib/sync/replica';
import * as settings from '../mobile/src/lib/sync/settings';
import * as database from '../mobile/src/storage/database';
import * as records from '../mobile/src/storage/recordsTable';
import * as tables from '../mobile/src/storage/tables';
import { LockedPlayer } from '../server/src/sync/lockedPlayer';
import * as pull from '../server/src/sync/pull';
import { EVENTS } from './support/events';
import { simulate } from './support/run';
import { startSimulatedServer } from './support/server';

const RUNS = 300;

let server;
beforeAll(async () => void (server = await startSimulatedServer()));
afterAll(() => server.close());

async function runSeeds(tally = {}) {
  // Tracing each simulated failure takes a tenth of the time, and a real one names its seed.
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  onTestFinished(() => void (Error.stackTraceLimit = stackTraceLimit));
  for (let seed = 1; seed <= RUNS; seed++) await simulate(server, seed, tally);
  return tally;
}

it(`loses, doubles and misdirects no write in ${RUNS} runs`, { timeout: 900_000 }, async () => {
  expect(Object.keys(await runSeeds())).toEqual(
    expect.arrayContaining([
      ...Object.keys(EVENTS),
      'lost request',
      'lost answer',
      'repeated request',
      'timeout, arriving late',
      "a proxy's answer",
      'answer 401 not_signed_in',
      'answer 401 session_lost',
      'answer 401 account_lost',
      'answer 401 account_deleted',
      'first of several pages',
      'answer 409 unknown_cursor',
      'answer 422 cannot_store',
    ]),
  );
});

/** Replaces a method with `broken`, which is given the original, bound, before its arguments. */
function spoil(owner, name, broken) {
  const original = owner[name];
  vi.spyOn(owner, name).mockImplementation(function (...given) {
    return broken.call(this, original.bind(this), ...given);
  });
}

const BREAKAGES = {
  'keeps the queue in memory only': () => spoil(tables, 'appendToQueue', async () => {}),
  'says "saved" on a full disk': () =>
    spoil(database, 'inTransaction', (run, ...given) => run(...given).catch(() => {})),
  'forgets a write once it is sent': () =>
    spoil(Replica.prototype, 'nextBatch', function (nextBatch, ...limits) {
      const batch = nextBatch(...limits);
      for (const { id } of batch) this.overlay.dequeue(id);
      return batch;
    }),
  'drops the queue on signing out': () =>
    spoil(tables, 'clearCopy', (clear, disk) =>
      clear(disk).then(() => disk.execAsync('DELETE FROM queue')),
    ),
  'hands the queue to the next player': () =>
    spoil(tables, 'readQueue', async (read, disk, userId) => {
      await disk.runAsync('UPDATE queue SET user_id = ?', [userId]);
      return read(disk, userId);
    }),
  'ignores deletes from other devices': () =>
    spoil(
      Overlay.prototype,
      'confirm',
      (confirm, change) => change.op === 'put' && confirm(change),
    ),
  'trusts clocks over what an edit saw': () =>
    spoil(Replica.prototype, 'nextBatch', (nextBatch, ...limits) =>
      nextBatch(...limits).map((write) => ({ ...write, replaces: null })),
    ),
  'sends nothing again after a restore': () => spoil(records, 'readAll', async () => []),
  'takes the settings of a restored server': () =>
    spoil(settings, 'keepingNewerSettings', (keep, answered) => answered),
  'counts the first page as the whole': () =>
    spoil(pull, 'pullChanges', async (pullChanges, db, user, ...rest) => ({
      ...(await pullChanges(db, user, ...rest)),
      cursor: user.cursor,
    })),
  'hides a refusal': () =>
    spoil(Replica.prototype, 'absorb', (absorb, answer) =>
      absorb({ ...answer, results: answer.results.map(({ id }) => ({ id, status: 'applied' })) }),
    ),
  'applies a repeated write again': () =>
    spoil(LockedPlayer.prototype, 'flush', async function (flush) {
      await flush();
      await sql`DELETE FROM writes`.execute(this.db);
    }),
  'keeps XP that was taken back': () =>
    spoil(LockedPlayer.prototype, 'flush', function (flush) {
      this.user.total_xp = Math.max(this.user.total_xp, this.userBefore.total_xp);
      return flush();
    }),
};

describe('the simulation catches an engine that', () => {
  afterEach(() => void vi.restoreAllMocks());

  it.each(Object.keys(BREAKAGES))('%s', async (name) => {
    BREAKAGES[name]();
    await expect(runSeeds()).rejects.toMatchObject({ cause: { name: 'AssertionError' } });
  });
});
