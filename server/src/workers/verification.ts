import {
  type NotificationType,
  type Page,
  VERIFICATION_DECISIONS,
  type VerificationDecision,
  type VerificationInput,
  type WorkerCaseQuery,
} from '@jianglin/contract';
import type { SelectQueryBuilder } from 'kysely';

import { recordAuditEntry } from '../core/auditLog';
import type { QueryContext, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { precompilePagedQuery } from '../db/pagination';
import type { Tables } from '../db/tables';
import { notifyUsers } from '../notifications/notify';
import { publishOperatorQueueChange } from '../realtime/events';
import { lockWorkerProfile, syncCoverage } from './coverage';
import { setSuspensionReason } from './suspensions';

type WorkerCaseRow = Row<'workerProfiles'> & { displayName: string; avatarUrl: string | null };

const DECISION_NOTIFICATIONS: Record<VerificationDecision, NotificationType> = {
  verified: 'verification_approved',
  rejected: 'verification_rejected',
  suspended: 'verification_suspended',
};

function selectWorkerCases({
  db,
  language,
}: QueryContext): SelectQueryBuilder<Tables, 'workerProfiles' | 'users', WorkerCaseRow> {
  return db
    .selectFrom('workerProfiles')
    .innerJoin('users', 'users.id', 'workerProfiles.userId')
    .selectAll('workerProfiles')
    .select(['avatarUrl', selectDisplayName('users', language).as('displayName')])
    .where('deletedAt', 'is', null);
}

export function getWorkerCase(context: UserContext, workerId: string): Promise<WorkerCaseRow> {
  return selectWorkerCases(context)
    .where('userId', '=', workerId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

const workerCasesQuery = precompilePagedQuery(
  (context: QueryContext<Pick<WorkerCaseQuery, 'verification'>>) =>
    selectWorkerCases(context).where('verification', '=', context.verification),
  {
    columns: ['submittedAt', 'userId'],
    direction: 'asc',
    getKey: (worker) => [worker.submittedAt, worker.userId],
  },
);

export function listWorkerCases(
  context: UserContext,
  { verification, cursor }: WorkerCaseQuery,
): Promise<Page<WorkerCaseRow>> {
  return workerCasesQuery.fetchPage({ ...context, verification }, cursor);
}

export async function decideVerification(
  context: UserContext,
  workerId: string,
  { verification, reason, submittedAt }: VerificationInput,
): Promise<WorkerCaseRow> {
  if (workerId === context.userId) throw new ApiError('own_case');
  const current = await lockWorkerProfile(context, workerId);
  if (!current) throw createNotFoundError();
  if (!VERIFICATION_DECISIONS[current.verification].includes(verification))
    throw new ApiError('already_decided');
  if (submittedAt && Date.parse(submittedAt) !== current.submittedAt.getTime())
    throw new ApiError('submission_changed');

  const profile = await context.db
    .updateTable('workerProfiles')
    .set({ verification, rejectReason: verification === 'verified' ? null : reason })
    .where('userId', '=', workerId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await syncCoverage(context, profile);
  await setSuspensionReason(context, workerId, verification === 'suspended' ? reason : null);
  await recordAuditEntry(context, `worker_${verification}`, workerId, reason);
  await notifyUsers(context, [workerId], { type: DECISION_NOTIFICATIONS[verification] });
  await publishOperatorQueueChange(context);
  return getWorkerCase(context, workerId);
}
