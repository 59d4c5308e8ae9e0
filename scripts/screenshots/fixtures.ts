import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import type { AppDriver } from '../../e2e/support/AppDriver';
import { test as baseTest } from '../../e2e/support/fixtures';
import { getFixturePath } from '../../e2e/support/TestWorkspace';

const SAMPLE_OWNER_EMAIL = 'maya@northgate.example';

/** Stores the System appearance, so that the emulated colour scheme switches the theme in place. */
const STORAGE = {
  'persist:faxroom': JSON.stringify({ preferences: JSON.stringify({ appearance: 'system' }) }),
};

export const test = baseTest.extend<{ sampleApp: AppDriver }>({
  launchApp: async ({ launchApp }, provide) => {
    await provide(options => launchApp({ ...options, storage: STORAGE }));
  },

  sampleApp: async ({ launchApp, devApi }, provide) => {
    const app = await launchApp({ token: await devApi.createSession(SAMPLE_OWNER_EMAIL) });
    await findFaxRow(app, 'Imani Okafor').waitFor();
    await provide(app);
  },
});

/** Returns the newest row that contains `text`. */
export function findFaxRow(app: AppDriver, text: string): Locator {
  return app.page
    .getByTestId(/^fax-row-/)
    .filter({ hasText: text })
    .first();
}

export async function closeSheet(app: AppDriver): Promise<void> {
  await app.page.keyboard.press('Escape');
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function attachSampleFiles(app: AppDriver, names: string[]): Promise<void> {
  const buffer = await readFile(getFixturePath('outbound/filled_form.pdf'));
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton('Files').click();
  await (
    await chooser
  ).setFiles(names.map(name => ({ name, mimeType: 'application/pdf', buffer })));
  await app.getButton(`Remove ${names.at(-1)}`).waitFor();
}
