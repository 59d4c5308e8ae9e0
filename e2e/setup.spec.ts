import { createHttpClient } from '../dev/devApi';
import { getSecureStorageKey } from '../dev/fakes/fakeSystem';
import type { Credentials, Profile } from '../src/api/generated';
import { API_URL } from './support/addresses';
import type { AppDriver } from './support/AppDriver';
import { expect, test as baseTest } from './support/fixtures';
import { createEmailAddress } from './support/signIn';

interface NewAccount {
  app: AppDriver;
  credentials: Credentials;
  getProfile(): Promise<Profile>;
}

const test = baseTest.extend<{ newAccount: NewAccount }>({
  newAccount: async ({ launchApp, devApi }, provide) => {
    const token = await devApi.createSession(createEmailAddress());
    await provide({
      app: await launchApp({ token }),
      credentials: await devApi.createProviderAccount(),
      getProfile: async () => (await createHttpClient(API_URL, token).get('/me')).data,
    });
  },
});

async function submitSetup(app: AppDriver, credentials: Credentials): Promise<void> {
  await app.getField('App ID').fill(credentials.appId);
  await app.getField('API key').fill(credentials.apiKey);
  await app.getField('User ID').fill(credentials.userId);
  await app.getField('Fax number').fill(credentials.faxNumber);
  await app.getField('Organisation').fill('Lakeside Dental');
  await app.getField('Your name').fill('Lena Park');
  await app.getButton('Test and connect').click();
}

test('acceptance check 1: setup rejected', async ({ newAccount }) => {
  const { app, credentials, getProfile } = newAccount;

  await submitSetup(app, { ...credentials, apiKey: 'wrong-key' });

  await expect(app.getText(/didn't accept this API key/)).toBeVisible();
  await expect(app.getField('API key')).toHaveAttribute('aria-invalid', 'true');
  expect((await getProfile()).workspace).toBeUndefined();
});

test('the right credentials create the workspace and lead to the Paywall', async ({
  newAccount,
}) => {
  const { app, credentials, getProfile } = newAccount;

  await submitSetup(app, credentials);

  await expect(app.getHeading('30 days, on us')).toBeVisible();
  expect(await getProfile()).toMatchObject({
    account: { displayName: 'Lena Park' },
    workspace: { name: 'Lakeside Dental', timeZone: 'America/Los_Angeles' },
  });
});

test('accepted credentials are saved to the keychain', async ({ newAccount }) => {
  const { app, credentials } = newAccount;

  await submitSetup(app, credentials);

  await expect(app.getHeading('30 days, on us')).toBeVisible();
  const key = getSecureStorageKey('credentials');
  const storedText = await app.page.evaluate(name => localStorage.getItem(name), key);
  expect(JSON.parse(storedText ?? 'null')).toEqual(credentials);
});

test('starting the trial opens the Inbox', async ({ newAccount }) => {
  const { app, credentials, getProfile } = newAccount;
  await submitSetup(app, credentials);

  await app.getButton('Start free trial').click();

  await expect(app.getHeading('Inbox')).toBeVisible();
  expect((await getProfile()).subscription.state).toBe('trial');
});
