import { grantOperatorRole } from '@jianglin/server/accounts/operatorRole';
import { describe, expect, test } from 'vitest';

import { createAccount } from '@/dev/api/accounts';
import { getTradeId } from '@/dev/api/scenarios';

import {
  changeStatus,
  chooseQuote,
  decideVerification,
  getJob,
  listFeedIds,
  listNotificationTypes,
  updateWorkerProfile,
  uploadJpeg,
} from '../../support/apiActions';
import {
  buildProfileBody,
  createOrder,
  createPendingWorker,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
  submitQuote,
} from '../../support/builders';
import { DAY_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const REASON = '证件照片看不清';

const server = await startServerForFile();

async function createWorkerIn(verification) {
  const worker = await (verification === 'suspended'
    ? createVerifiedWorker(server)
    : createPendingWorker(server));
  if (verification !== 'pending') await decideVerification(server, worker.id, verification, REASON);
  return worker;
}

describe('onboarding', () => {
  test.each([
    ['idConsent', { idConsent: false }],
    ['realName', { realName: ' ' }],
    ['tradeIds', { tradeIds: [] }],
    ['tradeIds', { tradeIds: [crypto.randomUUID()] }],
    ['radiusKm', { radiusKm: 4 }],
    ['radiusKm', { radiusKm: 51 }],
    ['baseLat', { baseLat: 0, baseLng: 0 }],
    ['idPhotoUrl', { idPhotoUrl: 'https://example.com/id.jpg' }],
  ])('a bad %s is reported on that field (case %#)', async (fieldName, fields) => {
    await expect(createPendingWorker(server, fields)).rejects.toHaveProperty(`fields.${fieldName}`);
  });

  test('a worker holds at most ten trades', async () => {
    const trades = await server.db.selectFrom('trades').select('id').limit(11).execute();
    const tradeIds = trades.map(({ id }) => id);
    const worker = await createPendingWorker(server, { tradeIds: tradeIds.slice(1) });

    await expect(updateWorkerProfile(worker, { tradeIds })).rejects.toMatchObject({
      fields: { tradeIds: expect.stringContaining('10') },
    });
  });

  test.each([
    ['王建国', '王师傅'],
    ['欧阳明', '欧阳师傅'],
    ['艾力·买买提', '艾力师傅'],
  ])('%s is shown as %s', async (realName, expectedName) => {
    const worker = await createPendingWorker(server, { realName });

    expect((await worker.callRoute('getMe')).displayName).toBe(expectedName);
  });

  test('a display name that the user chose is kept', async () => {
    const worker = await createPendingWorker(server);
    await worker.callRoute('updateMe', { body: { displayName: '老王水电' } });
    await updateWorkerProfile(worker);

    expect((await worker.callRoute('getMe')).displayName).toBe('老王水电');
  });
});

describe.each(['pending', 'rejected', 'suspended'])('a %s worker', (verification) => {
  test('can neither see, hear of nor quote on a job', async () => {
    const worker = await createWorkerIn(verification);
    const { id } = await publishRequest(server, await createUser(server, 'customer'));
    await server.runDueTasks();
    const refusal = { status: 403, code: 'worker_not_verified' };

    await expect(listFeedIds(worker)).rejects.toMatchObject(refusal);
    await expect(getJob(worker, id)).rejects.toMatchObject(refusal);
    await expect(submitQuote(worker, id)).rejects.toMatchObject(refusal);
    expect(await listNotificationTypes(worker)).not.toContain('new_job');
  });

  test('sees their status and its reason', async () => {
    const worker = await createWorkerIn(verification);
    const rejectReason = verification === 'pending' ? null : REASON;

    expect((await worker.callRoute('getMe')).worker).toMatchObject({ verification, rejectReason });
  });
});

describe('a decision', () => {
  test.each([
    ['verified', 'verification_approved'],
    ['rejected', 'verification_rejected'],
    ['suspended', 'verification_suspended'],
  ])('of %s is announced once, and cannot be repeated', async (verification, type) => {
    const worker = await createWorkerIn(verification);

    await expect(decideVerification(server, worker.id, verification, REASON)).rejects.toMatchObject(
      { code: 'already_decided' },
    );
    expect((await listNotificationTypes(worker)).lastIndexOf(type)).toBe(0);
  });

  test.each([
    ['pending', 'rejected'],
    ['verified', 'suspended'],
  ])('from %s to %s needs a reason', async (current, verification) => {
    const worker = await createWorkerIn(current);

    await expect(decideVerification(server, worker.id, verification)).rejects.toHaveProperty(
      'fields.reason',
    );
  });

  test("is refused on the operator's own profile", async () => {
    const worker = await createPendingWorker(server);
    await grantOperatorRole(server.db, worker.phone);
    const decision = { params: { userId: worker.id }, body: { verification: 'verified' } };

    await expect(worker.callRoute('decideVerification', decision)).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  test('is refused when the submission changed after the operator opened it', async () => {
    const worker = await createPendingWorker(server);
    const operator = await createUser(server, 'operator');
    const params = { userId: worker.id };
    const { submittedAt } = await operator.callRoute('getWorkerCase', { params });
    await updateWorkerProfile(worker, { realName: '李测试' });

    await expect(
      operator.callRoute('decideVerification', {
        params,
        body: { verification: 'verified', submittedAt },
      }),
    ).rejects.toMatchObject({ code: 'submission_changed' });
  });
});

describe('editing the profile', () => {
  test('returns a rejected worker to pending', async () => {
    expect(await updateWorkerProfile(await createWorkerIn('rejected'))).toMatchObject({
      verification: 'pending',
      rejectReason: null,
    });
  });

  test('with a new ID photo returns to pending', async () => {
    const worker = await createVerifiedWorker(server);
    const idPhotoUrl = await uploadJpeg(worker, 'id');

    expect((await updateWorkerProfile(worker, { idPhotoUrl })).verification).toBe('pending');
  });

  test('with a new real name returns to pending, so the worker cannot be chosen', async () => {
    const { customer, worker, response } = await createQuotedRequest(server);

    expect((await updateWorkerProfile(worker, { realName: '李测试' })).verification).toBe(
      'pending',
    );
    await expect(chooseQuote(customer, response.id)).rejects.toMatchObject({
      code: 'response_not_active',
    });
  });

  test('with new trades, base, radius and bio stays verified, and matches anew', async () => {
    const worker = await createVerifiedWorker(server);
    const tradeId = await getTradeId(server, 'tiling');
    const lat = server.location.lat + 0.5;
    const request = await publishRequest(server, await createUser(server, 'customer'), {
      tradeId,
      lat,
    });

    await updateWorkerProfile(worker, {
      tradeIds: [tradeId],
      baseLat: lat - 0.2,
      radiusKm: 30,
      bio: '贴砖',
    });

    expect(await listFeedIds(worker)).toEqual([request.id]);
  });

  test('moves the base or radius ten times a day', async () => {
    const worker = await createVerifiedWorker(server);
    for (let radiusKm = 11; radiusKm <= 20; radiusKm += 1)
      await updateWorkerProfile(worker, { radiusKm });

    await expect(updateWorkerProfile(worker, { baseLat: 40 })).rejects.toMatchObject({
      code: 'service_area_limit',
    });
    await expect(updateWorkerProfile(worker, { bio: '新简介' })).resolves.toHaveProperty(
      'bio',
      '新简介',
    );
    server.clock.addSeconds(DAY_SECONDS);
    await expect(updateWorkerProfile(worker, { baseLat: 40 })).resolves.toHaveProperty(
      'baseLat',
      40,
    );
  });
});

describe('a suspension', () => {
  test('withdraws active quotes', async () => {
    const { customer, worker, response } = await createQuotedRequest(server);
    await decideVerification(server, worker.id, 'suspended', REASON);

    await expect(chooseQuote(customer, response.id)).rejects.toMatchObject({
      code: 'response_not_active',
    });
  });

  test('lets the worker finish an order in progress', async () => {
    const { worker, order } = await createOrder(server, { status: 'in_progress' });
    await decideVerification(server, worker.id, 'suspended', REASON);

    expect((await changeStatus(worker, order.id, 'awaiting_confirmation')).status).toBe(
      'awaiting_confirmation',
    );
  });

  test('survives resubmitting', async () => {
    const worker = await createWorkerIn('suspended');

    expect((await updateWorkerProfile(worker, { realName: '李测试' })).verification).toBe(
      'suspended',
    );
  });

  test('survives deleting the account and rejoining', async () => {
    const worker = await createWorkerIn('suspended');
    await worker.callRoute('deleteMe');
    const newAccount = await createAccount(server, worker.phone, ['worker']);

    const profile = await newAccount.callRoute('saveWorkerProfile', {
      body: await buildProfileBody(server, newAccount),
    });

    expect(profile).toMatchObject({ verification: 'suspended', rejectReason: REASON });
  });

  test('does not return after reinstatement', async () => {
    const worker = await createWorkerIn('suspended');
    await decideVerification(server, worker.id, 'verified', '申诉成立');

    expect(await listFeedIds(worker)).toEqual([]);
    expect((await updateWorkerProfile(worker, { realName: '李测试' })).verification).toBe(
      'pending',
    );
  });
});
