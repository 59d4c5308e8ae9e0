import { expect, type Locator } from '@playwright/test';
import type { Fax } from '../../src/api';
import type { AppDriver } from './AppDriver';

export function getFaxRow(app: AppDriver, fax: Pick<Fax, 'id'>): Locator {
  return app.page.getByTestId(`fax-row-${fax.id}`);
}

export async function openFilter(app: AppDriver, label: string): Promise<void> {
  await app.page.getByRole('tab', { name: new RegExp(`^${label}( \\d|$)`) }).click();
}

/** Opens a fax from the Inbox, and waits for its detail. */
export async function openFax(app: AppDriver, fax: Pick<Fax, 'id'>): Promise<void> {
  await getFaxRow(app, fax).click();
  await expect(app.getButton('More actions')).toBeVisible();
}

export function getSheet(app: AppDriver, title: string): Locator {
  return app.page.getByRole('dialog', { name: title });
}

/** Chooses from the open fax's menu. */
export async function chooseAction(app: AppDriver, label: string): Promise<void> {
  await app.getButton('More actions').click();
  await getSheet(app, 'More actions').getByRole('button', { name: label, exact: true }).click();
}

export async function swipeLeft(app: AppDriver, target: Locator): Promise<void> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await app.page.mouse.move(x + width - 30, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 30, y + height / 2, { steps: 12 });
  await app.page.mouse.up();
}

/** Returns the image of the page that the viewer shows. */
export function getPageImage(app: AppDriver, testId = 'fax-page'): Locator {
  return app.page.getByTestId(testId).contentFrame().locator('img');
}

/** Waits until the viewer has decoded that page, and returns its data URI. */
export async function waitForPage(
  app: AppDriver,
  pageNumber: number,
  pageCount: number,
): Promise<string> {
  const image = getPageImage(app);
  await expect(image).toHaveAttribute('alt', `Page ${pageNumber} of ${pageCount}`);
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
  return (await image.getAttribute('src'))!;
}
