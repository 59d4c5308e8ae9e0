import { DeviceEventEmitter, Linking } from 'react-native';
import { createFakeServices, createMemoryHost } from '../../dev/fakes';
import { links as nativeLinks } from './native/links';

const LINK = 'faxroom://sign-in?token=abc';

function setUpNative(launchUrl) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
  return { links: nativeLinks, openLink: url => DeviceEventEmitter.emit('url', { url }) };
}

function setUpFake(launchUrl) {
  const host = createMemoryHost();
  createFakeServices({ host }).controls.setState({ launchUrl });
  const { services, controls } = createFakeServices({ host });
  return { links: services.links, openLink: controls.openLink };
}

describe.each([
  ['native', setUpNative],
  ['fake', setUpFake],
])('%s LinkService', (_, setUp) => {
  test.each([LINK, null])('returns the initial URL %s', async expected => {
    expect(await setUp(expected).links.getInitialUrl()).toBe(expected);
  });

  test('reports later links until unsubscribed', () => {
    const { links, openLink } = setUp(null);
    const listener = jest.fn();
    const unsubscribe = links.onUrl(listener);

    openLink(LINK);
    unsubscribe();
    openLink(LINK);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });
});
