// Changes laid out by column take little over half the text, and compress better still, since like
// values lie together. That is what brings years of records over a weak signal in seconds.
import type { Change, Columns } from './protocol';

type Table = Columns['tables'][number];

/** What all the changes of one table have in common. */
export const headOf = ({ kind, op, write, record }: Change): Omit<Table, 'columns'> => ({
  kind,
  op,
  timezone: write?.timezone ?? null,
  fields: Object.keys(record),
});

/** `writeAt` is null if it is `createdAt`. */
type Row = [
  key: string | null,
  createdAt: string | null,
  writeId: string | null,
  writeAt: string | null,
  ...fields: unknown[],
];

export const rowOf = ({ key, createdAt, write, record }: Change): Row => [
  key ?? null,
  createdAt,
  write?.id ?? null,
  write && write.at !== createdAt ? write.at : null,
  ...Object.values(record),
];

export function toColumns(changes: Change[]): Columns {
  const tables = new Map<string, { place: number; table: Table }>();
  const order = changes.map((change) => {
    const [head, row] = [headOf(change), rowOf(change)];
    const name = JSON.stringify(head);
    const found = tables.get(name) ?? {
      place: tables.size,
      table: { ...head, columns: row.map((): unknown[] => []) },
    };
    tables.set(name, found);
    found.table.columns.forEach((column, index) => column.push(row[index]));
    return found.place;
  });
  return { order, tables: [...tables.values()].map(({ table }) => table) };
}

function changesIn({ kind, op, timezone, fields, columns }: Table) {
  return (columns[0] ?? []).map((_, row): Change => {
    const [key, createdAt, id, writeAt, ...values] = columns.map((column) => column[row]) as Row;
    const at = writeAt ?? createdAt;
    return {
      kind,
      key: key ?? undefined,
      op,
      record: Object.fromEntries(fields.map((field, index) => [field, values[index]])),
      createdAt,
      write: id && at && timezone ? { id, at, timezone } : null,
    };
  });
}

export function fromColumns({ order, tables }: Columns): Change[] {
  const unread = tables.map((table) => changesIn(table).reverse());
  return order.flatMap((place) => unread[place]?.pop() ?? []);
}
