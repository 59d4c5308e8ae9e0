import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/openSettingsRow';
import { getSheetButton } from './support/sending';

test('an invitation is e-mailed, resent and revoked', async ({ ownerApp, workspace, devApi }) => {
  const email = `raj.${workspace.id}@northgate.example`;
  const invitation = ownerApp.getButton(new RegExp(`^${email}`));
  await openSettingsRow(ownerApp, 'Teammates');

  await ownerApp.getButton('Invite a teammate').click();
  await ownerApp.getField('Work e-mail').fill(email);
  await ownerApp.getButton('Send invitation').click();
  await expect.poll(() => devApi.listMail(email)).toHaveLength(1);

  await invitation.click();
  await ownerApp.getButton('Resend invitation').click();
  await expect.poll(() => devApi.listMail(email)).toHaveLength(2);

  await invitation.click();
  await ownerApp.getButton('Revoke invitation').click();
  await expect(ownerApp.getText('Invitation revoked')).toBeVisible();
  await expect(invitation).toBeHidden();
});

test('a removed member loses the Inbox at once', async ({ ownerApp, memberApp }) => {
  await openSettingsRow(ownerApp, 'Teammates');

  await ownerApp.getButton(/^Dana Ortiz/).click();
  await ownerApp.getButton('Remove from the team').click();
  await ownerApp.getButton('Remove').click();

  await expect(ownerApp.getText('1 person')).toBeVisible();
  await expect(memberApp.getTab('Inbox')).toBeHidden();
});

test('a member leaves the team', async ({ memberApp, workspace }) => {
  await openSettingsRow(memberApp, 'Teammates');

  await memberApp.getButton('Leave the team').click();
  await memberApp.getButton('Leave').click();

  await expect(memberApp.getHeading('Teammates')).toBeHidden();
  await expect
    .poll(async () => (await workspace.owner.api.get('/members')).data.members)
    .toHaveLength(1);
});

test("transferring ownership moves the owner's controls", async ({ ownerApp, memberApp }) => {
  await openSettingsRow(memberApp, 'Teammates');
  await openSettingsRow(ownerApp, 'Teammates');

  await ownerApp.getButton(/^Dana Ortiz/).click();
  await ownerApp.getButton('Make owner').click();
  await ownerApp.getButton('Transfer ownership').click();

  await expect(
    ownerApp.getText('Only Dana Ortiz, the owner, can change who is on the team.'),
  ).toBeVisible();
  await expect(memberApp.getButton('Invite a teammate')).toBeVisible();
});

test('refused credentials show everyone the banner, and sync resumes after re-entry', async ({
  ownerApp,
  memberApp,
  workspace,
  devApi,
}) => {
  const memberBanner = memberApp.getText(/^Re-enter credentials/);
  await workspace.setFaults({ isCredentialRefused: true });
  await expect(memberBanner).toBeVisible();
  await devApi.deliverFax(workspace.id);

  await ownerApp.getButton('Re-enter credentials').click();
  await workspace.setFaults({ isCredentialRefused: false });
  await ownerApp.page.getByLabel('API key', { exact: true }).fill(workspace.credentials.apiKey);
  await ownerApp.getButton('Test and save').click();

  await expect(ownerApp.getText('Fax account connected')).toBeVisible();
  await expect(memberBanner).toBeHidden();
  await expect(memberApp.getTab('Inbox')).toHaveAccessibleName('Inbox, 1 new');
});

test('saved credentials are prefilled from the keychain', async ({ ownerApp, workspace }) => {
  const apiKeyField = ownerApp.page.getByLabel('API key', { exact: true });
  await openSettingsRow(ownerApp, 'Fax account');
  await ownerApp.getButton('Re-enter credentials').click();
  await apiKeyField.fill(workspace.credentials.apiKey);
  await ownerApp.getButton('Test and save').click();

  await ownerApp.getButton('Re-enter credentials').click();

  await expect(apiKeyField).toHaveValue(workspace.credentials.apiKey);
});

test('signing out revokes the session', async ({ memberApp, workspace }) => {
  await openSettingsRow(memberApp, 'Sign out');

  await memberApp.getButton('Sign out').click();

  await expect(memberApp.getField('Work e-mail')).toBeVisible();
  await expect(workspace.member.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a member deletes their account', async ({ memberApp, workspace }) => {
  await openSettingsRow(memberApp, 'Delete account');

  await getSheetButton(memberApp, 'Delete account').click();

  await expect(memberApp.getField('Work e-mail')).toBeVisible();
  expect((await workspace.owner.api.get('/members')).data.members).toHaveLength(1);
});

test('an owner closes the workspace, and can then delete their account', async ({
  ownerApp,
  workspace,
}) => {
  await openSettingsRow(ownerApp, 'Close workspace');
  await expect(ownerApp.getHeading('What happens')).toBeVisible();
  await ownerApp.getButton('Close workspace').click();
  await ownerApp.getButton('Close and erase').click();

  await ownerApp.getButton('Delete account').click();
  await getSheetButton(ownerApp, 'Delete account').click();

  await expect(ownerApp.getField('Work e-mail')).toBeVisible();
  await expect(workspace.owner.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
