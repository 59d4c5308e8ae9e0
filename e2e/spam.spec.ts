import { expect, test } from './support/fixtures';
import { chooseAction, getFaxRow, openFax, openFilter } from './support/inbox';
import { CONTACT_FAX_NUMBER, SPAM_NUMBER, type TestWorkspace } from './support/TestWorkspace';

async function listSpamNumbers(workspace: TestWorkspace): Promise<string[]> {
  const { data } = await workspace.owner.api.get('/spam-numbers');
  return data.spamNumbers.map(({ number }: { number: string }) => number);
}

test('acceptance check 4: spam number', async ({ workspace, devApi, ownerApp }) => {
  const firstFax = await workspace.deliverFax({ callerId: SPAM_NUMBER });
  const deviceToken = `device-${workspace.id}`;
  await workspace.member.api.put('/device', { token: deviceToken, platform: 'ios' });
  await openFax(ownerApp, firstFax);
  await chooseAction(ownerApp, 'Mark spam');
  await ownerApp.getButton(/^This fax and its number/).click();
  await expect.poll(() => listSpamNumbers(workspace)).toEqual([SPAM_NUMBER]);

  const spamFax = await workspace.deliverFax({ callerId: SPAM_NUMBER });
  const normalFax = await workspace.deliverFax();

  expect(spamFax).toMatchObject({ hidden: true, category: 'Spam' });
  await expect(getFaxRow(ownerApp, normalFax)).toBeVisible();
  await expect(getFaxRow(ownerApp, spamFax)).toBeHidden();
  await openFilter(ownerApp, 'Spam');
  await expect(getFaxRow(ownerApp, spamFax).getByText('Spam', { exact: true })).toBeVisible();
  const listPushedFaxIds = async () =>
    (await devApi.listPushes(deviceToken)).map(({ data }) => data?.faxId);
  await expect.poll(listPushedFaxIds).toContain(normalFax.id);
  expect(await listPushedFaxIds()).not.toContain(spamFax.id);
});

test('acceptance check 5: exclusion', async ({ workspace, launchApp }) => {
  await workspace.owner.api.post('/exclusions', { number: CONTACT_FAX_NUMBER });
  const fax = await workspace.deliverFax();
  const app = await launchApp({ token: workspace.member.token });
  await openFax(app, fax);

  await chooseAction(app, 'Mark spam');

  await expect(app.getText('Protected number')).toBeVisible();
  expect(await workspace.getFax(fax.id)).toMatchObject({ hidden: false, category: 'NoAction' });
});

test('Undo restores a fax marked as spam, and removes its number', async ({
  workspace,
  memberApp,
}) => {
  const fax = await workspace.deliverFax({ callerId: SPAM_NUMBER });
  await openFax(memberApp, fax);
  await chooseAction(memberApp, 'Mark spam');
  await memberApp.getButton(/^This fax and its number/).click();

  await memberApp.getButton('Undo').click();

  await expect(getFaxRow(memberApp, fax)).toContainText('No action');
  const listKinds = async () =>
    (await workspace.owner.api.get('/activity')).data.events.map(
      ({ kind }: { kind: string }) => kind,
    );
  await expect
    .poll(listKinds)
    .toEqual(expect.arrayContaining(['unmarked_spam', 'spam_number_removed']));
});

test('Not spam shows the fax, and offers to remove its number', async ({ workspace, ownerApp }) => {
  await workspace.owner.api.post('/spam-numbers', { number: SPAM_NUMBER });
  const fax = await workspace.deliverFax({ callerId: SPAM_NUMBER });
  await openFilter(ownerApp, 'Spam');
  await openFax(ownerApp, fax);

  await chooseAction(ownerApp, 'Not spam');
  await ownerApp.getButton('Remove number').click();

  await expect
    .poll(() => workspace.getFax(fax.id))
    .toMatchObject({ hidden: false, category: 'NoAction' });
  await expect.poll(() => listSpamNumbers(workspace)).toEqual([]);
});
