import { type CompiledQuery, type Expression, sql } from 'kysely';

import type { Database } from './database';

/** A value, or the placeholder that stands for it while a query is being precompiled. */
export type Operand<Value> = Value | Expression<Value>;

export type Operands<Values> = { db: Database } & { [Key in keyof Values]: Operand<Values[Key]> };

type Placeholders<Input> = {
  [Key in keyof Input]: Key extends 'db' ? Database : Expression<never>;
};

/** The second signature makes the type check reject an input field that is not an Operand. */
export type QueryFactory<Input, Result> = ((input: Input) => Result) &
  NoInfer<(input: Placeholders<Input>) => unknown>;

/** A query builder or an `sql` template. */
interface Query<ResultRow> extends Expression<ResultRow> {
  compile(db: Database): CompiledQuery;
}

class Placeholder {
  constructor(readonly key: PropertyKey) {}
}

function createPlaceholders<Input extends { db: Database }>(input: Input): Input {
  return new Proxy(input, {
    get: (_input, key) => (key === 'db' ? input.db : sql.val(new Placeholder(key))),
  });
}

/** Kysely's execution methods, each taking the values of the query's placeholders. */
export interface PrecompiledQuery<Input, ResultRow> {
  execute(input: Input): Promise<ResultRow[]>;
  executeTakeFirstOrThrow(input: Input, createError?: () => Error): Promise<ResultRow>;
}

/**
 * Calls `buildQuery` only once, with a placeholder for each field of the input but `db`. Kysely
 * takes longer to build and compile most queries than PostgreSQL takes to run them.
 */
export function precompileQuery<Input extends { db: Database }, ResultRow>(
  buildQuery: QueryFactory<Input, Query<ResultRow>>,
): PrecompiledQuery<Input, ResultRow> {
  let query: CompiledQuery | undefined;

  async function execute(input: Input): Promise<ResultRow[]> {
    query ??= buildQuery(createPlaceholders(input)).compile(input.db);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? Reflect.get(input, parameter.key) : parameter,
    );
    const { rows } = await input.db.executeQuery<ResultRow>({ ...query, parameters });
    return rows;
  }

  return {
    execute,
    executeTakeFirstOrThrow: async (
      input,
      createError = () => new Error('Query returned no row'),
    ) => {
      const [row] = await execute(input);
      if (row === undefined) throw createError();
      return row;
    },
  };
}
