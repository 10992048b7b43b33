import { join } from 'node:path';
import Database from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { replaceCatalogue } from '../../catalogue';
import { CatalogueReader } from '../../file/catalogueReader';
import { CATALOGUE_FILE, loadFood } from '../../file/format';
import {
  cofidWorkbook,
  jsonLines,
  menuCsv,
  temporaryFolders,
  usdaZip,
  written,
} from './sourceFiles';

const FILES = {
  branded: ['branded.zip', (rows) => usdaZip('BrandedFoods', rows)],
  survey: ['survey.zip', (rows) => usdaZip('SurveyFoods', rows)],
  legacy: ['legacy.zip', (rows) => usdaZip('SRLegacyFoods', rows)],
  open: ['open.jsonl', jsonLines],
  cofid: ['cofid.xlsx', cofidWorkbook],
  menu: ['menu.csv', menuCsv],
};

/** Gives a function that builds a catalogue of some rows. Its `foods` leave out the starters. */
export function catalogueBuilder() {
  const newFolder = temporaryFolders();
  return async (rowsBySource) => {
    const [source, folder] = [newFolder(), newFolder()];
    for (const [name, rows] of Object.entries(rowsBySource)) {
      written(source, FILES[name][0], FILES[name][1](rows));
    }
    const lines = [];
    await replaceCatalogue({
      folder,
      sources: [source],
      report: (line) => lines.push(line.trim()),
    });
    const path = join(folder, CATALOGUE_FILE);
    const db = new Database(path);
    const all = db.prepare('SELECT food FROM foods').pluck().all().map(loadFood);
    db.close();
    return {
      foods: all.filter(({ id }) => !id.startsWith('f_starter')),
      named: (wanted) => all.find(({ name }) => name === wanted),
      report: lines.join('\n'),
      open() {
        const reader = CatalogueReader.open(path);
        onTestFinished(() => reader.close());
        return reader;
      },
    };
  };
}

/** Each portion as "label kind", with ~ before a borrowed one. */
export const portionsOf = (food) =>
  food.portions.map(({ label, kind, estimated }) => `${estimated ? '~' : ''}${label} ${kind}`);
