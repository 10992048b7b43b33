/* global __dirname */
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, openSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { printedByServer } = require('./serverLog');

const PRELOADS = ['--import', './e2e/support/movableClock.js', '--import', 'tsx'];
/** In local time, hours from the end of a meal or a day. */
const START = new Date(2027, 2, 10, 9).getTime();

/** One real server for the whole run. It prints to a file, where each worker finds its codes. */
module.exports = async function startServer() {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-jest-'));
  process.env.SERVER_LOG = join(folder, 'server.log');
  const child = spawn(process.execPath, [...PRELOADS, 'server/src/cli.ts', 'serve'], {
    cwd: join(__dirname, '../..'),
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: folder,
      DATABASE_URL: ':memory:',
      FOOD_SOURCES: 'none',
      RATE_LIMITS: 'off',
    },
    stdio: ['ignore', openSync(process.env.SERVER_LOG, 'a'), 'inherit', 'ipc'],
  });
  process.once('exit', () => child.kill());
  globalThis.testServer = { child, folder };
  const ended = once(child, 'exit').then(() => Promise.reject(new Error('The server ended.')));
  process.env.EXPO_PUBLIC_API_URL = await Promise.race([printedByServer('Listening on '), ended]);
  child.send(START);
  await once(child, 'message');
  process.env.CLOCK_SHIFT = String(START - Date.now());
};
