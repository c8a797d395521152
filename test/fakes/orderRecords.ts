import type * as Contract from '@jianglin/contract';
import { buildWorkerSummary, createBuilder, SAMPLE_ADDRESS } from './accountRecords';
import { ASAP, buildResponse, SAMPLE_WORK } from './requestRecords';
import { IDS, NOW } from './sampleIds';

const buildOrderEvent = createBuilder<Contract.OrderEvent>({
  status: 'assigned',
  actor: 'customer',
  reason: null,
  photoUrls: [],
  createdAt: NOW,
});

export const buildOrder = createBuilder<Contract.Order>({
  ...SAMPLE_WORK,
  ...SAMPLE_ADDRESS,
  id: IDS.order,
  number: '10000001',
  requestId: IDS.request,
  customerId: IDS.customer,
  workerId: IDS.worker,
  viewerRole: 'customer',
  status: 'assigned',
  priceCny: 180,
  response: buildResponse({ status: 'chosen' }),
  worker: buildWorkerSummary(),
  customer: { displayName: 'Test Customer', avatarUrl: null },
  relay: { number: '4000000001', extension: '1234' },
  doorCode: '5678',
  doorCodeAttemptsLeft: 5,
  doorCodeConfirmedAt: null,
  events: [buildOrderEvent()],
  changes: [],
  reports: [],
  review: null,
  unreadMessageCount: 0,
  counterpartReadSequence: 0,
  isChatClosed: false,
  cancelledBy: null,
  cancelReason: null,
  assignedAt: NOW,
  startedAt: null,
  finishedAt: null,
  completedAt: null,
  disputedAt: null,
  cancelledAt: null,
  autoCompleteAt: null,
  warrantyEndsAt: null,
});

export const buildOrderSummary = createBuilder<Contract.OrderSummary>({
  ...ASAP,
  id: IDS.order,
  status: 'assigned',
  priceCny: 180,
  counterpartName: 'Test Worker',
  hasReview: false,
  hasProposalToAnswer: false,
});

export const buildOrderChange = createBuilder<Contract.OrderChange>({
  id: IDS.change,
  orderId: IDS.order,
  proposedBy: 'worker',
  previousPriceCny: 180,
  priceCny: 240,
  timePref: null,
  slotDate: null,
  slotPart: null,
  reason: 'The valve needs replacing too.',
  photoUrl: null,
  status: 'open',
  createdAt: NOW,
  closedAt: null,
});

export const buildReview = createBuilder<Contract.Review>({
  id: IDS.review,
  orderId: IDS.order,
  tradeId: IDS.trade,
  authorName: 'Test Customer',
  isOwn: true,
  rating: 4,
  comment: 'Quick and tidy.',
  reply: null,
  createdAt: NOW,
});

export const buildChatMessage = createBuilder<Contract.ChatMessage>({
  id: IDS.message,
  orderId: IDS.order,
  senderId: IDS.worker,
  clientId: 'client-1',
  sequence: 1,
  text: 'I am on my way.',
  photoUrl: null,
  createdAt: NOW,
});

export const buildChatThread = createBuilder<Contract.ChatThread>({
  orderId: IDS.order,
  orderStatus: 'assigned',
  tradeId: IDS.trade,
  counterpartName: 'Test Worker',
  counterpartAvatarUrl: null,
  lastMessage: buildChatMessage(),
  unreadCount: 0,
  updatedAt: NOW,
});
