import type { OrderStatus, Page, UploadPurpose } from '@jianglin/contract';

import type { Account } from '@/dev/api/accounts';

import { createJpeg, createUser } from './builders';
import type { TestServer } from './testServer';

export const ENGLISH_HEADERS = { 'accept-language': 'en' };

export async function listAllItems<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function listFeed(worker: Account) {
  return listAllItems((cursor) => worker.callRoute('listFeed', { query: { cursor } }));
}

export async function listFeedIds(worker: Account) {
  return (await listFeed(worker)).map((job) => job.id);
}

export function listInbox(account: Account) {
  return listAllItems((cursor) => account.callRoute('listNotifications', { query: { cursor } }));
}

/** Newest first. */
export async function listNotificationTypes(account: Account) {
  return (await listInbox(account)).map((notification) => notification.type);
}

export function getRequest(customer: Account, id: string) {
  return customer.callRoute('getRequest', { params: { id } });
}

export function cancelRequest(customer: Account, id: string) {
  return customer.callRoute('cancelRequest', { params: { id } });
}

export function republishRequest(customer: Account, id: string) {
  return customer.callRoute('republishRequest', { params: { id } });
}

export function getJob(worker: Account, id: string) {
  return worker.callRoute('getJob', { params: { id } });
}

export function withdrawQuote(worker: Account, id: string) {
  return worker.callRoute('withdrawResponse', { params: { id } });
}

export function chooseQuote(customer: Account, id: string) {
  return customer.callRoute('chooseResponse', { params: { id } });
}

export function getOrder(account: Account, id: string) {
  return account.callRoute('getOrder', { params: { id } });
}

export function changeStatus(account: Account, id: string, status: OrderStatus, reason?: string) {
  return account.callRoute('changeOrderStatus', { params: { id }, body: { status, reason } });
}

export function proposeChange(account: Account, id: string, fields: object) {
  return account.callRoute('proposeChange', {
    params: { id },
    body: { reason: '阀芯也要换', ...fields },
  });
}

export function acceptChange(account: Account, id: string) {
  return account.callRoute('acceptChange', { params: { id } });
}

export function reportOrder(account: Account, id: string, photoUrls?: string[]) {
  return account.callRoute('reportOrder', {
    params: { id },
    body: { reason: '联系不上对方', photoUrls },
  });
}

export function reviewOrder(customer: Account, id: string, rating: number, comment?: string) {
  return customer.callRoute('reviewOrder', { params: { id }, body: { rating, comment } });
}

export function getWorker(viewer: Account, userId: string) {
  return viewer.callRoute('getWorker', { params: { userId } });
}

/** Saves the worker's current profile with `fields` changed. */
export async function updateWorkerProfile(worker: Account, fields: object = {}) {
  const { worker: profile } = await worker.callRoute('getMe');
  return worker.callRoute('saveWorkerProfile', {
    body: { ...profile!, idConsent: true, ...fields },
  });
}

/** Decides as a new operator. */
export async function decideVerification(
  server: TestServer,
  userId: string,
  verification: 'verified' | 'rejected' | 'suspended',
  reason?: string,
) {
  const operator = await createUser(server, 'operator');
  return operator.callRoute('decideVerification', {
    params: { userId },
    body: { verification, reason },
  });
}

export async function uploadJpeg(account: Account, purpose: UploadPurpose) {
  return account.uploadPhoto(purpose, await createJpeg());
}

export function fetchPhoto({ baseUrl, token }: Account, photoUrl: string) {
  return fetch(new URL(photoUrl, baseUrl), { headers: { authorization: `Bearer ${token}` } });
}

export async function getPhotoStatus(account: Account, photoUrl: string) {
  const response = await fetchPhoto(account, photoUrl);
  await response.arrayBuffer();
  return response.status;
}

export function listAuditEntries({ db }: TestServer, subjectId: string) {
  return db
    .selectFrom('auditLog')
    .select(['actorId', 'action', 'detail'])
    .where('subjectId', '=', subjectId)
    .orderBy('id')
    .execute();
}
