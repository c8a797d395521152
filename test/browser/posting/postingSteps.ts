import type { Page } from '@playwright/test';

import type { Account } from '@/dev/api/accounts';
import { getTradeId } from '@/dev/api/scenarios';

import { createUser } from '../../support/builders';
import type { TestServer } from '../../support/testServer';

export const DESCRIPTION = 'The kitchen tap drips all night';

export async function createReturningCustomer(server: TestServer) {
  const customer = await createUser(server, 'customer');
  await customer.callRoute('createAddress', {
    body: { addressLine: '测试路 18 号', ...server.location },
  });
  return customer;
}

export async function getTapRepairPath(server: TestServer) {
  return `post-request?tradeId=${await getTradeId(server, 'tap_repair')}`;
}

export function getDescriptionField(page: Page) {
  return page.getByRole('textbox', { name: 'Description' });
}

export function getPublishButton(page: Page) {
  return page.getByRole('button', { name: 'Publish', exact: true });
}

export async function publishForm(page: Page) {
  await getPublishButton(page).click();
  await page.waitForURL('**/request/*');
}

export async function listRequests(customer: Account) {
  return (await customer.callRoute('listRequests', { query: {} })).items;
}
