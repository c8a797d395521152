import type { OrderStatus } from '@jianglin/contract';
import { expect, type Page } from '@playwright/test';

import type { Account } from '@/dev/api/accounts';
import { getTradeId } from '@/dev/api/scenarios';
import { CURRENT_JOBS, PAST_JOBS } from '@/dev/seed/demoJobs';
import { seedAccounts } from '@/dev/seed/seedAccounts';
import { seedJob } from '@/dev/seed/seedJobs';

import { connectSocket } from '../../support/sockets';
import type { TestServer } from '../../support/testServer';

async function sendChatText(sender: Account, orderId: string, text: string) {
  const socket = await connectSocket(sender);
  await socket.emitWithAck('chat:send', { orderId, text, clientId: crypto.randomUUID() });
  socket.close();
}

/** Seeds the demo data, and returns each role's account with a link to each of its screens. */
export async function seedScreenTour(server: TestServer) {
  const accounts = await seedAccounts(server);
  for (const job of [...PAST_JOBS, ...CURRENT_JOBS]) await seedJob(server, accounts, job);
  await server.runDueTasks();

  const { customer, plumber, applicant, operator } = accounts;
  const { items: requests } = await customer.callRoute('listRequests');
  const getOrderId = (status: OrderStatus) =>
    requests.find(({ order }) => order?.status === status)!.order!.id;
  const quotedRequestId = requests[0].id;
  const { groups } = await customer.callRoute('getCatalogue');
  const [report] = (await operator.callRoute('listReportCases')).items;
  const [certificate] = (await operator.callRoute('listCertificateCases')).items;
  const [flag] = (await operator.callRoute('listFlagCases')).items;
  await sendChatText(customer, getOrderId('assigned'), '师傅，大概几点能到？');
  await sendChatText(plumber, getOrderId('assigned'), '已经出发了，二十分钟左右到。');

  return {
    customer: {
      account: customer,
      links: {
        home: 'home',
        tradeGroup: `trade-group/${groups[4].id}`,
        postRequest: `post-request?tradeId=${await getTradeId(server, 'pipe_repair')}`,
        myRequests: 'my-requests',
        requestDetail: `request/${quotedRequestId}`,
        workerPage: `worker/${plumber.id}`,
        assignedOrder: `order/${getOrderId('assigned')}`,
        orderWithProposal: `order/${getOrderId('in_progress')}`,
        orderToConfirm: `order/${getOrderId('awaiting_confirmation')}`,
        completedOrder: `order/${getOrderId('completed')}`,
        review: `order/${getOrderId('completed')}/review`,
        report: `order/${getOrderId('assigned')}/report`,
        messages: 'messages',
        chat: `order/${getOrderId('assigned')}/chat`,
        inbox: 'inbox',
        profile: 'profile',
        editProfile: 'profile/edit',
        addresses: 'addresses',
        blockedUsers: 'profile/blocked',
        support: 'support',
        about: 'about',
        privacyPolicy: 'legal/privacy',
      },
    },
    worker: {
      account: plumber,
      links: {
        jobFeed: 'job-feed',
        jobDetail: `job/${quotedRequestId}`,
        myJobs: 'my-jobs',
        assignedOrder: `order/${getOrderId('assigned')}`,
        orderInProgress: `order/${getOrderId('in_progress')}`,
        ownPage: `worker/${plumber.id}`,
        cancelledOrder: `order/${getOrderId('cancelled')}`,
        workerProfile: 'worker-onboarding',
        certificates: 'certificates',
        notificationSettings: 'profile/notifications',
        profile: 'profile',
      },
    },
    operator: {
      account: operator,
      links: {
        queue: 'queue',
        workerCase: `queue/worker/${applicant.id}`,
        disputeCase: `queue/order/${getOrderId('disputed')}`,
        reportCase: `queue/order/${report.orderId}?reportId=${report.id}`,
        certificateCase: `queue/certificate/${certificate.id}`,
        flagCase: `queue/flag/${flag.id}`,
        lookup: 'lookup',
        catalogueEditor: 'catalogue-editor',
      },
    },
  };
}

/** Opens a link in the running app, and waits until its screen has a control and no skeleton. */
export async function openScreen(page: Page, link: string) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await page.evaluate(async (path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, `/${link}`);
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
