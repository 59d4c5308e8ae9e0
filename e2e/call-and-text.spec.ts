import { expect, test } from './support/fixtures';
import { chooseAction, getFaxRow } from './support/inbox';
import { getSheetButton, listReplies } from './support/sending';

const SIX_MINUTES_MS = 6 * 60 * 1000;

test('acceptance check 8: text reply', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax();
  await workspace.owner.api.patch('/settings', { smsTemplate: 'Got it, {org}' });
  await app.restart();
  await getFaxRow(app, fax).click();

  await app.getButton('Text').click();

  await expect(app.getHeading('Mark as replied?')).toBeVisible();
  expect((await app.getDeviceState()).lastComposedMessage).toEqual({
    phoneNumber: '+14155550177',
    body: 'Got it, Harbor Family Clinic',
  });
  await app.getButton('Yes, mark as replied').click();
  await expect.poll(() => listReplies(workspace, fax)).toMatchObject([{ method: 'text' }]);
});

test('"Mark as replied?" survives the lock and a restart', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax();
  await getFaxRow(app, fax).click();
  await app.getButton('Call').click();
  await getSheetButton(app, 'Work').click();
  await expect(app.getHeading('Mark as replied?')).toBeVisible();
  expect((await app.getDeviceState()).lastDialledNumber).toBe('+14155550140');

  await app.setDeviceState({ biometricsResult: 'failed' });
  await app.switchAwayAndBack(SIX_MINUTES_MS);
  await expect(app.getHeading('Mark as replied?')).toBeHidden();
  await app.setDeviceState({ biometricsResult: 'success' });
  await app.restart();
  await app.getButton('Yes, mark as replied').click();

  await expect(getFaxRow(app, fax)).toContainText('Replied by phone');
  await expect.poll(() => listReplies(workspace, fax)).toMatchObject([{ method: 'phone' }]);
});

test('a call to a sender with no voice number asks for one', async ({
  ownerApp: app,
  workspace,
}) => {
  await getFaxRow(app, await workspace.deliverFax({ callerId: '+16285550177' })).click();

  await app.getButton('Call').click();
  await app.getField('Phone number').fill('(628) 555-0170');
  await getSheetButton(app, 'Call').click();

  await expect(app.getHeading('Mark as replied?')).toBeVisible();
  expect((await app.getDeviceState()).lastDialledNumber).toBe('+16285550170');
});

test('"Log a reply" records a call made elsewhere', async ({ ownerApp: app, workspace }) => {
  const fax = await workspace.deliverFax();
  await getFaxRow(app, fax).click();

  await chooseAction(app, 'Log a reply');
  await getSheetButton(app, 'I called').click();

  await expect.poll(() => listReplies(workspace, fax)).toMatchObject([{ method: 'phone' }]);
  expect((await app.getDeviceState()).lastDialledNumber).toBeNull();
});
