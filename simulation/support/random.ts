import { createHash } from 'node:crypto';

/** The same seed gives the same choices. */
export function seededRandom(seed: number) {
  let pool = Buffer.alloc(0);
  let refills = 0;
  function bytes(count: number) {
    if (pool.length < count) {
      pool = createHash('shake256', { outputLength: 2048 }).update(`${seed} ${refills++}`).digest();
    }
    const taken = pool.subarray(0, count);
    pool = pool.subarray(count);
    return taken;
  }
  const below = (limit: number) => bytes(4).readUInt32LE() % limit;
  return {
    below,
    chance: (share: number) => below(1000) < share * 1000,
    pick: <Item>(items: readonly Item[]) => items[below(Math.max(items.length, 1))],
    uuid: () =>
      bytes(16)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
