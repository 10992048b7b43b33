import { createHash } from 'node:crypto';
import { createWriteStream, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pRetry, { AbortError } from 'p-retry';
import { name, version } from '../../../../package.json';
import { messageOf } from '../errorMessage';

const RETRIES = 4;
const PROGRESS_EVERY_MS = 10_000;

export interface DownloadOptions {
  /** Keeps whole and part files, so that a later build fetches neither again. */
  folder: string;
  report: (line: string) => void;
  /** Doubles with each retry. */
  firstPauseMs?: number;
}

/** What tells the file that a part came from apart from a newer one at the same address. */
interface Edition {
  validator?: string;
  size?: number;
}

const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size ?? 0;
const megabytes = (bytes: number) => `${Math.ceil(bytes / 1e6).toLocaleString('en-US')} MB`;

function editionOf({ headers }: Response): Edition {
  // A compressed answer is unpacked on arrival, so its part is no range of the server's bytes.
  if (headers.has('content-encoding')) return {};
  const etag = headers.get('etag');
  return {
    validator: (etag?.startsWith('"') ? etag : headers.get('last-modified')) ?? undefined,
    size: Number(headers.get('content-length')) || undefined,
  };
}

/** Adds what `part` still lacks to it, or starts it again if the server cannot give just that. */
async function fetchRest(url: URL, part: string, report: DownloadOptions['report']): Promise<void> {
  const note = `${part}.json`;
  let edition: Edition = sizeOf(note) > 0 ? JSON.parse(readFileSync(note, 'utf8')) : {};
  const had = sizeOf(part) < (edition.size ?? 0) ? sizeOf(part) : 0;
  const response = await fetch(url, {
    headers: {
      'user-agent': `${name}/${version} (food catalogue import)`,
      'accept-encoding': 'identity',
      ...(had > 0 && { range: `bytes=${had}-` }),
      ...(had > 0 && edition.validator && { 'if-range': edition.validator }),
    },
  });
  const { status, headers, body } = response;
  const isRest = status === 206;
  const rest = `bytes ${had}-${(edition.size ?? 0) - 1}/${edition.size}`;
  const hasChanged = status === 416 || (isRest && headers.get('content-range') !== rest);
  if (!response.ok || !body || hasChanged) {
    await body?.cancel();
    if (hasChanged) await rm(part, { force: true });
    const mayPass = hasChanged || status >= 500 || status === 408 || status === 429;
    throw new (mayPass ? Error : AbortError)(`the server answered ${status}`);
  }

  if (!isRest) {
    await rm(part, { force: true });
    writeFileSync(note, JSON.stringify((edition = editionOf(response))));
  }
  const total = edition.size ? ` of ${megabytes(edition.size)}` : '';
  const showProgress = () => report(`  ${megabytes(sizeOf(part))}${total}`);
  const timer = setInterval(showProgress, PROGRESS_EVERY_MS);
  await pipeline(body, createWriteStream(part, { flags: 'a' })).finally(() => clearInterval(timer));
  showProgress();
}

/** Downloads `url`, resuming and retrying as needed, and gives the path of the whole file. */
export async function download(url: URL, options: DownloadOptions): Promise<string> {
  const { folder, report, firstPauseMs = 1000 } = options;
  const path = join(folder, createHash('sha256').update(url.href).digest('hex').slice(0, 16));
  if (existsSync(path)) return path;

  await mkdir(folder, { recursive: true });
  const part = `${path}.part`;
  let furthest = sizeOf(part);
  await pRetry(() => fetchRest(url, part, report), {
    retries: RETRIES,
    minTimeout: firstPauseMs,
    // A long download may be cut any number of times, so long as it gets further each time.
    shouldConsumeRetry: () => furthest === (furthest = Math.max(furthest, sizeOf(part))),
    onFailedAttempt: ({ error }) => report(`  The download stopped: ${messageOf(error)}`),
  });
  await rename(part, path);
  return path;
}
