import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';
import type { BiometricsService } from '../biometrics';

const GATE_SERVICE = 'com.faxroom.app.gate';

async function promptForBiometric(promptMessage: string): Promise<boolean> {
  const sensor = new ReactNativeBiometrics();
  const { available } = await sensor.isSensorAvailable();
  if (!available) {
    return false;
  }
  const { success } = await sensor.simplePrompt({
    promptMessage,
    cancelButtonText: 'Use passcode',
  });
  return success;
}

/** The system asks for the passcode before it reveals an item that has this access control. */
async function promptForPasscode(promptMessage: string): Promise<boolean> {
  const options = {
    service: GATE_SERVICE,
    accessControl: Keychain.ACCESS_CONTROL.DEVICE_PASSCODE,
    authenticationPrompt: { title: promptMessage },
  };
  // Removing the passcode invalidates the item and its key for good, so each prompt has new ones.
  await Keychain.resetGenericPassword({ service: GATE_SERVICE });
  await Keychain.setGenericPassword('gate', 'gate', {
    ...options,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
  return (await Keychain.getGenericPassword(options)) !== false;
}

export const biometrics: BiometricsService = {
  async authenticate(promptMessage) {
    try {
      if (!(await Keychain.isPasscodeAuthAvailable())) {
        return 'noPasscode';
      }
      // The library rejects after a lockout, and reports "Use passcode" as a cancellation.
      const isAuthenticated =
        (await promptForBiometric(promptMessage).catch(() => false)) ||
        (await promptForPasscode(promptMessage));
      return isAuthenticated ? 'success' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
