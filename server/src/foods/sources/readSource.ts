import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline as chain, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { openPromise } from 'yauzl';
import { messageOf } from '../errorMessage';
import { readCofid } from './cofid';
import type { SourceFile } from './locate';
import { readMenuStat } from './menuStat';
import { readOpenFoodFacts } from './openFoodFacts';
import type { TakeRow } from './sourceRow';
import { readUsda } from './usda';

async function openBytes(location: string | URL): Promise<Readable> {
  if (typeof location === 'string') return createReadStream(location);
  const response = await fetch(location);
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  return Readable.from(response.body, { objectMode: false });
}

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

async function readFile({ name, location }: SourceFile, scratch: string, take: TakeRow) {
  if (!/\.zip$/i.test(name)) {
    const bytes = await openBytes(location);
    // A failure on either side ends the last stream with that error, where the reader meets it.
    const plain = /\.gz$/i.test(name) ? chain(bytes, createGunzip(), () => {}) : bytes;
    return readRecords(name, plain, take);
  }
  if (typeof location === 'string') return readZip(location, take);

  // A zip's list of contents is at its end, so it cannot be read as it arrives.
  const download = join(scratch, 'download.zip');
  await pipeline(await openBytes(location), createWriteStream(download));
  await readZip(download, take);
  await rm(download);
}

/** Hands every record of `file` to `take`. Fails, naming the file, unless it was read whole. */
export async function readSource(file: SourceFile, scratch: string, take: TakeRow): Promise<void> {
  let foods = 0;
  try {
    await readFile(file, scratch, (row) => {
      if (row?.name) foods++;
      take(row);
    });
    if (foods === 0) throw new Error('it holds no foods');
  } catch (error) {
    throw new Error(`Could not read ${file.name}: ${messageOf(error)}`);
  }
}
