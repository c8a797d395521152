import path from 'node:path';

import type { RouteName } from '@jianglin/contract';

import { generatePhone } from '@/test/support/builders';

import type { ActorName, RouteFixture } from './routeFixture';

/** A valid call, and the only callers that it may succeed for. */
export interface RouteCase {
  allowed: ActorName[];
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: object;
  /** How a signed-in caller may be refused, besides 403 and 404. */
  refusalStatus?: number;
}

const CUSTOMERS: ActorName[] = ['customer', 'stranger'];
const VERIFIED_WORKERS: ActorName[] = ['worker', 'stranger'];
const WORKERS: ActorName[] = [...VERIFIED_WORKERS, 'unverified', 'suspended'];
export const PARTIES: ActorName[] = ['customer', 'worker'];
export const SIGNED_IN: ActorName[] = ['customer', ...WORKERS, 'operator'];
export const EVERYONE: ActorName[] = ['anonymous', 'relay', 'deleted', ...SIGNED_IN];

const reason = '测试原因';

function createPhotoForm(content: Buffer) {
  const form = new FormData();
  form.set('purpose', 'avatar');
  form.set('file', new Blob([new Uint8Array(content)]));
  return form;
}

function getIdParams({ id }: { id: string }) {
  return { id };
}

export function buildRouteCases(
  fixture: RouteFixture,
  actorName: ActorName,
): Partial<Record<RouteName, RouteCase>> {
  const { actors, requestBody, trade } = fixture;
  const workerBodies = fixture.workerBodies[actorName] ?? fixture.workerBodies.worker;
  const worker = { userId: actors.worker.id };
  const address = getIdParams(fixture.address);
  const request = getIdParams(fixture.request);
  const response = getIdParams(fixture.response);
  const order = getIdParams(fixture.newOrder);
  const change = getIdParams(fixture.change);
  const certificate = getIdParams(fixture.certificate);

  return {
    checkHealth: { allowed: EVERYONE },
    checkReadiness: { allowed: EVERYONE },
    getOpenApi: { allowed: EVERYONE },
    getAppConfig: { allowed: EVERYONE },
    getCatalogue: { allowed: EVERYONE },
    requestSignInCode: { allowed: EVERYONE, body: { phone: generatePhone() } },
    signIn: { allowed: EVERYONE, body: fixture.signInBody },
    routeRelayCall: {
      allowed: ['relay'],
      body: { caller: actors.worker.phone, extension: fixture.order.number },
    },

    signOut: { allowed: SIGNED_IN },
    getMe: { allowed: SIGNED_IN },
    updateMe: { allowed: SIGNED_IN, body: { displayName: '小林' } },
    deleteMe: { allowed: SIGNED_IN.filter((name) => !PARTIES.includes(name)), refusalStatus: 409 },
    addRole: { allowed: SIGNED_IN, body: { role: 'worker' } },
    exportAccount: { allowed: SIGNED_IN },
    listBlocks: { allowed: SIGNED_IN },
    blockUser: { allowed: SIGNED_IN.filter((name) => name !== 'worker'), body: worker },
    unblockUser: { allowed: SIGNED_IN, params: worker },
    uploadPhoto: { allowed: SIGNED_IN, body: createPhotoForm(fixture.jpeg) },
    getPhoto: {
      allowed: [...PARTIES, 'operator'],
      params: { id: path.basename(fixture.request.photoUrls[0]) },
    },
    getPriceGuide: {
      allowed: SIGNED_IN,
      query: { tradeId: trade.id, district: requestBody.district },
    },
    getWorker: { allowed: SIGNED_IN, params: worker },
    listWorkerReviews: { allowed: SIGNED_IN, params: worker },
    createFlag: {
      allowed: ['worker'],
      body: { subjectType: 'request', subjectId: request.id, reason },
    },

    listAddresses: { allowed: CUSTOMERS },
    createAddress: { allowed: CUSTOMERS, body: { ...requestBody, addressLine: '新地址 1 号' } },
    updateAddress: { allowed: ['customer'], params: address, body: requestBody },
    deleteAddress: { allowed: ['customer'], params: address },
    publishRequest: {
      allowed: CUSTOMERS,
      body: {
        ...requestBody,
        addressLine: '新地址 1 号',
        timePref: 'slot',
        slotDate: fixture.slotDate,
        slotPart: 'morning',
      },
    },
    listRequests: { allowed: CUSTOMERS },
    getRequest: { allowed: ['customer'], params: request },
    editRequest: { allowed: ['customer'], params: request, body: requestBody },
    cancelRequest: { allowed: ['customer'], params: request },
    republishRequest: { allowed: ['customer'], params: getIdParams(fixture.endedRequest) },
    chooseResponse: { allowed: ['customer'], params: response },
    reviewOrder: {
      allowed: ['customer'],
      params: getIdParams(fixture.unreviewedOrder),
      body: { rating: 4 },
    },

    saveWorkerProfile: { allowed: WORKERS, body: workerBodies.profile },
    setAvailability: { allowed: WORKERS, body: { isPaused: true } },
    listCertificates: { allowed: WORKERS },
    addCertificate: { allowed: WORKERS, body: workerBodies.certificate },
    deleteCertificate: { allowed: ['worker'], params: certificate },
    replyToReview: {
      allowed: ['worker'],
      params: getIdParams(fixture.review),
      body: { reply: '谢谢' },
    },
    listFeed: { allowed: VERIFIED_WORKERS },
    getFeedSummary: { allowed: VERIFIED_WORKERS },
    listJobs: { allowed: WORKERS },
    getJob: { allowed: ['worker'], params: request },
    submitResponse: { allowed: ['worker'], params: request, body: { quoteCny: 200 } },
    withdrawResponse: { allowed: ['worker'], params: response },

    getOrder: { allowed: [...PARTIES, 'operator'], params: order },
    changeOrderStatus: {
      allowed: PARTIES,
      params: order,
      body: { status: 'cancelled', reason },
      refusalStatus: 409,
    },
    proposeChange: {
      allowed: PARTIES,
      params: order,
      body: { slotDate: fixture.slotDate, slotPart: 'evening', reason },
    },
    acceptChange: { allowed: ['customer'], params: change },
    declineChange: { allowed: ['customer'], params: change },
    withdrawChange: { allowed: ['worker'], params: change },
    checkDoorCode: { allowed: ['worker'], params: order, body: { code: '0000' } },
    reportOrder: { allowed: PARTIES, params: order, body: { reason } },

    listThreads: { allowed: SIGNED_IN },
    listMessages: { allowed: PARTIES, params: order },
    markMessagesRead: { allowed: PARTIES, params: order, body: { sequence: 1 } },
    listNotifications: { allowed: SIGNED_IN },
    markNotificationsRead: { allowed: SIGNED_IN, body: {} },
    dismissNotifications: { allowed: SIGNED_IN, body: { ids: [order.id] } },
    getBadges: { allowed: SIGNED_IN },
    registerDevice: { allowed: SIGNED_IN, body: { token: 'device-token', platform: 'android' } },
    unregisterDevice: { allowed: SIGNED_IN },

    getQueueCounts: { allowed: ['operator'] },
    listWorkerCases: { allowed: ['operator'] },
    getWorkerCase: { allowed: ['operator'], params: worker },
    decideVerification: {
      allowed: ['operator'],
      params: { userId: actors.unverified.id },
      body: { verification: 'verified' },
    },
    listDisputes: { allowed: ['operator'] },
    listReportCases: { allowed: ['operator'] },
    resolveReport: {
      allowed: ['operator'],
      params: getIdParams(fixture.report),
      body: { resolution: reason },
    },
    listCertificateCases: { allowed: ['operator'] },
    decideCertificate: { allowed: ['operator'], params: certificate, body: { status: 'verified' } },
    listFlagCases: { allowed: ['operator'] },
    resolveFlag: {
      allowed: ['operator'],
      params: getIdParams(fixture.flag),
      body: { resolution: reason },
    },
    lookUpOrders: { allowed: ['operator'], body: { query: fixture.order.number } },
    createTrade: {
      allowed: ['operator'],
      body: { groupId: trade.groupId, name: '测试项目', nameEn: 'Test trade' },
    },
    updateTrade: { allowed: ['operator'], params: getIdParams(trade), body: { active: false } },
  };
}
