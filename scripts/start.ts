// Serves the checkout: its own data folder, and local copies of the open data where there are some.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import './build';
import { realData } from './sampleData';

process.env.DATA_DIR ||= resolve('.data');
const SAMPLES = { FOOD_SOURCES: 'food-data', PLACE_SOURCES: 'places' };
for (const [setting, folder] of Object.entries(SAMPLES)) {
  process.env[setting] ||= realData(folder) ?? '';
}

// In this process, so that signals reach the server.
process.argv.splice(2, 0, 'serve');
await import(pathToFileURL('dist/cli.js').href);
