import type { JobRequest } from '@jianglin/contract';

/** Most urgent first: a worker who has proposed a change may be waiting on site. */
const CUSTOMER_TASKS = ['answerProposal', 'chooseQuote', 'confirmWork', 'writeReview'] as const;
type CustomerTask = (typeof CUSTOMER_TASKS)[number];

/** Returns what the request or its order is waiting for the customer to do, if anything. */
export function findCustomerTask(request: JobRequest): CustomerTask | undefined {
  const { order, status, responseCount } = request;
  if (!order) return status === 'open' && responseCount > 0 ? 'chooseQuote' : undefined;
  if (order.hasProposalToAnswer) return 'answerProposal';
  if (order.status === 'awaiting_confirmation') return 'confirmWork';
  return order.status === 'completed' && !order.hasReview ? 'writeReview' : undefined;
}

function getPriorityRank(request: JobRequest): number {
  const task = findCustomerTask(request);
  if (task) return CUSTOMER_TASKS.indexOf(task);
  return CUSTOMER_TASKS.length + (request.order ? 0 : 1);
}

/** Sorts requests with a customer task first, then orders, then requests without quotes. */
export function sortRequestsByPriority(requests: readonly JobRequest[]): JobRequest[] {
  return [...requests].sort((first, second) => getPriorityRank(first) - getPriorityRank(second));
}
