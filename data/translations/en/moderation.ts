import type { moderation as zh } from '../zh/moderation';

export const moderation: typeof zh = {
  flag: {
    title: {
      request: 'Flag this request',
      response: 'Flag this quote',
      review: 'Flag this review',
      reply: 'Flag this reply',
    },
    message: 'Our staff will check it. The author is not told who flagged it.',
    reasons: {
      request: ['Not a real job', 'Advert or scam', 'Illegal or unsafe work', 'Abusive content'],
      response: ['Bait price', 'Asks for money first', 'Advert or scam', 'Abusive content'],
      review: ['Not true', 'Reveals personal details', 'Advert or scam', 'Abusive content'],
    },
    alsoBlock: 'Also block this person',
    submit: 'Send flag',
    sent: 'Flag sent. We will check it soon',
  },
  block: {
    action: 'Block this worker',
    confirmTitle: 'Block {{name}}?',
    effect: 'You will not be matched again, and open quotes between you are withdrawn.',
    confirm: 'Block',
    notice: 'You blocked this worker and will not be matched again.',
    undo: 'Unblock',
    undoFor: 'Unblock {{name}}',
    undone: 'Unblocked',
    listTitle: 'Blocked users',
    since: 'Blocked on {{date}}',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: "You can block someone when you flag them, or from a worker's page.",
  },
};
