import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { formatCount } from '@tracker/core/format';
import type { Place } from '@tracker/core/places/places';
import { sha256 } from '../auth/hash';
import type { Database } from '../db/tables';
import { BUILT_IN_PLACES, dropReplacedBuiltIns } from './builtIn';
import { bandOf } from './nearby';
import { readPlaces } from './readPlaces';

interface Import {
  db: Database;
  sources: string[];
  log(line: string): void;
  signal?: AbortSignal;
}

export async function storePlaces(db: Database, places: Place[]) {
  // PostgreSQL refuses to write one row twice in a statement.
  const byId = new Map(places.map((place) => [place.providerId, place]));
  if (byId.size === 0) return;
  const rows = [...byId.values()].map(({ providerId, ...place }) => ({
    ...place,
    id: providerId,
    band: bandOf(place.lat),
  }));
  await db
    .insertInto('places')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        category: ref('excluded.category'),
        lat: ref('excluded.lat'),
        lon: ref('excluded.lon'),
        band: ref('excluded.band'),
      })),
    )
    .execute();
}

const wasImported = (db: Database, version: string) =>
  db.selectFrom('place_imports').selectAll().where('version', '=', version).executeTakeFirst();

async function finishImport(db: Database, version: string) {
  await dropReplacedBuiltIns(db);
  await db
    .insertInto('place_imports')
    .values({ version })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function addBuiltInPlaces(db: Database) {
  const version = sha256(JSON.stringify(BUILT_IN_PLACES));
  if (await wasImported(db, version)) return;
  await storePlaces(db, BUILT_IN_PLACES);
  await finishImport(db, version);
}

function filesOf(source: string) {
  const path = resolve(source);
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) throw new Error(`There is no place source at ${path}`);
  if (!found.isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => /^[^.].*\.(geo)?json$/i.test(name));
  if (names.length === 0) throw new Error(`${path} holds no .geojson file`);
  return names.sort().map((name) => join(path, name));
}

/** Adds the files' places, and updates those that are known. */
export async function importPlaces({ db, sources, log, signal }: Import) {
  const changed = [];
  for (const path of sources.flatMap(filesOf)) {
    const { size, mtimeMs } = statSync(path);
    const version = `${path} ${size} ${mtimeMs}`;
    if (await wasImported(db, version)) log(`The places in ${path} are imported already`);
    else changed.push({ path, version });
  }

  // One long transaction would hold up every player on SQLite. So each file is first read through
  // to find any fault, and only then written, in short steps.
  for (const { path } of changed) {
    log(`Reading places from ${path}`);
    await readPlaces(path, async () => signal?.throwIfAborted());
  }
  for (const { path, version } of changed) {
    const { places, others } = await readPlaces(path, async (piece) => {
      await storePlaces(db, piece);
      // Gives requests, and writers in other processes, their turn.
      await pause(2, undefined, { signal });
    });
    await finishImport(db, version);
    const leftOut = formatCount(others, 'other feature');
    log(`Imported ${formatCount(places, 'place')} from ${path}, leaving out ${leftOut}`);
  }
}

/** An import beside a running server. If it is stopped, the next start takes it up again. */
export function backgroundImport(task: Import) {
  const stopper = new AbortController();
  let running: Promise<void> | undefined;
  return {
    start() {
      running = importPlaces({ ...task, signal: stopper.signal }).catch((error: Error) => {
        if (!stopper.signal.aborted) task.log(error.message);
      });
    },
    async stop() {
      stopper.abort();
      await running;
    },
  };
}
