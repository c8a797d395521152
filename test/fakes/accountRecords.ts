import type * as Contract from '@jianglin/contract';
import { IDS, NOW, PHOTO_URL } from './sampleIds';

export function createBuilder<Value>(defaults: Value) {
  return (overrides: Partial<Value> = {}): Value => ({ ...defaults, ...overrides });
}

export const SAMPLE_ADDRESS = {
  addressLine: '文三路 100 号 3 幢 502',
  district: '330106',
  lat: 30.2741,
  lng: 120.1302,
};

const REPUTATION = {
  userId: IDS.worker,
  verification: 'verified' as const,
  tradeIds: [IDS.trade],
  ratingAvg: 4.8,
  ratingCount: 12,
  completedCount: 12,
  completedJobCount: 15,
};

export const buildWorkerProfile = createBuilder<Contract.WorkerProfile>({
  ...REPUTATION,
  realName: 'Test Real Name',
  idPhotoUrl: PHOTO_URL,
  baseLat: 30.26,
  baseLng: 120.12,
  baseDistrict: SAMPLE_ADDRESS.district,
  radiusKm: 10,
  bio: 'Twenty years of plumbing.',
  rejectReason: null,
  isPaused: false,
  submittedAt: NOW,
});

export const buildWorkerSummary = createBuilder<Contract.WorkerSummary>({
  ...REPUTATION,
  displayName: 'Test Worker',
  avatarUrl: null,
  isDeleted: false,
  keptQuotePercent: 93,
});

export const buildWorkerDetail = createBuilder<Contract.WorkerDetail>({
  ...buildWorkerSummary(),
  bio: 'Twenty years of plumbing.',
  ratingDistribution: [0, 0, 0, 2, 10],
  certificates: [],
  isBlocked: false,
});

export const buildCertificate = createBuilder<Contract.Certificate>({
  id: IDS.certificate,
  workerId: IDS.worker,
  kind: 'electrician',
  photoUrl: PHOTO_URL,
  expiresOn: '2030-01-01',
  status: 'pending',
  rejectReason: null,
  createdAt: NOW,
});

export const buildCustomer = createBuilder<Contract.User>({
  id: IDS.customer,
  phone: '+8613800000001',
  roles: ['customer'],
  displayName: 'Test Customer',
  avatarUrl: null,
  language: 'en',
  notificationSettings: { newJobs: true, quotes: true, orders: true, chat: true, quietHours: null },
  worker: null,
  createdAt: NOW,
  deletedAt: null,
});

export const buildWorker = createBuilder(
  buildCustomer({
    id: IDS.worker,
    phone: '+8613800000002',
    roles: ['worker'],
    displayName: 'Test Worker',
    worker: buildWorkerProfile(),
  }),
);

export const buildOperator = createBuilder(
  buildCustomer({
    id: IDS.operator,
    phone: '+8613800000003',
    roles: ['operator'],
    displayName: 'Test Operator',
  }),
);

export const buildSavedAddress = createBuilder<Contract.SavedAddress>({
  id: IDS.address,
  label: null,
  ...SAMPLE_ADDRESS,
});

export const buildBlock = createBuilder<Contract.Block>({
  userId: IDS.worker,
  displayName: 'Test Worker',
  createdAt: NOW,
});

export const buildAppConfig = createBuilder<Contract.AppConfig>({
  hotline: '4000000000',
  companyName: 'Test Company',
  icpFilingNumber: 'Test ICP 00000000',
});

export const buildNotification = createBuilder<Contract.InboxNotification>({
  id: IDS.notification,
  type: 'new_quote',
  requestId: IDS.request,
  orderId: null,
  tradeId: IDS.trade,
  isSilent: false,
  readAt: null,
  createdAt: NOW,
});
