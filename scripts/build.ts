// Builds what the package ships into dist/, skipping each part whose sources have not changed.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { filesIn } from './files';
import { EXPO_QUIET, run } from './run';
import { finishWebApp } from './web/finish';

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

async function buildIfStale(name: string, output: string, sources: string[], build: () => unknown) {
  const stamp = `.cache/${name}.sha256`;
  const current = fingerprint(sources);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.error(`Building the ${name}.`);
  rmSync(stamp, { force: true });
  await build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, current);
}

await buildIfStale('server', 'dist/cli.js', ['server/src'], () =>
  buildSync({
    entryPoints: ['server/src/cli.ts', 'server/src/foods/builderProcess.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    // Bundled CommonJS packages still call require for Node's own modules.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
  }),
);

const WEB_SOURCES = [
  'mobile/src',
  'mobile/assets',
  'mobile/app.config.ts',
  'mobile/metro.config.js',
  'scripts/web',
];

await buildIfStale('web-app', 'dist/web', WEB_SOURCES, () => {
  // On standard error, because `npm pack` prints the tarball's name on standard output.
  run('npx expo export --platform web 1>&2', { cwd: 'mobile', env: EXPO_QUIET });
  rmSync('dist/web', { recursive: true, force: true });
  cpSync('mobile/dist', 'dist/web', { recursive: true });
  return finishWebApp('dist/web');
});
