import { expect, type Locator } from '@playwright/test';
import type { Fax, FaxList, ReplyEvent, ReplyEventList } from '../../src/api/generated';
import type { AppDriver } from './AppDriver';
import { getFaxRow } from './inbox';
import { getFixturePath, type TestWorkspace } from './TestWorkspace';

/** Returns the cards of Sent or of a bulk reply whose text contains `text`. */
export function getSendCard(app: AppDriver, text: string | RegExp): Locator {
  return app.page.getByTestId('send-card').filter({ hasText: text, visible: true });
}

export function getSheetButton(app: AppDriver, name: string | RegExp): Locator {
  return app.page.getByRole('dialog').getByRole('button', { name });
}

export async function openReply(app: AppDriver, fax: Fax): Promise<void> {
  await getFaxRow(app, fax).click();
  await app.getButton('Reply by fax').click();
  await expect(app.getField('To')).toBeVisible();
}

export async function openNewFax(app: AppDriver, toNumber: string): Promise<void> {
  await app.getButton('New fax').click();
  await app.getField('To').fill(toNumber);
}

/** `name` is a file in the outbound fixtures. */
export async function attachFile(app: AppDriver, name: string): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton('Files').click();
  await (await chooser).setFiles(getFixturePath(`outbound/${name}`));
  await expect(app.getButton(`Remove ${name}`)).toBeVisible();
}

/** Sends the open draft to a number that the team has not used. */
export async function sendToNewNumber(app: AppDriver): Promise<void> {
  await app.getButton('Send fax').click();
  await app.getButton('Send to this number').click();
  await expect(app.getHeading('Sent')).toBeVisible();
}

export async function openBulkReply(app: AppDriver, faxes: Fax[]): Promise<void> {
  await app.getButton('Select faxes').click();
  for (const fax of faxes) {
    await getFaxRow(app, fax).click();
  }
  await app.getButton(/^Reply to \d+ senders?$/).click();
}

export async function listSentFaxes({ owner }: TestWorkspace): Promise<Fax[]> {
  return (await owner.api.get<FaxList>('/faxes?filter=sent')).data.faxes;
}

export async function listReplies({ owner }: TestWorkspace, fax: Fax): Promise<ReplyEvent[]> {
  return (await owner.api.get<ReplyEventList>(`/faxes/${fax.id}/replies`)).data.replyEvents;
}
