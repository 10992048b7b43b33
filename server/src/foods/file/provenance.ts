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

export function noteSources(folder: string, files: SourceFile[]): void {
  const lines = [fileIdentity(folder), ...files.map(({ version }) => version)];
  writeFileSync(noteIn(folder), lines.join('\n'));
}

/** The versions of the sources noted for the present file; null if it is new to the note. */
export function notedVersions(folder: string): string[] | null {
  const note = existsSync(noteIn(folder)) ? readFileSync(noteIn(folder), 'utf8') : '';
  const [identity, ...versions] = note.split('\n');
  return identity === fileIdentity(folder) ? versions : null;
}
