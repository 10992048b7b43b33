/** The records of one kind, as screens read them. */
export interface Records<Value> {
  readonly size: number;
  get(key: string): Value | undefined;
  entries(): IterableIterator<[string, Value]>;
  values(): IterableIterator<Value>;
  /** Those whose `date` is this one, in the order they were logged. */
  on(date: string): readonly Value[];
}

export interface Shelved {
  createdAt: string;
  date?: unknown;
}

const byAge = (a: Shelved, b: Shelved) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

/** Holds records by key and by date, so that a change costs the same after years of them. */
export class Shelf<Value extends Shelved> {
  private readonly all = new Map<string, Value>();
  private readonly days = new Map<unknown, Map<string, Value>>();

  get(key: string) {
    return this.all.get(key);
  }

  /** With no value, removes the record. */
  set(key: string, value: Value | undefined) {
    const before = this.all.get(key);
    if (before && before.date !== value?.date) this.days.get(before.date)?.delete(key);
    if (!value) return void this.all.delete(key);
    this.all.set(key, value);
    if (value.date === undefined) return;
    const day = this.days.get(value.date) ?? new Map<string, Value>();
    this.days.set(value.date, day.set(key, value));
  }

  /** A live view, not a copy. A new one is what tells screens that something has changed. */
  view(): Records<Value> {
    const { all, days } = this;
    const sorted = new Map<string, Value[]>();
    return {
      size: all.size,
      get: (key) => all.get(key),
      entries: () => all.entries(),
      values: () => all.values(),
      on(date) {
        const day = sorted.get(date) ?? [...(days.get(date)?.values() ?? [])].sort(byAge);
        sorted.set(date, day);
        return day;
      },
    };
  }
}
