import { describe, expect, test } from 'vitest';

import { getTradeId } from '@/dev/api/scenarios';

import { chooseQuote, listAuditEntries, updateWorkerProfile } from '../../support/apiActions';
import {
  createPendingWorker,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
} from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();
const operator = await createUser(server, 'operator', 'customer');

async function getGroup(key) {
  const { groups } = await operator.callRoute('getCatalogue');
  return groups.find((group) => group.key === key);
}

async function createTrade(groupKey, name, nameEn) {
  const groupId = (await getGroup(groupKey)).id;
  return operator.callRoute('createTrade', { body: { groupId, name, nameEn } });
}

async function updateTrade(tradeKey, body) {
  return operator.callRoute('updateTrade', {
    params: { id: await getTradeId(server, tradeKey) },
    body,
  });
}

test('the migration installs twelve groups, each ending in its one catch-all', async () => {
  const { groups } = await operator.callRoute('getCatalogue');

  expect(groups.map(({ nameEn }) => nameEn)).toEqual([
    'Home renovation',
    'Construction engineering',
    'Renovation support',
    'Drain unblocking',
    'Water repair',
    'Locks',
    'Electrical repair',
    'Home cleaning',
    'Gardening and delivery',
    'Appliance repair',
    'Appliance cleaning',
    'Appliance installation',
  ]);
  for (const { trades } of groups) {
    expect(trades.filter(({ isCatchAll }) => isCatchAll)).toEqual([trades.at(-1)]);
  }
});

test('a new trade is listed with its pinyin, before the catch-all', async () => {
  const { id } = await createTrade('home_cleaning', '擦玻璃', 'Window cleaning');

  expect((await getGroup('home_cleaning')).trades.at(-2)).toMatchObject({ id, pinyin: 'ca bo li' });
});

test('a name may repeat across groups, but not within one', async () => {
  await expect(createTrade('construction', '木工', 'Carpentry')).resolves.toHaveProperty(
    'active',
    true,
  );
  await expect(createTrade('construction', '木工', 'Joinery')).rejects.toHaveProperty(
    'fields.name',
  );
  await expect(createTrade('construction', '细木工', 'CARPENTRY')).rejects.toHaveProperty(
    'fields.nameEn',
  );
});

test('renaming keeps the id, updates the pinyin and is recorded', async () => {
  const { id } = await updateTrade('gardener', { name: '花匠' });

  expect((await getGroup('gardening')).trades[0]).toMatchObject({
    id,
    name: '花匠',
    nameEn: 'Gardener',
    pinyin: 'hua jiang',
  });
  expect(await listAuditEntries(server, id)).toMatchObject([
    { actorId: operator.id, action: 'trade_saved' },
  ]);
});

test('a catch-all cannot be deactivated', async () => {
  await expect(updateTrade('other_locks', { active: false })).rejects.toMatchObject({
    code: 'catch_all_required',
  });
});

describe('a deactivated trade', () => {
  test('is listed apart, so that existing records can name it', async () => {
    const trade = await updateTrade('car_unlocking', { active: false });
    const { trades, inactiveTrades } = await getGroup('locks');

    expect(trades.map(({ id }) => id)).not.toContain(trade.id);
    expect(inactiveTrades).toEqual([trade]);
  });

  test('is refused in new requests and profiles', async () => {
    const { id } = await updateTrade('signage', { active: false });

    await expect(publishRequest(server, operator, { tradeId: id })).rejects.toHaveProperty(
      'fields.tradeId',
    );
    await expect(createPendingWorker(server, { tradeIds: [id] })).rejects.toHaveProperty(
      'fields.tradeIds',
    );
  });

  test('stays usable in existing requests and profiles', async () => {
    const tradeId = await getTradeId(server, 'welding');
    const worker = await createVerifiedWorker(server, { tradeIds: [tradeId] });
    const { customer, response } = await createQuotedRequest(server, {
      worker,
      request: { tradeId },
    });
    await updateTrade('welding', { active: false });

    expect((await updateWorkerProfile(worker, { bio: '电焊' })).tradeIds).toEqual([tradeId]);
    expect((await chooseQuote(customer, response.id)).tradeId).toBe(tradeId);
  });

  test('can be reactivated', async () => {
    await updateTrade('rebar', { active: false });
    const { id } = await updateTrade('rebar', { active: true });

    expect((await publishRequest(server, operator, { tradeId: id })).status).toBe('open');
  });
});
