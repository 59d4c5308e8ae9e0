import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getFaxRow, getPageImage, openFax, swipeLeft, waitForPage } from './support/inbox';
import { getSheetButton } from './support/sending';
import { THREE_PAGES } from './support/TestWorkspace';

async function getImageWidth(app: AppDriver, testId?: string): Promise<number> {
  return (await getPageImage(app, testId).boundingBox())!.width;
}

test('three_pages.tif arrives as New, and all three pages can be read', async ({
  workspace,
  ownerApp,
}) => {
  const fax = await workspace.deliverFax(THREE_PAGES);
  await expect(getFaxRow(ownerApp, fax)).toHaveAccessibleName(/^Imani Okafor, .*3 pages, New/);
  const expectedPages = await Promise.all(
    [1, 2, 3].map(async pageNumber => {
      const { data } = await workspace.owner.api.get(`/faxes/${fax.id}/pages/${pageNumber}`, {
        responseType: 'arraybuffer',
      });
      return `data:image/png;base64,${Buffer.from(data).toString('base64')}`;
    }),
  );

  await openFax(ownerApp, fax);
  const actualPages = [await waitForPage(ownerApp, 1, 3)];
  await swipeLeft(ownerApp, ownerApp.page.getByTestId('fax-page'));
  actualPages.push(await waitForPage(ownerApp, 2, 3));
  await ownerApp.getButton('Next page').click();
  actualPages.push(await waitForPage(ownerApp, 3, 3));

  expect(actualPages).toEqual(expectedPages);
  await expect(ownerApp.getButton('Next page')).toBeDisabled();
});

test('opening a 100-page fax loads only its first page and the next', async ({
  workspace,
  ownerApp,
}) => {
  const fax = await workspace.deliverFax({ fixture: 'inbound/hundred_pages.tif' });
  const pageNumbers = new Set<string>();
  ownerApp.page.on('request', request => {
    const pageNumber = /\/pages\/(\d+)$/.exec(request.url())?.[1];
    if (pageNumber) {
      pageNumbers.add(pageNumber);
    }
  });

  await openFax(ownerApp, fax);
  await waitForPage(ownerApp, 1, 100);

  await expect.poll(() => [...pageNumbers]).toEqual(['1', '2']);
  // Deleting it spares the other tests its text recognition.
  await workspace.owner.api.delete(`/faxes/${fax.id}`);
});

test('the page counter jumps to any page', async ({ workspace, ownerApp }) => {
  await openFax(ownerApp, await workspace.deliverFax(THREE_PAGES));

  await ownerApp.getButton('1 of 3, go to page').click();
  await ownerApp.page.getByRole('radio', { name: '3' }).click();

  await waitForPage(ownerApp, 3, 3);
});

test('a double tap zooms in, and another zooms out', async ({ workspace, ownerApp }) => {
  await openFax(ownerApp, await workspace.deliverFax());
  await waitForPage(ownerApp, 1, 1);
  const fittedWidth = await getImageWidth(ownerApp);

  await ownerApp.page.getByTestId('fax-page').dblclick();
  await expect.poll(() => getImageWidth(ownerApp)).toBeGreaterThan(fittedWidth * 2);

  await ownerApp.page.getByTestId('fax-page').dblclick();
  await expect.poll(() => getImageWidth(ownerApp)).toBeCloseTo(fittedWidth, 0);
});

test('a pinch zooms in', async ({ workspace, ownerApp }) => {
  await openFax(ownerApp, await workspace.deliverFax());
  await waitForPage(ownerApp, 1, 1);
  const fittedWidth = await getImageWidth(ownerApp);
  const session = await ownerApp.page.context().newCDPSession(ownerApp.page);
  const createTouchPoints = (distance: number) => [
    { x: 195 - distance / 2, y: 350 },
    { x: 195 + distance / 2, y: 350 },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouchPoints(60),
  });
  for (const distance of [100, 140, 200, 280]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: createTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getImageWidth(ownerApp)).toBeGreaterThan(fittedWidth * 1.5);
});

test('the page turned in full screen stays open afterwards', async ({ workspace, ownerApp }) => {
  await openFax(ownerApp, await workspace.deliverFax(THREE_PAGES));

  await ownerApp.getButton('Full screen').click();
  await expect(getPageImage(ownerApp, 'full-screen-page')).toHaveAttribute('alt', 'Page 1 of 3');
  await getSheetButton(ownerApp, 'Next page').click();
  await ownerApp.getButton('Done').click();

  await waitForPage(ownerApp, 2, 3);
});

test("a page's rotation reaches a teammate", async ({ workspace, ownerApp, memberApp }) => {
  const fax = await workspace.deliverFax();
  await openFax(ownerApp, fax);
  await openFax(memberApp, fax);

  await ownerApp.getButton('Rotate page').click();

  await expect(getPageImage(memberApp)).toHaveAttribute('style', /rotate\(90deg\)/);
});

test('loaded pages are readable after an offline restart, and the others say so', async ({
  workspace,
  ownerApp,
}) => {
  const fax = await workspace.deliverFax(THREE_PAGES);
  await ownerApp.page.route('**/pages/3', route => route.abort());
  await openFax(ownerApp, fax);
  await ownerApp.getButton('Next page').click();
  await waitForPage(ownerApp, 2, 3);
  await ownerApp.goOffline();
  await ownerApp.restart();

  await openFax(ownerApp, fax);
  await ownerApp.getButton('Next page').click();
  await waitForPage(ownerApp, 2, 3);
  await ownerApp.getButton('Next page').click();

  await expect(ownerApp.getHeading('Not on this device yet')).toBeVisible();
});

test('a page that arrived in part says so', async ({ workspace, ownerApp }) => {
  await openFax(
    ownerApp,
    await workspace.deliverFax({ fixture: 'inbound/truncated_last_strip.tif' }),
  );

  await ownerApp.getButton('Next page').click();
  await ownerApp.getButton('Next page').click();

  await expect(ownerApp.getText('Only part of this page arrived.')).toBeVisible();
});

test('an unreadable document says so, and can still be answered', async ({
  workspace,
  ownerApp,
}) => {
  await openFax(ownerApp, await workspace.deliverFax({ fixture: 'inbound/error_page.tif' }));

  await expect(ownerApp.getHeading("This page can't be read")).toBeVisible();
  await expect(ownerApp.getButton('Reply by fax')).toBeEnabled();
});
