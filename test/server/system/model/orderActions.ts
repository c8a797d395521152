import { ORDER_STATUSES, type OrderStatus } from '@jianglin/contract';

import type { Account } from '@/dev/api/accounts';

import type { Model, ModelOrder, ModelUser } from './state';
import { type Action, expectDecision, pickBiased } from './step';

const PARTY_TRANSITIONS = [
  { party: 'worker', from: 'assigned', to: 'in_progress' },
  { party: 'worker', from: 'in_progress', to: 'awaiting_confirmation' },
  { party: 'customer', from: 'awaiting_confirmation', to: 'completed' },
  { party: 'customer', from: 'awaiting_confirmation', to: 'disputed' },
  { party: 'customer', from: 'assigned', to: 'cancelled' },
  { party: 'worker', from: 'assigned', to: 'cancelled' },
] as const;

function canChangeStatus(user: ModelUser, order: ModelOrder, status: OrderStatus) {
  return PARTY_TRANSITIONS.some(
    ({ party, from, to }) => order[party] === user && from === order.status && to === status,
  );
}

async function changeStatus(
  model: Model,
  order: ModelOrder,
  { account, status, isAllowed }: { account: Account; status: OrderStatus; isAllowed: boolean },
) {
  const options = { params: { id: order.id }, body: { status, reason: '测试原因' } };
  await expectDecision(isAllowed, account.callRoute('changeOrderStatus', options));
  if (isAllowed) Object.assign(order, { status, statusHour: model.currentHour });
  return { isAllowed, request: order.request };
}

export const ORDER_ACTIONS: Record<string, Action> = {
  async changeOrderStatus(model, random) {
    const transition = pickBiased(random, [...PARTY_TRANSITIONS], ({ to }) => to !== 'cancelled');
    const order = pickBiased(random, model.orders, ({ status }) => status === transition.from);
    if (!order) return undefined;
    const actor = pickBiased(random, model.users, (user) => user === order[transition.party]);
    const status = pickBiased(random, [...ORDER_STATUSES], (value) => value === transition.to);
    const isAllowed = canChangeStatus(actor, order, status);
    return changeStatus(model, order, { account: actor.account, status, isAllowed });
  },

  async resolveDispute(model, random) {
    const order = pickBiased(random, model.orders, ({ status }) => status === 'disputed');
    if (!order) return undefined;
    return changeStatus(model, order, {
      account: model.operator,
      status: random.pickItem(['completed', 'cancelled'] as const),
      isAllowed: order.status === 'disputed',
    });
  },

  async reviewOrder(model, random) {
    const order = pickBiased(random, model.orders, ({ status }) => status === 'completed');
    if (!order) return undefined;
    const actor = pickBiased(random, model.users, (user) => user === order.customer);
    const rating = random.pickInteger(1, 5);
    const isAllowed = actor === order.customer && order.status === 'completed' && !order.rating;
    await expectDecision(
      isAllowed,
      actor.account.callRoute('reviewOrder', { params: { id: order.id }, body: { rating } }),
    );
    if (isAllowed) order.rating = rating;
    return { isAllowed, request: order.request };
  },
};
