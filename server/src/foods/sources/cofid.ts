import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { categoryOfGroup } from './cofidGroups';
import { foodCodeField, optionalNumber } from './fields';
import type { GenericRow, TakeRow } from './sourceRow';

const HEADER_ROWS = 3;
const ALCOHOL_GROUP = /^Q/;

interface SheetRow {
  code: string;
  name: string;
  group: string;
  /** By the tag in the second header row. `Tr` is a trace, and `N` is unknown. */
  amountOf: (tag: string) => number | null;
}

function rowsOf(workbook: Sheet[], title: string): SheetRow[] {
  const rows = workbook.find(({ sheet }) => sheet.includes(title))?.data;
  if (!rows) throw new Error(`it is not the CoFID workbook, which has a sheet of ${title}`);
  const tags = rows[1] ?? [];
  return rows.slice(HEADER_ROWS).map((cells) => {
    const text = (column: number) => String(cells[column] ?? '').trim();
    const amountOf = (tag: string, value = text(tags.indexOf(tag))) =>
      // Brackets mark an estimate.
      value === 'Tr' ? 0 : optionalNumber.parse(value.replace(/^\((.*)\)$/, '$1'));
    return { code: text(0), name: text(1), group: text(3), amountOf };
  });
}

function figuresOf({ amountOf }: SheetRow, minerals?: SheetRow): GenericRow['figures'] {
  const protein = amountOf('PROT');
  const fat = amountOf('FAT');
  // Carbs are counted as monosaccharides, by which 100 g of sugar holds 105.
  const capped = (grams: number | null) =>
    grams && Math.min(grams, 100 - (protein ?? 0) - (fat ?? 0));
  return {
    kcal: amountOf('KCALS'),
    protein,
    carbs: capped(amountOf('CHO')),
    fat,
    fiber: amountOf('AOACFIB') ?? amountOf('ENGFIB'),
    sugar: capped(amountOf('TOTSUG')),
    sodium: minerals?.amountOf('NA') ?? null,
  };
}

/** Reads the UK's Composition of Foods Integrated Dataset, a workbook of a few megabytes. */
export async function readCofid(bytes: Readable, take: TakeRow): Promise<void> {
  const workbook = await readWorkbook(await buffer(bytes));
  const identity = ({ code, name }: SheetRow) => `${code} ${name}`;
  const minerals = new Map(rowsOf(workbook, 'Inorganics').map((row) => [identity(row), row]));
  const codes = new Set<string>();
  for (const row of rowsOf(workbook, 'Proximates').filter(({ name }) => name)) {
    // One code is given to two foods.
    const code = codes.has(row.code) ? `${row.code}b` : row.code;
    codes.add(code);
    const food: GenericRow = {
      source: 'cofid',
      code,
      name: row.name,
      otherNames: [],
      category: categoryOfGroup(row.group.slice(0, 3)),
      figures: figuresOf(row, minerals.get(identity(row))),
      per100ml: ALCOHOL_GROUP.test(row.group),
      portions: [],
      usualAmount: null,
    };
    take(foodCodeField.safeParse(code).success ? food : null);
  }
}
