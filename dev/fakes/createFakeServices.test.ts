import { createFakeServices, createMemoryHost } from '.';

test('switches, secrets and files survive a restart', async () => {
  const host = createMemoryHost();
  const firstRun = createFakeServices({ host });
  await firstRun.services.secureStorage.setItem('sessionToken', 'token');
  await firstRun.services.files.getOrDownloadFile({ url: 'page', path: 'images/1', headers: {} });
  firstRun.controls.setState({ isOnline: false });

  const { services, controls } = createFakeServices({ host });

  expect(controls.getState().isOnline).toBe(false);
  expect(await services.secureStorage.getItem('sessionToken')).toBe('token');
  expect(await services.files.getFileUri('images/1')).not.toBeNull();
});

test('the large address book has 5,000 contacts with distinct numbers', async () => {
  const { services, controls } = createFakeServices();
  controls.setState({ addressBook: 'large' });

  const contacts = await services.contacts.listContacts();

  const numbers = contacts.flatMap(contact => contact.numbers.map(({ number }) => number));
  expect(contacts).toHaveLength(5000);
  expect(new Set(numbers).size).toBe(numbers.length);
});

test.each(['none', 'trial', 'active', 'expired'])('billing mode %s sets the state', async mode => {
  const { services, controls } = createFakeServices();

  await controls.setBillingMode(mode);

  expect(await services.billing.getState()).toMatchObject({ state: mode });
});

test('billing mode failing rejects a purchase', async () => {
  const { services, controls } = createFakeServices();

  await controls.setBillingMode('failing');

  await expect(services.billing.subscribe()).rejects.toThrow('failing');
});
