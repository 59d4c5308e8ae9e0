import type { Locator } from '@playwright/test';
import type { Settings } from '../src/api';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/openSettingsRow';
import { CONTACT_FAX_NUMBER, type TestUser } from './support/TestWorkspace';

async function getSettings({ api }: TestUser): Promise<Settings> {
  return (await api.get<Settings>('/settings')).data;
}

function getSwipePreview(app: AppDriver): Locator {
  return app.page.getByRole('img', { name: /^Preview/ });
}

test('acceptance check 9: favourites limit', async ({ ownerApp, workspace }) => {
  const { page } = ownerApp;
  const expectedNames = [
    'United Kingdom',
    'Germany',
    'Japan',
    'Canada',
    'France',
    'Mexico',
    'Zambia',
  ];
  await workspace.owner.api.patch('/settings', {
    favouriteCountries: ['GB', 'DE', 'JP', 'CA', 'FR', 'MX'],
  });
  await openSettingsRow(ownerApp, 'Favourite countries 6 of 7');
  await ownerApp.getButton('Add a country').click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('Zambia');
  await page.getByRole('radio', { name: /Zambia/ }).click();
  await expect(ownerApp.getButton('Remove Zambia')).toBeVisible();

  await ownerApp.getButton('Add a country').click();

  await expect(ownerApp.getText(/^You can have up to 7 favourite countries/)).toBeVisible();
  await expect(ownerApp.getButton(/^Remove /)).toHaveCount(7);
  await ownerApp.getButton('Back').click();
  await ownerApp.openTab('Inbox');
  await ownerApp.getButton('New fax').click();
  await ownerApp.getButton(/^Country:/).click();
  for (const [index, name] of [...expectedNames, 'Afghanistan'].entries()) {
    await expect(page.getByRole('radio').nth(index)).toContainText(name);
  }
});

test('dragging a swipe action saves the new order', async ({ ownerApp, workspace }) => {
  const { page } = ownerApp;
  await openSettingsRow(ownerApp, 'Swipe actions');
  const target = (await page.getByTestId('drag-handle-text').boundingBox())!;

  await page.getByTestId('drag-handle-fax').hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 40 });
  await page.mouse.up();

  await expect(getSwipePreview(ownerApp)).toHaveAccessibleName('Preview: Call, Text, Fax, Archive');
  await expect
    .poll(() => getSettings(workspace.owner))
    .toMatchObject({ swipeActions: ['call', 'text', 'fax', 'archive'] });
});

test('a swipe action moves without a drag', async ({ memberApp }) => {
  await openSettingsRow(memberApp, 'Swipe actions');

  await memberApp.getButton('Move Archive, 4 of 4').click();
  await memberApp.getButton('Move up').click();

  await expect(getSwipePreview(memberApp)).toHaveAccessibleName(
    'Preview: Fax, Call, Archive, Text',
  );
});

test('leaving an edited template asks before the text is lost', async ({ ownerApp, workspace }) => {
  await openSettingsRow(ownerApp, 'Cover sheet');
  await ownerApp.getField('Message').fill('Dear ');
  await ownerApp.getButton('Insert {sender}').click();
  await expect(ownerApp.getText('Dear Alex Morgan')).toBeVisible();

  await ownerApp.getButton('Back').click();
  await ownerApp.getButton('Keep editing').click();
  await ownerApp.getButton('Save').click();

  await expect(ownerApp.getHeading('Settings')).toBeVisible();
  expect(await getSettings(workspace.owner)).toMatchObject({ coverSheetText: 'Dear {sender}' });
});

test('protecting an organisation restores the spam from its numbers', async ({
  ownerApp,
  workspace,
}) => {
  await workspace.owner.api.post('/spam-numbers', { number: CONTACT_FAX_NUMBER });
  const fax = await workspace.deliverFax();
  await openSettingsRow(ownerApp, 'Protected senders');

  await ownerApp.getButton('Add organisation').click();
  await ownerApp.getField('Organisation').fill('harbor');
  await ownerApp.getButton('Harbor Family Clinic').click();
  await ownerApp.getButton('Protect').click();
  await ownerApp.getButton('Move to the Inbox').click();

  await expect(ownerApp.getText('Organisation · 3 numbers')).toBeVisible();
  await expect
    .poll(() => workspace.getFax(fax.id))
    .toMatchObject({ category: 'NoAction', hidden: false });
});

test('removing a spam number offers to restore its faxes', async ({ ownerApp, workspace }) => {
  await openSettingsRow(ownerApp, 'Spam numbers');
  await ownerApp.getButton('Add a number').click();
  await ownerApp.getField('Fax number').fill('6285550177');
  await ownerApp.getButton('Add').click();
  await expect(ownerApp.getButton(/^Remove /)).toBeVisible();
  const fax = await workspace.deliverFax({ callerId: '+16285550177' });

  await ownerApp.getButton(/^Remove /).click();
  await ownerApp.getButton('Move to the Inbox').click();

  await expect
    .poll(() => workspace.getFax(fax.id))
    .toMatchObject({ category: 'NoAction', hidden: false });
});

test('the time zone is found by its country', async ({ ownerApp }) => {
  await openSettingsRow(ownerApp, 'Time zone');

  await ownerApp.page.getByRole('searchbox', { name: 'Search time zones' }).fill('japan');
  await ownerApp.page.getByRole('radio', { name: /^Tokyo/ }).click();

  await expect(ownerApp.getButton('Time zone Tokyo')).toBeVisible();
});

test('settings can be changed after the trial has expired', async ({ launchApp, workspace }) => {
  await workspace.setSubscription({ state: 'expired' });
  const app = await launchApp({ token: workspace.owner.token });
  await app.getButton('Settings').click();

  await app.getButton(/^Your name/).click();
  await app.getField('Name').fill('Maya Chen-Silva');
  await app.getButton('Save').click();

  await expect(app.getButton('Your name Maya Chen-Silva')).toBeVisible();
});
