import type { Profile } from '../src/api/generated';
import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/signIn';

test('an invited user joins the team', async ({ launchApp, devApi, workspace }) => {
  const email = createEmailAddress();
  await workspace.owner.api.post('/members', { email });
  const app = await launchApp({ token: await devApi.createSession(email) });
  await expect(app.getText(/Maya Chen invited you .* Northgate Imaging/)).toBeVisible();

  await app.getButton('Join the team').click();

  await expect(app.getHeading('Inbox')).toBeVisible();
});

test('a user who declines can connect an account instead', async ({
  launchApp,
  devApi,
  workspace,
}) => {
  const email = createEmailAddress();
  await workspace.owner.api.post('/members', { email });
  const app = await launchApp({ token: await devApi.createSession(email) });

  await app.getButton('Decline').click();
  await app.getButton('Decline invitation').click();
  await app.getButton('Connect my own fax account').click();

  await expect(app.getButton('Test and connect')).toBeVisible();
});

test('an invitation appears for a user who is waiting for it', async ({
  launchApp,
  devApi,
  workspace,
}) => {
  const email = createEmailAddress();
  const app = await launchApp({ token: await devApi.createSession(email) });
  await app.getButton("I'm joining a team").click();

  await workspace.owner.api.post('/members', { email });

  await expect(app.getHeading("You're invited")).toBeVisible({ timeout: 30_000 });
});

test("a removed member's app clears its data and says why", async ({ memberApp, workspace }) => {
  const fax = await workspace.deliverFax();
  const readStorage = () => memberApp.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(fax.providerFaxId);
  const { member } = (await workspace.member.api.get<Profile>('/me')).data;

  await workspace.owner.api.delete(`/members/${member?.id}`);

  await expect(memberApp.getText(/no longer a member of Northgate Imaging/)).toBeVisible();
  await expect.poll(readStorage).not.toContain(fax.providerFaxId);
});
