import { closeSync, openSync, readSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import Database from 'better-sqlite3';

// SQLite notices a broken page only when it reads one, and a changed figure never. So the file's
// header holds, as its application id, a checksum of everything after the header.
const HEADER_BYTES = 100;

function checksumOf(path: string): number {
  const file = openSync(path, 'r');
  const chunk = Buffer.allocUnsafe(1 << 20);
  try {
    let checksum = 0;
    for (
      let at = HEADER_BYTES, read;
      (read = readSync(file, chunk, { position: at }));
      at += read
    ) {
      checksum = crc32(chunk.subarray(0, read), checksum);
    }
    return checksum | 0;
  } finally {
    closeSync(file);
  }
}

export function seal(path: string): void {
  const checksum = checksumOf(path);
  new Database(path).exec(`PRAGMA application_id = ${checksum}`).close();
}

export const isIntact = (db: Database.Database) =>
  db.pragma('application_id', { simple: true }) === checksumOf(db.name);
