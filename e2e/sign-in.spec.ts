import { createHttpClient } from '../dev/devApi';
import { API_URL } from './support/addresses';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createEmailAddress, readSignInMail, requestSignInMail } from './support/signIn';

const SETUP_TITLE = /^Connect your\sfax account$/;

async function requestLink(app: AppDriver, email: string): Promise<void> {
  await app.getField('Work e-mail').fill(email);
  await app.getButton('E-mail me a sign-in link').click();
  await expect(app.getHeading('Check your e-mail')).toBeVisible();
}

async function enterCode(app: AppDriver, code: string): Promise<void> {
  await app.getField('8-digit code').fill(code);
}

test('a new user signs in by the e-mailed link and reaches Setup', async ({
  launchApp,
  devApi,
}) => {
  const app = await launchApp();
  const email = createEmailAddress();
  await requestLink(app, email);

  await app.openLink((await readSignInMail(devApi, email)).appLink);

  await expect(app.getHeading(SETUP_TITLE)).toBeVisible();
});

test('a link that launches the app signs in', async ({ launchApp, devApi, workspace }) => {
  const { appLink } = await requestSignInMail(devApi, workspace.member.email);

  const app = await launchApp({ device: { launchUrl: appLink } });

  await expect(app.getHeading('Inbox')).toBeVisible();
});

test('a wrong code is refused, and the right one then signs in', async ({ launchApp, devApi }) => {
  const app = await launchApp();
  const email = createEmailAddress();
  await requestLink(app, email);
  const { code } = await readSignInMail(devApi, email);

  await enterCode(app, code === '00000000' ? '11111111' : '00000000');
  await expect(app.getText(/That code isn't right/)).toBeVisible();
  await enterCode(app, code);

  await expect(app.getHeading(SETUP_TITLE)).toBeVisible();
});

test('"Send it again" sends a second e-mail', async ({ launchApp, devApi }) => {
  const app = await launchApp();
  const email = createEmailAddress();
  await requestLink(app, email);

  await app.getButton('Send it again').click();

  await expect(app.getText('We sent you a new e-mail.')).toBeVisible();
  expect(await devApi.listMail(email)).toHaveLength(2);
});

test('"Change address" returns to the typed address', async ({ launchApp }) => {
  const app = await launchApp();
  const email = createEmailAddress();
  await requestLink(app, email);

  await app.getButton('Change address').click();

  await expect(app.getField('Work e-mail')).toHaveValue(email);
});

test('a reused link says so and leads to a new one', async ({ launchApp, devApi }) => {
  const { appLink } = await requestSignInMail(devApi, createEmailAddress());
  await createHttpClient(API_URL).post('/auth/verify', { token: appLink.split('token=')[1] });

  const app = await launchApp({ device: { launchUrl: appLink } });

  await expect(app.getText(/expired or was already used/)).toBeVisible();
  await app.getButton('Get a new link').click();
  await expect(app.getField('Work e-mail')).toBeVisible();
});

test('a link opened offline works once the connection returns', async ({ launchApp, devApi }) => {
  const { appLink } = await requestSignInMail(devApi, createEmailAddress());
  const app = await launchApp({ device: { launchUrl: appLink, isOnline: false } });
  await expect(app.getHeading("Couldn't sign you in")).toBeVisible();

  await app.goOnline();
  await app.getButton('Try again').click();

  await expect(app.getHeading(SETUP_TITLE)).toBeVisible();
});

test('a link leaves a signed-in account alone unless the user agrees', async ({
  ownerApp,
  devApi,
  workspace,
}) => {
  await ownerApp.openLink((await requestSignInMail(devApi, createEmailAddress())).appLink);

  await ownerApp.getButton('Stay signed in').click();

  await expect(ownerApp.getHeading('Inbox')).toBeVisible();
  expect((await workspace.owner.api.get('/me')).status).toBe(200);
});

test('an accepted link replaces the account and revokes its session', async ({
  ownerApp,
  devApi,
  workspace,
}) => {
  await ownerApp.openLink((await requestSignInMail(devApi, createEmailAddress())).appLink);

  await ownerApp.getButton('Use the link').click();

  await expect(ownerApp.getHeading(SETUP_TITLE)).toBeVisible();
  await expect(workspace.owner.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a revoked session returns to Welcome and says why', async ({ ownerApp, workspace }) => {
  await workspace.owner.api.delete('/auth/session');

  await expect(ownerApp.getText(/You've been signed out/)).toBeVisible();
});
