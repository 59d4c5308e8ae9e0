import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  chooseAction,
  getFaxRow,
  getSheet,
  openFax,
  openFilter,
  waitForPage,
} from './support/inbox';
import { CONTACT_FAX_NUMBER, THREE_PAGES } from './support/TestWorkspace';

test('acceptance check 7: downloads off', async ({ workspace, ownerApp }) => {
  const fax = await workspace.deliverFax();
  await openFax(ownerApp, fax);
  await ownerApp.getButton('More actions').click();
  const menu = getSheet(ownerApp, 'More actions');
  await expect(menu.getByRole('button', { name: 'Delete' })).toBeVisible();
  await expect(ownerApp.getButton(/download|share/i)).toHaveCount(0);
  await menu.getByRole('button', { name: 'Close' }).click();
  await ownerApp.getButton('Close').click();

  await ownerApp.openTab('Settings');
  await ownerApp.page.getByRole('switch', { name: /^Allow downloads/ }).click();
  await ownerApp.getButton(/^Download format/).click();
  await ownerApp.page.getByRole('radio', { name: /^TIFF/ }).click();
  await expect
    .poll(async () => (await workspace.owner.api.get('/settings')).data.downloadFormat)
    .toBe('tiff');
  await ownerApp.openTab('Inbox');
  await openFax(ownerApp, fax);
  await chooseAction(ownerApp, 'Download');

  await expect
    .poll(async () => (await ownerApp.getDeviceState()).lastSharedFile)
    .toMatchObject({
      name: expect.stringMatching(/\.tiff$/),
      // Base64 of the little-endian TIFF signature.
      dataUri: expect.stringMatching(/;base64,SUkq/),
    });
});

test("an assigned fax appears under the teammate's Mine", async ({
  workspace,
  ownerApp,
  memberApp,
}) => {
  const fax = await workspace.deliverFax();
  await openFilter(memberApp, 'Mine');
  await expect(memberApp.getHeading('Nothing assigned to you')).toBeVisible();
  await openFax(ownerApp, fax);

  await ownerApp.getButton('Assign').click();
  await ownerApp.page.getByRole('radio', { name: 'Dana Ortiz' }).click();

  await expect(getFaxRow(memberApp, fax).getByText('DO', { exact: true })).toBeVisible();
  await expect(ownerApp.getText('Assigned to Dana Ortiz by you')).toBeVisible();
});

test('the second member to claim a fax is told who has it', async ({
  workspace,
  ownerApp,
  memberApp,
}) => {
  const fax = await workspace.deliverFax();
  for (const app of [ownerApp, memberApp]) {
    await openFax(app, fax);
    await app.getButton('Assign').click();
  }

  await memberApp.page.getByRole('radio', { name: 'Me', exact: true }).click();
  await expect.poll(async () => (await workspace.getFax(fax.id)).assigneeId).not.toBeNull();
  await ownerApp.page.getByRole('radio', { name: 'Me', exact: true }).click();

  await expect(ownerApp.getText('Dana Ortiz already has this fax.')).toBeVisible();
  await expect(ownerApp.page.getByTestId('sender-card')).toContainText('Assigned to Dana');
});

test('a note written offline reaches a teammate on reconnection', async ({
  workspace,
  ownerApp,
  memberApp,
}) => {
  const fax = await workspace.deliverFax();
  const note = 'Booked for Tuesday <b>9:30</b>';
  await openFax(ownerApp, fax);
  await openFax(memberApp, fax);
  await memberApp.goOffline();

  await memberApp.getButton('Add a note').click();
  await memberApp.getField('Note').fill(note);
  await memberApp.getButton('Save note').click();
  await expect(memberApp.getText('Waiting to sync')).toBeVisible();
  await memberApp.goOnline();

  await expect(ownerApp.getText('Note by Dana')).toBeVisible();
  await expect(ownerApp.getText(note)).toBeVisible();
});

test("a teammate's open reply shows on the row and the detail", async ({ workspace, ownerApp }) => {
  const fax = await workspace.deliverFax();

  await workspace.member.api.put(`/faxes/${fax.id}/reply-presence`);

  await expect(getFaxRow(ownerApp, fax)).toContainText('Dana is replying');
  await openFax(ownerApp, fax);
  await expect(ownerApp.page.getByTestId('sender-card')).toContainText('Dana is replying');
});

test("a sender named for the team shows on a teammate's row", async ({
  workspace,
  ownerApp,
  memberApp,
}) => {
  const fax = await workspace.deliverFax({ callerId: '+16285550177' });
  await openFax(ownerApp, fax);

  await ownerApp.page.getByTestId('sender-card').click();
  await ownerApp.getButton('Name this sender for the team').click();
  await ownerApp.getField('Organisation').fill('Pacific Labs');
  await ownerApp.getButton('Save for the team').click();

  await expect(getFaxRow(memberApp, fax)).toContainText('Pacific Labs');
});

test("the sender card opens that sender's earlier fax", async ({ workspace, ownerApp }) => {
  await workspace.deliverFax(THREE_PAGES);
  await openFax(ownerApp, await workspace.deliverFax());

  await ownerApp.page.getByTestId('sender-card').click();
  await getSheet(ownerApp, 'Imani Okafor')
    .getByRole('button', { name: /3 pages/ })
    .click();

  await expect(ownerApp.getText('1 of 3')).toBeVisible();
});

test('a fax that a teammate deletes while it is open says so', async ({
  workspace,
  ownerApp,
  memberApp,
}) => {
  const fax = await workspace.deliverFax();
  await openFax(ownerApp, fax);
  await openFax(memberApp, fax);

  await chooseAction(memberApp, 'Delete');
  await memberApp.getButton('Delete fax').click();

  await expect(memberApp.getHeading('No faxes yet')).toBeVisible();
  await expect(ownerApp.getHeading('This fax was deleted')).toBeVisible();
});

test('a failed outbound fax shows its page, the reason and Retry', async ({
  workspace,
  ownerApp,
}) => {
  await workspace.setFaults({ sendFault: 'busy' });
  const { data: fax } = await workspace.owner.api.postForm(
    '/outbound-faxes',
    { toNumber: CONTACT_FAX_NUMBER, coverText: 'Hello {sender}' },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );

  await ownerApp.openLink(`faxroom://faxes/${fax.id}`);

  await waitForPage(ownerApp, 1, 1);
  await expect(ownerApp.getText('The line was busy.')).toBeVisible({ timeout: 60_000 });
  await expect(ownerApp.getButton('Retry')).toBeVisible();
});
