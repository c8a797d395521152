import { findDistrict } from '@jianglin/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  cancelRequest,
  changeStatus,
  chooseQuote,
  getRequest,
  listAllItems,
  listFeedIds,
  listNotificationTypes,
  republishRequest,
  uploadJpeg,
  withdrawQuote,
} from '../../support/apiActions';
import {
  buildRequestBody,
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  moveNorth,
  publishRequest,
  submitQuote,
} from '../../support/builders';
import { advanceToChinaTime, getServerDate, HOUR_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();
let customer;

beforeEach(async () => {
  customer = await createUser(server, 'customer');
});

async function editRequest(id, fields) {
  return customer.callRoute('editRequest', {
    params: { id },
    body: await buildRequestBody(server, fields),
  });
}

function publishForSlot(slotDate, slotPart) {
  return publishRequest(server, customer, { timePref: 'slot', slotDate, slotPart });
}

describe('publishing', () => {
  test('free text is stored as typed', async () => {
    const fields = {
      description: `漏水！！（３楼），<b>"急"</b>；'; drop table users; -- \\n %_ 😭\n第二行`,
      addressLine: '１８号－５０２，Ａ座',
    };
    const { id } = await publishRequest(server, customer, fields);

    expect(await getRequest(customer, id)).toMatchObject(fields);
  });

  test("without coordinates the district's centre is used, and marked approximate", async () => {
    const { lat, lng } = findDistrict('110105');
    const fields = { district: '110105', lat: undefined, lng: undefined };

    expect(await publishRequest(server, customer, fields)).toMatchObject({
      lat,
      lng,
      isApproximate: true,
    });
  });

  test.each([
    ['description', { description: '水龙头漏水' }],
    ['addressLine', { addressLine: ' ' }],
    ['district', { district: '810001' }],
    ['tradeId', { tradeId: crypto.randomUUID() }],
    ['budgetCny', { budgetCny: '1.5' }],
    ['lng', { lng: null }],
    ['lat', { lat: 120.1, lng: 30.2 }],
    ['slotDate', { timePref: 'slot', slotPart: 'morning' }],
    ['slotDate', { timePref: 'slot', slotDate: '2099-02-30', slotPart: 'morning' }],
    ['slotPart', { timePref: 'slot', slotDate: '2099-02-01' }],
  ])('a bad %s is reported on that field (case %#)', async (fieldName, fields) => {
    await expect(publishRequest(server, customer, fields)).rejects.toMatchObject({
      status: 400,
      fields: { [fieldName]: expect.any(String) },
    });
  });

  test('a slot is accepted until it ends in China', async () => {
    const today = await advanceToChinaTime(server, '12:01');

    await expect(publishForSlot(today, 'morning')).rejects.toHaveProperty('fields.slotPart');
    await expect(publishForSlot(today, 'afternoon')).resolves.toHaveProperty('slotDate', today);
  });

  test('after midnight in China, the date in UTC is already past', async () => {
    const today = await advanceToChinaTime(server, '00:30');

    await expect(publishForSlot(getServerDate(server, -1), 'evening')).rejects.toHaveProperty(
      'fields.slotDate',
    );
    await expect(publishForSlot(today, 'morning')).resolves.toHaveProperty('slotDate', today);
  });

  test('a sixth open request is refused until one closes', async () => {
    const requests = await Promise.all(
      Array.from({ length: 5 }, () => publishRequest(server, customer)),
    );

    await expect(publishRequest(server, customer)).rejects.toMatchObject({
      code: 'open_request_limit',
      body: { message: expect.stringContaining('5') },
    });
    await cancelRequest(customer, requests[0].id);
    await expect(publishRequest(server, customer)).resolves.toHaveProperty('status', 'open');
  });
});

describe('editing', () => {
  test('keeps the expiry', async () => {
    const { id, expiresAt } = await publishRequest(server, customer);
    await server.advanceClock(HOUR_SECONDS);

    expect(await editRequest(id, { budgetCny: '¥1,280' })).toMatchObject({
      budgetCny: 1280,
      expiresAt,
    });
  });

  test('ends with any response, even a withdrawn one', async () => {
    const { worker, request, response } = await createQuotedRequest(server, { customer });
    await withdrawQuote(worker, response.id);

    await expect(editRequest(request.id, {})).rejects.toMatchObject({
      code: 'request_has_responses',
    });
  });

  test('notifies only the workers who newly match', async () => {
    const nearWorker = await createVerifiedWorker(server);
    const farWorker = await createVerifiedWorker(server, {
      baseLat: moveNorth(server.location, 15).lat,
    });
    const { id } = await publishRequest(server, customer);
    await server.runDueTasks();
    expect(await listNotificationTypes(farWorker)).not.toContain('new_job');

    await editRequest(id, moveNorth(server.location, 8));
    await server.runDueTasks();

    for (const worker of [nearWorker, farWorker]) {
      expect(await listNotificationTypes(worker)).toEqual(['new_job', 'verification_approved']);
    }
  });
});

describe('cancelling', () => {
  test('removes the job from the feed and tells its quoters', async () => {
    const { worker, request } = await createQuotedRequest(server, { customer });

    expect(await cancelRequest(customer, request.id)).toMatchObject({
      status: 'cancelled',
      responses: [{ status: 'declined' }],
    });
    expect(await listFeedIds(worker)).toEqual([]);
    expect(await listNotificationTypes(worker)).toContain('job_cancelled');
  });

  test('is refused once a worker is chosen', async () => {
    const { request } = await createOrder(server, { customer });

    await expect(cancelRequest(customer, request.id)).rejects.toMatchObject({
      code: 'request_not_open',
    });
  });
});

describe('republishing', () => {
  test('makes an open copy with the photos, and leaves the original expired', async () => {
    const fields = {
      budgetCny: 200,
      photoUrls: [await uploadJpeg(customer, 'request')],
      ...server.location,
    };
    const original = await publishRequest(server, customer, fields);
    await server.advanceClock(72 * HOUR_SECONDS);

    expect(await republishRequest(customer, original.id)).toMatchObject({
      ...fields,
      status: 'open',
    });
    expect((await getRequest(customer, original.id)).status).toBe('expired');
  });

  test.each([createQuotedRequest, createOrder])(
    'is refused while the original is active (case %#)',
    async (createOriginal) => {
      const { request } = await createOriginal(server, { customer });

      await expect(republishRequest(customer, request.id)).rejects.toMatchObject({
        code: 'request_still_active',
      });
    },
  );

  test('asks for a new date when the slot has ended', async () => {
    const { id } = await publishForSlot(getServerDate(server, 1), 'morning');
    await server.advanceClock(72 * HOUR_SECONDS);

    await expect(republishRequest(customer, id)).rejects.toHaveProperty('fields.slotDate');
  });

  test('after a cancelled order tells the earlier quoters first, and once', async () => {
    const { worker, request, response } = await createQuotedRequest(server, { customer });
    const earlierQuoter = await createVerifiedWorker(server);
    await submitQuote(earlierQuoter, request.id);
    const order = await chooseQuote(customer, response.id);
    await changeStatus(worker, order.id, 'cancelled', '来不了');

    await republishRequest(customer, request.id);
    const typesOnAnswer = await listNotificationTypes(earlierQuoter);
    await server.runDueTasks();

    expect(typesOnAnswer[0]).toBe('job_reposted');
    expect(await listNotificationTypes(earlierQuoter)).toEqual(typesOnAnswer);
    expect(await listNotificationTypes(worker)).not.toContain('job_reposted');
  });

  test("naming another customer's request as the source tells none of its quoters", async () => {
    const other = await createQuotedRequest(server);
    await cancelRequest(other.customer, other.request.id);
    await publishRequest(server, customer, { sourceRequestId: other.request.id });

    expect(await listNotificationTypes(other.worker)).not.toContain('job_reposted');
  });
});

describe('the list', () => {
  test.each([
    ['disputed', 'active'],
    ['completed', 'completed'],
    ['cancelled', 'cancelled'],
  ])('shows the still assigned request of a %s order under %s', async (status, tab) => {
    const { worker } = await createOrder(server, { customer, status });
    const expectedPage = { items: [{ status: 'assigned', order: { status } }] };

    expect(await customer.callRoute('listRequests', { query: { tab } })).toMatchObject(
      expectedPage,
    );
    expect(await worker.callRoute('listJobs', { query: { tab } })).toMatchObject(expectedPage);
  });

  test('pages newest first', async () => {
    const expectedIds = [];
    for (let index = 0; index < 22; index += 1) {
      const { id } = await publishRequest(server, customer);
      await cancelRequest(customer, id);
      expectedIds.unshift(id);
    }

    const requests = await listAllItems((cursor) =>
      customer.callRoute('listRequests', { query: { cursor } }),
    );

    expect(requests.map(({ id }) => id)).toEqual(expectedIds);
  });
});
