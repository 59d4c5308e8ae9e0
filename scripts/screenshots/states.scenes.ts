import { API_URL } from '../../e2e/support/addresses';
import { chooseAction, openFax } from '../../e2e/support/inbox';
import { getSendCard, openBulkReply, openNewFax, sendToNewNumber } from '../../e2e/support/sending';
import { CONTACT_FAX_NUMBER } from '../../e2e/support/TestWorkspace';
import { captureScene } from './captureScene';
import { test } from './fixtures';

const LIST_REQUEST_PATTERN = new RegExp(`^${API_URL}/(faxes|activity)(\\?|$)`);

test('empty, loading and error', async ({ ownerApp: app }) => {
  await captureScene(app, 'inbox-empty');
  await app.openTab('Sent');
  await captureScene(app, 'sent-empty');

  await app.page.route(LIST_REQUEST_PATTERN, () => {});
  await app.openTab('Activity');
  await captureScene(app, 'activity-loading', { isLoading: true });
  await app.openTab('Inbox');
  await app.page.getByRole('tab', { name: 'Spam' }).click();
  await captureScene(app, 'inbox-loading', { isLoading: true });

  await app.page.route(LIST_REQUEST_PATTERN, route => route.fulfill({ status: 500 }));
  await app.page.getByRole('tab', { name: 'Archived' }).click();
  await app.getButton('Retry').waitFor();
  await captureScene(app, 'inbox-error');
});

test('a long name and denied permissions', async ({ launchApp, workspace }) => {
  await workspace.deliverFax({ callerId: '+442079460958' });
  const fax = await workspace.deliverFax();
  const app = await launchApp({
    token: workspace.owner.token,
    device: { contactsPermission: 'denied', pushPermission: 'denied', camera: 'denied' },
  });
  await openFax(app, fax);
  await app.getButton(/^\+1\s415/).click();
  await captureScene(app, 'detail-sender');
  await app.getButton('Name this sender for the team').click();
  await app.getField('Name').fill('Dr Maximiliana Featherstonehaugh-Okonkwo');
  await app.getField('Organisation').fill('Greater Bay Area Orthopaedic and Sports Medicine Group');
  await app.getButton('Save for the team').click();
  await app.restart();
  await app.waitForTabs();
  await captureScene(app, 'inbox-long-name');
  await openFax(app, fax);
  await captureScene(app, 'detail-long-name');
  await app.getButton('Close').click();
  await app.openTab('Settings');
  await app.getText('Notifications are blocked').scrollIntoViewIfNeeded();
  await captureScene(app, 'settings-denied');
  await app.openTab('Inbox');
  await app.getButton('New fax').click();
  await app.getButton('Camera').click();
  await captureScene(app, 'compose-denied');
});

test('failure, deletion and offline', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax();
  const otherFax = await workspace.deliverFax({ callerId: '+16285550177' });
  await workspace.setFaults({ sendFault: 'busy' });
  await openBulkReply(app, [fax, otherFax]);
  await app.getButton('Confirm and send 2 faxes').click();
  await getSendCard(app, 'The line was busy').first().waitFor();
  await captureScene(app, 'bulk-progress');
  await app.getButton('Done').click();

  await app.openTab('Inbox');
  await openFax(app, otherFax);
  await chooseAction(app, 'Delete');
  await captureScene(app, 'detail-delete');
  await app.getButton('Delete fax').click();
  await app.openTab('Activity');
  await app.page.getByRole('tab', { name: 'Deleted log' }).click();
  await captureScene(app, 'activity-deleted-log');

  await app.openTab('Inbox');
  await app.goOffline();
  await captureScene(app, 'inbox-offline');
  await openNewFax(app, CONTACT_FAX_NUMBER);
  await sendToNewNumber(app);
  await getSendCard(app, 'Waiting').waitFor();
  await captureScene(app, 'sent-offline');
});

test('prompts and pickers', async ({ ownerApp: app, workspace }) => {
  await openFax(app, await workspace.deliverFax());
  await app.getButton('Text').click();
  await app.getButton('Yes, mark as replied').waitFor();
  await captureScene(app, 'reply-prompt');
  await app.getButton('Yes, mark as replied').click();
  await app.getButton('Assign').click();
  await app.page.getByRole('radio', { name: 'Dana Ortiz' }).click();
  await app.getButton('Close').click();
  await captureScene(app, 'inbox-assigned');
  await app.openTab('Activity');
  await app.getButton('Choose what to show').click();
  await captureScene(app, 'activity-kinds');
  await app.page.getByRole('radio', { name: /^Teamwork/ }).click();
  await app.getText(/assigned a fax/).waitFor();
  await app.openTab('Inbox');
  await app.getButton('New fax').click();
  await app.getButton(/^Country/).click();
  await captureScene(app, 'compose-country', { hasKeyboard: true });
});
