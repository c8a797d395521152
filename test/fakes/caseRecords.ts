import type * as Contract from '@jianglin/contract';
import { buildCertificate, buildWorkerProfile, createBuilder } from './accountRecords';
import { IDS, NOW } from './sampleIds';

const OPEN_CASE = {
  reporterId: IDS.customer,
  status: 'open' as const,
  resolution: null,
  createdAt: NOW,
};

export const buildReport = createBuilder<Contract.OrderReport>({
  ...OPEN_CASE,
  id: IDS.report,
  orderId: IDS.order,
  reason: 'Nobody came at the agreed time.',
  photoUrls: [],
});

export const buildFlag = createBuilder<Contract.Flag>({
  ...OPEN_CASE,
  id: IDS.flag,
  reason: 'This is an advertisement.',
  subjectType: 'response',
  subjectId: IDS.response,
  subjectText: 'Visit my shop instead.',
});

export const buildWorkerCase = createBuilder<Contract.WorkerCase>({
  ...buildWorkerProfile({ verification: 'pending' }),
  displayName: 'Test Worker',
  avatarUrl: null,
});

export const buildOrderCase = createBuilder<Contract.OrderCase>({
  id: IDS.order,
  number: '10000001',
  status: 'disputed',
  tradeId: IDS.trade,
  priceCny: 180,
  customerName: 'Test Customer',
  workerName: 'Test Worker',
  reason: 'The tap still drips.',
  statusChangedAt: NOW,
});

export const buildReportCase = createBuilder<Contract.ReportCase>({
  ...buildReport(),
  order: buildOrderCase({ status: 'assigned', reason: null }),
});

export const buildFlagCase = createBuilder<Contract.FlagCase>({
  ...buildFlag(),
  authorId: IDS.worker,
  authorName: 'Test Worker',
});

export const buildCertificateCase = createBuilder<Contract.CertificateCase>({
  ...buildCertificate(),
  realName: 'Test Real Name',
});

export const buildQueueCounts = createBuilder<Contract.QueueCounts>({
  workers: 0,
  disputes: 0,
  reports: 0,
  certificates: 0,
  flags: 0,
});
