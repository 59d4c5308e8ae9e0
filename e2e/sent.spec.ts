import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getFaxRow, waitForPage } from './support/inbox';
import {
  attachFile,
  getSendCard,
  listSentFaxes,
  openNewFax,
  openReply,
  sendToNewNumber,
} from './support/sending';
import { CONTACT_FAX_NUMBER, type TestWorkspace } from './support/TestWorkspace';

async function sendWhileOffline(app: AppDriver): Promise<void> {
  await expect(app.getText('No faxes yet')).toBeVisible();
  await app.goOffline();
  await openNewFax(app, CONTACT_FAX_NUMBER);
  await attachFile(app, 'text.pdf');
  await sendToNewNumber(app);
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Waiting');
}

async function expectOneDelivery(app: AppDriver, workspace: TestWorkspace): Promise<void> {
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Transmitting');
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Completed');
  expect(await workspace.listTransmissions()).toMatchObject([{ toNumber: CONTACT_FAX_NUMBER }]);
  expect(await listSentFaxes(workspace)).toMatchObject([
    { outbound: { attachmentNames: ['text.pdf'] } },
  ]);
}

test('acceptance check 10: offline send', async ({ ownerApp: app, workspace }) => {
  await sendWhileOffline(app);
  await expect(app.page.getByRole('status').filter({ hasText: '1 fax will send' })).toBeVisible();
  expect(await listSentFaxes(workspace)).toEqual([]);

  await app.goOnline();

  await expectOneDelivery(app, workspace);
});

test('acceptance check 10: offline send, across an app restart', async ({
  ownerApp: app,
  workspace,
}) => {
  await sendWhileOffline(app);

  await app.restart();
  await app.openTab('Sent');
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Waiting');
  await app.goOnline();

  await expectOneDelivery(app, workspace);
});

test('a cancelled waiting send never reaches the server', async ({ ownerApp: app, workspace }) => {
  await sendWhileOffline(app);

  await getSendCard(app, 'Waiting').getByRole('button', { name: 'Cancel' }).click();
  await app.getButton('Cancel fax').click();
  await app.goOnline();

  await expect(app.getText('Nothing sent yet')).toBeVisible();
  expect(await listSentFaxes(workspace)).toEqual([]);
});

test('a busy line returns the fax to Awaiting reply, and Retry delivers it', async ({
  ownerApp: app,
  workspace,
}) => {
  const fax = await workspace.deliverFax();
  await workspace.setFaults({ sendFault: 'busy' });
  await openReply(app, fax);
  await app.getButton('Send fax').click();
  await expect(getSendCard(app, 'Failed')).toContainText('The line was busy.');
  await app.openTab('Inbox');
  await app.page.getByRole('tab', { name: 'Awaiting reply 1' }).click();
  await expect(getFaxRow(app, fax)).toBeVisible();
  await workspace.setFaults({ sendFault: 'none' });

  await app.openTab('Sent');
  await app.getButton('Retry').click();
  await app.getField('Fax number').fill('(415) 555-0143');
  await app.getButton('Send again').click();

  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Completed');
  expect((await workspace.listTransmissions()).map(({ toNumber }) => toNumber)).toEqual([
    CONTACT_FAX_NUMBER,
    '+14155550143',
  ]);
  expect((await workspace.getFax(fax.id)).status).toBe('Replied');
});

test('a retry to another number loads the new cover sheet', async ({
  ownerApp: app,
  workspace,
}) => {
  await workspace.setFaults({ sendFault: 'busy' });
  await openNewFax(app, CONTACT_FAX_NUMBER);
  await sendToNewNumber(app);
  await getSendCard(app, 'Failed').getByText('Imani Okafor').click();
  const firstCover = await waitForPage(app, 1, 1);

  await app.getButton('Retry').click();
  await app.getField('Fax number').fill('(415) 555-0143');
  await app.getButton('Send again').click();

  await expect.poll(async () => (await waitForPage(app, 1, 1)) === firstCover).toBe(false);
});

test('dismissing a failed fax clears the badge', async ({ ownerApp: app, workspace }) => {
  await workspace.setFaults({ sendFault: 'busy' });
  await openNewFax(app, CONTACT_FAX_NUMBER);
  await sendToNewNumber(app);
  await expect(app.getTab('Sent')).toHaveAccessibleName('Sent, 1 failed');

  await app.getButton('Dismiss').click();

  await expect.poll(() => listSentFaxes(workspace)).toMatchObject([{ archived: true }]);
  await expect(app.getTab('Sent')).toHaveAccessibleName('Sent');
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Failed');
});
