import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createFax, createFaxList } from '../dev/testing/sampleResponses';
import { prepareDevice } from '../dev/testing/prepareDevice';
import { App } from './App';

jest.useFakeTimers();
// The first test also transforms the modules that every screen loads lazily.
jest.setTimeout(180_000);

const FAX = createFax({ status: 'Viewed' });

async function renderApp(options = {}) {
  const routes = { 'GET /faxes': createFaxList([FAX]), [`GET /faxes/${FAX.id}`]: FAX };
  const { services } = await prepareDevice({ routes, ...options });
  render(<App services={services} />);
  await settle();
}

async function settle() {
  for (let index = 0; index < 5; index++) {
    await act(() => jest.advanceTimersByTimeAsync(300));
  }
}

async function pressElement(element) {
  await userEvent.press(element);
  await settle();
}

/** A phone draws a string only inside `Text`, where a browser accepts one anywhere. */
function listRawText(node = screen.toJSON()) {
  if (typeof node === 'string') {
    return [node];
  }
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return node.type === 'Text' ? [] : children.flatMap(child => listRawText(child));
}

afterEach(() => jest.restoreAllMocks());

test('the main screens render natively with no raw text and no warning', async () => {
  const warn = jest.spyOn(console, 'warn');
  await renderApp();

  for (const tabName of ['Sent', 'Activity', 'Bulletins', 'Settings', 'Inbox']) {
    await pressElement(screen.getByLabelText(tabName));
  }
  await pressElement(screen.getByTestId(`fax-row-${FAX.id}`));
  await pressElement(screen.getByRole('button', { name: 'Reply by fax' }));

  expect(screen.getByRole('button', { name: 'Send fax' })).toBeOnTheScreen();
  expect(listRawText()).toEqual([]);
  expect(warn).not.toHaveBeenCalled();
});

test('a locked app mounts no fax', async () => {
  await renderApp({ device: { biometricsResult: 'failed' } });

  expect(screen.getByText('Faxroom is locked')).toBeOnTheScreen();
  expect(screen.queryByTestId(`fax-row-${FAX.id}`, { includeHiddenElements: true })).toBeNull();
});
