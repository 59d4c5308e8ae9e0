import { expect, test } from '@playwright/test';

test('a test login beside the phone frame signs in with one click', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/preview');

  await page.getByRole('button', { name: 'Sign in as Dana Ortiz' }).click();

  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a narrow window has the panel behind a button', async ({ page }) => {
  await page.goto('/preview');

  await page.getByRole('button', { name: 'Open the dev panel' }).click();

  await expect(page.getByRole('heading', { name: 'Test logins' })).toBeVisible();
});
