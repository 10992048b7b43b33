import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SourceFile } from '../sources/locate';
import { CATALOGUE_FILE } from './format';

// A note beside the catalogue says which sources this server had when it first met that very
// file. An imported or copied file is new to the note, so it is kept whatever it was made from.

const noteIn = (folder: string) => join(folder, 'sources.txt');

/** Tells one catalogue file from its replacement or its copy; null if there is none. */
export function fileIdentity(folder: string): string | null {
  const file = statSync(join(folder, CATALOGUE_FILE), { throwIfNoEntry: false });
  return file ? `${file.ino} ${file.size} ${file.mtimeMs}` : null;
}

const versionsOf = (files: SourceFile[]) =>
  files
    .map(({ version }) => version)
    .sort()
    .join('\n');

export function noteSources(folder: string, files: SourceFile[]): void {
  writeFileSync(noteIn(folder), `${fileIdentity(folder)}\n${versionsOf(files)}`);
}

export function compareSources(folder: string, files: SourceFile[]): 'same' | 'changed' | 'unmet' {
  const note = existsSync(noteIn(folder)) ? readFileSync(noteIn(folder), 'utf8') : '';
  const [identity, ...versions] = note.split('\n');
  if (identity !== fileIdentity(folder)) return 'unmet';
  return versions.join('\n') === versionsOf(files) ? 'same' : 'changed';
}
