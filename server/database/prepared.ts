// Queries that run at nearly every request, built once. Kysely takes longer to build one than SQLite to run it.
import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './schema';

type Input = Record<string, unknown>;

/** A query over more values than this is rare enough to build each time. */
const MOST_VALUES = 40;

/** Stands for one value of the input while a query is built. */
class Slot {
  constructor(readonly path: string[]) {}
}

const isNested = (value: unknown): value is Input => typeof value === 'object' && value !== null;

function withSlots(value: unknown, path: string[]): unknown {
  if (!isNested(value)) return new Slot(path);
  if (Array.isArray(value)) return value.map((item, at) => withSlots(item, [...path, String(at)]));
  return Object.fromEntries(
    Object.keys(value).map((name) => [name, withSlots(value[name], [...path, name])]),
  );
}

const countValues = (value: unknown): number =>
  isNested(value) ? Object.values(value).reduce<number>((sum, part) => sum + countValues(part), 0) : 1;

/**
 * Gives a function that runs the query and answers with its rows. `build` may only hand the input's values
 * to Kysely, never look at them, and the input may vary in shape only by the length of one list.
 */
export function prepared<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const byDialect = new WeakMap<object, CompiledQuery<Row>[]>();
  return async (db: Db, values: Values): Promise<Row[]> => {
    const size = countValues(values);
    if (size > MOST_VALUES) return (await db.executeQuery(build(db, values).compile())).rows;

    const dialect = db.getExecutor().adapter;
    const bySize = byDialect.get(dialect) ?? [];
    byDialect.set(dialect, bySize);
    const query = (bySize[size] ??= build(db, withSlots(values, []) as Values).compile());
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot
        ? parameter.path.reduce<unknown>((part, name) => (part as Input)[name], values)
        : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
