import { QueryClient, QueryClientProvider, useMutationState } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { Banner } from '../../src/components/Banner';
import { Screen } from '../../src/components/screen/Screen';
import { darkTheme } from '../../src/theme/theme';
import { createDevApi } from '../devApi';
import { CredentialsSection } from './CredentialsSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';
import { PanelContext, useAppProfile, usePanel, type PanelTarget } from './panelContext';
import { WorkspaceSection } from './WorkspaceSection';

interface DevPanelProps {
  target: PanelTarget;
  onClose?: () => void;
  /** Further sections, shown last. */
  children?: ReactNode;
}

// The panel keeps working while the app's connectivity is switched off.
const QUERY_OPTIONS = { networkMode: 'always', retry: false } as const;

function PanelScreen({ onClose, children }: Omit<DevPanelProps, 'target'>): ReactElement {
  const { hasFakeDevice } = usePanel();
  const profile = useAppProfile();
  const actionError = useMutationState({ select: mutation => mutation.state.error }).at(-1);
  return (
    <Screen
      title="Dev panel"
      dismissLabel="Close"
      onDismiss={onClose}
      footer={actionError && <Banner tone="danger" message={actionError.message} />}
    >
      <LoginSection />
      <MailSection />
      {profile?.workspace && (
        <WorkspaceSection
          key={profile.workspace.id}
          workspaceId={profile.workspace.id}
          subscriptionPhase={profile.subscription.state}
        />
      )}
      <CredentialsSection />
      <NotificationSection />
      {hasFakeDevice && <DeviceSection />}
      {children}
    </Screen>
  );
}

/** Lives outside `<App>`, so it brings its own providers. */
export function DevPanel({ target, ...props }: DevPanelProps): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS } }),
  );
  const panel = useMemo(() => ({ ...target, devApi: createDevApi(target.apiUrl) }), [target]);
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={darkTheme}>
        <QueryClientProvider client={queryClient}>
          <PanelContext value={panel}>
            <PanelScreen {...props} />
          </PanelContext>
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
