import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { startServer } from '../../bench/support/server';
import { seededRandom } from './random';

const PLAYERS = 4;

export function foodSync(id: string = randomUUID(), cursor = 0) {
  const at = new Date().toISOString();
  const record = { id, date: at.slice(0, 10), meal: 'lunch', name: 'Soup', servings: 1, kcal: 90 };
  return { cursor, timezone: 'UTC', writes: [{ id, at, kind: 'foodEntry', op: 'put', record }] };
}

function audit(path: string, acknowledged: string[]) {
  const db = new Sqlite(path);
  const column = (query: string) => db.prepare(query).pluck().all();
  const stored = new Set(column(`SELECT key FROM records WHERE kind = 'foodEntry'`));
  const answered = new Set(column('SELECT id FROM writes'));
  const outcome = {
    acknowledged: acknowledged.length,
    lost: acknowledged.filter((id) => !stored.has(id)).length,
    // Each record here has its write's id, so half a transaction leaves one without the other.
    torn: [...stored, ...answered].filter((id) => !stored.has(id) || !answered.has(id)).length,
    wrongTotals: column(
      `SELECT id FROM users WHERE total_xp != (SELECT total(data ->> 'amount') FROM records
       WHERE user_id = users.id AND kind = 'xpEvent')`,
    ).length,
    integrity: db.pragma('integrity_check', { simple: true }),
  };
  db.close();
  return outcome;
}

/** Kills a server again and again while players write to it, then audits its database. */
export async function killDuringWrites(kills: number, program?: string[]) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'health-tracker-crash-'));
  const random = seededRandom(kills);
  const players: { token: string; cursor: number }[] = [];
  const acknowledged: string[] = [];
  try {
    for (let killed = 0; killed < kills; killed++) {
      const server = await startServer({ DATA_DIR }, { program });
      while (players.length < PLAYERS) players.push({ ...(await server.newPlayer()), cursor: 0 });
      async function write(player: (typeof players)[number]) {
        const id = randomUUID();
        const body = foodSync(id, player.cursor);
        player.cursor = (
          await server.call<typeof body>('POST', '/sync', player.token, body)
        ).cursor;
        acknowledged.push(id);
      }
      // A cursor that the crash had lost would be refused here.
      await Promise.all(players.map(write));
      const writing = players.map(async (player) => {
        for (;;) await write(player);
      });
      const ended = Promise.allSettled(writing);
      await pause(random.below(150));
      await server.stop('SIGKILL');
      await ended;
    }
    return audit(join(DATA_DIR, 'accounts.sqlite'), acknowledged);
  } finally {
    rmSync(DATA_DIR, { recursive: true, force: true });
  }
}
