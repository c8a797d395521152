import { grantOperatorRole } from '@jianglin/server/accounts/operatorRole';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  changeStatus,
  getOrder,
  getWorker,
  listAuditEntries,
  listNotificationTypes,
  reportOrder,
  uploadJpeg,
} from '../../support/apiActions';
import {
  createOrder,
  createPendingWorker,
  createUser,
  createVerifiedWorker,
} from '../../support/builders';
import { advanceToChinaTime, getServerDate } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();
let operator;

beforeEach(async () => {
  operator = await createUser(server, 'operator');
});

function resolveReport(account, id) {
  return account.callRoute('resolveReport', { params: { id }, body: { resolution: '已电话协调' } });
}

async function addCertificate(worker, expiresOn = getServerDate(server, 1)) {
  const photoUrl = await uploadJpeg(worker, 'certificate');
  return worker.callRoute('addCertificate', { body: { kind: 'electrician', photoUrl, expiresOn } });
}

function decideCertificate(account, id, status, reason) {
  return account.callRoute('decideCertificate', { params: { id }, body: { status, reason } });
}

async function createReport() {
  const { customer, order } = await createOrder(server);
  return reportOrder(customer, order.id);
}

test.each([
  ['workers', 'listWorkerCases', () => createPendingWorker(server)],
  [
    'disputes',
    'listDisputes',
    async () => (await createOrder(server, { status: 'disputed' })).order,
  ],
  ['reports', 'listReportCases', createReport],
  [
    'certificates',
    'listCertificateCases',
    async () => addCertificate(await createVerifiedWorker(server)),
  ],
])(
  'the queue of %s is counted, and listed oldest first',
  async (queueName, routeName, createCase) => {
    const expectedIds = [(await createCase()).id, (await createCase()).id];
    const { items } = await operator.callRoute(routeName);

    expect(items.map((item) => item.id ?? item.userId).slice(-2)).toEqual(expectedIds);
    expect((await operator.callRoute('getQueueCounts'))[queueName]).toBe(items.length);
  },
);

test('each verification decision is recorded with its operator and reason', async () => {
  const worker = await createPendingWorker(server);
  for (const body of [
    { verification: 'verified' },
    { verification: 'suspended', reason: '多次爽约' },
  ]) {
    await operator.callRoute('decideVerification', { params: { userId: worker.id }, body });
  }

  expect(await listAuditEntries(server, worker.id)).toEqual([
    { actorId: operator.id, action: 'worker_verified', detail: null },
    { actorId: operator.id, action: 'worker_suspended', detail: '多次爽约' },
  ]);
});

test('a dispute is decided once, on record', async () => {
  const { order } = await createOrder(server, { status: 'disputed' });
  await changeStatus(operator, order.id, 'cancelled', '未修好');

  await expect(changeStatus(operator, order.id, 'completed', '已修好')).rejects.toMatchObject({
    code: 'already_decided',
  });
  expect(await listAuditEntries(server, order.id)).toEqual([
    { actorId: operator.id, action: 'order_cancelled', detail: '未修好' },
  ]);
});

test("granting the role keeps the user's language", async () => {
  const user = await createUser(server);
  await user.callRoute('updateMe', { body: { language: 'en' } });
  await grantOperatorRole(server.db, user.phone);

  expect(await user.callRoute('getMe')).toMatchObject({ roles: ['operator'], language: 'en' });
});

describe('a report', () => {
  let booking;
  let report;

  beforeEach(async () => {
    booking = await createOrder(server, { status: 'in_progress' });
    report = await reportOrder(booking.customer, booking.order.id);
  });

  test('is hidden from the other party', async () => {
    expect((await getOrder(booking.worker, report.orderId)).reports).toEqual([]);
    expect((await getOrder(operator, report.orderId)).reports).toMatchObject([{ id: report.id }]);
  });

  test('cannot be filed again while it is open', async () => {
    await expect(reportOrder(booking.customer, report.orderId)).rejects.toMatchObject({
      code: 'report_pending',
    });
  });

  test('gives its resolution to the reporter, and leaves the order as it is', async () => {
    await resolveReport(operator, report.id);

    expect(await getOrder(booking.customer, report.orderId)).toMatchObject({
      status: 'in_progress',
      reports: [{ status: 'resolved', resolution: '已电话协调' }],
    });
    expect((await listNotificationTypes(booking.customer))[0]).toBe('report_resolved');
  });

  test('is resolved once, on record', async () => {
    await resolveReport(operator, report.id);

    await expect(resolveReport(operator, report.id)).rejects.toMatchObject({
      code: 'already_decided',
    });
    expect(await listAuditEntries(server, report.id)).toMatchObject([{ actorId: operator.id }]);
  });

  test('once resolved, no longer lets an operator close the order', async () => {
    await resolveReport(operator, report.id);

    await expect(changeStatus(operator, report.orderId, 'cancelled', '原因')).rejects.toMatchObject(
      { code: 'invalid_transition' },
    );
  });

  test('is resolved when an operator closes its order', async () => {
    expect(await changeStatus(operator, report.orderId, 'cancelled', '师傅失联')).toMatchObject({
      cancelledBy: 'operator',
      reports: [{ status: 'resolved', resolution: '师傅失联' }],
    });
  });

  test('cannot be resolved by an operator who is a party', async () => {
    await grantOperatorRole(server.db, booking.worker.phone);

    await expect(resolveReport(booking.worker, report.id)).rejects.toMatchObject({
      code: 'own_case',
    });
  });
});

