// Exports the iOS and Android bundles, which fail on imports that only the web accepts, and checks
// what they ship.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { APP_SOURCES, buildIfStale } from './buildIfStale';
import { EXPO_QUIET, run } from './run';

const LARGEST_MB = 12;
/** Five faces of Barlow, and Ionicons. */
const FONT_FILES = 6;

interface Shipped {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const folder = '.cache/phone-exports';
// Hermes' compiler comes for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
await buildIfStale('phone-exports', folder, APP_SOURCES, () =>
  run(`npx expo export -p ios -p android --output-dir ../${folder} ${bytecode}`, {
    cwd: 'mobile',
    env: EXPO_QUIET,
  }),
);

const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const { bundle, assets }: Shipped = fileMetadata[platform];
  const files = [...new Set([bundle, ...assets.map(({ path }) => path)])];
  const megabytes = files.reduce((sum, file) => sum + statSync(join(folder, file)).size, 0) / 1e6;
  const fonts = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${fonts} font files`);
  assert(megabytes < LARGEST_MB, `The ${platform} export is over ${LARGEST_MB} MB.`);
  assert.equal(fonts, FONT_FILES, `The ${platform} export ships fonts that the app does not use.`);
}
