import { closeSync, fsyncSync, openSync, renameSync } from 'node:fs';

/** Gives a file its name only once all of it is on the disk. */
export function moveWhole(from: string, to: string) {
  const descriptor = openSync(from, 'r+');
  fsyncSync(descriptor);
  closeSync(descriptor);
  renameSync(from, to);
}
