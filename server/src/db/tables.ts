import type {
  Certificate,
  ChatMessage,
  Flag,
  InboxNotification,
  JobResponse,
  Language,
  NotificationSettings,
  OrderChange,
  OrderEvent,
  OrderReport,
  OrderStatus,
  RequestStatus,
  Role,
  SavedAddress,
  TimeWindow,
  Trade,
  TradeGroup,
  UploadPurpose,
  Verification,
} from '@jianglin/contract';
import type { Generated } from 'kysely';

/** A table with the same columns as an API record, and `createdAt` as a Date. */
type StoredRecord<ApiRecord> = Omit<ApiRecord, 'createdAt'> & { createdAt: Date };

interface UsersTable {
  id: string;
  phone: string | null;
  roles: Generated<Role[]>;
  displayName: string | null;
  hasCustomName: Generated<boolean>;
  avatarUrl: string | null;
  language: Language;
  notificationSettings: Generated<NotificationSettings>;
  createdAt: Date;
  deletedAt: Date | null;
}

interface WorkerProfilesTable {
  userId: string;
  realName: string;
  idPhotoUrl: string;
  idConsentAt: Date;
  tradeIds: string[];
  baseLat: number;
  baseLng: number;
  baseDistrict: string | null;
  radiusKm: number;
  serviceAreaChangedAt: Generated<Date[]>;
  bio: string;
  verification: Verification;
  rejectReason: string | null;
  isPaused: Generated<boolean>;
  ratingDistribution: Generated<number[]>;
  ratingAvg: Generated<number>;
  ratingCount: Generated<number>;
  completedCount: Generated<number>;
  completedJobCount: Generated<number>;
  keptQuoteCount: Generated<number>;
  submittedAt: Date;
}

/** The location columns are null once the customer has deleted their account. */
interface RequestsTable extends TimeWindow {
  id: string;
  customerId: string;
  tradeId: string;
  description: string;
  photoUrls: string[];
  addressLine: string;
  district: string;
  isApproximate: boolean;
  lat: number | null;
  lng: number | null;
  x: number | null;
  y: number | null;
  z: number | null;
  gridX: number | null;
  gridY: number | null;
  gridZ: number | null;
  budgetCny: number | null;
  status: RequestStatus;
  notifiedWorkerCount: number | null;
  /** A trigger increments it on every update. */
  revision: Generated<number>;
  expiresAt: Date;
  createdAt: Date;
}

interface OrdersTable extends TimeWindow {
  id: string;
  number: Generated<string>;
  requestId: string;
  responseId: string;
  customerId: string;
  workerId: string;
  tradeId: string;
  cityCode: string;
  priceCny: number;
  status: OrderStatus;
  assignedAt: Date;
  statusChangedAt: Date;
  deadlineAt: Date | null;
  reminderAt: Date | null;
  doorCode: string;
  doorCodeFailureCount: Generated<number>;
  doorCodeConfirmedAt: Date | null;
}

export interface Tables {
  users: UsersTable;
  sessions: { id: string; tokenHash: Buffer; userId: string; lastUsedAt: Date };
  signInCodes: {
    id: string;
    phoneHash: Buffer;
    ipHash: Buffer;
    codeHash: Buffer;
    attemptCount: Generated<number>;
    isUsed: Generated<boolean>;
    createdAt: Date;
  };
  idempotencyKeys: {
    userId: string;
    keyHash: Buffer;
    requestHash: Buffer;
    responseJson: string | null;
    createdAt: Date;
  };
  savedAddresses: SavedAddress & { userId: string; lastUsedAt: Date };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  uploads: {
    id: string;
    ownerId: string;
    purpose: UploadPurpose;
    isStored: Generated<boolean>;
    expiresAt: Date | null;
    createdAt: Date;
  };
  attachments: { uploadId: string; subjectId: string };
  auditLog: {
    id: string;
    actorId: string;
    action: string;
    subjectId: string;
    detail: string | null;
    createdAt: Date;
  };

  tradeGroups: Omit<TradeGroup, 'trades' | 'inactiveTrades'>;
  trades: Trade & { sortOrder: Generated<number> };
  workerProfiles: WorkerProfilesTable;
  secretKeyCheck: { fingerprint: Buffer };
  suspendedPhones: { phoneHash: Buffer; reason: string };
  workerCoverage: {
    workerId: string;
    tradeId: string;
    lat: number;
    lng: number;
    x: number;
    y: number;
    z: number;
    maxChordSquared: number;
    latMargin: number;
    lngMargin: number;
  };
  certificates: StoredRecord<Certificate>;
  requests: RequestsTable;
  fanOutQueue: { id: string; requestId: string };
  responses: StoredRecord<JobResponse> & { distanceKm: number; isLatest: Generated<boolean> };

  orders: OrdersTable;
  orderEvents: StoredRecord<OrderEvent> & { orderId: string; sequence: Generated<string> };
  orderChanges: StoredRecord<Omit<OrderChange, 'closedAt'>> & { closedAt: Date | null };
  reviews: {
    id: string;
    orderId: string;
    workerId: string;
    authorId: string;
    tradeId: string;
    rating: number;
    comment: string | null;
    reply: string | null;
    createdAt: Date;
  };
  reports: StoredRecord<OrderReport>;
  flags: StoredRecord<Flag> & { authorId: string };

  chatThreads: {
    orderId: string;
    userId: string;
    counterpartId: string;
    lastSequence: Generated<number>;
    readSequence: Generated<number>;
    updatedAt: Date;
  };
  messages: StoredRecord<ChatMessage>;
  notifications: StoredRecord<Omit<InboxNotification, 'readAt'>> & {
    userId: string;
    isDismissed: Generated<boolean>;
    readAt: Date | null;
    dueAt: Date | null;
    attemptCount: Generated<number>;
  };
  deviceTokens: {
    token: string;
    sessionId: string;
    userId: string;
    platform: string;
    updatedAt: Date;
  };
  mailOutbox: {
    id: string;
    subject: string;
    text: string;
    dueAt: Date;
    attemptCount: Generated<number>;
  };
}
