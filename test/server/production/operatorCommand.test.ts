import { expect, test } from 'vitest';

import { createUser, generatePhone } from '@/test/support/builders';
import { startServerForFile } from '@/test/support/serverPerFile';
import { runOperatorCommand } from '@/test/support/serverProcess';
import { connectSocket } from '@/test/support/sockets';

const server = await startServerForFile();

test('grant adds the role to the account of a number typed with spaces', async () => {
  const user = await createUser(server, 'customer');

  await runOperatorCommand(server.databaseUrl, 'grant', ...user.phone.match(/.{1,4}/g)!);

  expect((await user.callRoute('getMe')).roles).toEqual(['customer', 'operator']);
});

test('revoke signs the operator out of a running server', async () => {
  const operator = await createUser(server, 'operator');
  const socket = await connectSocket(operator);

  await runOperatorCommand(server.databaseUrl, 'revoke', operator.phone);

  await expect(operator.callRoute('getQueueCounts')).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => socket.connected).toBe(false);
});

test('revoke fails for a number that is not an operator', async () => {
  const phone = generatePhone();

  expect(await runOperatorCommand(server.databaseUrl, 'revoke', phone)).toMatchObject({
    exitCode: 1,
    stderr: `${phone} is not an operator.\n`,
  });
});

test('an invalid number prints the usage', async () => {
  expect(await runOperatorCommand(server.databaseUrl, 'grant', '12345')).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('Usage: npm run operator'),
  });
});
