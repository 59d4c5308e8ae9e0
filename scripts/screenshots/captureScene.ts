import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from '../../e2e/support/AppDriver';
import { enlargeText } from './largeText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Lists measure their rows over several frames after a resize. */
const LAYOUT_DELAY_MS = 200;

export const VIEWPORTS = {
  320: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
  390: { width: 390, height: 844 },
};
/** What a keyboard leaves of the 390-wide phone. */
const KEYBOARD_VIEWPORT = { width: 390, height: 470 };

const HTML_PAGE_RULES = [
  // A phone screen has no landmarks, such as <main>, to put its content in.
  'landmark-one-main',
  'region',
  // Native headings have no levels.
  'page-has-heading-one',
];

interface SceneOptions {
  hasKeyboard?: boolean;
  isLoading?: boolean;
  viewportNames?: (keyof typeof VIEWPORTS)[];
}

async function saveImage(page: Page, sceneName: string, variantName: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // A change of layout loads the fax page again.
  await expect(page.getByRole('progressbar', { name: 'Loading the page' })).toHaveCount(0);
  for (const frame of await page.locator('iframe:visible').all()) {
    await expect(frame.contentFrame().locator('img')).toHaveJSProperty('complete', true);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${sceneName}.png`) });
}

async function checkAccessibility(page: Page, description: string): Promise<void> {
  // The only frame holds a fax page, and its sandbox lets no script in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules(HTML_PAGE_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
  expect.soft(problems, `Accessibility of ${description}`).toEqual([]);
}

/** Saves what the app shows as screenshots/<variant>/<sceneName>.png, and checks it with axe. */
export async function captureScene(
  { page }: AppDriver,
  sceneName: string,
  { hasKeyboard, isLoading, viewportNames = ['tablet', 320, 390] }: SceneOptions = {},
): Promise<void> {
  await page.mouse.move(0, 0);
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  }

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewportName of viewportNames) {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      await saveImage(page, sceneName, `${colorScheme}-${viewportName}`);
    }
    await checkAccessibility(page, `${sceneName} (${colorScheme})`);
  }

  if (hasKeyboard) {
    await page.setViewportSize(KEYBOARD_VIEWPORT);
    await saveImage(page, sceneName, 'keyboard');
  }
  await page.setViewportSize(VIEWPORTS[390]);
  const restoreText = await enlargeText(page);
  await saveImage(page, sceneName, 'large-text');
  await restoreText();
}
