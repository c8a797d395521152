import type { orders as zh } from '../zh/orders';

export const orders: typeof zh = {
  actor: {
    viewer: 'You',
    customer: 'The customer',
    worker: 'The worker',
    operator: 'Support',
    system: 'The system',
  },
  timeline: {
    title: 'Timeline',
    event: {
      assigned: '{{actor}} chose the quote',
      in_progress: '{{actor}} started work',
      awaiting_confirmation: '{{actor}} finished work',
      completed: '{{actor}} confirmed completion',
      disputed: '{{actor}} raised a dispute',
      cancelled: '{{actor}} cancelled the order',
    },
    autoCompleted: 'Completed automatically',
    pending: {
      in_progress: 'Work starts',
      awaiting_confirmation: 'Work is finished',
      completed: 'Customer confirms',
      decision: 'Support decides',
    },
    doorCheck: 'Door code confirmed',
    priceProposal: '{{actor}} proposed a price',
    timeProposal: '{{actor}} proposed a time',
    proposalStatus: {
      open: 'Waiting',
      accepted: 'Accepted',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
      lapsed: 'Lapsed',
    },
  },
};
