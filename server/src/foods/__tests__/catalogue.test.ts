import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { withBundledServer } from '../../__tests__/support/bundledServer';
import { replaceCatalogue, openCatalogue } from '../catalogue';
import { CATALOGUE_FILE, FORMAT } from '../file/format';
import { startFoodServer } from './support/foodServer';
import {
  jsonLines,
  openFood,
  temporaryFolders,
  withCheckDigit,
  written,
} from './support/sourceFiles';

const CODE = '4006381333931';
const cli = withBundledServer();
const newFolder = temporaryFolders();
const eventually = (check) => vi.waitFor(check, { timeout: 45_000, interval: 50 });
const sourceOf = (name) =>
  written(newFolder(), `${name}.jsonl`, jsonLines([openFood(CODE, name, [1, 2, 3])]));

const opened = [];
afterEach(() => Promise.all(opened.splice(0).map((catalogue) => catalogue.close())));

function startWith(options) {
  const lines = [];
  const catalogue = openCatalogue({ ...options, report: (line) => lines.push(line) });
  opened.push(catalogue);
  return {
    state: () => catalogue.status().catalogue,
    product: (code = CODE) => catalogue.reader.withBarcode([code])[0]?.name,
    missing: () => catalogue.status().missingSources,
    said: () => lines.join('\n'),
    ready: () => eventually(() => expect(catalogue.status().catalogue).toBe('ready')),
  };
}

const start = (folder, ...sources) => startWith({ folder, sources });
const startImpatiently = (folder, ...sources) => startWith({ folder, sources, firstPauseMs: 200 });

async function imported(name, folder = newFolder()) {
  await replaceCatalogue({ folder, sources: [sourceOf(name)], report: () => {} });
  return folder;
}

function setFormat(folder, format) {
  const db = new Database(join(folder, CATALOGUE_FILE));
  db.pragma(`user_version = ${format}`);
  db.close();
}

/** A download that starts and then waits, holding its build open. */
async function stalledDownload() {
  const publisher = createServer((_, response) => response.write('\n'));
  await once(publisher.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void publisher.close().closeAllConnections());
  const started = once(publisher, 'request').then(([, response]) => response);
  return { url: `http://127.0.0.1:${publisher.address().port}/foods.jsonl`, started };
}

it('serves the starter foods while it builds, and does not call a miss final', async () => {
  const download = await stalledDownload();
  const server = await startFoodServer(newFolder(), download.url);
  onTestFinished(() => server.close());
  const lookUp = () => server.get(`/foods/barcode/${CODE}`);

  const early = await server.get('/foods/search?q=banana');
  expect(early.body.results[0].name).toBe('Banana');
  expect(early.headers['cache-control']).toBe('no-store');
  expect((await lookUp()).body.error.code).toBe('catalogue_building');
  const { body: before } = await server.get('/health');
  expect(before.catalogue).toBe('building');

  (await download.started).end(jsonLines([openFood(CODE, 'Rusks', [1, 2, 3])]));
  await eventually(async () => expect((await lookUp()).body.name).toBe('Rusks'));
  // The file can be picked up just before its builder ends.
  await expect
    .poll(async () => (await server.get('/health')).body)
    .toMatchObject({
      foods: before.foods + 1,
      catalogue: 'ready',
    });
});

describe('a restart', () => {
  it('builds again only when the sources have changed, serving the old foods meanwhile', async () => {
    const [folder, source] = [newFolder(), sourceOf('Rusks')];
    await start(folder, source).ready();
    expect(start(folder, source).state()).toBe('ready');

    const changed = start(folder, sourceOf('Wafers'));
    expect([changed.state(), changed.product()]).toEqual(['building', 'Rusks']);
    await changed.ready();
    expect(changed.product()).toBe('Wafers');
  });

  it('keeps an imported or copied catalogue, whatever its own sources are', async () => {
    const [folder, copy, other] = [await imported('Rusks'), newFolder(), sourceOf('Wafers')];
    const restarts = [start(folder, other), start(folder, other), start(folder)];
    cpSync(folder, copy, { recursive: true, preserveTimestamps: true });
    restarts.push(start(copy, sourceOf('Scones')));
    for (const { state, product } of restarts)
      expect([state(), product()]).toEqual(['ready', 'Rusks']);
  });

  it('keeps the catalogue when its source has gone', async () => {
    const server = start(await imported('Rusks'), join(newFolder(), 'gone.zip'));
    expect([server.state(), server.product()]).toEqual(['ready', 'Rusks']);
    expect(server.said()).toContain('gone.zip');
  });

  it('rebuilds a catalogue of an older format, or a damaged one', async () => {
    const [older, damaged] = [await imported('Rusks'), newFolder()];
    setFormat(older, FORMAT - 1);
    written(damaged, CATALOGUE_FILE, 'not a database, though long enough to look for a header in');
    for (const server of [start(older, sourceOf('Wafers')), start(damaged, sourceOf('Wafers'))]) {
      await server.ready();
      expect(server.product()).toBe('Wafers');
    }
  });

  it('leaves a catalogue of a newer format alone, and says what to do', async () => {
    const folder = await imported('Rusks');
    setFormat(folder, FORMAT + 1);
    const server = start(folder, sourceOf('Wafers'));
    expect([server.state(), server.product()]).toEqual(['ready', undefined]);
    expect(server.said()).toMatch(/newer version.*Upgrade the server/);
  });
});

