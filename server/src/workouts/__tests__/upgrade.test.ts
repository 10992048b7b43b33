import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { put } from '../../__tests__/support/writes';

const FIXTURE = new URL('../../../../simulation/fixtures/0.1.0/accounts.sqlite', import.meta.url);

it('judges new workouts against those that version 0.1.0 stored', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'health-tracker-fixture-'));
  copyFileSync(FIXTURE, join(DATA_DIR, 'accounts.sqlite'));
  const server = await startTestServer({ DATABASE_URL: '', DATA_DIR });
  onTestFinished(() => server.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  const { email } = await server.context.db
    .selectFrom('workout_scores')
    .innerJoin('users', 'id', 'user_id')
    .select('email')
    .where('is_record', '=', 1)
    .executeTakeFirstOrThrow();
  const player = await server.newPlayer({ email });
  const records = await player.records('personalRecord');
  const { exerciseId, value, workoutId } = records.find(({ type }) => type === 'maxWeight');
  const { sets } = (await player.records('workout')).find(({ id }) => id === workoutId);
  const lift = (at, sets) =>
    player.sync(put('workout', { id: crypto.randomUUID(), startedAt: at, endedAt: at, sets }));

  await lift('2100-01-01T00:00:00Z', [{ exerciseId, weightKg: 1, reps: 1 }, ...sets]);
  expect(await player.records('personalRecord')).toEqual(records);
  await lift('2000-01-01T00:00:00Z', [{ exerciseId, weightKg: value, reps: 100 }]);
  expect(await player.records('personalRecord')).toEqual([]);
});
