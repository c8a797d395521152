import { listNotificationTypes } from '../../support/apiActions';
import {
  createPendingWorker,
  createUser,
  createVerifiedWorker,
  moveNorth,
  publishRequest,
} from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { waitForPushRegistration } from '../support/pushRegistration';

const DESCRIPTION = 'The kitchen tap drips all night';

test('acceptance check 3: a worker 4 km away gets a push, and the job appears in the feed', async ({
  server,
  openApp,
}) => {
  const worker = await createVerifiedWorker(server);
  const page = await openApp({ account: worker });
  await expect(page.getByText('No jobs nearby right now')).toBeVisible();
  await waitForPushRegistration(server, worker);

  await publishRequest(server, await createUser(server, 'customer'), {
    description: DESCRIPTION,
    ...moveNorth(server.location, 4),
  });

  await expect(page.getByRole('alert')).toContainText(/New job nearby.*Tap repair/);
  await expect(page.getByRole('button', { name: DESCRIPTION })).toContainText(
    /(3\.\d|4(\.\d)?) km/,
  );
  await expect(page.getByRole('heading', { name: '1 job nearby' })).toBeVisible();
});

test('acceptance check 4: a job 15 km away is not in the feed', async ({ server, openApp }) => {
  const worker = await createVerifiedWorker(server);
  await publishRequest(
    server,
    await createUser(server, 'customer'),
    moveNorth(server.location, 15),
  );
  await server.runDueTasks();

  const page = await openApp({ account: worker });

  await expect(page.getByText('No jobs nearby right now')).toBeVisible();
  expect(await listNotificationTypes(worker)).not.toContain('new_job');
});

test('acceptance check 5: a pending worker sees a notice and no requests', async ({
  server,
  openApp,
}) => {
  const worker = await createPendingWorker(server);
  await publishRequest(server, await createUser(server, 'customer'), { description: DESCRIPTION });

  const page = await openApp({ account: worker });

  await expect(page.getByText('Verification pending')).toBeVisible();
  await expect(page.getByText(DESCRIPTION)).toHaveCount(0);
});

test('a paused worker is not told of a job, and finds it on resuming', async ({
  server,
  openApp,
}) => {
  const worker = await createVerifiedWorker(server);
  const page = await openApp({ account: worker });
  await page.getByRole('switch', { name: 'Take jobs' }).click();
  await expect(page.getByText('New jobs are paused')).toBeVisible();

  await publishRequest(server, await createUser(server, 'customer'), { description: DESCRIPTION });
  await server.runDueTasks();
  expect(await listNotificationTypes(worker)).not.toContain('new_job');

  await page.getByRole('button', { name: 'Resume taking jobs' }).click();
  await expect(page.getByRole('button', { name: DESCRIPTION })).toBeVisible();
});
