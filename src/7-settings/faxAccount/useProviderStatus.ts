import { useProviderStaleSince, type Workspace } from '../../api';
import type { IconName } from '../../components/Icon';

interface ProviderStatus {
  label: string;
  message: string;
  icon: IconName;
  tone: 'success' | 'warning' | 'danger';
}

export function useProviderStatus({ isCredentialRefused }: Workspace): ProviderStatus {
  const staleSince = useProviderStaleSince();

  if (isCredentialRefused) {
    return {
      label: 'Paused',
      message:
        'Your fax provider refused the saved details. Faxes resume, with nothing missed, once they are re-entered.',
      icon: 'key-outline',
      tone: 'danger',
    };
  }
  if (staleSince) {
    return {
      label: 'Not answering',
      message: "Your fax provider isn't answering. Faxroom keeps trying, and will catch up.",
      icon: 'time-outline',
      tone: 'warning',
    };
  }
  return {
    label: 'Connected',
    message: 'New faxes arrive by themselves.',
    icon: 'checkmark',
    tone: 'success',
  };
}
