import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { HeaderButton } from '../components/screen/HeaderButton';
import { HeroScreen } from '../components/screen/HeroScreen';
import { useConfirmSignOut } from '../components/useConfirmSignOut';

interface ProfileErrorScreenProps {
  message: string;
  onRetry(): void;
}

/** For a signed-in device that has no stored profile and cannot load one. */
export function ProfileErrorScreen({ message, onRetry }: ProfileErrorScreenProps): ReactElement {
  const confirmSignOut = useConfirmSignOut();
  return (
    <HeroScreen
      icon="cloud-offline-outline"
      title="Couldn't open your account"
      message={message}
      actions={<HeaderButton label="Sign out" onPress={confirmSignOut} />}
    >
      <Button label="Try again" onPress={() => onRetry()} />
    </HeroScreen>
  );
}
