import { expect, test } from './support/fixtures';
import { getSheetButton } from './support/sending';

const MINUTE_MS = 60_000;
const LOCK_TITLE = 'Faxroom is locked';

test('the app stays locked at launch until the user is recognised', async ({
  launchApp,
  workspace,
}) => {
  const app = await launchApp({
    token: workspace.owner.token,
    device: { biometricsResult: 'failed' },
  });
  await expect(app.getHeading(LOCK_TITLE)).toBeVisible();
  await expect(app.page.getByText('Northgate Imaging')).toHaveCount(0);

  await app.setDeviceState({ biometricsResult: 'success' });
  await app.getButton('Unlock').click();

  await expect(app.getHeading('Inbox')).toBeVisible();
});

test('4 minutes in the background do not lock the app', async ({ ownerApp }) => {
  await ownerApp.switchAwayAndBack(4 * MINUTE_MS);
  await ownerApp.openTab('Sent');

  expect((await ownerApp.getDeviceState()).authenticationCount).toBe(1);
});

test('5 minutes in the background hide the open screen, which then returns', async ({
  ownerApp,
}) => {
  await ownerApp.openTab('Sent');
  await ownerApp.setDeviceState({ biometricsResult: 'failed' });

  await ownerApp.switchAwayAndBack(5 * MINUTE_MS);
  await expect(ownerApp.getHeading(LOCK_TITLE)).toBeVisible();
  await expect(ownerApp.getText('Sent')).toHaveCount(0);

  await ownerApp.setDeviceState({ biometricsResult: 'success' });
  await ownerApp.getButton('Unlock').click();
  await expect(ownerApp.getHeading('Sent')).toBeVisible();
});

test('a link to a fax waits behind the gate', async ({ ownerApp, workspace }) => {
  const fax = await workspace.deliverFax();
  await ownerApp.setDeviceState({ biometricsResult: 'failed' });
  await ownerApp.switchAwayAndBack(5 * MINUTE_MS);
  await expect(ownerApp.getHeading(LOCK_TITLE)).toBeVisible();

  await ownerApp.openLink(`faxroom://faxes/${fax.id}`);
  await ownerApp.getButton('Unlock').click();
  await expect(ownerApp.page.getByText('Reply by fax')).toHaveCount(0);

  await ownerApp.setDeviceState({ biometricsResult: 'success' });
  await ownerApp.getButton('Unlock').click();
  await expect(ownerApp.getButton('Reply by fax')).toBeVisible();
});

test('a device without a passcode is warned, not locked out', async ({ launchApp, workspace }) => {
  const app = await launchApp({
    token: workspace.owner.token,
    device: { biometricsResult: 'noPasscode' },
  });

  await app.getButton('Continue without a lock').click();

  await expect(app.getHeading('Inbox')).toBeVisible();
});

test('a locked app can be signed out', async ({ launchApp, workspace }) => {
  const app = await launchApp({
    token: workspace.owner.token,
    device: { biometricsResult: 'failed' },
  });

  await app.getButton('Sign out').click();
  await getSheetButton(app, 'Sign out').click();

  await expect(app.getField('Work e-mail')).toBeVisible();
  await expect(workspace.owner.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
