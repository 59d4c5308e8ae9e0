import { getPageImage, swipeLeft } from '../../e2e/support/inbox';
import { getSendCard, getSheetButton } from '../../e2e/support/sending';
import { drawSignature, getPage, placeMark } from '../../e2e/support/signing';
import { captureScene, VIEWPORTS } from './captureScene';
import { attachSampleFiles, closeSheet, findFaxRow, test } from './fixtures';

test('reading and replying', async ({ sampleApp: app }) => {
  await captureScene(app, 'inbox');
  await findFaxRow(app, 'Imani Okafor').click();
  await getPageImage(app).waitFor();
  await captureScene(app, 'detail');
  await app.getButton('Reply by fax').click();
  await attachSampleFiles(app, ['Confirmation.pdf', 'Signed form.pdf']);
  await captureScene(app, 'compose', { hasKeyboard: true });
  await app.getButton('Preview').click();
  await captureScene(app, 'compose-preview');
  await app.getButton('Back').click();
  await app.getButton('Cancel').click();
  await captureScene(app, 'compose-leave');
  await getSheetButton(app, /^Discard/).click();
  await app.getButton('More actions').click();
  await captureScene(app, 'detail-menu');
  await closeSheet(app);
  await app.getButton('Add a note').click();
  await captureScene(app, 'detail-note', { hasKeyboard: true });
  await closeSheet(app);
  await app.getButton('Assign').click();
  await app.page.getByRole('radio', { name: 'Dana Ortiz' }).click();
  await captureScene(app, 'detail-toast');
});

test('side by side', async ({ sampleApp: app }) => {
  await app.page.setViewportSize(VIEWPORTS.tablet);
  await app.getText('No fax open').waitFor();
  await findFaxRow(app, 'Luis Ferreira').click();
  await getPageImage(app).waitFor();
  await captureScene(app, 'inbox-split', { viewportNames: ['tablet'] });
});

test('signing', async ({ sampleApp: app }) => {
  await findFaxRow(app, 'Luis Ferreira').click();
  await app.getButton('Sign and return').click();
  await getPage(app).waitFor();
  await placeMark(app, 'Signature', { x: 0.42, y: 0.585 });
  await drawSignature(app);
  await captureScene(app, 'sign-pad');
  await app.getButton('Save signature').click();
  await captureScene(app, 'sign');
  await app.getButton('Continue').click();
  await captureScene(app, 'sign-compose');
});

test('selecting and searching', async ({ sampleApp: app }) => {
  await app.getButton('Select faxes').click();
  for (const name of ['Imani Okafor', 'Luis Ferreira', 'Greta Lindqvist']) {
    await findFaxRow(app, name).click();
  }
  await captureScene(app, 'inbox-selection');
  await app.getButton('Reply to 3 senders').click();
  await captureScene(app, 'bulk-reply', { hasKeyboard: true });
  await app.restart();
  await swipeLeft(app, findFaxRow(app, 'Luis Ferreira'));
  await captureScene(app, 'inbox-swipe');
  await app.getButton('Search').click();
  await app.page.getByRole('searchbox').fill('referral');
  await app.page.waitForResponse(/referral/);
  await captureScene(app, 'inbox-search', { hasKeyboard: true });
});

test('records', async ({ sampleApp: app }) => {
  await app.openTab('Activity');
  await captureScene(app, 'activity');
  await app.getButton('Choose dates').click();
  await captureScene(app, 'activity-dates');
  await closeSheet(app);
  await app.openTab('Sent');
  await captureScene(app, 'sent');
  await getSendCard(app, 'Completed').first().click();
  await getPageImage(app).waitFor();
  await captureScene(app, 'sent-detail');
  await app.getButton('Delivery confirmation').click();
  await captureScene(app, 'sent-confirmation');
});
