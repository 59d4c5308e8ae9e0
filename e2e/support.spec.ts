import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/openSettingsRow';

const SUPPORT_URL = `${API_URL}/support`;

test('a support message is retried 3 times, and its draft survives a restart', async ({
  memberApp,
}) => {
  let attemptCount = 0;
  await memberApp.page.route(SUPPORT_URL, route => {
    attemptCount += route.request().method() === 'POST' ? 1 : 0;
    return route.abort();
  });
  await openSettingsRow(memberApp, 'Support and sales');
  await memberApp.getField('Message').fill('Page 2 is blank.');

  await memberApp.getButton('Send message').click();

  await expect(memberApp.getText('Could not send, try later')).toBeVisible();
  expect(attemptCount).toBe(4);
  await memberApp.restart();
  await openSettingsRow(memberApp, 'Support and sales');
  await expect(memberApp.getField('Message')).toHaveValue('Page 2 is blank.');
});

test('a sales message whose response is lost delivers one e-mail', async ({
  memberApp,
  workspace,
  devApi,
}) => {
  const body = `A quote for workspace ${workspace.id}, please.`;
  await openSettingsRow(memberApp, 'Support and sales');
  await memberApp.getButton('Topic: Support').click();
  await memberApp.page.getByRole('radio', { name: 'Sales' }).click();
  await memberApp.getField('Message').fill(body);
  await memberApp.page.route(
    SUPPORT_URL,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await memberApp.getButton('Send message').click();

  await expect(memberApp.getText('Delivered')).toBeVisible();
  await expect(memberApp.getField('Message')).toHaveValue('');
  const mail = await devApi.listMail('sales@faxroom.example');
  expect(mail.filter(({ text }) => text.includes(body))).toHaveLength(1);
});
