import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getSheet } from './support/inbox';
import { openSettingsRow } from './support/openSettingsRow';
import { getSheetButton } from './support/sending';
import { requestSignInMail } from './support/signIn';
import {
  dragElement,
  getMark,
  getPage,
  measureElement,
  measureMark,
  openSignScreen,
  placeMark,
  signPage,
  tapPage,
} from './support/signing';
import { CONTACT_FAX_NUMBER, THREE_PAGES } from './support/TestWorkspace';

const BLANK_POINT = { x: 0.5, y: 0.75 };

/** Returns a function that reads how often the user has touched the screen since this call. */
async function countTaps({ page }: AppDriver): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('page 2 of a fax is signed and returned', async ({ ownerApp, workspace }) => {
  const fax = await workspace.deliverFax(THREE_PAGES);
  await openSignScreen(ownerApp, fax);

  await ownerApp.getButton('Next page').click();
  await signPage(ownerApp, BLANK_POINT);
  await ownerApp.getButton('3 of 3 pages').click();
  await ownerApp.getButton('Marked pages only').click();
  await ownerApp.getButton('Use 1 page').click();
  await ownerApp.getButton('Continue').click();
  await expect(ownerApp.getText('Page 2')).toBeVisible();
  await expect(ownerApp.getText('1 mark')).toBeVisible();
  await ownerApp.getButton('Send fax').click();

  await expect.poll(() => workspace.listTransmissions()).toHaveLength(1);
  const [transmission] = await workspace.listTransmissions();
  const pdf = Buffer.from(transmission!.pdfBase64, 'base64').toString('latin1');
  expect(transmission!.toNumber).toBe(CONTACT_FAX_NUMBER);
  expect(pdf.match(/\/Type \/Page\b/g), 'The cover sheet and page 2').toHaveLength(2);
  expect(await workspace.getFax(fax.id)).toMatchObject({
    status: 'Replied',
    category: 'RepliedFax',
  });
});

test('with a saved signature, 5 taps open, sign and send a fax', async ({
  ownerApp,
  workspace,
}) => {
  const fax = await workspace.deliverFax();
  await openSignScreen(ownerApp, fax);
  await signPage(ownerApp, BLANK_POINT);
  await ownerApp.getButton('Undo').click();
  await ownerApp.restart();
  await ownerApp.waitForTabs();
  const getTapCount = await countTaps(ownerApp);

  await openSignScreen(ownerApp, fax);
  await tapPage(ownerApp, BLANK_POINT);
  await expect(getMark(ownerApp, 'Signature')).toBeVisible();
  await ownerApp.getButton('Continue').click();
  await ownerApp.getButton('Send fax').click();

  await expect.poll(() => workspace.listTransmissions()).toHaveLength(1);
  expect(await getTapCount()).toBeLessThanOrEqual(5);
});

test('a move, a resize and a deletion are undone in turn', async ({ ownerApp, workspace }) => {
  await openSignScreen(ownerApp, await workspace.deliverFax());
  await placeMark(ownerApp, 'Tick', BLANK_POINT);
  const tick = getMark(ownerApp, 'Tick');
  const placed = await measureElement(tick);

  await dragElement(ownerApp, tick, { x: -80, y: -40 });
  const moved = await measureElement(tick);
  expect([moved.x - placed.x, moved.y - placed.y].map(Math.round)).toEqual([-80, -40]);

  await dragElement(ownerApp, ownerApp.page.getByTestId('resize-handle'), { x: 30, y: 30 });
  const resized = await measureElement(tick);
  expect([resized.width - moved.width, resized.height - moved.height].map(Math.round)).toEqual([
    30, 30,
  ]);

  await ownerApp.getButton('Delete').click();
  await expect(tick).toBeHidden();

  for (const expected of [resized, moved, placed]) {
    await ownerApp.getButton('Undo').click();
    await expect.poll(() => tick.boundingBox()).toEqual(expected);
  }
});

test('a mark lands under the tap on a zoomed page', async ({ ownerApp, workspace }) => {
  await openSignScreen(ownerApp, await workspace.deliverFax());
  const fittedWidth = (await measureElement(getPage(ownerApp))).width;

  await ownerApp.getButton('Zoom in').click();
  await expect
    .poll(async () => (await measureElement(getPage(ownerApp))).width)
    .toBeCloseTo(2 * fittedWidth, 0);
  await dragElement(ownerApp, getPage(ownerApp), { x: -120, y: -100 });
  await placeMark(ownerApp, 'Tick', { x: 0.8, y: 0.7 });

  const { x, y, width, height } = await measureMark(ownerApp, 'Tick');
  expect(x + width / 2).toBeCloseTo(0.8, 2);
  expect(y + height / 2).toBeCloseTo(0.7, 2);
});

test('continuing without a mark asks first', async ({ ownerApp, workspace }) => {
  await openSignScreen(ownerApp, await workspace.deliverFax());

  await ownerApp.getButton('Continue').click();

  await expect(getSheet(ownerApp, 'Continue without signing?')).toBeVisible();
});

test('marks survive a restart, offline', async ({ ownerApp, workspace }) => {
  const fax = await workspace.deliverFax();
  await openSignScreen(ownerApp, fax);
  await ownerApp.goOffline();
  await placeMark(ownerApp, 'Text', BLANK_POINT);
  await ownerApp.getField('Text').fill('Maya Chen');
  await ownerApp.getButton('Add to page').click();
  const expected = await measureMark(ownerApp, 'Text: Maya Chen');

  await ownerApp.restart();
  await openSignScreen(ownerApp, fax);

  expect(await measureMark(ownerApp, 'Text: Maya Chen')).toEqual(expected);
});

test('signing out clears the signature', async ({ ownerApp, workspace, devApi }) => {
  const fax = await workspace.deliverFax();
  await openSignScreen(ownerApp, fax);
  await signPage(ownerApp, BLANK_POINT);
  await ownerApp.restart();

  await openSettingsRow(ownerApp, 'Sign out');
  await getSheetButton(ownerApp, /^Sign out/).click();
  await expect(ownerApp.getField('Work e-mail')).toBeVisible();
  await ownerApp.openLink((await requestSignInMail(devApi, workspace.owner.email)).appLink);
  await openSignScreen(ownerApp, fax);
  await tapPage(ownerApp, BLANK_POINT);

  await expect(getSheet(ownerApp, 'Draw your signature')).toBeVisible();
});

test('a fax deleted while it is signed keeps its draft', async ({ ownerApp, workspace }) => {
  const fax = await workspace.deliverFax();
  await openSignScreen(ownerApp, fax);
  await placeMark(ownerApp, 'Date', BLANK_POINT);
  await expect(getMark(ownerApp, 'Text')).toBeVisible();

  await workspace.member.api.delete(`/faxes/${fax.id}`);

  await expect(ownerApp.getHeading('This fax was deleted')).toBeVisible();
  await ownerApp.getButton('Open draft').click();
  await expect(ownerApp.getField('To')).toHaveValue('(415) 555-0142');
});
