import type { LocalizedText } from './language';

/** The screen that a notification opens. */
export type NotificationTarget = 'job' | 'request' | 'order' | 'chat' | 'feed' | 'certificates';

/** The setting that silences a notification. `account` notifications always alert. */
export type NotificationCategory = 'newJobs' | 'quotes' | 'orders' | 'chat' | 'account';

interface NotificationDefinition {
  category: NotificationCategory;
  target: NotificationTarget;
  title: LocalizedText;
}

function defineNotification(
  category: NotificationCategory,
  target: NotificationTarget,
  zh: string,
  en: string,
): NotificationDefinition {
  return { category, target, title: { zh, en } };
}

export const NOTIFICATION_TYPES = {
  new_job: defineNotification('newJobs', 'job', '附近有新活儿', 'New job nearby'),
  job_reposted: defineNotification(
    'newJobs',
    'job',
    '您报过价的活儿又在找师傅',
    'A job you quoted on is open again',
  ),
  job_cancelled: defineNotification(
    'quotes',
    'job',
    '客户取消了需求',
    'The customer cancelled the request',
  ),
  job_expired: defineNotification(
    'quotes',
    'job',
    '您报价的需求已过期',
    'A request you quoted on has expired',
  ),
  new_quote: defineNotification('quotes', 'request', '有师傅给您报价了', 'You have a new quote'),
  quote_chosen: defineNotification(
    'orders',
    'order',
    '客户选了您，请准备上门',
    'The customer chose you',
  ),
  quote_declined: defineNotification(
    'quotes',
    'job',
    '客户选了别的师傅',
    'The customer chose another worker',
  ),
  request_expired: defineNotification(
    'quotes',
    'request',
    '需求已过期，可以重新发布',
    'Your request has expired. You can republish it',
  ),
  order_started: defineNotification('orders', 'order', '师傅已开工', 'Work has started'),
  order_finished: defineNotification(
    'orders',
    'order',
    '师傅已完工，请验收',
    'The work is done. Please confirm it',
  ),
  order_completed: defineNotification('orders', 'order', '订单已完成', 'The order is completed'),
  order_disputed: defineNotification(
    'orders',
    'order',
    '客户对完工有异议，平台将介入',
    'The customer raised a dispute',
  ),
  order_cancelled: defineNotification('orders', 'order', '订单已取消', 'The order was cancelled'),
  auto_complete_reminder: defineNotification(
    'orders',
    'order',
    '订单将在 24 小时内自动完成，请验收',
    'Your order completes automatically within 24 hours',
  ),
  change_proposed: defineNotification(
    'orders',
    'order',
    '对方想改价格或时间，请确认',
    'A new price or time needs your answer',
  ),
  change_accepted: defineNotification(
    'orders',
    'order',
    '对方同意了您的变更',
    'Your proposal was accepted',
  ),
  change_declined: defineNotification(
    'orders',
    'order',
    '对方没有同意您的变更',
    'Your proposal was declined',
  ),
  review_received: defineNotification(
    'orders',
    'order',
    '您收到一条新评价',
    'You have a new review',
  ),
  report_resolved: defineNotification(
    'account',
    'order',
    '您的投诉已有处理结果',
    'Your report has been resolved',
  ),
  chat_message: defineNotification('chat', 'chat', '您有新消息', 'You have a new message'),
  verification_approved: defineNotification(
    'account',
    'feed',
    '审核通过，可以接单了',
    'You are verified and can take jobs',
  ),
  verification_rejected: defineNotification(
    'account',
    'feed',
    '审核未通过，请修改后重新提交',
    'Your verification needs corrections',
  ),
  verification_suspended: defineNotification(
    'account',
    'feed',
    '您的接单资格已被暂停',
    'Your worker account is suspended',
  ),
  certificate_approved: defineNotification(
    'account',
    'certificates',
    '证书已核验',
    'Your certificate is approved',
  ),
  certificate_rejected: defineNotification(
    'account',
    'certificates',
    '证书未通过核验',
    'Your certificate was not accepted',
  ),
} satisfies Record<string, NotificationDefinition>;

export type NotificationType = keyof typeof NOTIFICATION_TYPES;
