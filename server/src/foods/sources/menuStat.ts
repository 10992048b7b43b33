import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { foodCodeField } from './fields';
import type { MenuRow, TakeRow } from './sourceRow';

const NEEDED_COLUMNS = ['menu_item_id', 'year', 'restaurant', 'item_name', 'calories'];
const READ_COLUMNS =
  /^(?:menu_item_id|year|restaurant|item_name|food_category|serving_size.*|(?:calories|protein|carbohydrates|total_fat|dietary_fiber|sugar|sodium)(?:_text)?)$/;

type Cells = Partial<Record<string, string>>;

function columnsOf(header: string[]) {
  const columns = header.map((title) => title.trim().toLowerCase());
  const lacking = NEEDED_COLUMNS.find((column) => !columns.includes(column));
  if (lacking) {
    throw new Error(`it is not MenuStat's CSV: its first line has no ${lacking} between commas`);
  }
  return columns.map((column) => READ_COLUMNS.test(column) && column);
}

function number(text = ''): number | null {
  const digits = text.normalize('NFKC').replace(/,(?=\d{3}\b)|\s/g, '');
  const value = digits ? Number(digits.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

function rowOf(cells: Cells): MenuRow | null {
  // Labels write "<1" for what rounds to nothing. A range is no figure.
  const amount = (column: string) =>
    number(cells[column]) ?? (cells[`${column}_text`]?.startsWith('<') ? 0 : null);
  const code = foodCodeField.safeParse(number(cells.menu_item_id)).data;
  const year = number(cells.year) ?? 0;
  if (!code || !cells.restaurant || !/^20\d\d$/.test(String(year))) return null;
  return {
    source: 'menustat',
    code,
    name: cells.item_name ?? '',
    chain: cells.restaurant,
    year,
    category: cells.food_category?.trim() ?? '',
    figures: {
      kcal: amount('calories'),
      protein: amount('protein'),
      carbs: amount('carbohydrates'),
      fat: amount('total_fat'),
      fiber: amount('dietary_fiber'),
      sugar: amount('sugar'),
      sodium: amount('sodium'),
    },
    servingAmount: number(cells.serving_size),
    servingUnit: cells.serving_size_unit?.trim() ?? '',
    servingText: cells.serving_size_household ?? '',
  };
}

/** Reads MenuStat's table of US restaurant chains' menus. */
export async function readMenuStat(bytes: Readable, take: TakeRow): Promise<void> {
  const records = parse({
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: columnsOf,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  await pipeline(bytes, records, async (rows: AsyncIterable<Cells>) => {
    for await (const cells of rows) take(rowOf(cells));
  });
}
