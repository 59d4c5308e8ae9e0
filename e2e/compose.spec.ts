import { expect, test } from './support/fixtures';
import { chooseAction, getFaxRow } from './support/inbox';
import {
  attachFile,
  getSendCard,
  getSheetButton,
  listSentFaxes,
  openNewFax,
  openReply,
  sendToNewNumber,
} from './support/sending';
import { CONTACT_FAX_NUMBER, THREE_PAGES } from './support/TestWorkspace';

test('a reply goes through Transmitting to Completed', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax();
  await openReply(app, fax);
  await expect(app.getText('Imani Okafor, Harbor Family Clinic')).toBeVisible();
  const displayedText = await app.getField('Cover sheet message').inputValue();
  expect(displayedText).toContain('Hello Imani Okafor,');

  await app.getButton('Send fax').click();

  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Transmitting');
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Completed');
  expect(await listSentFaxes(workspace)).toMatchObject([
    { outbound: { coverText: displayedText } },
  ]);
  await app.openTab('Inbox');
  await expect(getFaxRow(app, fax)).toContainText('Replied by fax');
});

test('a double tap on Send leaves one transmission', async ({ ownerApp: app, workspace }) => {
  await openReply(app, await workspace.deliverFax());

  // Both clicks land before the app can render again.
  await app.getButton('Send fax').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Completed');
  expect(await listSentFaxes(workspace)).toHaveLength(1);
  expect(await workspace.listTransmissions()).toHaveLength(1);
});

test('a lost response to the app leaves one transmission', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax();
  await openReply(app, fax);
  // The sync would deliver the accepted fax, and the app would then not need to repeat its request.
  await app.page.route(/\/faxes\?.*since=/, route => route.abort());
  await expect(app.getText(/^Can't reach Faxroom\. This will send/)).toBeVisible();
  await app.page.route(
    '**/outbound-faxes',
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  const repeatedResponse = app.page.waitForResponse('**/outbound-faxes');

  await app.getButton('Send fax').click();
  await repeatedResponse;
  await app.page.unrouteAll();

  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Completed');
  expect(await listSentFaxes(workspace)).toHaveLength(1);
  expect(await workspace.listTransmissions()).toHaveLength(1);
});

test('a refused attachment keeps the draft', async ({ ownerApp: app, workspace }) => {
  await openNewFax(app, CONTACT_FAX_NUMBER);
  await app.getField('Cover sheet message').fill('The form that you asked for.');
  await attachFile(app, 'user_password.pdf');

  await sendToNewNumber(app);

  const draftCard = getSendCard(app, 'Not sent');
  await expect(draftCard).toContainText(/user_password\.pdf.*password/);
  await draftCard.getByRole('button', { name: 'Edit' }).click();
  await expect(app.getField('Cover sheet message')).toHaveValue('The form that you asked for.');
  await app.getButton('Remove user_password.pdf').click();
  await sendToNewNumber(app);
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Completed');
  expect(await workspace.listTransmissions()).toHaveLength(1);
});

test('a draft and its attachment survive a restart', async ({ ownerApp: app }) => {
  await openNewFax(app, CONTACT_FAX_NUMBER);
  await app.getField('Cover sheet message').fill('Half a thought');
  await attachFile(app, 'text.pdf');

  await app.restart();
  await app.getButton('New fax').click();

  await expect(app.getField('Cover sheet message')).toHaveValue('Half a thought');
  await app.getButton('Preview').click();
  await expect(app.getText(/^\d+ pages to \+1\s415\s555\s0142$/)).toBeVisible();
});

test('Cancel keeps or discards an edited draft', async ({ ownerApp: app }) => {
  await app.openTab('Sent');
  await openNewFax(app, CONTACT_FAX_NUMBER);

  await app.getButton('Cancel').click();
  await getSheetButton(app, 'Keep draft').click();
  await getSendCard(app, 'Imani Okafor').getByRole('button', { name: 'Edit' }).click();
  await app.getButton('Cancel').click();
  await getSheetButton(app, 'Discard draft').click();

  await expect(app.getText('Nothing sent yet')).toBeVisible();
});

test('Cancel leaves no draft of an untouched reply', async ({ ownerApp: app, workspace }) => {
  await openReply(app, await workspace.deliverFax());

  await app.getButton('Cancel').click();
  await app.getButton('Close').click();
  await app.openTab('Sent');

  await expect(app.getText('Nothing sent yet')).toBeVisible();
});

test('a forward sends only the chosen pages', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax(THREE_PAGES);
  await getFaxRow(app, fax).click();
  await chooseAction(app, 'Forward');
  await app.getButton('Choose a recipient').click();
  await getSheetButton(app, 'Luis Ferreira').click();

  await app.page.getByRole('checkbox', { name: 'Page 2' }).click();
  await sendToNewNumber(app);

  await expect(getSendCard(app, 'Luis Ferreira')).toContainText('Completed');
  // The cover sheet, and pages 1 and 3.
  expect(await listSentFaxes(workspace)).toMatchObject([
    { remoteNumber: '+14155550163', pages: 3 },
  ]);
  expect((await workspace.getFax(fax.id)).status).toBe('Viewed');
});

test('a second reply asks first', async ({ ownerApp, memberApp, workspace }) => {
  const fax = await workspace.deliverFax();
  await openReply(memberApp, fax);
  await openReply(ownerApp, fax);
  await expect(
    ownerApp.page.getByRole('status').filter({ hasText: 'Dana is replying' }),
  ).toBeVisible();

  await ownerApp.getButton('Send fax').click();
  await expect(ownerApp.getHeading('Dana is replying')).toBeVisible();
  await ownerApp.getButton("Don't send").click();

  await memberApp.getButton('Send fax').click();
  await memberApp.getButton('Send anyway').click();
  await expect(ownerApp.getText('Dana already replied by fax')).toBeVisible();
  await ownerApp.getButton('Send fax').click();
  await expect(ownerApp.getHeading('Dana already replied by fax')).toBeVisible();
  expect(await listSentFaxes(workspace)).toHaveLength(1);

  await ownerApp.getButton('Send anyway').click();
  await expect.poll(() => listSentFaxes(workspace)).toHaveLength(2);
});
