// Builds what the package ships into dist/, skipping each part whose sources have not changed.
import { cpSync, rmSync } from 'node:fs';
import { APP_SOURCES, buildIfStale } from './buildIfStale';
import { bundleServer } from './bundleServer';
import { EXPO_QUIET, run } from './run';
import { finishWebApp } from './web/finish';

await buildIfStale('server', 'dist/cli.js', ['server/src'], () => bundleServer('dist'));

await buildIfStale('web-app', 'dist/web', [...APP_SOURCES, 'scripts/web'], () => {
  // On standard error, because `npm pack` prints the tarball's name on standard output.
  run('npx expo export --platform web 1>&2', { cwd: 'mobile', env: EXPO_QUIET });
  rmSync('dist/web', { recursive: true, force: true });
  cpSync('mobile/dist', 'dist/web', { recursive: true });
  return finishWebApp('dist/web');
});
