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

/** Has Kysely's execution methods, each of which takes the values for the placeholders. */
export class PrecompiledQuery<Input extends { db: Database }, ResultRow> {
  private query?: CompiledQuery;

  constructor(private readonly buildQuery: (input: Input) => Query<ResultRow>) {}

  async execute(input: Input): Promise<ResultRow[]> {
    this.query ??= this.buildQuery(createPlaceholders(input)).compile(input.db);
    const parameters = this.query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? Reflect.get(input, parameter.key) : parameter,
    );
    const { rows } = await input.db.executeQuery<ResultRow>({ ...this.query, parameters });
    return rows;
  }

  async executeTakeFirstOrThrow(input: Input, createError?: () => Error): Promise<ResultRow> {
    const [row] = await this.execute(input);
    if (row === undefined) throw createError?.() ?? new Error('Query returned no row');
    return row;
  }
}

/**
 * Kysely takes longer to build and compile most queries than PostgreSQL takes to run them, so
 * this calls `buildQuery` only once, with a placeholder for each field of the input but `db`.
 * `buildQuery` must therefore not branch on its input: put the condition in the SQL.
 */
export function precompileQuery<Input extends { db: Database }, ResultRow>(
  buildQuery: QueryFactory<Input, Query<ResultRow>>,
): PrecompiledQuery<Input, ResultRow> {
  return new PrecompiledQuery<Input, ResultRow>(buildQuery);
}
