import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { emptyDatabase } from '../../__tests__/support/database';
import { START, startTestServer } from '../../__tests__/support/testServer';
import { connect } from '../../db/open';
import { readSettings } from '../../settings';
import { backUp, restore } from '../commands';

export const DATABASES = process.env.TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** A database that outlives its servers. Players go on calling whichever was started last. */
export async function newSite(database) {
  const folder = mkdtempSync(join(tmpdir(), 'health-tracker-restore-'));
  const postgres = database === 'PostgreSQL' ? await emptyDatabase() : null;
  const environment = { DATA_DIR: join(folder, 'data'), DATABASE_URL: postgres?.url ?? '' };
  const printed = [];
  const settings = readSettings(environment);
  const now = () => Date.parse(START) + 60_000;
  const parts = { settings, now, log: (line) => printed.push(line) };
  const file = join(folder, 'backup');
  let server;
  onTestFinished(async () => {
    await server?.close();
    await postgres?.drop();
    rmSync(folder, { recursive: true });
  });
  return {
    file,
    settings,
    async start() {
      const started = await startTestServer(environment);
      return (server = Object.assign(server ?? started, started));
    },
    backUp: (to = file) => backUp(parts, to),
    async restore(from = file) {
      printed.length = 0;
      await restore(parts, from);
      return printed.join('\n');
    },
    async change(work) {
      const db = connect(settings, () => {});
      return work(db).finally(() => db.destroy());
    },
  };
}
