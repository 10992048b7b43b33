import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';
import { transact } from '../transact';

const server = withTestServer({ DATABASE_URL: ':memory:' });

async function runTogether(...jobs) {
  const { db } = server.context;
  await db.deleteFrom('send_counts').execute();
  const outcomes = await Promise.allSettled(jobs.map((job) => transact(db, job)));
  const rows = await db.selectFrom('send_counts').select('key_hash').execute();
  return {
    failures: outcomes.map(({ reason }: any) => reason?.code ?? reason),
    stored: rows.map(({ key_hash }) => key_hash),
  };
}

const store = (key_hash) => (tx) =>
  tx.insertInto('send_counts').values({ key_hash, count: 1, resets_at: 1 }).execute();

it('undoes only the job that throws among those that share a commit', async () => {
  const failing = (tx) => store('b')(tx).then(() => Promise.reject('refused'));
  expect(await runTogether(store('a'), failing, store('c'))).toEqual({
    failures: [undefined, 'refused', undefined],
    stored: ['a', 'c'],
  });
});

it('answers no job as stored when a full disk ends the transaction', async () => {
  const limitPages = (most) =>
    sql.raw(`PRAGMA max_page_count = ${most}`).execute(server.context.db);
  await limitPages(1);
  onTestFinished(async () => void (await limitPages(2 ** 30)));
  expect(await runTogether(store('a'), store('b'.repeat(100_000)), store('c'))).toEqual({
    failures: Array(3).fill('SQLITE_FULL'),
    stored: [],
  });
});

it('shares one commit among jobs that come in successive turns of the event loop', async () => {
  const jobs = [];
  for (let turn = 0; turn < 5; turn++) {
    jobs.push(transact(server.context.db, async (tx) => tx));
    await nextTurn();
  }
  expect(new Set(await Promise.all(jobs)).size).toBe(1);
});
