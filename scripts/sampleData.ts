import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const BESIDE_THE_CHECKOUT = fileURLToPath(new URL('../../shared', import.meta.url));

/** A folder of publishers' data inside the one that SAMPLE_DATA names, or null if there is none. */
export function realData(name: string) {
  const path = resolve(process.env.SAMPLE_DATA || BESIDE_THE_CHECKOUT, name);
  return existsSync(path) ? path : null;
}
