import { readFile } from 'node:fs/promises';

import { type CertificateKind, getChinaDate, type UploadPurpose } from '@jianglin/contract';
import { addYears } from 'date-fns/addYears';

import { type Account, createAccount, type ServerAccess } from '../api/accounts';
import { getTradeId } from '../api/scenarios';
import { DEMO_LOCATION } from './demoLocation';
import { TEST_LOGINS, type TestLogin } from './testLogins';

export type DemoAccounts = Record<keyof typeof TEST_LOGINS, Account>;

const WORKER_TRADE_KEYS = [
  'tap_repair',
  'pipe_repair',
  'toilet_repair',
  'basin_repair',
  'toilet_unblocking',
  'floor_drain_unblocking',
  'switch_repair',
];

export async function uploadDemoPhoto(account: Account, purpose: UploadPurpose): Promise<string> {
  const fileName = purpose === 'request' ? 'leakingTap.png' : 'document.png';
  return account.uploadPhoto(purpose, await readFile(`dev/seed/photos/${fileName}`));
}

async function seedAccount(
  server: ServerAccess,
  { phone, role, displayName }: TestLogin,
): Promise<Account> {
  const account = await createAccount(server, `+86${phone}`, [role]);
  await account.callRoute('updateMe', { body: { displayName } });
  return account;
}

async function seedWorker(
  server: ServerAccess,
  login: TestLogin,
  latitudeOffset: number,
): Promise<Account> {
  const worker = await seedAccount(server, login);
  await worker.callRoute('saveWorkerProfile', {
    body: {
      realName: `${login.displayName.charAt(0)}演示`,
      idPhotoUrl: await uploadDemoPhoto(worker, 'id'),
      idConsent: true,
      tradeIds: await Promise.all(
        WORKER_TRADE_KEYS.map((tradeKey) => getTradeId(server, tradeKey)),
      ),
      baseLat: DEMO_LOCATION.lat + latitudeOffset,
      baseLng: DEMO_LOCATION.lng,
      baseDistrict: DEMO_LOCATION.district,
      radiusKm: 15,
      bio: '做水电维修二十年，常用配件随车带，先报价再动手。（演示数据）',
    },
  });
  return worker;
}

async function seedCertificate(worker: Account, kind: CertificateKind): Promise<string> {
  const photoUrl = await uploadDemoPhoto(worker, 'certificate');
  const expiresOn = getChinaDate(addYears(new Date(), 2));
  const { id } = await worker.callRoute('addCertificate', { body: { kind, photoUrl, expiresOn } });
  return id;
}

export async function seedAccounts(server: ServerAccess): Promise<DemoAccounts> {
  const accounts = {
    operator: await seedAccount(server, TEST_LOGINS.operator),
    customer: await seedAccount(server, TEST_LOGINS.customer),
    neighbour: await seedAccount(server, TEST_LOGINS.neighbour),
    plumber: await seedWorker(server, TEST_LOGINS.plumber, 0.012),
    handyman: await seedWorker(server, TEST_LOGINS.handyman, -0.03),
    electrician: await seedWorker(server, TEST_LOGINS.electrician, 0.02),
    applicant: await seedWorker(server, TEST_LOGINS.applicant, 0.04),
    rejected: await seedWorker(server, TEST_LOGINS.rejected, -0.02),
  };
  const { operator, plumber, handyman, electrician, rejected } = accounts;
  for (const worker of [plumber, handyman, electrician]) {
    await operator.callRoute('decideVerification', {
      params: { userId: worker.id },
      body: { verification: 'verified' },
    });
  }
  await operator.callRoute('decideVerification', {
    params: { userId: rejected.id },
    body: { verification: 'rejected', reason: '证件照片模糊，看不清姓名' },
  });
  await operator.callRoute('decideCertificate', {
    params: { id: await seedCertificate(plumber, 'electrician') },
    body: { status: 'verified' },
  });
  await seedCertificate(electrician, 'work_at_height');
  return accounts;
}
