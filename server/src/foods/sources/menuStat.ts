import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { foodCodeField, optionalNumber } from './fields';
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

function rowOf(cells: Cells): MenuRow | null {
  const number = (text = '') => optionalNumber.parse(text.replace(/,(?=\d{3}\b)/g, ''));
  // Labels write "<1" for what rounds to nothing. A range is no figure.
  const amount = (column: string) =>
    number(cells[column]) ?? (cells[`${column}_text`]?.startsWith('<') ? 0 : null);
  const code = foodCodeField.safeParse(cells.menu_item_id).data;
  if (!code || !cells.restaurant || !/^20\d\d$/.test(cells.year ?? '')) return null;
  return {
    source: 'menustat',
    code,
    name: cells.item_name ?? '',
    chain: cells.restaurant,
    year: Number(cells.year),
    category: cells.food_category ?? '',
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
    servingUnit: cells.serving_size_unit ?? '',
    servingText: cells.serving_size_household ?? '',
  };
}

/** Reads MenuStat's table of US restaurant chains' menus. */
export async function readMenuStat(bytes: Readable, take: TakeRow): Promise<void> {
  const records = parse({
    bom: true,
    columns: columnsOf,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  await pipeline(bytes, records, async (rows: AsyncIterable<Cells>) => {
    for await (const cells of rows) take(rowOf(cells));
  });
}
