import { ORDER_ACTIONS } from './orderActions';
import { REQUEST_ACTIONS } from './requestActions';
import {
  advanceHours,
  closeRequest,
  createModelUser,
  isActive,
  listOpenRequests,
  withdrawResponses,
} from './state';
import { type Action, expectDecision, pickBiased } from './step';

export const ACTIONS: Record<string, Action> = {
  ...REQUEST_ACTIONS,
  ...ORDER_ACTIONS,

  async toggleSuspension(model, random) {
    const worker = pickBiased(random, model.users, (user) => user.isSuspended);
    worker.isSuspended = !worker.isSuspended;
    await model.operator.callRoute('decideVerification', {
      params: { userId: worker.account.id },
      body: { verification: worker.isSuspended ? 'suspended' : 'verified', reason: '测试原因' },
    });
    if (worker.isSuspended) withdrawResponses(model, worker);
    return { isAllowed: true };
  },

  async deleteAccount(model, random) {
    const index = random.pickInteger(0, model.users.length - 1);
    const user = model.users[index];
    const isAllowed = !model.orders.some(
      (order) => isActive(order) && (order.customer === user || order.worker === user),
    );
    await expectDecision(isAllowed, user.account.callRoute('deleteMe'));
    if (!isAllowed) return { isAllowed };
    user.isDeleted = true;
    withdrawResponses(model, user);
    for (const request of listOpenRequests(model, user)) closeRequest(request, 'cancelled');
    model.users[index] = await createModelUser(model, index);
    return { isAllowed };
  },

  /** Half of the jumps leave the scheduler behind, because deadlines must hold without it. */
  async advanceClock(model, random) {
    const hours = random.pickItem([1, 1, 23, 24, 24, 48, 71, 72]);
    model.server.clock.addSeconds(hours * 3600);
    if (random.pickItem([true, false])) await model.server.runDueTasks();
    advanceHours(model, hours);
    return { isAllowed: true };
  },
};

/** Each action's name, repeated by its relative frequency. */
export const WEIGHTED_ACTION_NAMES = Object.entries({
  publishRequest: 10,
  editRequest: 2,
  cancelRequest: 3,
  submitResponse: 12,
  withdrawResponse: 4,
  chooseResponse: 4,
  changeOrderStatus: 16,
  resolveDispute: 2,
  reviewOrder: 3,
  toggleSuspension: 1,
  deleteAccount: 1,
  advanceClock: 1,
}).flatMap(([name, weight]) => Array<string>(weight).fill(name));
