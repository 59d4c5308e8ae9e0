import NetInfo from '@react-native-community/netinfo';
import { createFakeServices } from '../../dev/fakes';
import { createConnectivity } from './native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function setUpNative(initialIsConnected = true) {
  const listeners = new Set();
  NetInfo.addEventListener.mockImplementation(listener => {
    listeners.add(listener);
    listener({ isConnected: initialIsConnected });
    return () => listeners.delete(listener);
  });
  return {
    connectivity: createConnectivity(),
    setIsOnline: isConnected => listeners.forEach(listener => listener({ isConnected })),
  };
}

function setUpFake() {
  const { services, controls } = createFakeServices();
  return {
    connectivity: services.connectivity,
    setIsOnline: isOnline => controls.setState({ isOnline }),
  };
}

test.each([
  ['native', setUpNative],
  ['fake', setUpFake],
])('the %s service reports the state, then only changes, until unsubscribed', (_, setUp) => {
  const { connectivity, setIsOnline } = setUp();
  const actual = [];
  const unsubscribe = connectivity.onChange(isOnline => actual.push(isOnline));

  [true, false, false, true].forEach(setIsOnline);
  unsubscribe();
  setIsOnline(false);

  expect(actual).toEqual([true, false, true]);
});

test('the native service treats an unknown state as online', () => {
  const listener = jest.fn();

  setUpNative(null).connectivity.onChange(listener);

  expect(listener).toHaveBeenCalledWith(true);
});
