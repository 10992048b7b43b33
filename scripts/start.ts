// Serves the checkout: its own data folder, and real data beside it where there is some.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import './build';

process.env.DATA_DIR ||= resolve('.data');
const NEIGHBOURS = { FOOD_SOURCES: '../shared/food-data', PLACE_SOURCES: '../shared/places' };
for (const [setting, folder] of Object.entries(NEIGHBOURS)) {
  if (existsSync(folder)) process.env[setting] ||= resolve(folder);
}

// In this process, so that signals reach the server.
process.argv.splice(2, 0, 'serve');
await import(pathToFileURL('dist/cli.js').href);
