import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { filesIn } from './files';

export const APP_SOURCES = [
  'src',
  'assets',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'tsconfig.json',
].map((path) => `mobile/${path}`);
const SHARED_SOURCES = ['core/src', 'package.json', 'package-lock.json', 'scripts/build.ts'];

function fingerprint(sources: string[]) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...sources].flatMap(filesIn).sort()) {
    if (!file.includes('__tests__')) hash.update(file).update(readFileSync(file));
  }
  for (const [name, value] of Object.entries(process.env).sort()) {
    if (name.startsWith('EXPO_PUBLIC_')) hash.update(`${name}=${value}`);
  }
  return hash.digest('hex');
}

/** Runs `build` unless `output` was built from these very sources. */
export async function buildIfStale(
  name: string,
  output: string,
  sources: string[],
  build: () => unknown,
) {
  const stamp = `.cache/${name}.sha256`;
  const current = fingerprint(sources);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.error(`Building the ${name}.`);
  rmSync(stamp, { force: true });
  await build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, current);
}
