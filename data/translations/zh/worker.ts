export const worker = {
  identity: {
    jobsDone_one: '完成 {{count}} 单',
    jobsDone_other: '完成 {{count}} 单',
    keptQuote: '{{percent}}% 没加价',
  },
  reviews: {
    stars: '{{rating}} 星',
    workerReply: '师傅回复',
    reply: '回复',
    replyTitle: '回复评价',
    replyLabel: '回复内容',
    replyHint: '所有人都能看到，只能回复一次',
    sendReply: '发布回复',
  },
};
