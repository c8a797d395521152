import { idField, LIMITS, type Page } from '@jianglin/contract';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';

import { ApiError } from '../core/errors';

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

/** Runs `query` with keyset pagination on a timestamp and an id. */
export async function fetchPage<Schema, TableName extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, TableName, Item>,
  cursor: string | undefined,
  { columns, direction, getKey }: TimeOrdering<StringReference<Schema, TableName>, NoInfer<Item>>,
): Promise<Page<Item>> {
  const timeColumn = sql.ref(columns[0]);
  const idColumn = sql.ref(columns[1]);
  const key = decodeCursor(cursor, timeCursorSchema);
  const remainingRows = key
    ? query.where(
        sql`(${timeColumn}, ${idColumn})`,
        direction === 'asc' ? '>' : '<',
        sql`(${sql.join(key)})`,
      )
    : query;
  const rows: Item[] = await remainingRows
    .orderBy(timeColumn, direction)
    .orderBy(idColumn, direction)
    .limit(sql.lit(PAGE_FETCH_COUNT))
    .execute();
  return createPage(rows, (item) => {
    const [time, id] = getKey(item);
    return [time.getTime(), id];
  });
}

export function getCreationKey(row: { createdAt: Date; id: string }): [Date, string] {
  return [row.createdAt, row.id];
}
