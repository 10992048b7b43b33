import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { replaceCatalogue } from '../catalogue';
import { download } from '../sources/download';
import { locateSources } from '../sources/locate';
import {
  brandedFood,
  gzippedLines,
  openFood,
  temporaryFolders,
  usdaZip,
} from './support/sourceFiles';

const newFolder = temporaryFolders();
const FILE = Buffer.from(Array.from({ length: 4000 }, (_, at) => at % 251));

let folder;
beforeEach(() => void (folder = newFolder()));

const hasSaved = (bytes) =>
  readdirSync(folder, { recursive: true }).some(
    (name) =>
      name.endsWith('.part') &&
      statSync(join(folder, name), { throwIfNoEntry: false })?.size === bytes,
  );

async function publisher(answer) {
  const requests = [];
  const server = createServer((request, response) =>
    answer(request, response, requests.push(request)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/`, requests };
}

/** Answers as a file server does, but hangs up once `most` bytes of it are saved. */
async function serve(
  { headers },
  response,
  { file = FILE, etag = '"a"', most = Infinity, ranges = true } = {},
) {
  const from = ranges && headers['if-range'] === etag ? parseInt(headers.range.slice(6)) : 0;
  response.writeHead(from ? 206 : 200, {
    etag,
    'content-length': file.length - from,
    ...(from && { 'content-range': `bytes ${from}-${file.length - 1}/${file.length}` }),
  });
  if (from + most >= file.length) return response.end(file.subarray(from));
  response.write(file.subarray(from, from + most));
  await vi.waitUntil(() => hasSaved(from + most), { timeout: 45_000, interval: 5 });
  response.destroy();
}

async function fetched(url, report = () => {}) {
  return readFileSync(await download(new URL(url), { folder, report, firstPauseMs: 1 }));
}

it('resumes as often as it gets further, names the product and shows progress', async () => {
  const { url, requests } = await publisher((request, response) =>
    serve(request, response, { most: 500 }),
  );
  const lines = [];
  expect(await fetched(url, (line) => lines.push(line))).toEqual(FILE);
  expect(requests.at(-1).headers).toMatchObject({
    range: 'bytes=3500-',
    'user-agent': expect.stringMatching(/^health-tracker\/\d/),
  });
  expect(lines.at(-1)).toContain('1 MB of 1 MB');
});

it('starts again if the file has changed meanwhile', async () => {
  const file = FILE.toReversed();
  const { url } = await publisher((request, response, count) =>
    serve(request, response, count === 1 ? { most: 500 } : { file, etag: '"b"' }),
  );
  expect((await fetched(url)).equals(file)).toBe(true);
});

it('gives up on a server that stays down, and resumes at the next build', async () => {
  let isDown = true;
  const { url, requests } = await publisher((request, response, count) => {
    if (count > 1 && isDown) response.writeHead(503).end();
    else serve(request, response, { most: 3000 });
  });
  await expect(fetched(url)).rejects.toThrow('answered 503');
  isDown = false;
  expect(await fetched(url)).toEqual(FILE);
  expect(requests.at(-1).headers.range).toBe('bytes=3000-');
});

it('gives up on a server that always hangs up and cannot resume', async () => {
  const { url } = await publisher((request, response) =>
    serve(request, response, { most: 500, ranges: false }),
  );
  const options = { folder, report: () => {}, firstPauseMs: 1 };
  await expect(replaceCatalogue({ ...options, sources: [`${url}foods.zip`] })).rejects.toThrow(
    'Could not read foods.zip',
  );
});

it('builds without a missing file, fetches only that one again, and then keeps no copy', async () => {
  const files = {
    '/a.zip?v=1': usdaZip('BrandedFoods', [
      brandedFood('049000006346', 'COLA', 'Maker', [39, 0, 11, 0]),
    ]),
  };
  const { url, requests } = await publisher((request, response) =>
    files[request.url]
      ? serve(request, response, { file: files[request.url] })
      : response.writeHead(404).end(),
  );
  const lines = [];
  const build = () =>
    replaceCatalogue({
      folder,
      sources: [`${url}a.zip?v=1`, `${url}b.jsonl.gz`],
      report: (line) => lines.push(line),
    });

  expect(await build()).toEqual({ skipped: ['b.jsonl.gz'] });
  expect(lines).toContain('Skipped b.jsonl.gz: the server answered 404');
  files['/b.jsonl.gz'] = gzippedLines([openFood('4006381333931', 'Rusks', [1, 2, 3])]);
  expect(await build()).toEqual({ skipped: [] });
  expect(requests.map((request) => request.url)).toEqual([
    '/a.zip?v=1',
    '/b.jsonl.gz',
    '/b.jsonl.gz',
  ]);
  expect(readdirSync(folder).sort()).toEqual(['build.lock', 'foods.sqlite']);
});

it("expands the publishers' names without fetching anything", () => {
  const files = locateSources(['usda', 'cofid', 'menustat', 'openfoodfacts']);
  expect(files.map(({ location, problem }) => problem ?? location.host)).toEqual([
    ...Array(3).fill('fdc.nal.usda.gov'),
    'assets.publishing.service.gov.uk',
    'data.cityofnewyork.us',
    'static.openfoodfacts.org',
  ]);
});
