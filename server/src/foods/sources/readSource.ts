import { createReadStream } from 'node:fs';
import { pipeline as chain, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { openPromise } from 'yauzl';
import { readCofid } from './cofid';
import { readMenuStat } from './menuStat';
import { readOpenFoodFacts } from './openFoodFacts';
import type { TakeRow } from './sourceRow';
import { readUsda } from './usda';

function readRecords(name: string, bytes: Readable, take: TakeRow): Promise<void> {
  if (/\.xlsx$/i.test(name)) return readCofid(bytes, take);
  if (/\.csv$/i.test(name)) return readMenuStat(bytes, take);
  return /\.jsonl(?:\.gz)?$/i.test(name) ? readOpenFoodFacts(bytes, take) : readUsda(bytes, take);
}

async function readZip(path: string, take: TakeRow): Promise<void> {
  const zip = await openPromise(path);
  for await (const entry of zip.eachEntry()) {
    if (/\.jsonl?$/i.test(entry.fileName) && !entry.fileName.startsWith('__MACOSX/')) {
      await readRecords(entry.fileName, await zip.openReadStreamPromise(entry), take);
    }
  }
}

function readFile(name: string, path: string, take: TakeRow): Promise<void> {
  if (/\.zip$/i.test(name)) return readZip(path, take);
  const bytes = createReadStream(path);
  // A failure on either side ends the last stream with that error, where the reader meets it.
  return readRecords(
    name,
    /\.gz$/i.test(name) ? chain(bytes, createGunzip({ chunkSize: 2 ** 18 }), () => {}) : bytes,
    take,
  );
}

/** Hands every record of a file to `take`, and fails unless it was read whole. `name` gives its kind. */
export async function readSource(name: string, path: string, take: TakeRow): Promise<void> {
  let foods = 0;
  await readFile(name, path, (row) => {
    if (row?.name) foods++;
    take(row);
  });
  if (foods === 0) throw new Error('it holds no foods');
}
