import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { chooseAction, openFax } from './support/inbox';

async function chooseTab(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the shared file's rows, without its header. */
async function exportRows(app: AppDriver, expectedName: string): Promise<string[]> {
  await app.getButton('Export as CSV').click();
  await expect
    .poll(async () => (await app.getDeviceState()).lastSharedFile?.name)
    .toBe(expectedName);
  const { dataUri } = (await app.getDeviceState()).lastSharedFile!;
  return Buffer.from(dataUri.replace(/^.*?,/, ''), 'base64').toString().trim().split('\n').slice(1);
}

test('acceptance check 6: delete log', async ({ memberApp, workspace }) => {
  const fax = await workspace.deliverFax({ callerId: '+16285550177' });
  await openFax(memberApp, fax);
  await chooseAction(memberApp, 'Delete');
  await memberApp.getButton('Delete fax').click();

  await memberApp.openTab('Activity');
  await chooseTab(memberApp, 'Deleted log');

  const entry = memberApp.page.getByTestId('deleted-fax');
  await expect(entry).toContainText('+1 628 555 0177');
  await expect(entry).toContainText(`${fax.pages} page`);
  await expect(entry).toContainText('Deleted by Dana Ortiz');
});

test("a teammate's reply appears in the timeline and opens its fax", async ({
  ownerApp,
  workspace,
}) => {
  const fax = await workspace.deliverFax();
  await ownerApp.openTab('Activity');
  const headers = { 'Idempotency-Key': fax.id };
  await workspace.member.api.post(`/faxes/${fax.id}/replies`, { method: 'phone' }, { headers });

  await ownerApp.getButton(/^Dana replied by phone to Imani Okafor/).click();

  await expect(ownerApp.getButton('Reply by fax')).toBeVisible();
});

test('the timeline scrolls past its first page', async ({ ownerApp, workspace }) => {
  for (let index = 0; index < 80; index++) {
    await workspace.owner.api.post('/spam-numbers', {
      number: `+1628555${String(100 + index).padStart(4, '0')}`,
    });
  }
  await ownerApp.openTab('Activity');
  await ownerApp.getText(/0179 to the spam numbers$/).hover();

  await expect(async () => {
    await ownerApp.page.mouse.wheel(0, 2000);
    expect(await ownerApp.getText(/0100 to the spam numbers$/).count()).toBe(1);
  }).toPass();
});

test('the CSV export holds only the filtered events', async ({ ownerApp, workspace }) => {
  await workspace.owner.api.patch('/settings', { downloadsEnabled: true });
  const fax = await workspace.deliverFax();
  await workspace.owner.api.patch(`/faxes/${fax.id}`, { hidden: true });
  await workspace.member.api.patch(`/faxes/${fax.id}`, { archived: true });
  await ownerApp.openTab('Activity');
  await ownerApp.getButton('Teammate: Anyone').click();
  await ownerApp.page.getByRole('radio', { name: 'Dana Ortiz' }).click();

  const actual = await exportRows(ownerApp, 'activity.csv');

  expect(actual).toEqual([expect.stringContaining('Dana Ortiz')]);
});

test('the Deleted log exports as CSV', async ({ ownerApp, workspace }) => {
  await workspace.owner.api.patch('/settings', { downloadsEnabled: true });
  const fax = await workspace.deliverFax();
  await workspace.member.api.delete(`/faxes/${fax.id}`);
  await ownerApp.openTab('Activity');
  await chooseTab(ownerApp, 'Deleted log');

  const actual = await exportRows(ownerApp, 'deleted-faxes.csv');

  expect(actual).toEqual([expect.stringContaining('Dana Ortiz')]);
});
