const { readFileSync } = require('node:fs');
const { setTimeout: sleep } = require('node:timers/promises');

/** The word after the last `prefix` that the server has printed. Waits up to a minute for one. */
exports.printedByServer = async function printedByServer(prefix) {
  for (let tries = 0; tries < 3000; tries++) {
    const [, ...after] = readFileSync(process.env.SERVER_LOG, 'utf8').split(prefix);
    if (after.length > 0) return after.at(-1).split(/\s/)[0];
    await sleep(20);
  }
  throw new Error(`The server never printed "${prefix}".`);
};
