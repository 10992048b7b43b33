// Model-labelled lines, written without sight of the catalogue. Fields are separated by " ; ".
//   foods:   line ; kcal range ; name ; group [; names that are wrong]
//   history: earlier + earlier > line ; and then as for foods
//   meals:   line ; then for each food: its words = kcal range = name
// A name is regular expressions joined by &, which must all match the brand and name logged.
import { readFileSync } from 'node:fs';

export interface LabelledFood {
  /** Its characters in the line. */
  start: number;
  end: number;
  kcal: [least: number, most: number];
  isNamed(title: string): boolean;
}

export interface LabelledLine {
  line: string;
  history?: string[];
  foods: LabelledFood[];
  group: string;
}

const GROUPS: Record<string, string> = {
  g: 'generic',
  d: 'dish',
  k: 'drink',
  b: 'brand',
  r: 'restaurant',
};

function labelledFood(start: number, end: number, range: string, name: string, wrong?: string) {
  const patterns = name.split(/(?<![[\\])&(?![\]?])/).map((pattern) => new RegExp(pattern, 'i'));
  const excluded = wrong ? new RegExp(wrong, 'i') : undefined;
  const [least = 0, most = 0] = range.split('-').map(Number);
  const isNamed = (title: string) =>
    patterns.every((pattern) => pattern.test(title)) && !excluded?.test(title);
  return { start, end, kcal: [least, most], isNamed } satisfies LabelledFood;
}

function readRow(row: string): LabelledLine {
  const [typed = '', ...fields] = row.split(' ; ');
  if (fields[0]?.includes(' = ')) {
    let end = 0;
    const foods = fields.map((field) => {
      const [words = '', range = '', name = ''] = field.split(' = ');
      const start = typed.indexOf(words, end);
      end = start + words.length;
      return labelledFood(start, end, range, name);
    });
    return { line: typed, foods, group: 'meal' };
  }
  const [range = '', name = '', group = '', wrong] = fields;
  const [line = '', earlier] = typed.split(' > ').reverse();
  const foods = [labelledFood(0, line.length, range, name, wrong)];
  return { line, history: earlier?.split(' + '), foods, group: GROUPS[group] ?? group };
}

export const readLabels = (name: string): LabelledLine[] =>
  readFileSync(new URL(`labels/${name}.txt`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map(readRow);

export const linesOf = (name: string) => readLabels(name).map(({ line }) => line);
