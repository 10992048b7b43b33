import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

/** Holds the place of one field of the input in a compiled query. */
class Blank {
  constructor(readonly field: string) {}
}

const blanksFor = <Input extends object>(input: Input) =>
  Object.fromEntries(Object.keys(input).map((field) => [field, new Blank(field)])) as Input;

/**
 * A query that is built once, for the path of every sync, where building costs more than running.
 * `build` gets blanks for its input, so it must only pass the fields on as values, and no field
 * can be optional.
 */
export function prepared<Input extends object, Row>(
  build: (db: Database, input: Input) => Compilable<Row>,
) {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Database, input: Input) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(db, blanksFor(input)).compile()));
    const parameters = query.parameters.map((each) =>
      each instanceof Blank ? input[each.field as keyof Input] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
