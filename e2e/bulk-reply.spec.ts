import type { Fax } from '../src/api/generated';
import { expect, test } from './support/fixtures';
import { getFaxRow } from './support/inbox';
import { getSendCard, listReplies, listSentFaxes, openBulkReply } from './support/sending';
import { CONTACT_FAX_NUMBER, type TestWorkspace } from './support/TestWorkspace';

const PHARMACY_FAX_NUMBER = '+14155550163';

async function deliverFaxes(workspace: TestWorkspace, callerIds: string[]): Promise<Fax[]> {
  const faxes = [];
  for (const callerId of callerIds) {
    faxes.push(await workspace.deliverFax({ callerId }));
  }
  return faxes;
}

async function listDestinations(workspace: TestWorkspace): Promise<string[]> {
  return (await workspace.listTransmissions()).map(({ toNumber }) => toNumber).sort();
}

test('acceptance check 3: bulk reply with a duplicate', async ({ ownerApp: app, workspace }) => {
  const faxes = await deliverFaxes(workspace, [
    CONTACT_FAX_NUMBER,
    PHARMACY_FAX_NUMBER,
    CONTACT_FAX_NUMBER,
  ]);
  await openBulkReply(app, faxes);
  await app.getField('Message').fill('Thank you, {org}');

  await app.getButton('Confirm and send 2 faxes').click();

  await expect(app.getHeading('2 of 2 delivered')).toBeVisible();
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('answers 2 faxes');
  expect(await listDestinations(workspace)).toEqual([CONTACT_FAX_NUMBER, PHARMACY_FAX_NUMBER]);
  const sentFaxes = await listSentFaxes(workspace);
  expect(sentFaxes.map(({ outbound }) => outbound?.coverText).sort()).toEqual([
    'Thank you, Bayside Pharmacy',
    'Thank you, Harbor Family Clinic',
  ]);
  const bulkBatchId = sentFaxes[0]?.outbound?.bulkBatchId;
  expect(bulkBatchId).toEqual(expect.any(String));
  await app.getButton('Done').click();
  for (const fax of faxes) {
    await expect(getFaxRow(app, fax)).toContainText('Replied by fax');
    expect(await listReplies(workspace, fax)).toMatchObject([{ method: 'fax', bulkBatchId }]);
  }
});

test('each unknown sender needs a number of their own', async ({ ownerApp: app, workspace }) => {
  await openBulkReply(app, await deliverFaxes(workspace, ['anonymous', 'anonymous']));

  for (const number of ['2125550147', '2125550148']) {
    await app.getButton('Confirm and send 2 faxes').click();
    await app.getField('Fax number').fill(number);
    await app.getButton('Use this number').click();
  }
  await app.getButton('Confirm and send 2 faxes').click();

  await expect(app.getHeading('2 of 2 delivered')).toBeVisible();
  expect(await listDestinations(workspace)).toEqual(['+12125550147', '+12125550148']);
});

test('a failed item is retried from its batch, reopened from Sent', async ({
  ownerApp: app,
  workspace,
}) => {
  await workspace.setFaults({ sendFault: 'busy' });
  await openBulkReply(
    app,
    await deliverFaxes(workspace, [CONTACT_FAX_NUMBER, PHARMACY_FAX_NUMBER]),
  );
  await app.getButton('Confirm and send 2 faxes').click();
  await expect(getSendCard(app, 'The line was busy.')).toHaveCount(2);
  await workspace.setFaults({ sendFault: 'none' });
  await app.getButton('Done').click();
  await app.openTab('Sent');

  await app.getButton('View bulk reply').first().click();
  await expect(app.getHeading('0 of 2 delivered')).toBeVisible();
  await getSendCard(app, 'Luis Ferreira').getByRole('button', { name: 'Retry' }).click();
  await app.getButton('Send again').click();

  await expect(app.getHeading('1 of 2 delivered')).toBeVisible();
  await expect(getSendCard(app, 'Imani Okafor')).toContainText('Failed');
});

test('a bulk reply waits while offline', async ({ ownerApp: app, workspace }) => {
  await openBulkReply(
    app,
    await deliverFaxes(workspace, [CONTACT_FAX_NUMBER, PHARMACY_FAX_NUMBER]),
  );
  await app.goOffline();

  await app.getButton('Confirm and send 2 faxes').click();
  await expect(app.getHeading('Waiting to send')).toBeVisible();
  await app.goOnline();

  await expect(app.getHeading('2 of 2 delivered')).toBeVisible();
});

test('an unsent bulk message survives a restart', async ({ ownerApp: app, workspace }) => {
  await openBulkReply(
    app,
    await deliverFaxes(workspace, [CONTACT_FAX_NUMBER, PHARMACY_FAX_NUMBER]),
  );
  await app.getField('Message').fill('Half a thought');
  await expect(app.getText('14 / 1,000')).toBeVisible();

  await app.restart();
  await app.openTab('Sent');
  await getSendCard(app, 'Bulk reply').getByRole('button', { name: 'Edit' }).click();

  await expect(app.getField('Message')).toHaveValue('Half a thought');
});
