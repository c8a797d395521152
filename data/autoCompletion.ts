import { listOrderTransitions } from '@jianglin/contract';

/** How long an order waits for the customer's confirmation, as the help and legal texts state it. */
export const AUTO_COMPLETION_HOURS = listOrderTransitions('awaiting_confirmation', 'system')[0]
  ?.deadlineHours;
