import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { foodCodeField } from './fields';
import type { MenuRow, TakeRow } from './sourceRow';

const NEEDED_COLUMNS = ['menu_item_id', 'year', 'restaurant', 'item_name', 'calories'];

type Cell = (column: string) => string | undefined;

function columnsOf(header: string[]) {
  const columns = header.map((title) => title.trim().toLowerCase());
  const lacking = NEEDED_COLUMNS.find((column) => !columns.includes(column));
  if (lacking) {
    throw new Error(`it is not MenuStat's CSV: its first line has no ${lacking} between commas`);
  }
  return new Map(columns.map((column, at) => [column, at]));
}

function number(text = ''): number | null {
  const digits = text.normalize('NFKC').replace(/,(?=\d{3}\b)|\s/g, '');
  const value = digits ? Number(digits.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

function rowOf(cell: Cell): MenuRow | null {
  // Labels write "<1" for what rounds to nothing. A range is no figure.
  const amount = (column: string) =>
    number(cell(column)) ?? (cell(`${column}_text`)?.startsWith('<') ? 0 : null);
  const code = foodCodeField.safeParse(number(cell('menu_item_id'))).data;
  const year = number(cell('year')) ?? 0;
  const chain = cell('restaurant');
  if (!code || !chain || !/^20\d\d$/.test(String(year))) return null;
  return {
    source: 'menustat',
    code,
    name: cell('item_name') ?? '',
    chain,
    year,
    category: cell('food_category')?.trim() ?? '',
    figures: {
      kcal: amount('calories'),
      protein: amount('protein'),
      carbs: amount('carbohydrates'),
      fat: amount('total_fat'),
      fiber: amount('dietary_fiber'),
      sugar: amount('sugar'),
      sodium: amount('sodium'),
    },
    servingAmount: number(cell('serving_size')),
    servingUnit: cell('serving_size_unit')?.trim() ?? '',
    servingText: cell('serving_size_household') ?? '',
  };
}

/** Reads MenuStat's table of US restaurant chains' menus. */
export async function readMenuStat(bytes: Readable, take: TakeRow): Promise<void> {
  const records = parse({
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  await pipeline(bytes, records, async (rows: AsyncIterable<string[]>) => {
    let columns: Map<string, number> | undefined;
    for await (const row of rows) {
      if (columns) take(rowOf((column) => row[columns?.get(column) ?? -1]));
      else columns = columnsOf(row);
    }
  });
}
