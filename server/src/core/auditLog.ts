import { v7 as createId } from 'uuid';

import type { UserContext } from './context';

export async function recordAuditEntry(
  { db, now, userId }: UserContext,
  action: string,
  subjectId: string,
  detail: string | null = null,
): Promise<void> {
  await db
    .insertInto('auditLog')
    .values({ id: createId(), actorId: userId, action, subjectId, detail, createdAt: now })
    .execute();
}
