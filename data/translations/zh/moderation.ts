export const moderation = {
  flag: {
    title: {
      request: '举报这条需求',
      response: '举报这个报价',
      review: '举报这条评价',
      reply: '举报这条回复',
    },
    message: '平台会人工核实，不会告诉对方是谁举报的。',
    reasons: {
      request: ['虚假需求', '广告或诈骗', '违法或危险的活儿', '辱骂或不当内容'],
      response: ['虚假低价', '要求先转账', '广告或诈骗', '辱骂或不当内容'],
      review: ['与事实不符', '泄露个人信息', '广告或诈骗', '辱骂或不当内容'],
    },
    alsoBlock: '同时拉黑对方',
    submit: '提交举报',
    sent: '已收到举报，我们会尽快核实',
  },
  block: {
    action: '拉黑这位师傅',
    confirmTitle: '拉黑{{name}}？',
    effect: '以后不再为你们匹配，未选定的报价会撤回。',
    confirm: '拉黑',
    notice: '您已拉黑这位师傅，不会再为你们匹配。',
    undo: '解除拉黑',
    undoFor: '解除拉黑 {{name}}',
    undone: '已解除拉黑',
    listTitle: '黑名单',
    since: '{{date}}拉黑',
    emptyTitle: '黑名单是空的',
    emptyMessage: '不想再遇到某个人，可以在举报时或在师傅主页拉黑对方。',
  },
};
