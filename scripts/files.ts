import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file itself, or every file below a folder. */
export const filesIn = (path: string) =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name));
