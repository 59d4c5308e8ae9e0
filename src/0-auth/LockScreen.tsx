import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Button } from '../components/Button';
import { HeaderButton } from '../components/screen/HeaderButton';
import { HeroScreen } from '../components/screen/HeroScreen';
import { useConfirmSignOut } from '../components/useConfirmSignOut';
import { useServices, type AuthenticationResult } from '../services';

/** Keeps Android's back button from reaching the screens behind the gate. */
function useBackToExit(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

interface LockScreenProps {
  /** True once the user has chosen to continue on a device without a passcode. */
  isWarningAccepted: boolean;
  onAcceptWarning(): void;
  onUnlock(): void;
}

export function LockScreen({
  isWarningAccepted,
  onAcceptWarning,
  onUnlock,
}: LockScreenProps): ReactElement {
  const { biometrics } = useServices();
  const confirmSignOut = useConfirmSignOut();
  const [status, setStatus] = useState<AuthenticationResult | 'prompting'>('prompting');
  useBackToExit();

  const authenticate = useCallback(async () => {
    setStatus('prompting');
    const result = await biometrics.authenticate('Unlock Faxroom');
    if (result === 'success' || (result === 'noPasscode' && isWarningAccepted)) {
      onUnlock();
    } else {
      setStatus(result);
    }
  }, [biometrics, isWarningAccepted, onUnlock]);

  useEffect(() => {
    Keyboard.dismiss();
    authenticate();
  }, [authenticate]);

  const signOutButton = <HeaderButton label="Sign out" onPress={confirmSignOut} />;
  if (status === 'noPasscode') {
    return (
      <HeroScreen
        icon="lock-open-outline"
        title="Add a passcode"
        message="This device has no passcode, so anyone who picks it up can read your team's faxes. Add one in the device's settings, and Faxroom will lock itself."
        actions={signOutButton}
      >
        <Button label="Continue without a lock" onPress={() => onAcceptWarning()} />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      icon="lock-closed-outline"
      title="Faxroom is locked"
      message="Unlock with your face, your fingerprint or this device's passcode."
      actions={signOutButton}
    >
      <Button label="Unlock" isLoading={status === 'prompting'} onPress={authenticate} />
    </HeroScreen>
  );
}