describe('a certificate', () => {
  let worker;
  let certificate;

  async function listShownKinds() {
    return (await getWorker(operator, worker.id)).certificates.map(({ kind }) => kind);
  }

  beforeEach(async () => {
    worker = await createVerifiedWorker(server);
    certificate = await addCertificate(worker);
  });

  test('shows, without its photo, only once an operator has checked it', async () => {
    expect(await listShownKinds()).toEqual([]);
    await decideCertificate(operator, certificate.id, 'verified');

    expect((await getWorker(operator, worker.id)).certificates).toEqual([
      { kind: 'electrician', expiresOn: certificate.expiresOn },
    ]);
  });

  test('drops off at midnight in China after its last day', async () => {
    await decideCertificate(operator, certificate.id, 'verified');

    await advanceToChinaTime(server, '23:55');
    expect(await listShownKinds()).toEqual(['electrician']);
    await advanceToChinaTime(server, '00:01');
    expect(await listShownKinds()).toEqual([]);
  });

  test('that is rejected shows its reason to the worker alone', async () => {
    await decideCertificate(operator, certificate.id, 'rejected', '姓名不符');

    expect((await worker.callRoute('listCertificates')).items).toMatchObject([
      { rejectReason: '姓名不符' },
    ]);
    expect(await listShownKinds()).toEqual([]);
  });

  test('is decided once, on record', async () => {
    await decideCertificate(operator, certificate.id, 'verified');

    await expect(
      decideCertificate(operator, certificate.id, 'rejected', '原因'),
    ).rejects.toMatchObject({ code: 'already_decided' });
    expect(await listAuditEntries(server, certificate.id)).toMatchObject([
      { actorId: operator.id },
    ]);
  });

  test('cannot be approved by its holder', async () => {
    await grantOperatorRole(server.db, worker.phone);

    await expect(decideCertificate(worker, certificate.id, 'verified')).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  test('is refused while one of its kind is pending', async () => {
    await expect(addCertificate(worker)).rejects.toMatchObject({ code: 'certificate_pending' });
  });

  test('is refused when it has already expired', async () => {
    await expect(addCertificate(worker, getServerDate(server, -1))).rejects.toMatchObject({
      code: 'certificate_expired',
    });
  });

  test('can be removed by its holder', async () => {
    await decideCertificate(operator, certificate.id, 'verified');
    await worker.callRoute('deleteCertificate', { params: { id: certificate.id } });

    expect(await listShownKinds()).toEqual([]);
  });
});

describe('the hotline look-up', () => {
  function lookUpOrders(query) {
    return operator.callRoute('lookUpOrders', { body: { query } });
  }

  test('finds an order by its number, as a caller reads it out', async () => {
    const { order } = await createOrder(server);

    expect(
      await lookUpOrders(`#${order.number.slice(0, 4)} ${order.number.slice(4)}`),
    ).toMatchObject({ orders: [{ id: order.id }] });
  });

  test("finds a caller's orders by phone number, on record", async () => {
    const { customer, order } = await createOrder(server);

    expect(await lookUpOrders(customer.phone.slice(3))).toMatchObject({
      user: { id: customer.id },
      orders: [{ id: order.id }],
    });
    expect(await listAuditEntries(server, customer.id)).toMatchObject([
      { actorId: operator.id, action: 'phone_looked_up' },
    ]);
  });

  test('refuses any other text on its field', async () => {
    await expect(lookUpOrders('%')).rejects.toHaveProperty('fields.query');
  });
});
