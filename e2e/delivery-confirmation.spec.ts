import { createHash } from 'node:crypto';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getSendCard, openReply } from './support/sending';
import type { TestWorkspace } from './support/TestWorkspace';

async function openConfirmation(app: AppDriver, workspace: TestWorkspace): Promise<void> {
  await openReply(app, await workspace.deliverFax());
  await app.getButton('Send fax').click();
  await getSendCard(app, 'Completed').click({ timeout: 60_000 });
  await app.getButton('Delivery confirmation').click();
  await expect(app.getHeading('Delivered')).toBeVisible();
}

test('a confirmation identifies the transmitted document', async ({ ownerApp, workspace }) => {
  await openConfirmation(ownerApp, workspace);

  const [transmission] = await workspace.listTransmissions();
  const sha256 = createHash('sha256').update(transmission!.pdfBase64, 'base64').digest('hex');
  for (const name of [`SHA-256: ${sha256}`, 'Sent by: Maya Chen', 'Pages: 1']) {
    await expect(ownerApp.page.getByRole('group', { name })).toBeVisible();
  }
  await expect(ownerApp.page.getByRole('img', { name: 'First page of the fax' })).toBeVisible();
});

test('a confirmation exports only while downloads are on', async ({ ownerApp, workspace }) => {
  await openConfirmation(ownerApp, workspace);
  await expect(ownerApp.getButton('Export as PDF')).toBeHidden();

  await workspace.owner.api.patch('/settings', { downloadsEnabled: true });
  await ownerApp.getButton('Export as PDF').click();

  await expect
    .poll(async () => (await ownerApp.getDeviceState()).lastSharedFile)
    .toMatchObject({
      name: expect.stringMatching(/-confirmation\.pdf$/),
      dataUri: expect.stringContaining(`data:application/pdf;base64,${btoa('%PDF-1')}`),
    });
});
