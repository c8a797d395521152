import { type CompiledQuery, type Expression, sql } from 'kysely';

import type { Database } from './database';

/** A value, or the placeholder that stands for it while a query is being precompiled. */
export type Operand<Value> = Value | Expression<Value>;

type Placeholders<Input> = {
  [Key in keyof Input]: Key extends 'db' ? Database : Expression<never>;
};

/** The second signature makes the type check reject an input field that is not an Operand. */
export type QueryFactory<Input, Query> = ((input: Input) => Query) &
  NoInfer<(input: Placeholders<Input>) => unknown>;

class Placeholder {
  constructor(readonly key: PropertyKey) {}
}

function createPlaceholders<Input extends { db: Database }>(input: Input): Input {
  return new Proxy(input, {
    get: (_input, key) => (key === 'db' ? input.db : sql.val(new Placeholder(key))),
  });
}

/**
 * Returns a function that runs the query for an input. `buildQuery` is called once, with
 * placeholders, because Kysely takes longer to build most queries than PostgreSQL to run them.
 */
export function precompileQuery<Input extends { db: Database }, ResultRow>(
  buildQuery: QueryFactory<Input, { compile(db: Database): CompiledQuery<ResultRow> }>,
): (input: Input) => Promise<ResultRow[]> {
  let query: CompiledQuery<ResultRow> | undefined;
  return async (input) => {
    query ??= buildQuery(createPlaceholders(input)).compile(input.db);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? Reflect.get(input, parameter.key) : parameter,
    );
    const { rows } = await input.db.executeQuery<ResultRow>({ ...query, parameters });
    return rows;
  };
}
