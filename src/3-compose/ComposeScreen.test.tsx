import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createFax, createFaxList } from '../../dev/testing/sampleResponses';
import { ComposeScreen } from './ComposeScreen';

jest.useFakeTimers();

const NEW_NUMBER = '+12125550147';

async function renderCompose({ fax, routes, ...options } = {}) {
  const rendered = await renderScreen(ComposeScreen, {
    ...options,
    params: fax && { replyToFaxId: fax.id },
    routes: {
      'GET /recipients': { recipients: [] },
      [`GET /recipients/${encodeURIComponent(NEW_NUMBER)}`]: {
        number: NEW_NUMBER,
        name: '',
        organisation: '',
        isKnown: false,
      },
      'POST /outbound-faxes': () => new Promise(() => {}),
      ...(fax && { 'GET /faxes': createFaxList([fax]), [`GET /faxes/${fax.id}`]: fax }),
      ...routes,
    },
  });
  await screen.findByLabelText('To');
  return {
    ...rendered,
    listSends: () => rendered.requests.filter(({ route }) => route === 'POST /outbound-faxes'),
  };
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test("a reply shows the template with the sender's values", async () => {
  // Still 10 January in the workspace's time zone.
  await renderCompose({ fax: createFax({ receivedAt: '2026-01-11T03:00:00Z' }) });

  expect(
    await screen.findByDisplayValue('Hello Imani Okafor, thank you for your fax of 10 January.'),
  ).toBeOnTheScreen();
});

test('a new fax does not thank the recipient for a fax', async () => {
  await renderCompose();

  await userEvent.paste(screen.getByLabelText('To'), '+1 415 555 0163');

  expect(screen.getByLabelText('Cover sheet message')).toHaveDisplayValue(
    'Hello Luis Ferreira,\nPlease see the following pages.',
  );
});

test("a reply prefers the named sender's reply fax number", async () => {
  const fax = createFax({ remoteNumber: '+16285550177' });
  const sender = {
    number: fax.remoteNumber,
    name: 'Ana Ruiz',
    organisation: '',
    voiceNumber: null,
    replyFaxNumber: '+16285550100',
  };

  await renderCompose({ fax, routes: { 'GET /senders': { senders: [sender] } } });

  expect(screen.getByLabelText('To')).toHaveDisplayValue('(628) 555-0100');
  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('a reply to an unknown sender needs a number', async () => {
  const { listSends } = await renderCompose({ fax: createFax({ remoteNumber: '' }) });

  await pressButton('Send fax');

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  expect(listSends()).toEqual([]);
});

test('a number that the team has never used is sent to only after confirmation', async () => {
  const { listSends, navigationActions } = await renderCompose();
  await userEvent.paste(screen.getByLabelText('To'), NEW_NUMBER);

  await pressButton('Send fax');
  expect(await screen.findByText(/Your team has never used this number/)).toBeOnTheScreen();
  expect(listSends()).toEqual([]);
  await pressButton('Send to this number');

  await waitFor(() => expect(listSends()).toHaveLength(1));
  expect(navigationActions).toMatchObject([
    { payload: { name: 'Tabs', params: { screen: 'Sent' } } },
  ]);
});

test('a reply is sent with the version that the user saw', async () => {
  const { listSends } = await renderCompose({ fax: createFax({ version: 7 }) });

  await pressButton('Send fax');

  await waitFor(() => expect(listSends()).toHaveLength(1));
  expect(listSends()[0].body.getAll('seenVersion')).toEqual(['7']);
});

test('a fax with no pages is refused', async () => {
  const { listSends } = await renderCompose({ fax: createFax() });

  await userEvent.press(screen.getByRole('switch', { name: 'Cover sheet' }));
  await pressButton('Send fax');

  expect(await screen.findByText('Add a cover sheet or an attachment first.')).toBeOnTheScreen();
  expect(listSends()).toEqual([]);
});

test('a denied camera offers the system settings', async () => {
  const { controls } = await renderCompose({ device: { camera: 'denied' } });

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(controls.getState().lastOpenedPage).toBe('systemSettings');
});
