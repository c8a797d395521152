import type { Order, RequestDetail } from '@jianglin/contract';

import type { Account, ServerAccess } from '../api/accounts';
import { advanceOrder, getTradeId } from '../api/scenarios';
import type { DemoJob, DemoWorkerName } from './demoJobs';
import { DEMO_LOCATION } from './demoLocation';
import { type DemoAccounts, uploadDemoPhoto } from './seedAccounts';

const CALL_OUT_CNY = 30;
const WORKER_NAMES: DemoWorkerName[] = ['plumber', 'handyman', 'electrician'];

const ADDRESSES = {
  customer: { ...DEMO_LOCATION, addressLine: '演示路 18 号 3 幢 502 室' },
  neighbour: {
    ...DEMO_LOCATION,
    lng: DEMO_LOCATION.lng - 0.03,
    addressLine: '演示新村 7 幢 201 室',
  },
};

async function publishDemoRequest(
  server: ServerAccess,
  customer: Account,
  job: DemoJob,
): Promise<RequestDetail> {
  const address = ADDRESSES[job.customer];
  await customer.callRoute('createAddress', { body: { ...address, label: '家' } });
  return customer.callRoute('publishRequest', {
    body: {
      ...address,
      tradeId: await getTradeId(server, job.tradeKey),
      description: job.description,
      photoUrls: job.tradeKey === 'tap_repair' ? [await uploadDemoPhoto(customer, 'request')] : [],
      timePref: 'asap',
    },
  });
}

async function submitDemoQuotes(
  accounts: DemoAccounts,
  requestId: string,
  job: DemoJob,
): Promise<{ worker: Account; responseId: string }[]> {
  const quotes = [];
  for (const workerName of WORKER_NAMES) {
    const quoteCny = job.quotes[workerName];
    if (!quoteCny) continue;
    const worker = accounts[workerName];
    const breakdown = { callOutCny: CALL_OUT_CNY, labourCny: quoteCny - CALL_OUT_CNY };
    const { id } = await worker.callRoute('submitResponse', {
      params: { id: requestId },
      body: {
        quoteCny,
        ...breakdown,
        note: '带配件上门，修不好不收钱。',
        arrivalMinutes: 60,
        warrantyDays: 90,
      },
    });
    quotes.push({ worker, responseId: id });
  }
  return quotes;
}

async function followUpOnOrder(
  { customer, worker }: { customer: Account; worker: Account },
  order: Order,
  job: DemoJob,
): Promise<void> {
  const params = { id: order.id };
  if (job.review) await customer.callRoute('reviewOrder', { params, body: job.review });
  if (job.followUp === 'proposePrice') {
    await worker.callRoute('proposeChange', {
      params,
      body: { priceCny: order.priceCny + 60, reason: '角阀也锈死了，需要一起换掉。' },
    });
  }
  if (job.followUp === 'reportOrder') {
    await customer.callRoute('reportOrder', {
      params,
      body: { reason: '师傅说去买配件，之后就联系不上了。' },
    });
  }
}

export async function seedJob(
  server: ServerAccess,
  accounts: DemoAccounts,
  job: DemoJob,
): Promise<void> {
  const customer = accounts[job.customer];
  const { id } = await publishDemoRequest(server, customer, job);
  const [firstQuote] = await submitDemoQuotes(accounts, id, job);
  if (job.followUp === 'cancelRequest')
    await customer.callRoute('cancelRequest', { params: { id } });
  if (job.followUp === 'flagRequest') {
    await accounts.handyman.callRoute('createFlag', {
      body: { subjectType: 'request', subjectId: id, reason: '这是广告，不是维修需求' },
    });
  }
  if (!firstQuote || !job.orderStatus) return;

  const parties = { customer, worker: firstQuote.worker };
  const assignedOrder = await customer.callRoute('chooseResponse', {
    params: { id: firstQuote.responseId },
  });
  await followUpOnOrder(parties, await advanceOrder(parties, assignedOrder, job.orderStatus), job);
}
