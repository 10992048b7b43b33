/** Keeps a summary of records up to date one change at a time. An edit removes, then adds. */
export interface Fold<Value, State> {
  start(): State;
  add(state: State, record: Value): void;
  remove(state: State, record: Value): void;
}

/** The records of one kind that are in memory, as screens read them. */
export interface Records<Value> {
  readonly size: number;
  get(key: string): Value | undefined;
  entries(): IterableIterator<[string, Value]>;
  values(): IterableIterator<Value>;
  /** Those of this date, in the order they were logged. */
  on(date: string): readonly Value[];
  /** Those of this date or a later one, in no set order. */
  since(date: string): readonly Value[];
  /** The same state at every call, changed in place as the records change. */
  folded<State>(fold: Fold<Value, State>): State;
}

export interface Indexed {
  createdAt: string;
  date?: string | null;
  periodStart?: string;
  startedAt?: string;
  achievedAt?: string;
}

/** Agrees with the `date` column of the phone's records table. */
export const dateOf = ({ date, periodStart, startedAt, achievedAt }: Partial<Indexed>) =>
  (date ?? periodStart ?? startedAt ?? achievedAt ?? '').slice(0, 10);

const byAge = (a: Indexed, b: Indexed) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

function remembering<Value>(find: (date: string) => Value[]) {
  const found = new Map<string, Value[]>();
  return (date: string) => {
    const values = found.get(date) ?? find(date);
    found.set(date, values);
    return values;
  };
}

/** Holds records by key and by date, so that a change costs the same after years of them. */
export class RecordIndex<Value extends Indexed> {
  private readonly all = new Map<string, Value>();
  private readonly days = new Map<string, Map<string, Value>>();
  private readonly folds = new Map<Fold<Value, unknown>, unknown>();

  get(key: string) {
    return this.all.get(key);
  }

  /** With no value, removes the record. */
  set(key: string, value: Value | undefined) {
    const before = this.all.get(key);
    for (const [fold, state] of this.folds) {
      if (before) fold.remove(state, before);
      if (value) fold.add(state, value);
    }
    const hasMoved = before && (!value || dateOf(value) !== dateOf(before));
    if (hasMoved) this.days.get(dateOf(before))?.delete(key);
    if (!value) return void this.all.delete(key);
    this.all.set(key, value);
    const day = this.days.get(dateOf(value)) ?? new Map<string, Value>();
    this.days.set(dateOf(value), day.set(key, value));
  }

  /** A live view, not a copy. A new one is what tells screens that something has changed. */
  view(): Records<Value> {
    const { all, days, folds } = this;
    const of = (date: string) => [...(days.get(date)?.values() ?? [])];
    return {
      size: all.size,
      get: (key) => all.get(key),
      entries: () => all.entries(),
      values: () => all.values(),
      on: remembering((date) => of(date).sort(byAge)),
      since: remembering((first) => [...days.keys()].filter((date) => date >= first).flatMap(of)),
      folded<State>(fold: Fold<Value, State>) {
        if (folds.has(fold)) return folds.get(fold) as State;
        const state = fold.start();
        for (const value of all.values()) fold.add(state, value);
        folds.set(fold, state);
        return state;
      },
    };
  }
}
