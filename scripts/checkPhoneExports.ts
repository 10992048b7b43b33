// Exports the iOS and Android bundles, which fail on imports that only the web accepts, and checks
// what they ship.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inCheckout } from '../bench/support/paths';
import { EXPO_QUIET, succeeds } from './run';

const LARGEST_MB = 12;
/** Five faces of Barlow, and Ionicons. */
const FONT_FILES = 6;

interface Shipped {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const folder = mkdtempSync(join(tmpdir(), 'phone-exports-'));
// Hermes' compiler comes for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
try {
  const command = `npx expo export -p ios -p android --output-dir "${folder}" ${bytecode}`;
  assert(succeeds(command, { cwd: inCheckout('mobile'), env: EXPO_QUIET }), 'The export failed.');
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const { bundle, assets }: Shipped = fileMetadata[platform];
    const files = [...new Set([bundle, ...assets.map(({ path }) => path)])];
    const megabytes = files.reduce((sum, file) => sum + statSync(join(folder, file)).size, 0) / 1e6;
    const fonts = assets.filter(({ ext }) => ext === 'ttf').length;
    console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${fonts} font files`);
    assert(megabytes < LARGEST_MB, `The ${platform} export is over ${LARGEST_MB} MB.`);
    assert.equal(
      fonts,
      FONT_FILES,
      `The ${platform} export ships fonts that the app does not use.`,
    );
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
