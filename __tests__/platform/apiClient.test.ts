import { expect, test } from '@jest/globals';
import { SERVER_TIME_HEADER } from '@jianglin/contract';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient } from '@/services/api/client';
import { getServerNow } from '@/services/serverClock';
import { buildFailure, installFakeApi } from '@/test/fakes/fakeApi';

function createTestClient() {
  return createApiClient({ apiUrl: 'http://127.0.0.1', token: 'secret', onError: () => {} });
}

function installResponse(overrides: Partial<AxiosResponse>) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const response = { status: 200, statusText: '', headers: {}, data: {}, config, ...overrides };
    if (response.status >= 400) throw new AxiosError('', '', config, null, response);
    return response;
  };
  return requests;
}

test('a request carries the token, the language and a 15 s timeout', async () => {
  const requests = installResponse({});
  await createTestClient().callRoute('getMe', {});

  expect(requests[0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer secret', 'Accept-Language': 'zh' },
  });
});

test.each(['timeout', 'unreachable'] as const)('no response becomes a %s error', async (code) => {
  installFakeApi({ getMe: buildFailure(code) });

  await expect(createTestClient().callRoute('getMe', {})).rejects.toMatchObject({ code });
});

test("a proxy's error page becomes service_unavailable", async () => {
  installResponse({ status: 502, data: '<html>Bad Gateway</html>' });

  await expect(createTestClient().callRoute('getMe', {})).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

test("the clock follows the server's time header", async () => {
  const serverTime = '2030-05-05T00:00:00.000Z';
  installResponse({ headers: { [SERVER_TIME_HEADER]: serverTime } });
  await createTestClient().callRoute('getMe', {});

  expect(getServerNow().toISOString()).toBe(serverTime);
});
