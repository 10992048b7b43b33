import { readdirSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

const USDA = 'https://fdc.nal.usda.gov/fdc-datasets/FoodData_Central';
const PUBLISHERS = new Map([
  [
    'usda',
    [
      `${USDA}_survey_food_json_2024-10-31.zip`,
      `${USDA}_sr_legacy_food_json_2018-04.zip`,
      `${USDA}_branded_food_json_2026-04-30.zip`,
    ],
  ],
  ['openfoodfacts', ['https://static.openfoodfacts.org/data/openfoodfacts-products.jsonl.gz']],
]);

const READABLE = /\.(?:zip|xlsx|csv|jsonl?(?:\.gz)?)$/i;
const READABLE_KINDS = '.zip, .json, .jsonl, .jsonl.gz, .xlsx or .csv';

export interface SourceFile {
  /** For messages: a URL's query may hold a secret, so only the file's own name is shown. */
  name: string;
  location: string | URL;
  /** Changes when the source does. */
  version: string;
}

function localFile(path: string): SourceFile {
  const { size, mtimeMs } = statSync(path);
  const name = basename(path);
  return { name, location: path, version: `${name} ${size} ${Math.floor(mtimeMs / 1000)}` };
}

function filesOf(source: string): SourceFile[] {
  if (/^https?:\/\//i.test(source)) {
    const url = new URL(source);
    return [{ name: basename(url.pathname), location: url, version: url.origin + url.pathname }];
  }
  const path = resolve(source);
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) throw new Error(`There is no food source at ${path}`);
  if (!found.isDirectory()) return [localFile(path)];

  const names = readdirSync(path).filter((name) => READABLE.test(name) && !name.startsWith('.'));
  if (names.length === 0) throw new Error(`${path} holds no ${READABLE_KINDS} file`);
  return names.sort().map((name) => localFile(join(path, name)));
}

/** Expands publishers' names and folders into files, without reading or fetching any. */
export function locateSources(sources: string[]): SourceFile[] {
  const files = sources.flatMap((source) => PUBLISHERS.get(source) ?? source).flatMap(filesOf);
  const unreadable = files.find(({ name }) => !READABLE.test(name));
  if (unreadable) throw new Error(`${unreadable.name} is not a ${READABLE_KINDS} file`);
  return files;
}
