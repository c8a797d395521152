import { buildRequestBody, moveNorth, submitQuote } from '@/test/support/builders';

import type { Random } from '../support/random';
import {
  closeRequest,
  DEADLINE_HOURS,
  isInFeed,
  listOpenRequests,
  listResponses,
  MAX_OPEN_REQUEST_COUNT,
  type Model,
  type ModelRequest,
  REQUEST_POSITIONS_KM,
} from './state';
import { type Action, expectDecision, pickBiased } from './step';

function pickRequest(model: Model, random: Random) {
  return pickBiased(random, model.requests, ({ status }) => status === 'open');
}

function pickResponse(model: Model, random: Random) {
  return pickBiased(random, listResponses(model), ({ status }) => status === 'active');
}

async function generateRequestInput({ server, tradeIds }: Model, random: Random) {
  const tradeId = random.pickItem(tradeIds);
  const positionKm = random.pickItem(REQUEST_POSITIONS_KM);
  const point = moveNorth(server.location, positionKm);
  return {
    fields: { tradeId, positionKm },
    body: await buildRequestBody(server, { tradeId, ...point }),
  };
}

export const REQUEST_ACTIONS: Record<string, Action> = {
  async publishRequest(model, random) {
    const customer = random.pickItem(model.users);
    const { fields, body } = await generateRequestInput(model, random);
    const isAllowed = listOpenRequests(model, customer).length < MAX_OPEN_REQUEST_COUNT;
    const answer = await expectDecision(
      isAllowed,
      customer.account.callRoute('publishRequest', { body }),
    );
    if (!answer) return { isAllowed };
    const request: ModelRequest = {
      ...fields,
      id: answer.id,
      customer,
      status: 'open',
      expiryHour: model.currentHour + DEADLINE_HOURS,
      responses: [],
    };
    model.requests.push(request);
    return { isAllowed, request };
  },

  async editRequest(model, random) {
    const request = pickRequest(model, random);
    if (!request) return undefined;
    const actor = pickBiased(random, model.users, (user) => user === request.customer);
    const { fields, body } = await generateRequestInput(model, random);
    const isAllowed =
      actor === request.customer && request.status === 'open' && request.responses.length === 0;
    await expectDecision(
      isAllowed,
      actor.account.callRoute('editRequest', { params: { id: request.id }, body }),
    );
    if (isAllowed) Object.assign(request, fields);
    return { isAllowed, request };
  },

  async cancelRequest(model, random) {
    const request = pickRequest(model, random);
    if (!request) return undefined;
    const actor = random.pickItem(model.users);
    const isAllowed = actor === request.customer && request.status === 'open';
    await expectDecision(
      isAllowed,
      actor.account.callRoute('cancelRequest', { params: { id: request.id } }),
    );
    if (isAllowed) closeRequest(request, 'cancelled');
    return { isAllowed, request };
  },

  async submitResponse(model, random) {
    const request = pickRequest(model, random);
    if (!request) return undefined;
    const worker = pickBiased(random, model.users, (user) => isInFeed(user, request));
    const quoteCny = random.pickInteger(1, 100_000);
    const hasActiveResponse = request.responses.some(
      (response) => response.worker === worker && response.status === 'active',
    );
    const isAllowed = isInFeed(worker, request) && !hasActiveResponse;
    const answer = await expectDecision(
      isAllowed,
      submitQuote(worker.account, request.id, { quoteCny }),
    );
    if (answer) {
      request.responses.push({ id: answer.id, request, worker, quoteCny, status: 'active' });
    }
    return { isAllowed, request };
  },

  async withdrawResponse(model, random) {
    const response = pickResponse(model, random);
    if (!response) return undefined;
    const actor = random.pickItem(model.users);
    const isAllowed = actor === response.worker && response.status === 'active';
    await expectDecision(
      isAllowed,
      actor.account.callRoute('withdrawResponse', { params: { id: response.id } }),
    );
    if (isAllowed) response.status = 'withdrawn';
    return { isAllowed, request: response.request };
  },

  async chooseResponse(model, random) {
    const response = pickResponse(model, random);
    if (!response) return undefined;
    const { request, worker, quoteCny } = response;
    const actor = pickBiased(random, model.users, (user) => user === request.customer);
    const isAllowed = actor === request.customer && response.status === 'active';
    const answer = await expectDecision(
      isAllowed,
      actor.account.callRoute('chooseResponse', { params: { id: response.id } }),
    );
    if (!answer) return { isAllowed, request };
    response.status = 'chosen';
    closeRequest(request, 'assigned');
    request.order = {
      id: answer.id,
      request,
      customer: actor,
      worker,
      status: 'assigned',
      priceCny: quoteCny,
      statusHour: model.currentHour,
    };
    model.orders.push(request.order);
    return { isAllowed, request };
  },
};
