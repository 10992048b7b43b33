// Builds what the package ships into dist/, skipping each part whose sources have not changed.
import { cpSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { APP_SOURCES, buildIfStale } from './buildIfStale';
import { EXPO_QUIET, run } from './run';
import { finishWebApp } from './web/finish';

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

await buildIfStale('web-app', 'dist/web', [...APP_SOURCES, 'scripts/web'], () => {
  // On standard error, because `npm pack` prints the tarball's name on standard output.
  run('npx expo export --platform web 1>&2', { cwd: 'mobile', env: EXPO_QUIET });
  rmSync('dist/web', { recursive: true, force: true });
  cpSync('mobile/dist', 'dist/web', { recursive: true });
  return finishWebApp('dist/web');
});
