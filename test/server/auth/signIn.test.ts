import { describe, expect, test, vi } from 'vitest';

import { createAccount } from '@/dev/api/accounts';
import { ApiClient } from '@/dev/api/apiClient';

import { createUser, generatePhone } from '../../support/builders';
import { DAY_SECONDS, HOUR_SECONDS } from '../../support/clockControl';
import { findTablesContaining } from '../../support/databaseScan';
import { startServerForFile } from '../../support/serverPerFile';
import { connectSocket } from '../../support/sockets';

const server = await startServerForFile();
const client = new ApiClient(server.url);

async function requestCode(phone) {
  await client.callRoute('requestSignInCode', { body: { phone } });
  return server.findLastCode(phone);
}

async function requestCodes(phone, codeCount, intervalSeconds) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(phone);
    server.clock.addSeconds(intervalSeconds);
  }
}

function verifyCode(phone, code) {
  return client.callRoute('signIn', { body: { phone, code } });
}

async function enterWrongCodes(phone, attemptCount) {
  const wrongCode = server.findLastCode(phone) === '000000' ? '000001' : '000000';
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(verifyCode(phone, wrongCode)).rejects.toMatchObject({ code: 'code_incorrect' });
  }
}

describe('a code', () => {
  test('is six digits, sent with a template and its text', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);

    expect(code).toMatch(/^\d{6}$/);
    expect(server.sms.messages.at(-1)).toMatchObject({
      to: phone,
      template: 'sign_in_code',
      text: expect.stringContaining(code),
    });
  });

  test('creates an account with no role and no digit in its name', async () => {
    const phone = generatePhone();
    const { user } = await verifyCode(phone, await requestCode(phone));

    expect(user).toMatchObject({ phone, roles: [], displayName: expect.stringMatching(/^\D+$/) });
  });

  test('opens the same account however the number is spelled', async () => {
    const account = await createAccount(server, '+8619200000000', []);
    await requestCode('\u202a+86 192-0000-0000\u202c');

    const { user } = await verifyCode('１９２００００００００', server.findLastCode(account.phone));

    expect(user.id).toBe(account.id);
  });

  test('works once', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    await verifyCode(phone, code);

    await expect(verifyCode(phone, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('does not work for another number', async () => {
    const code = await requestCode(generatePhone());

    await expect(verifyCode(generatePhone(), code)).rejects.toMatchObject({ status: 400 });
  });

  test('lasts five minutes', async () => {
    const phones = [generatePhone(), generatePhone()];
    const codes = await Promise.all(phones.map(requestCode));

    server.clock.addSeconds(270);
    await expect(verifyCode(phones[0], codes[0])).resolves.toHaveProperty('token');
    server.clock.addSeconds(30);
    await expect(verifyCode(phones[1], codes[1])).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('works on the fifth try', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    await enterWrongCodes(phone, 4);

    await expect(verifyCode(phone, code)).resolves.toHaveProperty('token');
  });

  test('is void after five wrong tries', async () => {
    const phone = generatePhone();
    const code = await requestCode(phone);
    await enterWrongCodes(phone, 5);

    await expect(verifyCode(phone, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('is stored only as a hash', async () => {
    const code = await requestCode(generatePhone());
    const rows = await server.db.selectFrom('signInCodes').selectAll().execute();

    expect(rows.flatMap(Object.values).map(String)).not.toContain(code);
  });

  test('is acknowledged alike whether or not the number has an account', async () => {
    const phones = [(await createUser(server)).phone, generatePhone()];
    const receipts = await Promise.all(
      phones.map((phone) => client.callRoute('requestSignInCode', { body: { phone } })),
    );

    expect(receipts[0]).toEqual(receipts[1]);
  });
});

describe('the send limits', () => {
  test.each([
    ['code_minute_limit', 1, 30, 60],
    ['code_hour_limit', 5, 700, HOUR_SECONDS],
    ['code_day_limit', 10, 8500, DAY_SECONDS],
  ])('%s allows a number %i in its window', async (code, limit, intervalSeconds, windowSeconds) => {
    const phone = generatePhone();
    await requestCodes(phone, limit, intervalSeconds);

    await expect(requestCode(phone)).rejects.toMatchObject({
      status: 429,
      code,
      fields: { phone: expect.stringContaining(` ${limit} `) },
    });
    server.clock.addSeconds(windowSeconds - limit * intervalSeconds);
    await expect(requestCode(phone)).resolves.toMatch(/^\d{6}$/);
  });

  test('one IP address gets 300 codes an hour, whatever it puts in X-Forwarded-For', async () => {
    const sendCodeRequest = (index) =>
      client.callRoute('requestSignInCode', {
        body: { phone: generatePhone() },
        headers: { 'x-forwarded-for': `192.0.2.${index % 256}` },
      });
    server.clock.addSeconds(HOUR_SECONDS);
    for (let index = 0; index < 300; index += 1) await sendCodeRequest(index);

    await expect(sendCodeRequest(300)).rejects.toMatchObject({ code: 'code_network_limit' });
    server.clock.addSeconds(HOUR_SECONDS);
    await expect(sendCodeRequest(301)).resolves.toHaveProperty('expiresInSeconds', 300);
  });

  test('a code that the gateway refused does not count', async () => {
    const phone = generatePhone();
    vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('Expected SMS gateway failure'));

    await expect(requestCode(phone)).rejects.toMatchObject({ code: 'sms_failed' });
    await expect(requestCode(phone)).resolves.toMatch(/^\d{6}$/);
  });
});

describe('a session', () => {
  test('has its token stored nowhere', async () => {
    const phone = generatePhone();
    const { token } = await verifyCode(phone, await requestCode(phone));

    expect(await findTablesContaining(server, token)).toEqual([]);
  });

  test('lasts 90 days from its last use', async () => {
    const [activeUser, idleUser] = [await createUser(server), await createUser(server)];
    server.clock.addSeconds(89 * DAY_SECONDS);
    await activeUser.callRoute('getMe');
    server.clock.addSeconds(DAY_SECONDS);

    await expect(activeUser.callRoute('getMe')).resolves.toHaveProperty('id', activeUser.id);
    await expect(idleUser.callRoute('getMe')).rejects.toMatchObject({ status: 401 });
  });

  test('ends on sign-out, and leaves other devices signed in', async () => {
    const user = await createUser(server);
    const otherDevice = await createAccount(server, user.phone, []);
    await user.callRoute('signOut');

    await expect(user.callRoute('getMe')).rejects.toMatchObject({ status: 401 });
    await expect(otherDevice.callRoute('getMe')).resolves.toHaveProperty('id', user.id);
  });

  test.each(['signOut', 'deleteMe'])('loses its socket on %s', async (routeName) => {
    const user = await createUser(server);
    const socket = await connectSocket(user);
    await user.callRoute(routeName);

    await expect.poll(() => socket.connected).toBe(false);
    await expect(connectSocket(user)).rejects.toThrow('unauthenticated');
  });
});

describe('roles', () => {
  test('a user can add the other role, and holds each once', async () => {
    const user = await createUser(server, 'customer');
    await user.callRoute('addRole', { body: { role: 'worker' } });

    const { roles } = await user.callRoute('addRole', { body: { role: 'worker' } });

    expect(roles).toEqual(['customer', 'worker']);
  });

  test('no route grants the operator role', async () => {
    const user = await createUser(server);

    await expect(user.callRoute('addRole', { body: { role: 'operator' } })).rejects.toHaveProperty(
      'fields.role',
    );
    expect((await user.callRoute('updateMe', { body: { roles: ['operator'] } })).roles).toEqual([]);
  });
});
