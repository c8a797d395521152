import type { JobResponse, OrderStatus, RequestStatus } from '@jianglin/contract';

import type { Account } from '@/dev/api/accounts';
import { getTradeId } from '@/dev/api/scenarios';
import { createUser, createVerifiedWorker, moveNorth } from '@/test/support/builders';
import type { TestServer } from '@/test/support/testServer';

/* The model states the product's rules itself, so that it is independent of the contract's. */

export const DEADLINE_HOURS = 72;
export const MAX_OPEN_REQUEST_COUNT = 5;
const RADIUS_KM = 10;
/** Positions on one meridian. No base is exactly one radius from a request. */
const BASE_POSITIONS_KM = [0, 4, 4, 8, 15];
export const REQUEST_POSITIONS_KM = [1, 7, 13, 20];

export interface ModelUser {
  account: Account;
  positionKm: number;
  tradeIds: string[];
  isSuspended: boolean;
  isDeleted: boolean;
}

export interface ModelRequest {
  id: string;
  customer: ModelUser;
  tradeId: string;
  positionKm: number;
  status: RequestStatus;
  expiryHour: number;
  responses: ModelResponse[];
  order?: ModelOrder;
}

interface ModelResponse extends Pick<JobResponse, 'id' | 'quoteCny' | 'status'> {
  request: ModelRequest;
  worker: ModelUser;
}

export interface ModelOrder {
  id: string;
  request: ModelRequest;
  customer: ModelUser;
  worker: ModelUser;
  status: OrderStatus;
  priceCny: number;
  statusHour: number;
  rating?: number;
}

export interface Model {
  server: TestServer;
  operator: Account;
  tradeIds: string[];
  currentHour: number;
  /** Each is both a customer and a worker. A deleted user is replaced. */
  users: ModelUser[];
  requests: ModelRequest[];
  orders: ModelOrder[];
}

export async function createModelUser(model: Model, index: number): Promise<ModelUser> {
  const positionKm = BASE_POSITIONS_KM[index];
  const tradeIds = index === 0 ? model.tradeIds.slice(0, 1) : model.tradeIds;
  const account = await createVerifiedWorker(model.server, {
    tradeIds,
    radiusKm: RADIUS_KM,
    baseLat: moveNorth(model.server.location, positionKm).lat,
  });
  await account.callRoute('addRole', { body: { role: 'customer' } });
  return { account, positionKm, tradeIds, isSuspended: false, isDeleted: false };
}

export async function createModel(server: TestServer) {
  const model: Model = {
    server,
    operator: await createUser(server, 'operator'),
    tradeIds: [await getTradeId(server, 'tap_repair'), await getTradeId(server, 'pipe_repair')],
    currentHour: 0,
    users: [],
    requests: [],
    orders: [],
  };
  for (const index of BASE_POSITIONS_KM.keys()) {
    model.users.push(await createModelUser(model, index));
  }
  return model;
}

export function isInFeed(worker: ModelUser, request: ModelRequest) {
  return (
    request.status === 'open' &&
    request.customer !== worker &&
    !worker.isSuspended &&
    worker.tradeIds.includes(request.tradeId) &&
    Math.abs(worker.positionKm - request.positionKm) <= RADIUS_KM
  );
}

export function isActive(order: ModelOrder) {
  return order.status !== 'completed' && order.status !== 'cancelled';
}

export function listOpenRequests(model: Model, customer: ModelUser) {
  return model.requests.filter(
    (request) => request.customer === customer && request.status === 'open',
  );
}

export function listResponses(model: Model) {
  return model.requests.flatMap((request) => request.responses);
}

export function closeRequest(request: ModelRequest, status: RequestStatus) {
  request.status = status;
  for (const response of request.responses) {
    if (response.status === 'active') response.status = 'declined';
  }
}

export function withdrawResponses(model: Model, worker: ModelUser) {
  for (const response of listResponses(model)) {
    if (response.worker === worker && response.status === 'active') response.status = 'withdrawn';
  }
}

export function advanceHours(model: Model, hours: number) {
  model.currentHour += hours;
  for (const request of model.requests) {
    if (request.status === 'open' && request.expiryHour <= model.currentHour) {
      closeRequest(request, 'expired');
    }
  }
  for (const order of model.orders) {
    const isOverdue = order.statusHour + DEADLINE_HOURS <= model.currentHour;
    if (order.status === 'awaiting_confirmation' && isOverdue) order.status = 'completed';
  }
}
