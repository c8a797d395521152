import type { Order, OrderStatus } from '@jianglin/contract';

import type { Account, ServerAccess } from './accounts';

type StatusStep = [party: 'customer' | 'worker', status: OrderStatus];

const START: StatusStep = ['worker', 'in_progress'];
const FINISH: StatusStep = ['worker', 'awaiting_confirmation'];

const STEPS_TO_STATUS: Record<OrderStatus, StatusStep[]> = {
  assigned: [],
  in_progress: [START],
  awaiting_confirmation: [START, FINISH],
  completed: [START, FINISH, ['customer', 'completed']],
  disputed: [START, FINISH, ['customer', 'disputed']],
  cancelled: [['worker', 'cancelled']],
};

const STATUS_REASONS: Partial<Record<OrderStatus, string>> = {
  disputed: '修完当晚又开始漏水',
  cancelled: '临时有事，赶不过去',
};

export async function getTradeId(
  { db }: Pick<ServerAccess, 'db'>,
  tradeKey: string,
): Promise<string> {
  const trade = await db
    .selectFrom('trades')
    .select('id')
    .where('key', '=', tradeKey)
    .executeTakeFirstOrThrow();
  return trade.id;
}

/** Takes a newly assigned order to `targetStatus` through its parties' own calls. */
export async function advanceOrder(
  parties: { customer: Account; worker: Account },
  assignedOrder: Order,
  targetStatus: OrderStatus,
): Promise<Order> {
  let order = assignedOrder;
  for (const [party, status] of STEPS_TO_STATUS[targetStatus]) {
    order = await parties[party].callRoute('changeOrderStatus', {
      params: { id: order.id },
      body: { status, reason: STATUS_REASONS[status] },
    });
  }
  return order;
}
