import { expect, test } from './support/fixtures';

test('each tab opens its screen', async ({ ownerApp }) => {
  for (const name of ['Sent', 'Activity', 'Bulletins', 'Settings', 'Inbox'] as const) {
    await ownerApp.openTab(name);

    await expect(ownerApp.getHeading(name)).toBeVisible();
  }
});

test('the Inbox tab counts new faxes', async ({ ownerApp, workspace }) => {
  await workspace.deliverFax();

  await expect(ownerApp.getTab('Inbox')).toHaveAccessibleName('Inbox, 1 new');
});

test('the app starts offline from its stored profile', async ({ ownerApp }) => {
  await ownerApp.goOffline();

  await ownerApp.restart();

  await expect(ownerApp.getHeading('Inbox')).toBeVisible();
});
