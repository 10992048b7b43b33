import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PARTS = 4;
const BEFORE_EACH_MODULE = /^(?=__d\()/m;

/**
 * Cuts the app's bundle between modules, since a browser compiles each file on a core of its own.
 * Returns the tags that run the parts in order.
 */
export function splitScript(folder: string, address: string) {
  const modules = readFileSync(join(folder, address), 'utf8').split(BEFORE_EACH_MODULE);
  rmSync(join(folder, address));
  const size = Math.ceil(modules.length / PARTS);
  return Array.from({ length: PARTS }, (_, index) => {
    const part = address.replace(/\.js$/, `-${index + 1}of${PARTS}.js`);
    writeFileSync(join(folder, part), modules.splice(0, size).join(''));
    return `<script src="${part}" defer></script>`;
  }).join('');
}
