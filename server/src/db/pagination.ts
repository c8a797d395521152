import { idField, LIMITS, type Page } from '@jianglin/contract';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';

import { ApiError } from '../core/errors';
import type { Database } from './database';
import { type Operands, PrecompiledQuery, type QueryFactory } from './precompiledQuery';

/** Queries fetch one extra row, whose presence shows that another page follows. */
export const PAGE_FETCH_COUNT = LIMITS.pageSize + 1;

const timeCursorSchema = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform((epochMs) => new Date(Number(epochMs))),
  idField,
]);

export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  const result = keySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(','));
  if (!result.success) throw new ApiError('invalid_input', 'cursor');
  return result.data;
}

export function createPage<Item>(
  rows: Item[],
  getKey: (item: Item) => (string | number)[],
): Page<Item> {
  const items = rows.slice(0, LIMITS.pageSize);
  const lastItem = rows.length > items.length ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? Buffer.from(getKey(lastItem).join(',')).toString('base64url') : null,
  };
}

interface TimeOrdering<Column, Item> {
  columns: [time: Column, id: Column];
  direction: 'asc' | 'desc';
  getKey: (item: Item) => [time: Date, id: string];
}

interface PagedQuery<Input, Item> {
  fetchPage(input: Input, cursor: string | undefined): Promise<Page<Item>>;
}

/** Precompiles the query with keyset pagination on a timestamp and an id. */
export function precompilePagedQuery<
  Input extends { db: Database },
  Schema,
  TableName extends keyof Schema,
  Item,
>(
  buildQuery: QueryFactory<Input, SelectQueryBuilder<Schema, TableName, Item>>,
  { columns, direction, getKey }: NoInfer<TimeOrdering<StringReference<Schema, TableName>, Item>>,
): PagedQuery<Input, Item> {
  const timeColumn = sql.ref(columns[0]);
  const idColumn = sql.ref(columns[1]);
  const selectPage = (input: Input): SelectQueryBuilder<Schema, TableName, Item> =>
    buildQuery(input)
      .orderBy(timeColumn, direction)
      .orderBy(idColumn, direction)
      .limit(sql.lit(PAGE_FETCH_COUNT));
  const firstPageQuery = new PrecompiledQuery(selectPage);
  const laterPageQuery = new PrecompiledQuery(
    (input: Input & Operands<{ cursorTime: Date; cursorId: string }>) =>
      selectPage(input).where(
        sql`(${timeColumn}, ${idColumn})`,
        direction === 'asc' ? '>' : '<',
        sql`(${input.cursorTime}, ${input.cursorId})`,
      ),
  );

  async function fetchPage(input: Input, cursor: string | undefined): Promise<Page<Item>> {
    const key = decodeCursor(cursor, timeCursorSchema);
    const rows = key
      ? await laterPageQuery.execute({ ...input, cursorTime: key[0], cursorId: key[1] })
      : await firstPageQuery.execute(input);
    return createPage(rows, (item) => {
      const [time, id] = getKey(item);
      return [time.getTime(), id];
    });
  }
  return { fetchPage };
}

export function getCreationKey(row: { createdAt: Date; id: string }): [Date, string] {
  return [row.createdAt, row.id];
}
