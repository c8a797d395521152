export const orders = {
  actor: { viewer: '您', customer: '客户', worker: '师傅', operator: '客服', system: '系统' },
  timeline: {
    title: '订单进度',
    event: {
      assigned: '{{actor}}选定了报价',
      in_progress: '{{actor}}已开工',
      awaiting_confirmation: '{{actor}}已完工',
      completed: '{{actor}}确认完成',
      disputed: '{{actor}}提出异议',
      cancelled: '{{actor}}取消了订单',
    },
    autoCompleted: '到期自动完成',
    pending: {
      in_progress: '上门开工',
      awaiting_confirmation: '完工',
      completed: '客户验收',
      decision: '客服处理争议',
    },
    doorCheck: '上门码核对通过',
    priceProposal: '{{actor}}提出改价',
    timeProposal: '{{actor}}提出改时间',
    proposalStatus: {
      open: '待确认',
      accepted: '已同意',
      declined: '已拒绝',
      withdrawn: '已撤回',
      lapsed: '已失效',
    },
  },
};
