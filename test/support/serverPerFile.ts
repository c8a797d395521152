import { afterAll, beforeEach } from 'vitest';

import { startTestServer } from './testServer';

/**
 * Starts one server for a Vitest file. Each test gets a default location more than 100 km from
 * every other test's, so that tests do not match each other's workers and requests.
 */
export async function startServerForFile() {
  const server = await startTestServer();
  let testIndex = 0;
  beforeEach(() => {
    const lat = 20.1234 + 1.5 * Math.floor(testIndex / 30);
    const lng = 80.1234 + 1.5 * (testIndex % 30);
    server.location = { ...server.location, lat, lng };
    testIndex += 1;
  });
  afterAll(server.stop);
  return server;
}
