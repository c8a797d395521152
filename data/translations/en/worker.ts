import type { worker as zh } from '../zh/worker';

export const worker: typeof zh = {
  identity: {
    jobsDone_one: '{{count}} job done',
    jobsDone_other: '{{count}} jobs done',
    keptQuote: 'Kept to the quote {{percent}}%',
  },
  reviews: {
    stars: '{{rating}} of 5 stars',
    workerReply: "Worker's reply",
    reply: 'Reply',
    replyTitle: 'Reply to this review',
    replyLabel: 'Your reply',
    replyHint: 'Everyone can read it. You can reply only once',
    sendReply: 'Post reply',
  },
};
