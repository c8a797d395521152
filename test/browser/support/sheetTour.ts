import { expect, type Page } from '@playwright/test';

import type { zh } from '@/data/translations/zh';

/** By role and screen of the screen tour: the buttons that open a sheet, dialog or viewer. */
export function listSheetButtons(texts: typeof zh): Record<string, Record<string, string[]>> {
  const { customer, moderation, operator, orders, photos, profile, requests, worker } = texts;
  return {
    customer: {
      postRequest: [`${customer.post.trade},`, customer.address.changeLabel],
      requestDetail: [
        requests.quotes.choose,
        moderation.flag.title.response,
        photos.view.replace('{{position}}', '1'),
      ],
      assignedOrder: [orders.proposal.time.action, orders.cancel.action],
      orderToConfirm: [orders.dispute.action],
      profile: [profile.language.title, profile.deletion.title],
      addresses: [customer.addresses.add],
    },
    worker: {
      assignedOrder: [orders.doorCode.enter, orders.proposal.price.action],
      orderInProgress: [orders.finish.action],
      ownPage: [worker.reviews.reply],
      workerProfile: [`${worker.onboarding.trades},`, `${worker.onboarding.base},`],
      certificates: [worker.certificates.add],
    },
    operator: {
      workerCase: [operator.decisions.rejectWorker.label],
    },
  };
}

export async function openSheet(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog').getByRole('button').first()).toBeInViewport({ ratio: 1 });
}

/** Escape is the browser's equivalent of Android's back button. */
export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
