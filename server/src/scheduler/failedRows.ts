import { type RawBuilder, sql } from 'kysely';

/** Makes the scheduler leave `rowId` out of the rest of the run, and retry it in the next run. */
export class RowError extends Error {
  constructor(
    readonly rowId: string,
    options: ErrorOptions,
  ) {
    super(`Processing row ${rowId} failed`, options);
  }
}

/** Wraps a task's work on one row, so that a failure does not block the rows behind it. */
export async function processRow(rowId: string, operation: () => Promise<void>): Promise<void> {
  try {
    await operation();
  } catch (cause) {
    throw new RowError(rowId, { cause });
  }
}

export function excludeFailedRows(failedRowIds: string[]): RawBuilder<boolean> {
  return sql`id <> all(${failedRowIds}::uuid[])`;
}
