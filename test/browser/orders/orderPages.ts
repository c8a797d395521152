import type { Page } from '@playwright/test';

import type { Account } from '@/dev/api/accounts';

interface Booking {
  customer: Account;
  worker: Account;
  order: { id: string };
}

/** Opens Order Detail on the customer's phone and on the worker's. */
export async function openOrderPages(
  openApp: (options: { account: Account; path: string }) => Promise<Page>,
  { customer, worker, order }: Booking,
) {
  async function openOrder(account: Account) {
    const page = await openApp({ account, path: `order/${order.id}` });
    await page.getByRole('heading', { name: 'Timeline' }).waitFor();
    return page;
  }
  const [customerPage, workerPage] = await Promise.all([openOrder(customer), openOrder(worker)]);
  return { customerPage, workerPage };
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function getTimelineStep(page: Page, title: string) {
  return page.getByRole('listitem').filter({ hasText: title });
}
