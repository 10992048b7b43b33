import { openServer } from '../../../server';
import { readSettings } from '../../../settings';

/** The real server, for tests that need the catalogue and no player. */
export async function startFoodServer(DATA_DIR, FOOD_SOURCES = 'none') {
  const settings = readSettings(
    { DATA_DIR },
    { FOOD_SOURCES, DATABASE_URL: ':memory:', RATE_LIMITS: 'off' },
  );
  const { app } = await openServer({ settings, now: () => 0, log: () => {} });
  return {
    async get(url) {
      const answer = await app.inject(url);
      return { status: answer.statusCode, headers: answer.headers, body: answer.json() };
    },
    close: () => app.close(),
  };
}
