import * as Keychain from 'react-native-keychain';
import { createFakeServices } from '../../dev/fakes';
import { biometrics as nativeBiometrics } from './native/biometrics';

const mockSensor = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };

jest.mock('react-native-biometrics', () => jest.fn(() => mockSensor));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { DEVICE_PASSCODE: 'DevicePasscode' },
  ACCESSIBLE: {},
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
}));

const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'E_AUTH_CANCELED' });

function setUpNative(result) {
  jest.clearAllMocks();
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(result !== 'noPasscode');
  Keychain.getGenericPassword.mockRejectedValue(CANCELLATION);
  mockSensor.isSensorAvailable.mockResolvedValue({ available: true });
  mockSensor.simplePrompt.mockResolvedValue({ success: result === 'success' });
  return nativeBiometrics;
}

function setUpFake(biometricsResult) {
  const { services, controls } = createFakeServices();
  controls.setState({ biometricsResult });
  return services.biometrics;
}

describe.each([
  ['native', setUpNative],
  ['fake', setUpFake],
])('%s BiometricsService', (_, setUp) => {
  test.each(['success', 'failed', 'noPasscode'])('resolves %s', async expected => {
    expect(await setUp(expected).authenticate('Unlock')).toBe(expected);
  });
});

describe('native BiometricsService', () => {
  test.each([
    ['no sensor', () => mockSensor.isSensorAvailable.mockResolvedValue({ available: false })],
    ['a lockout', () => mockSensor.simplePrompt.mockRejectedValue(new Error('Too many attempts'))],
    ['a cancellation', () => mockSensor.simplePrompt.mockResolvedValue({ success: false })],
  ])('falls back to the passcode after %s', async (_, arrange) => {
    const biometrics = setUpNative('failed');
    arrange();
    Keychain.getGenericPassword.mockResolvedValue({ password: 'gate' });

    expect(await biometrics.authenticate('Unlock')).toBe('success');
    expect(Keychain.setGenericPassword.mock.lastCall[2].accessControl).toBe('DevicePasscode');
  });

  test('does not ask for the passcode after a biometric match', async () => {
    await setUpNative('success').authenticate('Unlock');

    expect(Keychain.getGenericPassword).not.toHaveBeenCalled();
  });

  test('fails when the protected item is missing', async () => {
    const biometrics = setUpNative('failed');
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await biometrics.authenticate('Unlock')).toBe('failed');
  });
});
