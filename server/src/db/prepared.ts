import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

class Blank {
  constructor(readonly field: PropertyKey) {}
}

const BLANKS = new Proxy({}, { get: (_, field) => new Blank(field) });

/**
 * A query that is built once, for the path of every sync, where building costs more than running.
 * `build` gets blanks for its input, so it must only pass the fields on as values.
 */
export function prepared<Input extends object, Row>(
  build: (db: Database, input: Input) => Compilable<Row>,
) {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Database, input: Input) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(db, BLANKS as Input).compile()));
    const parameters = query.parameters.map((each) =>
      each instanceof Blank ? Reflect.get(input, each.field) : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
