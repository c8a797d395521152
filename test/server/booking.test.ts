import { expect, test } from 'vitest';

import { createOrder } from '../support/builders';
import { startServerForFile } from '../support/serverPerFile';

const server = await startServerForFile();

test('a booking runs from publishing to a completed order', async () => {
  const { order } = await createOrder(server, { status: 'completed' });

  expect(order.events.map(({ status, actor }) => [status, actor])).toEqual([
    ['assigned', 'customer'],
    ['in_progress', 'worker'],
    ['awaiting_confirmation', 'worker'],
    ['completed', 'customer'],
  ]);
});
