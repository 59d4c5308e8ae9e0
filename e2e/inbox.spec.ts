import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  chooseAction,
  getFaxRow,
  openFax,
  openFilter,
  swipeLeft,
  waitForPage,
} from './support/inbox';
import { getFixturePath, THREE_PAGES } from './support/TestWorkspace';

const MAX_MOUNTED_ROW_COUNT = 40;

test('acceptance check 2: default status', async ({ workspace, ownerApp, memberApp }) => {
  const fax = await workspace.deliverFax();
  await expect(getFaxRow(ownerApp, fax).getByText('New', { exact: true })).toBeVisible();
  await expect(getFaxRow(memberApp, fax).getByText('New', { exact: true })).toBeVisible();

  await openFax(ownerApp, fax);

  await expect(getFaxRow(memberApp, fax).getByText('Viewed')).toBeVisible({ timeout: 5000 });
});

test('acceptance check 12: contacts denied', async ({ workspace, launchApp }) => {
  const fax = await workspace.deliverFax();
  const app = await launchApp({
    token: workspace.owner.token,
    device: { contactsPermission: 'denied' },
  });

  await expect(getFaxRow(app, fax)).toContainText('+1 415 555 0142');
  await expect(getFaxRow(app, fax)).not.toContainText('Imani Okafor');
});

test('accepting the invitation to match contacts replaces numbers with names', async ({
  workspace,
  launchApp,
}) => {
  const fax = await workspace.deliverFax();
  const app = await launchApp({
    token: workspace.owner.token,
    device: { contactsPermission: 'undetermined' },
  });

  await app.getButton('Match contacts').click();

  await expect(getFaxRow(app, fax)).toContainText('Imani Okafor');
  await expect(app.getButton('Match contacts')).toBeHidden();
});

test('a swipe archives a fax, and Undo restores it', async ({ workspace, ownerApp }) => {
  const fax = await workspace.deliverFax();
  const isArchived = async () => (await workspace.getFax(fax.id)).archived;

  await swipeLeft(ownerApp, getFaxRow(ownerApp, fax));
  await ownerApp.getButton('Archive').click();
  await expect(getFaxRow(ownerApp, fax)).toBeHidden();
  await expect.poll(isArchived).toBe(true);

  await ownerApp.getButton('Undo').click();
  await expect(getFaxRow(ownerApp, fax)).toBeVisible();
  await expect.poll(isArchived).toBe(false);
});

test('a swiped row closes on a tap, and opens its fax on the next', async ({
  workspace,
  ownerApp,
}) => {
  const fax = await workspace.deliverFax();
  await swipeLeft(ownerApp, getFaxRow(ownerApp, fax));
  await ownerApp.getButton('Archive').hover();
  const { y, height } = (await getFaxRow(ownerApp, fax).boundingBox())!;

  await ownerApp.page.mouse.click(40, y + height / 2);
  await expect(ownerApp.getButton('Archive')).toBeHidden();

  await openFax(ownerApp, fax);
});

test('a long press starts a selection, which archives together', async ({
  workspace,
  ownerApp,
}) => {
  const [first, second, unselected] = await Promise.all([
    workspace.deliverFax(),
    workspace.deliverFax(),
    workspace.deliverFax(),
  ]);
  await expect(getFaxRow(ownerApp, unselected)).toBeVisible();

  await getFaxRow(ownerApp, first).click({ delay: 1000 });
  await getFaxRow(ownerApp, second).click();
  await expect(ownerApp.getHeading('2 selected')).toBeVisible();
  await ownerApp.getButton('Archive').click();
  await openFilter(ownerApp, 'Archived');

  await expect(getFaxRow(ownerApp, first)).toBeVisible();
  await expect(getFaxRow(ownerApp, second)).toBeVisible();
  await expect(getFaxRow(ownerApp, unselected)).toBeHidden();
});

test(
  'a search result opens at the page that matched',
  { tag: '@tesseract' },
  async ({ workspace, ownerApp }) => {
    const fax = await workspace.deliverFax(THREE_PAGES);
    const countResults = async () =>
      (await workspace.owner.api.get('/faxes', { params: { query: 'Whitlock' } })).data.faxes
        .length;
    await expect.poll(countResults, { message: 'Text recognition', timeout: 60_000 }).toBe(1);

    await ownerApp.getButton('Search').click();
    await ownerApp.page.getByRole('searchbox').fill('whitl');
    await expect(getFaxRow(ownerApp, fax)).toContainText(/Page 2 · .*Whitlock/);
    await openFax(ownerApp, fax);

    await waitForPage(ownerApp, 2, 3);
  },
);

test('an offline search finds a contact by name, and says what it covers', async ({
  workspace,
  ownerApp,
}) => {
  const fax = await workspace.deliverFax();
  const otherFax = await workspace.deliverFax({ callerId: '+16285550177' });
  await expect(getFaxRow(ownerApp, otherFax)).toBeVisible();
  await ownerApp.goOffline();

  await ownerApp.getButton('Search').click();
  await ownerApp.page.getByRole('searchbox').fill('harbor');

  await expect(ownerApp.getText(/^You're offline, so this searches only/)).toBeVisible();
  await expect(getFaxRow(ownerApp, fax)).toBeVisible();
  await expect(getFaxRow(ownerApp, otherFax)).toBeHidden();
});

test('scrolling reaches the oldest fax with few rows mounted', async ({
  workspace,
  devApi,
  launchApp,
}) => {
  const faxCount = 70;
  // An unreadable document is still listed, and queues no text recognition ahead of other tests.
  const document = await readFile(getFixturePath('inbound/error_page.tif'));
  await Promise.all(
    Array.from({ length: faxCount }, () => devApi.deliverFax(workspace.id, { document })),
  );
  const countFaxes = async () => (await workspace.owner.api.get('/fax-counts')).data.new;
  await expect.poll(countFaxes, { timeout: 60_000 }).toBe(faxCount);
  const { nextCursor } = (await workspace.owner.api.get('/faxes')).data;
  const lastPage = (await workspace.owner.api.get('/faxes', { params: { cursor: nextCursor } }))
    .data;
  const oldestFax = lastPage.faxes.at(-1);
  const app = await launchApp({ token: workspace.owner.token });
  const rows = app.page.getByTestId(/^fax-row-/);
  await rows.first().hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 1500);
    await expect(getFaxRow(app, oldestFax)).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

for (const viewport of [
  { width: 768, height: 1024 },
  { width: 1194, height: 834 },
]) {
  test(`a tablet ${viewport.width} wide shows the list and the fax side by side`, async ({
    workspace,
    launchApp,
  }) => {
    const fax = await workspace.deliverFax();
    const app = await launchApp({ token: workspace.owner.token, viewport });

    await openFax(app, fax);
    await waitForPage(app, 1, 1);

    const row = (await getFaxRow(app, fax).boundingBox())!;
    const page = (await app.page.getByTestId('fax-page').boundingBox())!;
    expect(page.x).toBeGreaterThan(row.x + row.width);
    await expect(app.getButton('Reply by fax')).toBeInViewport();
  });
}

test('Mark as new returns to the Inbox, and the fax stays New', async ({ workspace, ownerApp }) => {
  const fax = await workspace.deliverFax();
  const getStatus = async () => (await workspace.getFax(fax.id)).status;
  await openFax(ownerApp, fax);
  await expect.poll(getStatus).toBe('Viewed');

  await chooseAction(ownerApp, 'Mark as new');

  await expect(getFaxRow(ownerApp, fax).getByText('New', { exact: true })).toBeVisible();
  await expect.poll(getStatus).toBe('New');
});