it('picks up an import while it runs', async () => {
  const folder = await imported('Rusks');
  const server = start(folder);
  await imported('Wafers', folder);
  await eventually(() => expect(server.product()).toBe('Wafers'));
});

it('notices one changed letter in the middle of its file, and builds again', async () => {
  const folder = await imported('Rusks');
  // Two writes within one tick of the file system's clock would have the same time.
  utimesSync(join(folder, CATALOGUE_FILE), 1, 1);
  const server = startImpatiently(folder, sourceOf('Rusks'));
  const bytes = readFileSync(join(folder, CATALOGUE_FILE));
  bytes.write('T', bytes.indexOf('Rusks'));
  writeFileSync(join(folder, CATALOGUE_FILE), bytes, { flag: 'r+' });
  await eventually(() => expect(server.said()).toContain('it is damaged'));
  await eventually(() => expect(server.product()).toBe('Rusks'));
});

it('refuses an import that would lose most foods, or any to a skipped file, unless told to', async () => {
  const many = Array.from({ length: 500 }, (_, at) =>
    openFood(withCheckDigit(400000000000 + at), `Food ${at}`, [1, 2, 3]),
  );
  const [folder, source, lines] = [newFolder(), newFolder(), []];
  const run = (sources, replace) =>
    replaceCatalogue({ folder, sources, replace, report: (line) => lines.push(line) });
  written(source, 'many.jsonl', jsonLines(many));
  written(source, 'README.md', '');
  expect(await run([source, sourceOf('Rusks')])).toEqual({ skipped: [] });
  expect(lines.join()).toContain('Skipped README.md: it is not a .zip');

  await expect(run([sourceOf('Wafers')])).rejects.toThrow(/Not replacing \d+ foods.*--replace/);
  await expect(run([source, join(source, 'gone.zip')])).rejects.toThrow('Not replacing');
  expect(start(folder).product()).toBe('Rusks');
  await run([sourceOf('Wafers')], true);
  expect(start(folder).product()).toBe('Wafers');
});

it('makes a second build wait for the first', async () => {
  const [folder, download, lines] = [newFolder(), await stalledDownload(), []];
  const first = replaceCatalogue({ folder, sources: [download.url], report: () => {} });
  const second = replaceCatalogue({
    folder,
    sources: [sourceOf('Wafers')],
    report: (line) => lines.push(line),
  });
  (await download.started).end(jsonLines([openFood(CODE, 'Rusks', [1, 2, 3])]));
  await Promise.all([first, second]);
  expect(lines[0]).toContain('Waiting');
  expect(start(folder).product()).toBe('Wafers');
});

describe('a build that fails', () => {
  it('names the source, changes nothing and is tried again at the next start', async () => {
    const folder = await imported('Rusks');
    start(folder, sourceOf('Rusks'));
    const before = readFileSync(join(folder, CATALOGUE_FILE));
    const cut = written(newFolder(), 'cut.jsonl', '{"code":"40');

    const server = start(folder, cut);
    await server.ready();
    expect(server.said()).toMatch(/Skipped cut\.jsonl: it is cut short.*Still serving/s);
    expect([server.product(), server.missing()]).toEqual(['Rusks', ['cut.jsonl']]);
    expect(readFileSync(join(folder, CATALOGUE_FILE)).equals(before)).toBe(true);
    expect(start(folder, cut).state()).toBe('building');
  });

  it('for one source keeps the others, and takes that one later with no restart', async () => {
    const whole = jsonLines([openFood('3017620422003', 'Spread', [6, 57, 31])]);
    const late = written(newFolder(), 'late.jsonl', `${whole}{"code":"40`);
    const server = startImpatiently(newFolder(), sourceOf('Rusks'), late);
    await eventually(() => expect(server.missing()).toEqual(['late.jsonl']));
    expect([server.product(), server.product('3017620422003')]).toEqual(['Rusks', undefined]);

    writeFileSync(late, whole);
    await eventually(() => expect(server.missing()).toEqual([]));
    expect([server.product(), server.product('3017620422003')]).toEqual(['Rusks', 'Spread']);
  });

  it.skipIf(process.platform === 'win32').each([
    ['the server', (pid) => pid],
    ['the server and its builder', (pid) => -pid],
  ])('leaves the old catalogue and no builder after kill -9 of %s', async (_, target) => {
    const DATA_DIR = newFolder();
    const folder = join(DATA_DIR, 'catalogue');
    mkdirSync(folder);
    start(await imported('Rusks', folder), sourceOf('Rusks'));
    const download = await stalledDownload();
    const server = spawn(process.execPath, [cli, 'serve'], {
      env: { DATA_DIR, PORT: '0', FOOD_SOURCES: download.url },
      detached: true,
    });
    onTestFinished(() => void server.kill('SIGKILL'));
    await download.started;
    expect(existsSync(join(folder, 'building'))).toBe(true);

    process.kill(target(server.pid), 'SIGKILL');
    // The builder shares the server's output, which closes only when both have gone.
    await once(server.stdout.resume(), 'close');
    await eventually(() => {
      expect(start(folder).product()).toBe('Rusks');
      expect(readdirSync(folder).sort()).toEqual([
        'build.lock',
        'downloads',
        CATALOGUE_FILE,
        'sources.txt',
      ]);
    });
  });
});
