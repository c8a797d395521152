import { reviewOrder } from '../../support/apiActions';
import { createOrder, createUser } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { getCameraButton, uploadPhoto } from '../support/photos';

test("a customer sees the worker's approved certificate and reply on their page", async ({
  server,
  openApp,
}) => {
  const { worker, customer, order } = await createOrder(server, { status: 'completed' });
  const operator = await createUser(server, 'operator');
  await reviewOrder(customer, order.id, 4, 'Quick and tidy');
  const expiryYear = server.clock.getNow().getUTCFullYear() + 6;

  const workerPage = await openApp({ account: worker, path: 'certificates' });
  await workerPage.getByRole('button', { name: 'Add certificate' }).click();
  await workerPage.getByRole('radio', { name: 'Electrician' }).click();
  await uploadPhoto(getCameraButton(workerPage.getByRole('dialog', { name: 'Add certificate' })));
  await workerPage.getByRole('textbox', { name: 'Expiry date' }).fill(`${expiryYear}0517`);
  await workerPage.getByRole('button', { name: 'Submit for checking' }).click();
  const certificateCard = workerPage.getByRole('group', { name: 'Electrician' });
  await expect(certificateCard).toContainText('Pending');

  const { items: certificates } = await operator.callRoute('listCertificateCases', {});
  await operator.callRoute('decideCertificate', {
    params: { id: certificates[0].id },
    body: { status: 'verified' },
  });
  await expect(certificateCard).toContainText('Checked');

  const customerPage = await openApp({ account: customer, path: `worker/${worker.id}` });
  await expect(customerPage.getByText(`Valid until 17 May ${expiryYear}`)).toBeVisible();
  await expect(customerPage.getByRole('img', { name: '4 of 5 stars, 1 review' })).toBeVisible();

  await workerPage.goto(`/worker/${worker.id}`);
  await workerPage.getByRole('button', { name: 'Reply' }).click();
  await workerPage.getByRole('textbox', { name: 'Your reply' }).fill('Thank you, call any time');
  await workerPage.getByRole('button', { name: 'Post reply' }).click();

  await expect(customerPage.getByText('Thank you, call any time')).toBeVisible();
  await expect(workerPage.getByText("Worker's reply")).toBeVisible();
  await expect(workerPage.getByRole('button', { name: 'Reply' })).toHaveCount(0);
});
