import { zh } from '@/data/translations/zh';

const { common, customer, moderation, operator, orders, profile, requests, support, worker } = zh;

/**
 * For each link of the screen tour, in Chinese: a heading of its screen, and the buttons that open
 * a sheet, dialog or photo viewer.
 */
export const SCREEN_CONTENTS = {
  customer: {
    home: { heading: customer.home.activeOrders },
    tradeGroup: { heading: '水路维修' },
    postRequest: {
      heading: customer.post.title,
      sheetButtons: [`${customer.post.trade},`, customer.address.changeLabel],
    },
    myRequests: { heading: common.tabs.MyRequests },
    requestDetail: {
      heading: requests.detail.headline.quoted,
      sheetButtons: [
        requests.quotes.choose,
        moderation.flag.title.response,
        zh.photos.view.replace('{{position}}', '1'),
      ],
    },
    workerPage: { heading: worker.page.title },
    assignedOrder: {
      heading: orders.status.customer.assigned.headline,
      sheetButtons: [orders.proposal.time.action, orders.cancel.action],
    },
    orderWithProposal: { heading: orders.status.customer.in_progress.headline },
    orderToConfirm: {
      heading: orders.status.customer.awaiting_confirmation.headline,
      sheetButtons: [orders.dispute.action],
    },
    completedOrder: { heading: orders.status.customer.completed.headline },
    review: { heading: orders.review.title },
    report: { heading: orders.report.title },
    messages: { heading: common.tabs.Messages },
    chat: { heading: '王师傅（演示）' },
    inbox: { heading: common.notifications },
    profile: {
      heading: profile.sections.account,
      sheetButtons: [profile.language.title, profile.deletion.title],
    },
    editProfile: { heading: profile.edit.title },
    addresses: { heading: customer.addresses.title, sheetButtons: [customer.addresses.add] },
    blockedUsers: { heading: moderation.block.listTitle },
    support: { heading: support.title },
    about: { heading: support.about.title },
    privacyPolicy: { heading: support.legal.privacy },
  },
  worker: {
    jobFeed: { heading: common.tabs.JobFeed },
    jobDetail: { heading: worker.job.title },
    myJobs: { heading: common.tabs.MyJobs },
    assignedOrder: {
      heading: orders.status.worker.assigned.headline,
      sheetButtons: [orders.doorCode.enter, orders.proposal.price.action],
    },
    orderInProgress: {
      heading: orders.status.worker.in_progress.headline,
      sheetButtons: [orders.finish.action],
    },
    ownPage: { heading: worker.page.title, sheetButtons: [worker.reviews.reply] },
    cancelledOrder: { heading: '您取消了订单' },
    workerProfile: {
      heading: worker.onboarding.editTitle,
      sheetButtons: [`${worker.onboarding.trades},`, `${worker.onboarding.base},`],
    },
    certificates: { heading: worker.certificates.title, sheetButtons: [worker.certificates.add] },
    notificationSettings: { heading: zh.notifications.settings.title },
    profile: { heading: profile.sections.account },
  },
  operator: {
    queue: { heading: common.tabs.OperatorQueue },
    workerCase: {
      heading: operator.worker.title,
      sheetButtons: [operator.decisions.rejectWorker.label],
    },
    disputeCase: { heading: operator.order.timeline },
    reportCase: { heading: operator.order.timeline },
    certificateCase: { heading: operator.certificate.title },
    flagCase: { heading: operator.flag.title },
    lookup: { heading: operator.lookup.title },
    catalogueEditor: { heading: common.tabs.CatalogueEditor },
  },
};
