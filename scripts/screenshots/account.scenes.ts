import { API_URL } from '../../e2e/support/addresses';
import { openSettingsRow } from '../../e2e/support/openSettingsRow';
import { createEmailAddress, readSignInMail } from '../../e2e/support/signIn';
import type { BulletinList } from '../../src/api/generated';
import { captureScene } from './captureScene';
import { test } from './fixtures';

const SETTINGS_PAGES = [
  { label: 'Teammates' },
  { label: 'Swipe actions' },
  { label: 'Cover sheet', hasKeyboard: true },
  { label: 'Text template', hasKeyboard: true },
  { label: 'Favourite countries' },
  { label: 'Spam numbers' },
  { label: 'Protected senders' },
  { label: 'Your name', hasKeyboard: true },
  { label: 'Organisation', hasKeyboard: true },
  { label: 'Time zone' },
  { label: 'Support and sales', hasKeyboard: true },
  { label: 'About' },
  { label: 'Close workspace', hasKeyboard: true },
];

/** A new server has guides only. */
const OTHER_BULLETINS = [
  { kind: 'update', title: 'Search now reads your faxes', body: 'Find a fax by a word on it.' },
  { kind: 'support', title: 'Maintenance on Sunday', body: 'Faxes may arrive 10 minutes late.' },
  { kind: 'promo', title: 'Two months on us', body: 'Pay for a year and get two months free.' },
];

test('first run', async ({ launchApp, devApi }) => {
  const email = createEmailAddress();
  const credentials = await devApi.createProviderAccount();
  const app = await launchApp();
  await app.getField('Work e-mail').fill(email);
  await captureScene(app, 'welcome', { hasKeyboard: true });
  await app.getButton('E-mail me a sign-in link').click();
  await app.getField('8-digit code').waitFor();
  await captureScene(app, 'check-email', { hasKeyboard: true });
  await app.openLink((await readSignInMail(devApi, email)).appLink);

  await app.getField('App ID').fill(credentials.appId);
  await app.getField('API key').fill('wrong-key');
  await app.getField('User ID').fill(credentials.userId);
  await app.getField('Fax number').fill(credentials.faxNumber);
  await app.getField('Organisation').fill('Lakeside Dental');
  await app.getField('Your name').fill('Lena Park');
  await app.getButton('Test and connect').click();
  await app.getText(/didn't accept this API key/).waitFor();
  await captureScene(app, 'setup', { hasKeyboard: true });
  await app.getField('API key').fill(credentials.apiKey);
  await app.getButton('Test and connect').click();
  await app.getButton('Start free trial').waitFor();
  await captureScene(app, 'paywall');
});

test('invitation, lock and expiry', async ({ launchApp, devApi, workspace }) => {
  const email = createEmailAddress();
  await workspace.owner.api.post('/members', { email });
  const token = await devApi.createSession(email);
  const app = await launchApp({ token });
  await app.getButton('Join the team').waitFor();
  await captureScene(app, 'invitation');
  await app.getButton('Join the team').click();
  await app.waitForTabs();
  await app.setDeviceState({ biometricsResult: 'failed' });
  await app.restart();
  await app.getHeading('Faxroom is locked').waitFor();
  await captureScene(app, 'lock');
  await app.setDeviceState({ biometricsResult: 'noPasscode' });
  await app.getButton('Unlock').click();
  await captureScene(app, 'lock-no-passcode');
  await app.getButton('Continue without a lock').click();
  await workspace.setSubscription({ state: 'trial', trialEndsAt: '2026-01-01T00:00:00Z' });
  await app.getText(/^Ask Maya Chen to subscribe/).waitFor();
  await captureScene(app, 'paywall-expired');
  await app.openLink('faxroom://sign-in?token=expired');
  await app.getButton('Use the link').waitFor();
  await captureScene(app, 'sign-in-link');
});

test('settings', async ({ sampleApp: app }) => {
  await app.openTab('Settings');
  await captureScene(app, 'settings');
  await openSettingsRow(app, 'Fax account');
  await captureScene(app, 'settings-fax-account');
  await app.getButton(/credentials/).click();
  await captureScene(app, 'settings-credentials', { hasKeyboard: true });
});

test('settings pages', async ({ sampleApp: app }) => {
  for (const { label, hasKeyboard } of SETTINGS_PAGES) {
    await openSettingsRow(app, label);
    const sceneName = `settings-${label.toLowerCase().replaceAll(' ', '-')}`;
    await captureScene(app, sceneName, { hasKeyboard });
    await app.getButton(/^(Back|Cancel)$/).click();
  }
});

test('bulletins', async ({ memberApp: app, workspace }) => {
  const { bulletins } = (await workspace.member.api.get<BulletinList>('/bulletins')).data;
  const otherBulletins = OTHER_BULLETINS.map(fields => ({
    ...bulletins[0],
    ...fields,
    id: crypto.randomUUID(),
  }));
  await app.page.route(`${API_URL}/bulletins`, async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { bulletins: [...otherBulletins, ...bulletins] },
    }),
  );
  await app.page.reload();
  await app.openTab('Bulletins');
  await captureScene(app, 'bulletins');
  await app.getButton(/^Welcome to your shared inbox/).click();
  await captureScene(app, 'bulletin');
});
