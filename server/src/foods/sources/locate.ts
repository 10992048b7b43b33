import { readdirSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { PUBLISHED_FILES } from './publishers';

const READABLE = /\.(?:zip|xlsx|csv|jsonl?(?:\.gz)?)$/i;
const READABLE_KINDS = '.zip, .json, .jsonl, .jsonl.gz, .xlsx or .csv';

export interface SourceFile {
  /** For messages: a URL's query may hold a secret, so only the file's own name is shown. */
  name: string;
  location: string | URL;
  /** Changes when the source does. */
  version: string;
  /** Why it cannot be read, where that is plain without opening it. */
  problem?: string;
  /** It only lies in a folder of sources, like a README, and so is not missed. */
  isStray?: boolean;
}

const kindProblem = (name: string) =>
  READABLE.test(name) ? undefined : `it is not a ${READABLE_KINDS} file`;

function localFile(path: string): SourceFile {
  const found = statSync(path, { throwIfNoEntry: false });
  const name = basename(path);
  const version = `${name} ${found?.size} ${Math.floor((found?.mtimeMs ?? 0) / 1000)}`;
  const problem = found ? kindProblem(name) : `there is nothing at ${path}`;
  return { name, location: path, version, problem };
}

function remoteFile(address: string, publisher?: string): SourceFile {
  const url = new URL(address);
  const name = (publisher ? `${publisher}/` : '') + basename(url.pathname);
  return { name, location: url, version: url.origin + url.pathname, problem: kindProblem(name) };
}

function filesOf(source: string): SourceFile[] {
  const published = PUBLISHED_FILES.get(source);
  if (published) return published.map((address) => remoteFile(address, source));
  if (/^https?:\/\//i.test(source) && URL.canParse(source)) return [remoteFile(source)];
  const path = resolve(source);
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [localFile(path)];

  const names = readdirSync(path).filter((name) => !name.startsWith('.'));
  if (!names.some((name) => READABLE.test(name))) {
    return [{ ...localFile(path), problem: `${path} holds no ${READABLE_KINDS} file` }];
  }
  return names
    .sort()
    .map((name) => ({ ...localFile(join(path, name)), isStray: !READABLE.test(name) }));
}

/** Expands publishers' names and folders into files, without reading or fetching any. */
export const locateSources = (sources: string[]): SourceFile[] => sources.flatMap(filesOf);
