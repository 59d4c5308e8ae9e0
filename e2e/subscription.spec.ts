import { expect, test } from './support/fixtures';

const EXPIRED_TRIAL = { state: 'trial', trialEndsAt: '2026-01-01T00:00:00Z' } as const;

test('acceptance check 11: trial expiry', async ({ ownerApp, workspace }) => {
  await workspace.setSubscription(EXPIRED_TRIAL);

  await expect(ownerApp.getHeading('Your trial has ended')).toBeVisible();
  await expect(ownerApp.getTab('Inbox')).toHaveCount(0);

  await ownerApp.getButton('Settings').click();
  await expect(ownerApp.getHeading('Settings')).toBeVisible();
});

test('subscribing after expiry brings the faxes back', async ({ launchApp, workspace }) => {
  await workspace.deliverFax();
  await workspace.setSubscription(EXPIRED_TRIAL);
  const app = await launchApp({ token: workspace.owner.token });

  await app.getButton('Subscribe').click();

  await expect(app.getTab('Inbox')).toHaveAccessibleName('Inbox, 1 new');
});

test('a member is told to ask the owner, and gets in when the owner subscribes', async ({
  launchApp,
  workspace,
}) => {
  await workspace.setSubscription(EXPIRED_TRIAL);
  const app = await launchApp({ token: workspace.member.token });
  await expect(app.getText(/^Ask Maya Chen to subscribe/)).toBeVisible();
  await expect(app.getButton('Subscribe')).toHaveCount(0);

  await workspace.setSubscription({ state: 'active' });

  await expect(app.getHeading('Inbox')).toBeVisible({ timeout: 30_000 });
});

test('without in-app purchase, the owner is led to sales', async ({ launchApp, workspace }) => {
  await workspace.setSubscription(EXPIRED_TRIAL);
  const app = await launchApp({ token: workspace.owner.token, device: { canPurchase: false } });

  await app.getButton('Contact sales to subscribe').click();

  await expect(app.getField('Message')).toBeVisible();
});
