import type { requests as zh } from '../zh/requests';

export const requests: typeof zh = {
  tabs: { active: 'Active', completed: 'Completed', cancelled: 'Cancelled' },
  list: {
    post: 'Post a request',
    empty: {
      active: {
        title: 'No active requests',
        message: 'Say what needs doing, and verified workers nearby will quote.',
      },
      completed: {
        title: 'No completed orders',
        message: 'Each finished job stays here with its price, photos and warranty.',
      },
      cancelled: {
        title: 'No cancelled requests',
        message: 'Cancelled and expired requests stay here, ready to republish.',
      },
    },
  },
  card: {
    quoteCount_one: 'View {{count}} quote',
    quoteCount_other: 'Compare {{count}} quotes',
    noQuotes: 'No quotes yet',
    republishHint: 'You can republish this',
    answerProposal: 'Answer {{name}}’s proposal',
    confirmWork: 'Check {{name}}’s work',
    writeReview: 'Review {{name}}',
    budget: 'Budget {{amount}}',
  },
  facts: { time: 'Time', place: 'Address', district: 'District', budget: 'Budget' },
  detail: {
    title: 'Request Detail',
    factsTitle: 'Your request',
    expiresIn: 'Expires in {{duration}}',
    matching: 'Telling workers nearby…',
    notified_one: '{{count}} worker nearby was told',
    notified_other: '{{count}} workers nearby were told',
    noneNotified: 'No worker nearby takes this job right now',
    headline: {
      open: 'Waiting for quotes',
      quoted: 'Choose your worker',
      assigned: 'You chose {{name}}',
      expired: 'This request expired',
      cancelled: 'This request was cancelled',
    },
    explanation: {
      assigned: 'Progress, chat and calls are in the order.',
      expired: 'No worker was chosen within {{hours}} hours. You can publish it again as it was.',
      cancelled: 'If you still need the work done, publish it again as it was.',
    },
    viewOrder: 'View order',
    edit: 'Edit request',
  },
  help: {
    noWorkers: {
      title: 'Let support find someone',
      message: 'Your request stays open for workers who become available.',
    },
    noQuotes: {
      title: 'No quote after {{minutes}} minutes',
      message: 'If it cannot wait, support can help you reach a worker.',
    },
  },
  cancel: {
    action: 'Cancel request',
    title: 'Cancel this request?',
    message: 'Workers can no longer quote, and any quotes are closed.',
    confirm: 'Cancel it',
    keep: 'Keep it',
  },
  republish: {
    action: 'Republish',
    done: 'Request republished',
  },
  quotes: {
    title: 'Quotes ({{quoteCount}})',
    waiting: 'Quotes appear here as they arrive, and you are notified of each one.',
    cardLabel: 'Quote from {{name}}',
    sortLabel: 'Sort quotes by',
    sort: { price: 'Price', rating: 'Rating', distance: 'Distance' },
    lowest: 'Lowest',
    showMore: 'Show more quotes',
    choose: 'Choose this worker',
    chooseTitle: 'Choose {{name}}?',
    chooseMessage:
      'The price is locked at {{amount}} and changes only if you agree. The worker will see your full address. You pay the worker directly.',
    chooseConfirm: 'Choose',
  },
  terms: {
    labourCny: 'Labour',
    materialsCny: 'Materials',
    callOutCny: 'Call-out',
    arrival: 'Arrives within {{duration}} of being chosen',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    warranty_one: '{{count}}-day warranty',
    warranty_other: '{{count}}-day warranty',
    noWarranty: 'No warranty',
  },
};
