import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { SPAM_NUMBER } from './support/TestWorkspace';

async function listNotifiedFaxIds(app: AppDriver): Promise<string[]> {
  return (await app.getDeviceState()).notifications.map(({ faxId }) => faxId);
}

test('a new fax is pushed to the registered device, and a tap opens it', async ({
  launchApp,
  workspace,
}) => {
  const app = await launchApp({ token: workspace.member.token });
  await app.waitForIdleSync();

  const fax = await workspace.deliverFax();
  await expect.poll(() => listNotifiedFaxIds(app)).toEqual([fax.id]);
  await app.openNotification(fax.id);

  await expect(app.getButton('Reply by fax')).toBeVisible();
});

test('a tap that launches the app opens the fax after the gate', async ({
  launchApp,
  workspace,
}) => {
  const fax = await workspace.deliverFax();
  const app = await launchApp({
    token: workspace.member.token,
    device: { launchFaxId: fax.id, biometricsResult: 'failed' },
  });
  await expect(app.getHeading('Faxroom is locked')).toBeVisible();
  expect((await workspace.getFax(fax.id)).status).toBe('New');

  await app.setDeviceState({ biometricsResult: 'success' });
  await app.getButton('Unlock').click();

  await expect.poll(async () => (await workspace.getFax(fax.id)).status).toBe('Viewed');
});

test('a device without a push token is notified from sync, once and not for spam', async ({
  launchApp,
  workspace,
}) => {
  await workspace.owner.api.post('/spam-numbers', { number: SPAM_NUMBER });
  const app = await launchApp({
    token: workspace.member.token,
    device: { pushPermission: 'unavailable' },
  });
  await app.waitForIdleSync();

  await workspace.deliverFax({ callerId: SPAM_NUMBER });
  const firstFax = await workspace.deliverFax();
  await workspace.owner.api.put(`/faxes/${firstFax.id}/pages/1/rotation`, { degrees: 90 });
  const secondFax = await workspace.deliverFax();

  await expect.poll(() => listNotifiedFaxIds(app)).toEqual([firstFax.id, secondFax.id]);
});
