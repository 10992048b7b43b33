const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  const { child, folder } = globalThis.testServer;
  if (child.kill()) await once(child, 'exit');
  rmSync(folder, { recursive: true, force: true });
};
